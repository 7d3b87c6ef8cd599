import { reachOf } from '@vanclerk/core';
import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export const ENTERED_FIELDS = ['description', 'preferredDate', 'orderReference'] as const;

export interface RequestRow extends Stored<'requests'> {
  /** Kept at the office's first change, since a technician reads back only what they entered. */
  asEntered?: Pick<Stored<'requests'>, (typeof ENTERED_FIELDS)[number]> | null;
}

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
    asEntered: column.json,
    attachmentId: column.id,
    status: column.text,
  },
  own: () => 'created_by = :memberId',
  seenBy: ({ role }, request) =>
    reachOf(role, 'requests.read') === 'all' ? request : { ...request, ...request.asEntered },
};
