import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type InvoiceRow = Stored<'invoices'>;

export const invoices: Resource<InvoiceRow> = {
  name: 'invoices',
  collection: 'invoices',
  columns: {
    ...authoredColumns,
    number: column.text,
    jobId: column.id,
    clientId: column.id,
    lines: column.json,
    taxRate: column.decimal,
    subtotalMinor: column.integer,
    taxMinor: column.integer,
    totalMinor: column.integer,
    paidMinor: column.integer,
    status: column.text,
    issueDate: column.date,
    dueDate: column.date,
  },
};
