import { field } from '@vanclerk/core';
import { literal, Op } from 'sequelize';
import * as z from 'zod';
import type { Where } from '../database/store';
import type { MemberContext } from './context';
import { cursorSchema, toCursor } from './cursor';
import type { Owned, Resource } from './resource';
import { listVisible } from './visibility';

const PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  cursor: cursorSchema(z.object({ createdAt: field.instant, id: field.id })),
});

/** Newest first. A page starts from the last one's final row, so the thousandth is as quick as the first. */
export async function listPage<Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  { cursor }: z.output<typeof pageQuerySchema>,
  filter: Where<Row> = {},
) {
  const found = await listVisible(context, resource, {
    where: { [Op.and]: [filter, cursor ? literal('(created_at, id) < (:createdAt, :id)') : {}] },
    replacements: cursor,
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: PAGE_SIZE + 1,
  });
  const last = found.length > PAGE_SIZE ? found[PAGE_SIZE - 1] : undefined;
  return {
    rows: found.slice(0, PAGE_SIZE),
    nextCursor: last ? toCursor({ createdAt: last.createdAt, id: last.id }) : null,
  };
}
