import { COLLECTIONS, invalid, notFound, reachOf, visibleFields, type Role } from '@vanclerk/core';
import { literal, Op } from 'sequelize';
import type { Search, Where } from '../database/store';
import type { MemberContext } from './context';
import type { Owned, Resource } from './resource';

/** SQL for the rows that the permission table lets `:memberId`, who has this role, see. */
export function visibleTo<Row extends Owned>(role: Role, { collection, own }: Resource<Row>) {
  const reach = reachOf(role, COLLECTIONS[collection].read);
  return reach === 'own' && own ? `(${own(role)})` : String(reach === 'all');
}

export function listVisible<Row extends Owned>(
  { store, member }: MemberContext,
  resource: Resource<Row>,
  search: Search<Row> = {},
): Promise<Row[]> {
  return store.findAll(resource, {
    ...search,
    where: { [Op.and]: [search.where ?? {}, literal(visibleTo(member.role, resource))] },
    replacements: { ...search.replacements, memberId: member.id },
  });
}

export async function findVisible<Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  id: string,
): Promise<Row | undefined> {
  const [row] = await listVisible(context, resource, { where: { id } as Where<Row> });
  return row;
}

/** The record that a path names, or a 404. */
export const getVisible = async <Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  id: string,
): Promise<Row> => (await findVisible(context, resource, id)) ?? Promise.reject(notFound());

/** The record that a field of the body names, or a 422 on that field. */
export const getReferenced = async <Row extends Owned>(
  context: MemberContext,
  resource: Resource<Row>,
  id: string,
  field: string,
): Promise<Row> =>
  (await findVisible(context, resource, id)) ??
  Promise.reject(invalid(field, 'validation.unknownRecord'));

/** Keeps the fields that the member's role may see. No row leaves the server in any other way. */
export function present<Row extends Owned>(
  { member }: MemberContext,
  { collection, seenBy }: Resource<Row>,
  rows: Row[],
): Partial<Row>[] {
  const fields = visibleFields(member.role, collection) as (keyof Row)[];
  return rows.map(stored => {
    const row = seenBy?.(member, stored) ?? stored;
    const record: Partial<Row> = {};
    for (const name of fields) {
      record[name] = row[name];
    }
    return record;
  });
}
