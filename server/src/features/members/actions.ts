import { assertCan, invalid, type MemberPatch } from '@vanclerk/core';
import type { BusinessContext, MemberContext } from '../../records/context';
import type { UserRow } from '../accounts/model';
import { members, type MemberRow } from './model';

/** Someone who comes back gets their old membership, and with it their records. */
export async function admitMember(
  { store }: BusinessContext,
  user: UserRow,
  profile: Pick<MemberRow, 'name' | 'role' | 'language'>,
): Promise<MemberRow> {
  const values = { ...profile, userId: user.id, email: user.email, active: true };
  const former = await store.findOne(members, { userId: user.id });
  return former ? store.update(members, former.id, values) : store.create(members, values);
}

async function changeKeepingAnAdmin(
  { store }: BusinessContext,
  id: string,
  values: Partial<MemberRow>,
) {
  const changed = await store.update(members, id, values);
  if (!(await store.count(members, { role: 'admin', active: true }))) {
    throw invalid('role', 'team.rules.lastAdmin');
  }
  return changed;
}

export function updateMember(context: MemberContext, member: MemberRow, patch: MemberPatch) {
  if (member.id !== context.member.id) {
    assertCan(context.member.role, 'team.manage');
  }
  return changeKeepingAnAdmin(context, member.id, patch);
}

/** The row stays, so that their name stays on their records. */
export const removeMember = (context: BusinessContext, member: MemberRow) =>
  changeKeepingAnAdmin(context, member.id, { active: false });
