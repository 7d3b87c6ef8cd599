import { WORLD_COLLECTIONS, type World } from '@vanclerk/assistant/chat';
import { sumOf } from '@vanclerk/core';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { readAs, type MemberContext } from '../../records/context';
import type { Services } from '../../services';
import type { MemberRow } from '../members/model';
import { catchUp, loadCopy, viewOf, type Copy } from './copies';

/** In all businesses together. A large one, with its whole team chatting, has about 140,000. */
const MOST_RECORDS = 200_000;
const MOST_BUSINESSES = 500;
const IDLE_MS = 4 * 60 * 60_000;

/** One business's copies, by their view. */
type Copies = Map<string, Copy>;

async function worldOf(context: MemberContext, copies: Copies): Promise<World> {
  const views = WORLD_COLLECTIONS.map(name => ({ name, view: viewOf(context.member, name) }));
  await catchUp(
    context,
    views.flatMap(({ view }) => copies.get(view) ?? []),
  );
  const shelves = [];
  for (const { name, view } of views) {
    const copy = copies.get(view) ?? (await loadCopy(context, name));
    copies.set(view, copy);
    shelves.push([name, copy.shelf]);
  }
  return Object.fromEntries(shelves);
}

/**
 * Keeps what chatting members may see, and follows the feed as their phones do, so that a message
 * reads only what has changed since the last. It is only a cache: any process loads what it lacks.
 */
export function createWorlds(services: Services) {
  const kept = new LRUCache<string, { copies: Copies; inTurn: LimitFunction }>({
    max: MOST_BUSINESSES,
    maxSize: MOST_RECORDS,
    sizeCalculation: ({ copies }) =>
      Math.min(1 + sumOf([...copies.values()], ({ shelf }) => shelf.size), MOST_RECORDS),
    ttl: IDLE_MS,
    ttlAutopurge: true,
  });

  /**
   * Runs `read` with the member's world and the snapshot that it matches. Colleagues share copies,
   * so a business's calls run one at a time.
   */
  return function withWorld<Result>(
    member: MemberRow,
    read: (context: MemberContext, world: World) => Promise<Result>,
  ): Promise<Result> {
    const { copies = new Map(), inTurn = pLimit(1) } = kept.get(member.businessId) ?? {};
    const keep = () => kept.set(member.businessId, { copies, inTurn });
    keep();
    return inTurn(() =>
      services.database.inSnapshot(async snapshot => {
        const context = await readAs(services, member, snapshot);
        return read(context, await worldOf(context, copies).finally(keep));
      }),
    );
  };
}
