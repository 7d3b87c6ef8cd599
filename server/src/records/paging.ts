import { field } from '@vanclerk/core';
import { literal, Op } from 'sequelize';
import * as z from 'zod';
import type { Search, Where } from '../database/store';
import type { MemberContext } from './context';
import { cursorSchema, toCursor } from './cursor';
import type { Owned, Resource } from './resource';
import { listVisible } from './visibility';

const PAGE_SIZE = 100;

export const pageQuerySchema = z.object({
  cursor: cursorSchema(z.object({ createdAt: field.instant, id: field.id })),
});

export type PageQuery = z.output<typeof pageQuerySchema>;

/** Newest first. A page starts from the last one's final row, so the thousandth is as quick as the first. */
export async function findPage<Row extends Owned>(
  find: (search: Search<Row>) => Promise<Row[]>,
  { cursor }: PageQuery,
  filter: Where<Row>,
  size = PAGE_SIZE,
) {
  const found = await find({
    where: { [Op.and]: [filter, cursor ? literal('(created_at, id) < (:createdAt, :id)') : {}] },
    replacements: cursor,
    order: [
      ['createdAt', 'DESC'],
      ['id', 'DESC'],
    ],
    limit: size + 1,
  });
  const last = found.length > size ? found[size - 1] : undefined;
  return {
    rows: found.slice(0, size),
    nextCursor: last ? toCursor({ createdAt: last.createdAt, id: last.id }) : null,
  };
}

export const listPage = <Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  query: PageQuery,
  filter: Where<Row> = {},
) => findPage<Row>(search => listVisible(context, resource, search), query, filter);
