import {
  invalid,
  INVITE_DAYS,
  Refusal,
  shift,
  translator,
  type AcceptInvite,
  type NewInvite,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import type { MemberContext } from '../../records/context';
import { writeAsServer } from '../../records/write';
import type { Services } from '../../services';
import type { UserRow } from '../accounts/model';
import { queueMail } from '../mail/outgoing';
import { admitMember } from '../members/actions';
import { members, type MemberRow } from '../members/model';
import { invites, type InviteRow } from './model';

async function mailInvite(context: MemberContext, invite: InviteRow): Promise<InviteRow> {
  const { business, member, services } = context;
  const t = translator(business.locale);
  const values = {
    name: invite.name,
    email: invite.email,
    inviter: member.name,
    business: business.name,
    address: `${services.settings.publicUrl}/app`,
    days: INVITE_DAYS,
  };
  await queueMail(context, {
    to: invite.email,
    subject: t('team.mail.subject', values),
    text: t('team.mail.text', values),
  });
  return invite;
}

const expiryOf = ({ now }: MemberContext) => ({ expiresAt: shift(now, INVITE_DAYS, 'day') });

/** Inviting an address again replaces its earlier invitation. */
export async function createInvite(context: MemberContext, input: NewInvite) {
  const { store, member } = context;
  if (await store.count(members, { email: input.email, active: true })) {
    throw invalid('email', 'team.rules.alreadyMember');
  }
  await store.removeWhere(invites, { email: input.email });
  const values = { ...input, ...expiryOf(context), createdBy: member.id };
  return mailInvite(context, await store.create(invites, values));
}

export const resendInvite = async (context: MemberContext, invite: InviteRow) =>
  mailInvite(context, await context.store.update(invites, invite.id, expiryOf(context)));

export async function acceptInvite(
  services: Services,
  user: UserRow,
  { inviteId, language }: AcceptInvite,
): Promise<MemberRow> {
  const gone = new Refusal('not_found', 'team.rules.inviteGone');
  const open = { id: inviteId, email: user.email, expiresAt: { [Op.gt]: services.clock() } };
  const found = await services.database.findOne(invites, open);
  if (!found) {
    throw gone;
  }
  return writeAsServer(services, found.businessId, async context => {
    const [invite] = await context.store.removeWhere(invites, open);
    if (!invite) {
      throw gone;
    }
    const { name, role } = invite;
    return admitMember(context, user, {
      name,
      role,
      language: language ?? context.business.locale,
    });
  });
}
