import { Refusal, type Account, type Membership } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Services } from '../../services';
import { businesses } from '../businesses/model';
import { invites } from '../invites/model';
import { members } from '../members/model';
import { users, type UserRow } from './model';
import type { Session } from './sessions';

export const userOf = async ({ database }: Services, session: Session): Promise<UserRow> =>
  (await database.findOne(users, { id: session.userId })) ??
  Promise.reject(new Refusal('unauthorized', 'errors.signedOut'));

export async function accountOf({ database, clock }: Services, user: UserRow): Promise<Account> {
  const order = ['createdAt'];
  const [memberships, openInvites] = await Promise.all([
    database.findAll(members, { where: { userId: user.id, active: true }, order }),
    database.findAll(invites, {
      where: { email: user.email, expiresAt: { [Op.gt]: clock() } },
      order,
    }),
  ]);
  const named = await database.findAll(businesses, {
    where: { id: [...memberships, ...openInvites].map(({ businessId }) => businessId) },
  });
  const describe = ({ id, businessId, role }: Omit<Membership, 'businessName'>): Membership => ({
    id,
    businessId,
    businessName: named.find(business => business.id === businessId)?.name ?? '',
    role,
  });
  return {
    email: user.email,
    memberships: memberships.map(describe),
    invites: openInvites.map(describe),
  };
}
