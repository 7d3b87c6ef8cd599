import { awaitsPayment, oncePer, type Invoice, type Payment } from '@vanclerk/core';
import { defineIndex, useCollection, type Collection } from '../../../services/workspace';
import { settled } from '../books';
import { useBilling, type Billing } from './useBilling';

const newestFirst = defineIndex('invoices', {
  sortKeyOf: ({ createdAt, number }) => createdAt + number,
  order: 'descending',
});

const settlerFor = oncePer((payments: Collection<Payment>) =>
  oncePer((invoices: readonly Invoice[]) => invoices.map(invoice => settled(invoice, payments))),
);

const unpaidAmong = oncePer((invoices: readonly Invoice[]) => invoices.filter(awaitsPayment));

/** All invoices, newest first, with balances and statuses worked out from the payments. */
export function useInvoices(): readonly Invoice[] {
  return settlerFor(useCollection('payments'))(useCollection('invoices').listed(newestFirst));
}

export const useUnpaidInvoices = (): readonly Invoice[] => unpaidAmong(useInvoices());

export interface OpenInvoice {
  invoice: Invoice;
  billing: Billing;
}

export function useInvoice(id: string | undefined): OpenInvoice | undefined {
  const billingOf = useBilling();
  const payments = useCollection('payments');
  const invoice = useCollection('invoices').get(id);
  const job = useCollection('jobs').get(invoice?.jobId);
  return invoice && job && { invoice: settled(invoice, payments), billing: billingOf(job) };
}
