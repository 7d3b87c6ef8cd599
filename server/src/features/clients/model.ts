import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';
import { hasOwnJob } from '../jobs/model';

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
  },
  own: () => hasOwnJob('client_id', 'clients.id'),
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
  },
  own: () => hasOwnJob('client_id', 'sites.client_id'),
};
