import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type InviteRow = Stored<'invites'>;

export const invites: Resource<InviteRow> = {
  name: 'invites',
  collection: 'invites',
  columns: {
    ...authoredColumns,
    email: column.text,
    name: column.text,
    role: column.text,
    expiresAt: column.instant,
  },
};
