import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../shared/components';

export function CrashNotice({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning-outline"
      title={t('navigation.crash.title')}
      message={t('navigation.crash.message')}
      action={{ label: t('common.retry'), onPress: () => resetErrorBoundary() }}
    />
  );
}
