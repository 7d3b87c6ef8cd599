import { setImmediate } from 'node:timers/promises';
import {
  createShelf,
  trimmerFor,
  WORLD_FIELDS,
  type Known,
  type Shelf,
  type WorldCollection,
} from '@vanclerk/assistant/chat';
import { COLLECTIONS, reachOf, visibleFields, type Role } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { cursorSchema } from '../../records/cursor';
import { findPage, pageQuerySchema } from '../../records/paging';
import type { Owned } from '../../records/resource';
import { listVisible, present } from '../../records/visibility';
import type { MemberRow } from '../members/model';
import { readFeed } from '../sync/feed';
import { positionSchema, type Position } from '../sync/position';
import { RESOURCES } from '../sync/resources';

/** Other requests get their turn between pages. */
const PAGE_SIZE = 1_000;

const feedCursor = cursorSchema(positionSchema).pipe(positionSchema);

type Item = Known[WorldCollection];

/** What some members see of one collection, and how far it has followed the feed. */
export interface Copy {
  name: WorldCollection;
  shelf: Shelf<Item>;
  position: Pick<Position, 'sequence' | 'epoch'>;
}

const fieldsFor = (role: Role, name: WorldCollection) =>
  WORLD_FIELDS[name].filter(field => visibleFields(role, name).includes(field));

/** Equal for members who see the same records of a collection, with the same fields. */
export function viewOf({ id, role }: MemberRow, name: WorldCollection): string {
  const seesAll = reachOf(role, COLLECTIONS[name].read) === 'all' && !RESOURCES[name].seenBy;
  return [name, ...(seesAll ? fieldsFor(role, name) : [id, role])].join();
}

/** From the table, since the feed would bring every column, an invoice's lines among them. */
export async function loadCopy(context: MemberContext, name: WorldCollection): Promise<Copy> {
  const { member, business } = context;
  const resource = RESOURCES[name];
  // `seenBy` may need any column.
  const attributes = resource.seenBy ? undefined : [...fieldsFor(member.role, name), 'createdAt'];
  const trim = trimmerFor(name);
  const pages: Item[][] = [];
  let cursor: string | null = '';
  while (cursor !== null) {
    const page: { rows: Owned[]; nextCursor: string | null } = await findPage<Owned>(
      search => listVisible(context, resource, { ...search, attributes }),
      pageQuerySchema.parse({ cursor }),
      {},
      PAGE_SIZE,
    );
    pages.push(present(context, resource, page.rows).map(trim));
    cursor = page.nextCursor;
  }

  // They came newest first, and a shelf lists its records as they were put in.
  const shelf = createShelf(name);
  for (const page of pages.reverse()) {
    shelf.put(page.reverse());
    await setImmediate();
  }
  const { sequence, lastWriteId: epoch } = business;
  return { name, shelf, position: { sequence, epoch } };
}

/** The copies all stand at that position. */
async function follow(context: MemberContext, copies: Copy[], position: Copy['position']) {
  const { changes, cursor, reset, hasMore } = await readFeed(
    context,
    { ...position, firstSync: 0, role: context.member.role },
    { collections: copies.map(({ name }) => name), pageSize: PAGE_SIZE },
  );
  const next = feedCursor.parse(cursor);
  for (const copy of copies) {
    if (reset) {
      Object.assign(copy, await loadCopy(context, copy.name));
    } else {
      const { records = [], dropped = [] } = changes[copy.name] ?? {};
      copy.shelf.put(records.map(trimmerFor(copy.name)));
      copy.shelf.drop(dropped);
      copy.position = next;
    }
  }
  if (hasMore && !reset) {
    await follow(context, copies, next);
  }
}

/** A colleague's message may have taken some of the copies further than the others. */
export async function catchUp(context: MemberContext, copies: Copy[]): Promise<void> {
  const [first] = copies;
  if (first) {
    const { sequence, epoch } = first.position;
    const level = copies.filter(
      ({ position }) => position.sequence === sequence && position.epoch === epoch,
    );
    await follow(context, level, first.position);
    await catchUp(
      context,
      copies.filter(copy => !level.includes(copy)),
    );
  }
}
