import { can, COLLECTIONS, reachOf, type CollectionName, type Role } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { RESOURCES } from './resources';

export interface FeedScope {
  collections: readonly CollectionName[];
  pageSize: number;
}

export interface Change {
  collection: CollectionName;
  id: string;
  sequence: string;
  mayBeHeld: boolean;
}

/** How many pages' worth of changes are searched to fill one page. */
const PAGES_SEARCHED = 5;

const MAY_BE_HELD = 'first_sequence <= $sequence AND sequence > $firstSync';

/** SQL that passes over colleagues' records. It only saves work: `listVisible` still decides. */
function concerning(role: Role, collections: CollectionName[]): string | null {
  const cases = collections.flatMap(collection => {
    const { name, own } = RESOURCES[collection];
    return own && reachOf(role, COLLECTIONS[collection].read) === 'own'
      ? `WHEN '${collection}' THEN EXISTS (
           SELECT 1 FROM ${name} WHERE business_id = $businessId AND id = record_id
           AND (${own(role).replaceAll(':memberId', '$memberId::uuid')}))`
      : [];
  });
  return cases.length > 0
    ? `${MAY_BE_HELD} OR CASE collection ${cases.join(' ')} ELSE true END`
    : null;
}

async function sequenceAfter({ store, business }: MemberContext, sequence: number, count: number) {
  const [change] = await store.query<{ sequence: string }>(
    `SELECT sequence FROM changes WHERE business_id = $businessId AND sequence > $sequence
     ORDER BY sequence OFFSET ${count - 1} LIMIT 1`,
    { sequence },
  );
  return Number(change?.sequence ?? business.sequence);
}

/** A page of the changes after `sequence`, and the number up to which it is complete. */
export async function findChanges(
  context: MemberContext,
  { sequence, firstSync }: { sequence: number; firstSync: number },
  { pageSize, ...scope }: FeedScope,
): Promise<{ found: Change[]; upTo: number }> {
  const { store, business, member } = context;
  if (sequence === business.sequence) {
    return { found: [], upTo: sequence };
  }
  const collections = scope.collections.filter(name => can(member.role, COLLECTIONS[name].read));
  // Or a technician's new phone would fetch hundreds of nearly empty pages.
  const filter = sequence < firstSync ? concerning(member.role, collections) : null;
  const upTo = filter
    ? await sequenceAfter(context, sequence, PAGES_SEARCHED * pageSize)
    : business.sequence;
  const found = await store.query<Change>(
    `SELECT collection, record_id AS id, sequence, ${MAY_BE_HELD} AS "mayBeHeld" FROM changes
     WHERE business_id = $businessId AND sequence > $sequence AND sequence <= $upTo
       AND collection = ANY ($collections) AND (${filter ?? true})
     ORDER BY sequence LIMIT ${pageSize}`,
    { sequence, upTo, firstSync, collections, memberId: member.id },
  );
  return { found, upTo: Number(found[pageSize - 1]?.sequence ?? upTo) };
}
