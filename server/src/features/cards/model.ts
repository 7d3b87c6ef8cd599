import type { Checkout, Instant } from '@vanclerk/core';
import { column, type Table } from '../../database/table';
import { authoredColumns, ownedColumns, type Owned } from '../../records/resource';

/** Apart from the business's record, so that no route and no feed can send it. */
export const cardKeys: Table<Owned & { sealedKey: string }> = {
  name: 'card_keys',
  columns: { ...ownedColumns, sealedKey: column.text },
};

export interface CheckoutRow extends Checkout, Owned {
  invoiceId: string;
  /** The payment's id at the gateway. */
  reference: string;
  url: string;
  /**
   * The key that opened it, so that its charge is found even if the business removes or replaces
   * its key meanwhile. Null once there is nothing more to ask the gateway.
   */
  sealedKey: string | null;
  expiresAt: Instant;
  createdBy: string;
}

export const checkouts: Table<CheckoutRow> = {
  name: 'checkouts',
  columns: {
    ...authoredColumns,
    invoiceId: column.id,
    amountMinor: column.integer,
    state: column.text,
    reference: column.text,
    url: column.text,
    sealedKey: column.text,
    expiresAt: column.instant,
  },
};
