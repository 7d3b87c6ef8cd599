import type { Account } from '@vanclerk/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/api';
import { Button, Stack, Text } from '../../../shared/components';
import { AccountCard } from '../components/AccountCard';
import { InvitationRow } from '../components/InvitationRow';
import { NewBusinessForm } from '../components/NewBusinessForm';
import { useSignOut } from '../hooks/useLeaving';

const LOOK_FOR_INVITES_MS = 5000;

/** For a person who belongs to no business yet. */
export function WelcomeScreen({ account: { email, invites } }: { account: Account }) {
  const { t } = useTranslation();
  const session = useSession();
  const signOut = useSignOut();
  const [wantsOwn, setWantsOwn] = useState(invites.length === 0);
  const step = wantsOwn || invites.length === 0 ? 'setUp' : 'invited';

  useEffect(() => {
    const timer = setInterval(() => session.refreshAccount().catch(() => {}), LOOK_FOR_INVITES_MS);
    return () => clearInterval(timer);
  }, [session]);

  return (
    <AccountCard title={t(`accounts.${step}.title`)} message={t(`accounts.${step}.message`)}>
      {invites.map(invite => (
        <InvitationRow key={invite.id} invite={invite} />
      ))}
      {step === 'setUp' ? (
        <NewBusinessForm />
      ) : (
        <Button
          variant="secondary"
          label={t('accounts.ownBusiness')}
          onPress={() => setWantsOwn(true)}
        />
      )}
      <Stack gap="none" align="center">
        {invites.length === 0 && (
          <Text variant="small" tone="muted" align="center">
            {t('accounts.joiningHint', { email })}
          </Text>
        )}
        <Button variant="link" label={t('accounts.signOut')} onPress={signOut.run} />
      </Stack>
    </AccountCard>
  );
}
