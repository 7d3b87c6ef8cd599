import { useTranslation } from 'react-i18next';
import { useQueue } from '../../../services/workspace';
import { EmptyState, Header, Screen, Text } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation';
import { RefusedWriteCard } from '../components/RefusedWriteCard';

export function NeedsAttentionScreen({ navigation }: ScreenProps<'NeedsAttention'>) {
  const { t } = useTranslation();
  const refused = useQueue(entries => entries.filter(entry => entry.state === 'refused'));

  return (
    <Screen
      width="narrow"
      header={<Header title={t('sync.attention.title')} onBack={navigation.goBack} />}
    >
      {refused.length > 0 ? (
        <Text tone="secondary">{t('sync.attention.explanation')}</Text>
      ) : (
        <EmptyState
          icon="checkmark-done-outline"
          tone="green"
          title={t('sync.attention.none')}
          action={{ label: t('common.done'), onPress: navigation.goBack }}
        />
      )}
      {refused.map(entry => (
        <RefusedWriteCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
