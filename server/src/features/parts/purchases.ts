import { assertCan, partUpdatesOf, type Expense } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { findNamedParts, updatePart } from './actions';

/** A part that has gone, or no longer matches a line, is passed over: the expense matters more. */
export async function updatePartsFrom(context: MemberContext, purchase: Expense, ids: string[]) {
  assertCan(context.member.role, 'parts.write');
  const chosen = await findNamedParts(context, ids, () => 'updatePartIds');
  for (const { part, changes } of partUpdatesOf(purchase, chosen)) {
    await updatePart(context, part, changes);
  }
}
