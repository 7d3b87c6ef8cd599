import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useRefusedCount } from '../hooks/useRefusedCount';

export function AttentionBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      banner
      tone="red"
      title={t('sync.attention.title')}
      message={t('sync.attention.count', { count: useRefusedCount() })}
      action={{
        label: t('sync.attention.open'),
        onPress: () => navigation.navigate('NeedsAttention'),
      }}
    />
  );
}
