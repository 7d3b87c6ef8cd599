import { languageOf, type Membership } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../../services/api';
import { Button, IconTile, ListRow } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';

/** An invitation to this person. Accepting it opens that business. */
export function InvitationRow({ invite }: { invite: Membership }) {
  const { t, i18n } = useTranslation();
  const session = useSession();
  const accept = useAction(() =>
    session
      .send({
        method: 'POST',
        path: '/invites/accept',
        body: { inviteId: invite.id, language: languageOf(i18n.language) },
      })
      .finally(() => session.refreshAccount(invite.businessId)),
  );

  return (
    <ListRow
      leading={<IconTile icon="mail-open-outline" tone="amber" />}
      title={invite.businessName}
      subtitle={t(`team.roles.${invite.role}`)}
      action={
        <Button size="pill" label={t('accounts.accept')} busy={accept.busy} onPress={accept.run} />
      }
    />
  );
}
