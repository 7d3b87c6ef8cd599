import type { Invite } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites } from '../../../services/workspace';
import {
  ActionMenu,
  Badge,
  IconTile,
  ListRow,
  useToast,
  type RowPosition,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useNow } from '../../../shared/hooks/useNow';

export function PendingInviteRow({ invite, position }: { invite: Invite; position: RowPosition }) {
  const { t } = useTranslation();
  const writes = useWrites();
  const toast = useToast();
  const hasExpired = Date.parse(invite.expiresAt) <= useNow(60_000);
  const { name } = invite;

  const resend = useAction(() =>
    writes.act('invites', invite, 'resend').then(() => toast(t('team.invited', { name }))),
  );
  const withdraw = useAction(() =>
    writes.remove('invites', invite).then(() => toast(t('team.withdrawn'))),
  );

  return (
    <ActionMenu
      title={name}
      actions={[
        { label: t('team.resend'), icon: 'paper-plane-outline', onPress: resend.run },
        {
          label: t('team.withdraw'),
          icon: 'close-circle-outline',
          destructive: true,
          onPress: withdraw.run,
        },
      ]}
      renderTrigger={open => (
        <ListRow
          position={position}
          chevron={false}
          leading={<IconTile icon="mail-outline" round />}
          title={invite.email}
          subtitle={`${name} · ${t(`team.roles.${invite.role}`)}`}
          trailing={
            hasExpired ? (
              <Badge tone="red" label={t('team.expired')} />
            ) : (
              <Badge tone="amber" label={t('common.pending')} />
            )
          }
          onPress={open}
        />
      )}
    />
  );
}
