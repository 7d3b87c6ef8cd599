import type { Particulars } from '@vanclerk/core';
import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

/** Devices don't keep the particulars, which are null until the invoice is issued. */
export type InvoiceRow = Stored<'invoices'> & { particulars: Particulars | null };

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
    refundDueMinor: column.integer,
    status: column.text,
    issueDate: column.date,
    serviceDate: column.date,
    dueDate: column.date,
    isDueDateChosen: column.flag,
    sentAt: column.instant,
    mailing: column.json,
    checkout: column.json,
    voidedAt: column.instant,
    replacesId: column.id,
    replacedById: column.id,
    particulars: column.json,
  },
};
