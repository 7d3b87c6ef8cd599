import {
  COLLECTION_NAMES,
  field,
  ROLES,
  visibleFields,
  type CollectionName,
  type FeedPage,
} from '@vanclerk/core';
import * as z from 'zod';
import { readAs, type MemberContext } from '../../records/context';
import { toCursor } from '../../records/cursor';
import { listVisible, present } from '../../records/visibility';
import type { Services } from '../../services';
import type { MemberRow } from '../members/model';
import { findChanges, type Change, type FeedScope } from './changes';
import { RESOURCES } from './resources';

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

async function canResume({ store, business, member }: MemberContext, { role, epoch }: Position) {
  if (role !== member.role || !epoch || epoch === business.lastWriteId) {
    return role === member.role;
  }
  const known = await store.query(
    'SELECT 1 FROM writes WHERE business_id = $businessId AND id = $epoch',
    { epoch },
  );
  return known.length > 0;
}

async function loadChanges(context: MemberContext, collection: CollectionName, changes: Change[]) {
  const resource = RESOURCES[collection];
  const where = { ...resource.inFeed, id: changes.map(({ id }) => id) };
  // `seenBy` may need any column.
  const attributes = resource.seenBy ? undefined : visibleFields(context.member.role, collection);
  const rows = await listVisible(context, resource, { attributes, where });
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
  scope = FOR_DEVICES,
): Promise<FeedPage> {
  const { business, member } = context;
  const resumed = cursor && (await canResume(context, cursor)) ? cursor : undefined;
  const { sequence, firstSync } = resumed ?? { sequence: 0, firstSync: business.sequence };
  const { found, upTo } = await findChanges(context, { sequence, firstSync }, scope);

  const changes: Record<string, object> = {};
  for (const collection of new Set(found.map(change => change.collection))) {
    const own = found.filter(change => change.collection === collection);
    const loaded = await loadChanges(context, collection, own);
    if (loaded.records.length + loaded.dropped.length > 0) {
      changes[collection] = loaded;
    }
  }

  const next: Position = {
    sequence: upTo,
    firstSync,
    role: member.role,
    epoch: business.lastWriteId,
  };
  return { changes, cursor: toCursor(next), hasMore: upTo < business.sequence, reset: !resumed };
}

async function hasMovedOn({ store, business: { sequence } }: MemberContext) {
  const later = await store.query(
    'SELECT 1 FROM businesses WHERE id = $businessId AND sequence <> $sequence',
    { sequence },
  );
  return later.length > 0;
}

/**
 * A page that was read while no write committed is as good as one from a snapshot. That is nearly
 * every page, so the three statements of a transaction are spent only on a second try.
 */
export async function syncPage(services: Services, member: MemberRow, cursor?: Position) {
  const context = await readAs(services, member);
  const page = await readFeed(context, cursor);
  if (Object.keys(page.changes).length === 0 || !(await hasMovedOn(context))) {
    return page;
  }
  return services.database.inSnapshot(async snapshot =>
    readFeed(await readAs(services, member, snapshot), cursor),
  );
}
