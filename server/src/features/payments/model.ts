import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export type PaymentRow = Stored<'payments'>;

export const payments: Resource<PaymentRow> = {
  name: 'payments',
  collection: 'payments',
  columns: {
    ...authoredColumns,
    invoiceId: column.id,
    amountMinor: column.integer,
    method: column.text,
    externalRef: column.text,
    receivedAt: column.instant,
    isRefund: column.flag,
    reversedAt: column.instant,
    reversedBy: column.id,
  },
};
