import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type QuoteRow = Stored<'quotes'>;

export const quotes: Resource<QuoteRow> = {
  name: 'quotes',
  collection: 'quotes',
  columns: {
    ...authoredColumns,
    number: column.text,
    requestId: column.id,
    clientId: column.id,
    siteId: column.id,
    lines: column.json,
    taxRate: column.decimal,
    subtotalMinor: column.integer,
    taxMinor: column.integer,
    totalMinor: column.integer,
    status: column.text,
    validUntil: column.date,
    sentAt: column.instant,
    mailing: column.json,
  },
};
