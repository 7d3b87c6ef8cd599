import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing, type Tone } from '../../../theme';
import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Stack } from './Stack';
import { Text, TextSlot } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** The next step. */
  action?: Action;
  tone?: Tone;
  /** For a section or a sheet, in place of a whole screen. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone = 'brand',
  compact,
  children,
}: EmptyStateProps) {
  return (
    <Stack
      gap={compact ? 'sm' : 'lg'}
      padding={compact ? 'lg' : 'xxl'}
      align="center"
      justify="center"
      style={!compact && styles.whole}
    >
      <IconTile icon={icon} tone={tone} size={compact ? 48 : 80} round />
      <Stack gap={compact ? 'xs' : 'sm'} style={styles.words}>
        <Text
          variant={compact ? 'label' : 'title'}
          heading={compact ? undefined : 2}
          align="center"
        >
          {title}
        </Text>
        <TextSlot variant={compact ? 'small' : 'body'} tone="secondary" align="center">
          {message}
        </TextSlot>
      </Stack>
      {action &&
        (compact ? (
          <Button {...action} variant="tinted" size="pill" />
        ) : (
          <Button {...action} style={styles.action} />
        ))}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  whole: { flexGrow: 1 },
  words: { width: '100%', maxWidth: 340 },
  action: { paddingHorizontal: spacing.xxl },
});
