import { randomUUID } from 'node:crypto';
import { COLLECTION_NAMES, invalid } from '@vanclerk/core';
import { column, type Identified, type Table } from '../database/table';
import type { BusinessContext } from './context';
import { ownedColumns, type Owned, type Resource } from './resource';

/** What makes a repeated request recognisable. All null for the server's own writes. */
export interface WriteOrigin {
  memberId: string | null;
  idempotencyKey: string | null;
  route: string | null;
  recordId: string | null;
}

export const writes: Table<Owned & WriteOrigin> = {
  name: 'writes',
  columns: {
    ...ownedColumns,
    memberId: column.id,
    idempotencyKey: column.text,
    route: column.text,
    recordId: column.id,
  },
};

const BY_SERVER: WriteOrigin = {
  memberId: null,
  idempotencyKey: null,
  route: null,
  recordId: null,
};

/** Logs the write, and gives each record that it changed the business's next sequence number. */
export async function logWrite({ store, business, now }: BusinessContext, origin = BY_SERVER) {
  const changed = [...store.changed].flatMap(([collection, ids]) =>
    [...ids].map(id => ({ collection, id })),
  );
  if (changed.length === 0 && !origin.idempotencyKey) {
    return;
  }
  const to = business.sequence + changed.length;
  await store.query(
    `WITH logged AS (
       INSERT INTO writes (id, business_id, member_id, idempotency_key, route, record_id, created_at)
       VALUES ($writeId, $businessId, $memberId, $idempotencyKey, $route, $recordId, $now)
     ), advanced AS (
       UPDATE businesses
       SET sequence = $to, latest_changes = latest_changes || $latest::jsonb, last_write_id = $writeId
       WHERE id = $businessId
     )
     INSERT INTO changes (business_id, collection, record_id, first_sequence, sequence)
     SELECT $businessId, collection, id, $from + position, $from + position
     FROM unnest($collections::text[], $ids::uuid[]) WITH ORDINALITY AS changed (collection, id, position)
     ON CONFLICT (business_id, collection, record_id) DO UPDATE SET sequence = excluded.sequence`,
    {
      ...origin,
      now,
      from: business.sequence,
      to,
      latest: JSON.stringify(Object.fromEntries([...store.changed.keys()].map(name => [name, to]))),
      writeId: randomUUID(),
      collections: changed.map(change => change.collection),
      ids: changed.map(change => change.id),
    },
  );
}

/** Whether the business once had this record. An id that it never had is a different matter. */
export async function wasDeleted<Row extends Owned>(
  { store }: BusinessContext,
  { name, collection }: Resource<Row>,
  id: string,
): Promise<boolean> {
  const found = await store.query(
    `SELECT 1 FROM changes
     WHERE business_id = $businessId AND collection = $collection AND record_id = $id
       AND NOT EXISTS (SELECT 1 FROM ${name} WHERE id = $id)`,
    { collection, id },
  );
  return found.length > 0;
}

/**
 * Refuses a field such as `jobId` that names a record which the business never had, also where
 * nothing else looks at it. Beside a `client`, a `clientId` is the id that the new one is to get.
 */
export async function assertKnownIds({ store }: BusinessContext, input: Record<string, unknown>) {
  const named = Object.entries(input)
    .filter(([name, value]) => value && /Ids?$/.test(name) && !input[name.replace(/Ids?$/, '')])
    .flatMap(([name, value]) => [value].flat().map(id => ({ name, id })))
    .filter(({ id }) => !store.found.has(String(id)));
  if (named.length === 0) {
    return;
  }
  const known = await store.query<Identified>(
    `SELECT record_id AS id FROM changes
     WHERE business_id = $businessId AND collection = ANY ($collections) AND record_id = ANY ($ids)`,
    { collections: COLLECTION_NAMES, ids: named.map(({ id }) => id) },
  );
  const stranger = named.find(({ id }) => !known.some(record => record.id === id));
  if (stranger) {
    throw invalid(stranger.name, 'validation.unknownRecord');
  }
}
