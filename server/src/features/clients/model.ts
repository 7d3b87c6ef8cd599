import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';
import { hasOwnJob } from '../jobs/model';

/** SQL: the member entered this row with a request, and the office has added nothing to it since. */
const isAsEntered = (table: string, requestColumn: string) =>
  `(${table}.created_by = :memberId AND ${table}.edited_at IS NULL AND EXISTS (
    SELECT 1 FROM requests
    WHERE requests.${requestColumn} = ${table}.id AND requests.created_by = :memberId))`;

export type ClientRow = Stored<'clients'>;

export const clients: Resource<ClientRow> = {
  name: 'clients',
  collection: 'clients',
  columns: {
    ...authoredColumns,
    name: column.text,
    email: column.text,
    phone: column.text,
    billingAddress: column.text,
    taxNumber: column.text,
    language: column.text,
    notes: column.text,
    archived: column.flag,
    editedAt: column.instant,
  },
  own: () => `${hasOwnJob('client_id', 'clients.id')} OR ${isAsEntered('clients', 'client_id')}`,
};

export type SiteRow = Stored<'sites'>;

export const sites: Resource<SiteRow> = {
  name: 'sites',
  collection: 'sites',
  columns: {
    ...authoredColumns,
    clientId: column.id,
    address: column.text,
    lat: column.decimal,
    lng: column.decimal,
    contactName: column.text,
    contactPhone: column.text,
    access: column.text,
    editedAt: column.instant,
  },
  own: () => `${hasOwnJob('client_id', 'sites.client_id')} OR ${isAsEntered('sites', 'site_id')}`,
};
