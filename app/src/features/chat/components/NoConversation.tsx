import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { EmptyState, GroupLabel, SkeletonRows, Stack } from '../../../shared/components';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { sizes } from '../../../theme';
import type { History } from '../hooks/useHistory';
import { Examples, type ExamplesProps } from './Examples';

function Welcome(examples: ExamplesProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  return (
    <>
      <EmptyState
        icon="sparkles"
        title={t('chat.welcome.title')}
        message={t('chat.welcome.message')}
      />
      {!isWide && (
        <Stack>
          <GroupLabel title={t('chat.examples.title')} />
          <Examples {...examples} />
        </Stack>
      )}
    </>
  );
}

function NotLoaded({ error, reload }: History) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const textOf = useErrorText();
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="slate"
        title={t('chat.offline.title')}
        message={t('chat.offline.message')}
      />
    );
  }
  return error ? (
    <EmptyState
      icon="alert-circle-outline"
      title={t('chat.notLoaded')}
      message={textOf(error).message}
      action={{ label: t('common.retry'), onPress: reload }}
    />
  ) : (
    <SkeletonRows rows={4} />
  );
}

/** What shows in place of messages: how to begin, or why the history isn't there. */
export function NoConversation({ history, ...examples }: ExamplesProps & { history: History }) {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
      {history.exchanges ? <Welcome {...examples} /> : <NotLoaded {...history} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: sizes.gutter },
});
