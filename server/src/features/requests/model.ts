import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type RequestRow = Stored<'requests'>;

export const requests: Resource<RequestRow> = {
  name: 'requests',
  collection: 'requests',
  columns: {
    ...authoredColumns,
    clientId: column.id,
    siteId: column.id,
    enteredName: column.text,
    enteredAddress: column.text,
    description: column.text,
    preferredDate: column.date,
    orderReference: column.text,
    attachmentId: column.id,
    status: column.text,
  },
  own: () => 'created_by = :memberId',
};
