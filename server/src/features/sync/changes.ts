import { can, COLLECTIONS, reachOf, visibleFields, type CollectionName } from '@vanclerk/core';
import type { Lookup } from '../../database/store';
import { column, type Table } from '../../database/table';
import type { MemberContext } from '../../records/context';
import type { Owned } from '../../records/resource';
import { present, visibleTo } from '../../records/visibility';
import { businesses } from '../businesses/model';
import type { Position } from './position';
import { RESOURCES } from './resources';

export interface FeedScope {
  collections: readonly CollectionName[];
  pageSize: number;
}

/** A page's worth of the business's changes. */
interface Stretch {
  upTo: number;
  /** Those with a change in it. */
  collections: CollectionName[];
  /** Where the business stands. */
  latest: number;
  lastWriteId: string | null;
  /** False if the database has been restored from before the position. */
  isReachable: boolean;
}

const changes: Table<{ collection: CollectionName; recordId: string }> = {
  name: 'changes',
  columns: { collection: column.text, recordId: column.id },
};

/** Or a technician's new phone would fetch hundreds of nearly empty pages. */
const STRETCH_FOR_OWN_JOBS = 4;

const IN_STRETCH = 'sequence > :sequence AND sequence <= :upTo';
const MAY_BE_HELD = 'first_sequence <= :sequence AND sequence > :firstSync';

export async function stretchAfter(
  { store, member: { role } }: MemberContext,
  { sequence, epoch }: Position,
  { collections, pageSize }: FeedScope,
): Promise<Stretch | undefined> {
  const size = pageSize * (reachOf(role, 'jobs.read') === 'own' ? STRETCH_FOR_OWN_JOBS : 1);
  const [stretch] = await store.query<Stretch>(
    `WITH next AS (
       SELECT collection, sequence FROM changes
       WHERE business_id = $businessId AND sequence > $sequence AND collection = ANY ($readable)
       ORDER BY sequence LIMIT ${size}
     )
     SELECT coalesce((SELECT max(sequence) FROM next HAVING count(*) = ${size}), sequence)::float8 AS "upTo",
            ARRAY (SELECT DISTINCT collection FROM next) AS collections,
            sequence::float8 AS latest, last_write_id AS "lastWriteId",
            $epoch::uuid IS NULL OR EXISTS (
              SELECT 1 FROM writes WHERE business_id = $businessId AND id = $epoch) AS "isReachable"
     FROM businesses WHERE id = $businessId`,
    { sequence, epoch, readable: collections.filter(name => can(role, COLLECTIONS[name].read)) },
  );
  return stretch;
}

function changedIn({ member: { role } }: MemberContext, collection: CollectionName): Lookup<Owned> {
  const table = RESOURCES[collection];
  return {
    table,
    // `seenBy` may need any column.
    fields: table.seenBy ? undefined : visibleFields(role, collection),
    where: `id = ANY (ARRAY (
              SELECT record_id FROM changes
              WHERE business_id = :businessId AND collection = '${collection}' AND ${IN_STRETCH}))
            AND ${visibleTo(role, table)} AND ${table.inFeed ?? true}`,
  };
}

/**
 * One statement, and so one snapshot. A record that has changed again since the stretch was found
 * has left it, and comes whole with its write on a later page.
 */
export async function loadChanges(
  context: MemberContext,
  { sequence, firstSync }: Position,
  { upTo, collections, latest }: Stretch,
) {
  if (collections.length === 0) {
    return { changes: {}, hasMore: upTo < latest };
  }
  const [[business], held, ...found] = await context.store.findTogether(
    [
      { table: businesses, fields: ['sequence'] },
      { table: changes, where: `${IN_STRETCH} AND ${MAY_BE_HELD}` },
      ...collections.map(collection => changedIn(context, collection)),
    ],
    { sequence, upTo, firstSync, memberId: context.member.id },
  );
  const news = collections.flatMap((collection, index) => {
    const rows = found[index] ?? [];
    const visible = new Set(rows.map(({ id }) => id));
    const dropped = held
      .filter(change => change.collection === collection && !visible.has(change.recordId))
      .map(change => change.recordId);
    const records = present(context, RESOURCES[collection], rows);
    return records.length + dropped.length > 0 ? [[collection, { records, dropped }] as const] : [];
  });
  return { changes: Object.fromEntries(news), hasMore: upTo < (business?.sequence ?? latest) };
}
