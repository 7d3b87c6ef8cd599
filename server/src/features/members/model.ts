import { column } from '../../database/table';
import { ownedColumns, type Resource, type Stored } from '../../records/resource';

export type MemberRow = Stored<'members'>;

export const members: Resource<MemberRow> = {
  name: 'members',
  collection: 'members',
  columns: {
    ...ownedColumns,
    userId: column.id,
    name: column.text,
    email: column.text,
    role: column.text,
    language: column.text,
    active: column.flag,
  },
};
