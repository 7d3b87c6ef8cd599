import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Stack, Text, type IconName } from '../../../shared/components';

interface DarkNoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  children?: ReactNode;
}

/** What the viewer or the camera says in place of a picture. */
export function DarkNotice({ icon, title, message, children }: DarkNoticeProps) {
  return (
    <Stack padding="lg" align="center" justify="center" style={StyleSheet.absoluteFill}>
      <Icon name={icon} size={32} tone="inverseMuted" />
      <Text variant="label" tone="inverse" align="center" style={styles.words}>
        {title}
      </Text>
      {message ? (
        <Text variant="small" tone="inverseMuted" align="center" style={styles.words}>
          {message}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  words: { maxWidth: 320 },
});
