import {
  createWorld,
  WORLD_COLLECTIONS,
  WORLD_FIELDS,
  type Known,
  type World,
  type WorldCollection,
} from '@vanclerk/assistant/chat';
import { pick } from '@vanclerk/core';
import { LRUCache } from 'lru-cache';
import pLimit, { type LimitFunction } from 'p-limit';
import { readAs, type MemberContext } from '../../records/context';
import { cursorSchema } from '../../records/cursor';
import type { Services } from '../../services';
import type { MemberRow } from '../members/model';
import type { FeedScope } from '../sync/changes';
import { readFeed } from '../sync/feed';
import { positionSchema, type Position } from '../sync/position';

/** In all worlds together: about what five office members of a large business see. */
const MOST_RECORDS = 350_000;
const MOST_MEMBERS = 500;
const IDLE_MS = 4 * 60 * 60_000;

const SCOPE: FeedScope = { collections: WORLD_COLLECTIONS, pageSize: 2_000 };

const feedCursor = cursorSchema(positionSchema);

interface Copy {
  world: World;
  position?: Position;
  /** How many records were put in. A changed one counts again, which errs on the safe side. */
  size: number;
}

function putRecords<Name extends WorldCollection>(world: World, name: Name, records: object[]) {
  const fields = WORLD_FIELDS[name] as readonly PropertyKey[] as (keyof Known[Name])[];
  world.put(
    name,
    records.map(record => pick(record as Known[Name], fields) as Known[Name]),
  );
}

async function catchUp(context: MemberContext, copy: Copy): Promise<void> {
  const { changes, cursor, reset, hasMore } = await readFeed(context, copy.position, SCOPE);
  if (reset) {
    copy.world = createWorld();
    copy.size = 0;
  }
  for (const name of WORLD_COLLECTIONS) {
    const changed = changes[name];
    if (changed) {
      putRecords(copy.world, name, changed.records);
      copy.world.drop(name, changed.dropped);
      copy.size += changed.records.length;
    }
  }
  copy.position = feedCursor.parse(cursor);
  return hasMore ? catchUp(context, copy) : undefined;
}

/**
 * Follows each chatting member's feed as their phone does, so that a message reads only what has
 * changed since the last. It is only a cache: any process builds a missing world again.
 */
export function createWorlds(services: Services) {
  const kept = new LRUCache<string, { copy: Copy; inTurn: LimitFunction }>({
    max: MOST_MEMBERS,
    maxSize: MOST_RECORDS,
    sizeCalculation: ({ copy }) => Math.min(copy.size + 1, MOST_RECORDS),
    ttl: IDLE_MS,
    ttlAutopurge: true,
  });

  /** Runs `read` with the member's world and the snapshot that it matches, one call at a time. */
  return function withWorld<Result>(
    member: MemberRow,
    read: (context: MemberContext, world: World) => Promise<Result>,
  ): Promise<Result> {
    const { copy, inTurn } = kept.get(member.id) ?? {
      copy: { world: createWorld(), size: 0 },
      inTurn: pLimit(1),
    };
    const keep = () => kept.set(member.id, { copy, inTurn });
    keep();
    return inTurn(() =>
      services.database.inSnapshot(async snapshot => {
        const context = await readAs(services, member, snapshot);
        await catchUp(context, copy).finally(keep);
        return read(context, copy.world);
      }),
    );
  };
}
