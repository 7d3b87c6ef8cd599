import { COLLECTION_NAMES, type FeedPage } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { toCursor } from '../../records/cursor';
import { changesAfter, type FeedScope } from './changes';
import type { Position } from './position';

const FOR_DEVICES: FeedScope = { collections: COLLECTION_NAMES, pageSize: 300 };

/** The next page of what has changed, as this member may see it. */
export async function readFeed(
  context: MemberContext,
  cursor?: Position,
  scope = FOR_DEVICES,
): Promise<FeedPage> {
  const { business, member } = context;
  const resumed = cursor?.role === member.role ? cursor : undefined;
  if (resumed?.sequence === business.sequence && resumed.epoch === business.lastWriteId) {
    return { changes: {}, cursor: toCursor(resumed), hasMore: false, reset: false };
  }

  const start = { sequence: 0, firstSync: business.sequence, role: member.role, epoch: null };
  const from = resumed ?? start;
  const page = await changesAfter(context, from, scope);
  if (!page) {
    return readFeed(context, undefined, scope);
  }
  const next: Position = { ...from, sequence: page.upTo, epoch: business.lastWriteId };
  return { changes: page.changes, cursor: toCursor(next), hasMore: page.hasMore, reset: !resumed };
}
