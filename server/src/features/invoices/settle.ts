import { settlementOf } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { payments } from '../payments/model';
import { invoices, type InvoiceRow } from './model';

/** Every change to what is owed on an invoice ends here: a payment, a reversal, a refund, a void. */
export async function settleInvoice({ store }: BusinessContext, invoice: InvoiceRow) {
  const all = await store.findAll(payments, { where: { invoiceId: invoice.id } });
  // A checkout that its invoice no longer names is cancelled by the task that watches it.
  return store.update(invoices, invoice.id, { ...settlementOf(invoice, all), checkout: null });
}
