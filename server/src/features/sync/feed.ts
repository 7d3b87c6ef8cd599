import {
  can,
  COLLECTION_NAMES,
  COLLECTIONS,
  field,
  ROLES,
  type CollectionName,
  type FeedPage,
} from '@vanclerk/core';
import * as z from 'zod';
import { writes } from '../../records/changeLog';
import type { MemberContext } from '../../records/context';
import { toCursor } from '../../records/cursor';
import { listVisible, present } from '../../records/visibility';
import { RESOURCES } from './resources';

export interface FeedScope {
  collections: readonly CollectionName[];
  pageSize: number;
}

const FOR_DEVICES: FeedScope = { collections: COLLECTION_NAMES, pageSize: 500 };

export const positionSchema = z.object({
  sequence: z.int(),
  /** Where the business stood at the device's first sync. Nothing that went before needs dropping. */
  firstSync: z.int(),
  role: z.enum(ROLES),
  /** The latest write that the device has seen. A database restored from before doesn't know it. */
  epoch: field.id.nullable(),
});

export type Position = z.output<typeof positionSchema>;

interface Change {
  collection: CollectionName;
  id: string;
  sequence: string;
  mayBeHeld: boolean;
}

async function canResume({ store, business, member }: MemberContext, { role, epoch }: Position) {
  const isKnown = async () =>
    epoch === business.lastWriteId ||
    (epoch !== null && (await store.count(writes, { id: epoch })) > 0);
  return role === member.role && isKnown();
}

async function loadChanges(context: MemberContext, collection: CollectionName, changes: Change[]) {
  const resource = RESOURCES[collection];
  const where = { ...resource.inFeed, id: changes.map(({ id }) => id) };
  const rows = await listVisible(context, resource, { where });
  const visible = new Set(rows.map(({ id }) => id));
  return {
    records: present(context, resource, rows),
    dropped: changes
      .filter(({ id, mayBeHeld }) => mayBeHeld && !visible.has(id))
      .map(({ id }) => id),
  };
}

/** The next page of what has changed, as this member may see it. Needs one snapshot. */
export async function readFeed(
  context: MemberContext,
  cursor?: Position,
  { collections, pageSize } = FOR_DEVICES,
): Promise<FeedPage> {
  const { store, business, member } = context;
  const resumed = cursor && (await canResume(context, cursor)) ? cursor : undefined;
  const { sequence, firstSync } = resumed ?? { sequence: 0, firstSync: business.sequence };

  const found =
    sequence === business.sequence
      ? []
      : await store.query<Change>(
          `SELECT collection, record_id AS id, sequence,
                  first_sequence <= $sequence AND sequence > $firstSync AS "mayBeHeld"
           FROM changes
           WHERE business_id = $businessId AND sequence > $sequence AND collection = ANY ($collections)
           ORDER BY sequence LIMIT ${pageSize}`,
          {
            sequence,
            firstSync,
            collections: collections.filter(name => can(member.role, COLLECTIONS[name].read)),
          },
        );

  const changes: Record<string, object> = {};
  for (const collection of new Set(found.map(change => change.collection))) {
    const own = found.filter(change => change.collection === collection);
    const loaded = await loadChanges(context, collection, own);
    if (loaded.records.length + loaded.dropped.length > 0) {
      changes[collection] = loaded;
    }
  }

  const hasMore = found.length === pageSize;
  const next: Position = {
    sequence: hasMore ? Number(found.at(-1)?.sequence) : business.sequence,
    firstSync,
    role: member.role,
    epoch: business.lastWriteId,
  };
  return { changes, cursor: toCursor(next), hasMore, reset: !resumed };
}
