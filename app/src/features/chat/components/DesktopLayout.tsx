import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card, Content, Notice, SectionHeading, Stack, Text } from '../../../shared/components';
import { spacing } from '../../../theme';
import { Examples, type ExamplesProps } from './Examples';

/** The chat as a card, with the examples beside it. */
export function DesktopLayout({ children, ...examples }: ExamplesProps & { children: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Content gap="xxl" style={styles.columns}>
      <Card raised padding="none" style={styles.chat}>
        {children}
      </Card>
      <ScrollView style={styles.side}>
        <Stack gap="md">
          <Stack gap="none">
            <SectionHeading title={t('chat.examples.title')} />
            <Text variant="small" tone="muted">
              {t('chat.examples.hint')}
            </Text>
          </Stack>
          <Examples {...examples} />
          <Notice tone="slate" icon="language-outline" message={t('chat.anyLanguage')} />
          <Notice tone="slate" icon="lock-closed-outline" message={t('chat.private')} />
        </Stack>
      </ScrollView>
    </Content>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', paddingBottom: spacing.xxl },
  chat: { flex: 2 },
  side: { flex: 1 },
});
