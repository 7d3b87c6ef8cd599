import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useWorkspace } from '../../../services/workspace';
import { Button, Notice, ProgressBar, Text } from '../../../shared/components';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { AccountCard } from '../components/AccountCard';
import { useSignOut } from '../hooks/useLeaving';

/** Stands in for the app until the device has all of a business's records: half of them would add up wrong. */
export function FirstSyncScreen({ businessName }: { businessName: string }) {
  const { t } = useTranslation();
  const { sync } = useWorkspace();
  const { error, received } = useStore(sync.feed.state);
  const textOf = useErrorText();
  const signOut = useSignOut();

  return (
    <AccountCard title={businessName} message={t('sync.first.message')}>
      {error ? (
        <>
          <Notice tone="red" message={textOf(error).message} />
          <Button label={t('common.retry')} onPress={() => sync.catchUp()} />
          <Button variant="secondary" label={t('accounts.signOut')} onPress={signOut.run} />
        </>
      ) : (
        <>
          <ProgressBar label={t('sync.first.message')} />
          <Text variant="small" tone="muted" align="center">
            {t('sync.first.received', { count: received })}
          </Text>
        </>
      )}
    </AccountCard>
  );
}
