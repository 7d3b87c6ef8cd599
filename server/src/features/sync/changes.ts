import { can, COLLECTIONS, reachOf, visibleFields, type CollectionName } from '@vanclerk/core';
import type { Lookup } from '../../database/store';
import { column, type Table } from '../../database/table';
import { writes } from '../../records/changeLog';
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

const changes: Table<{ collection: CollectionName; recordId: string; sequence: number }> = {
  name: 'changes',
  columns: { collection: column.text, recordId: column.id, sequence: column.integer },
};

/** Most changes are colleagues', so a technician's new phone would fetch hundreds of thin pages. */
const PAGES_FOR_OWN_JOBS = 4;

const MAY_BE_HELD = 'first_sequence <= :sequence AND sequence > :firstSync';

/** SQL for the sequence number of a page's last change. */
function endOfPage({ business, member }: MemberContext, { sequence }: Position, pageSize: number) {
  const size = pageSize * (reachOf(member.role, 'jobs.read') === 'own' ? PAGES_FOR_OWN_JOBS : 1);
  return business.sequence - sequence <= size
    ? ':latest'
    : `least(:latest, (
         SELECT sequence FROM changes WHERE business_id = :businessId AND sequence > :sequence
         ORDER BY sequence OFFSET ${size - 1} LIMIT 1))`;
}

function recordsOf({ member }: MemberContext, name: CollectionName, onPage: string): Lookup<Owned> {
  const table = RESOURCES[name];
  return {
    table,
    // `seenBy` may need any column.
    fields: table.seenBy ? undefined : visibleFields(member.role, name),
    where: `id = ANY (ARRAY (SELECT record_id FROM changes
      WHERE business_id = :businessId AND collection = '${name}' AND ${onPage}))
      AND ${visibleTo(member.role, table)} AND ${table.inFeed ?? true}`,
  };
}

/**
 * A page, from one statement and so from one snapshot. A record that has changed again since the
 * business was read comes on a later page, whole with the rest of its write. Undefined if the
 * database has been restored from before the position.
 */
export async function changesAfter(context: MemberContext, from: Position, scope: FeedScope) {
  const { store, business, member } = context;
  const changed = scope.collections.filter(
    name =>
      (business.latestChanges[name] ?? 0) > from.sequence &&
      can(member.role, COLLECTIONS[name].read),
  );
  const end = endOfPage(context, from, scope.pageSize);
  const onPage = `sequence > :sequence AND sequence <= ${end}`;
  const [[epoch], [current = business], [last], held, ...found] = await store.findTogether(
    [
      { table: writes, fields: ['id'], where: 'id = :epoch' },
      { table: businesses, fields: ['sequence'] },
      { table: changes, fields: ['sequence'], where: `sequence = ${end}` },
      { table: changes, where: `${onPage} AND ${MAY_BE_HELD}` },
      ...changed.map(name => recordsOf(context, name, onPage)),
    ],
    { latest: business.sequence, memberId: member.id, ...from },
  );
  if (from.epoch && !epoch) {
    return undefined;
  }

  const news = changed.flatMap((name, index) => {
    const rows = found[index] ?? [];
    const visible = new Set(rows.map(({ id }) => id));
    const dropped = held
      .filter(({ collection, recordId }) => collection === name && !visible.has(recordId))
      .map(({ recordId }) => recordId);
    const records = present(context, RESOURCES[name], rows);
    return records.length + dropped.length > 0 ? [[name, { records, dropped }] as const] : [];
  });
  const upTo = last?.sequence ?? business.sequence;
  return { changes: Object.fromEntries(news), upTo, hasMore: upTo < current.sequence };
}
