import { Refusal } from '@vanclerk/core';
import { Op } from 'sequelize';
import { logWrite } from '../../records/changeLog';
import type { BusinessContext } from '../../records/context';
import { lockBusiness } from '../../records/write';
import type { Services } from '../../services';
import { enqueue } from '../../services/tasks';
import { removeFiles } from '../attachments/storage';
import { businesses } from '../businesses/model';
import { exchanges } from '../chat/model';
import { members, type MemberRow } from '../members/model';
import { signInCodes, users, type UserRow } from './model';

/** A business goes with its last member. With others in it, it stays, and needs an admin. */
async function leaveForGood(context: BusinessContext, { id, active }: MemberRow): Promise<void> {
  const { store, business } = context;
  const others = await store.findAll(members, { where: { active: true, id: { [Op.ne]: id } } });
  if (active && others.length === 0) {
    await store.remove(businesses, business.id);
    return enqueue(store, removeFiles, { storageKey: business.id });
  }
  if (!others.some(other => other.role === 'admin')) {
    const values = { business: business.name };
    throw new Refusal('invalid', { key: 'settings.rules.lastAdminOf', values });
  }
  await store.update(members, id, { active: false, userId: null, email: null });
  await store.removeWhere(exchanges, { memberId: id });
  return logWrite(context);
}

/** Removes the person and their sessions. Their name stays on the records that they made. */
export function deleteAccount(services: Services, user: UserRow): Promise<void> {
  return services.database.inTransaction(async database => {
    // In one order, so that two people who leave the same businesses can't lock each other out.
    for (const member of await database.findAll(members, {
      where: { userId: user.id },
      order: ['businessId'],
    })) {
      await leaveForGood(await lockBusiness(services, member.businessId, database), member);
    }
    await database.remove(signInCodes, { email: user.email });
    await database.remove(users, { id: user.id });
  });
}
