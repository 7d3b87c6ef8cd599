import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIdentity, useSession } from '../../../services/api';
import { useBusiness } from '../../../services/workspace';
import {
  Avatar,
  Button,
  CheckMark,
  CountBadge,
  GroupLabel,
  IconTile,
  ListRow,
  Sheet,
  Stack,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { InvitationRow, NewBusinessForm } from '../../accounts';

/** The person's businesses and invitations, and the way to one more. */
export function BusinessSwitcher() {
  const { t } = useTranslation();
  const session = useSession();
  const business = useBusiness();
  const { memberships = [], invites = [] } = useIdentity() ?? {};
  const [step, setStep] = useState<'closed' | 'choosing' | 'creating'>('closed');
  const close = () => setStep('closed');
  const open = useAction((businessId: string) => session.openBusiness(businessId).then(close));

  // Offline, the list that the device last had will do.
  useEffect(() => void session.refreshAccount().catch(() => {}), [session, step]);

  return (
    <>
      <ListRow
        leading={<IconTile icon="swap-horizontal-outline" tone="teal" />}
        title={t('settings.businesses.title')}
        subtitle={business.name}
        trailing={invites.length > 0 && <CountBadge count={invites.length} />}
        onPress={() => setStep('choosing')}
      />
      <Sheet
        visible={step !== 'closed'}
        title={t(step === 'creating' ? 'accounts.setUp.title' : 'settings.businesses.title')}
        onClose={close}
      >
        {step === 'creating' ? (
          <NewBusinessForm />
        ) : (
          <Stack>
            {memberships.map(({ businessId, businessName, role }) => (
              <ListRow
                key={businessId}
                leading={<Avatar name={businessName} />}
                title={businessName}
                subtitle={t(`team.roles.${role}`)}
                trailing={<CheckMark round checked={businessId === business.id} />}
                selected={businessId === business.id}
                chevron={false}
                onPress={() => open.run(businessId)}
              />
            ))}
            {invites.length > 0 && <GroupLabel title={t('accounts.invited.title')} />}
            {invites.map(invite => (
              <InvitationRow key={invite.id} invite={invite} />
            ))}
            <Button
              variant="secondary"
              icon="add"
              label={t('settings.businesses.add')}
              onPress={() => setStep('creating')}
            />
          </Stack>
        )}
      </Sheet>
    </>
  );
}
