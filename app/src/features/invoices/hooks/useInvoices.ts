import { oncePer, type Invoice, type Payment } from '@vanclerk/core';
import { useCollection, type Collection } from '../../../services/workspace';
import { settled } from '../books';
import { useBilling, type Billing } from './useBilling';

const settlerFor = oncePer((payments: Collection<Payment>) =>
  oncePer(({ all }: Collection<Invoice>) => all.map(invoice => settled(invoice, payments))),
);

/** All invoices, with balances and statuses worked out from the payments. */
export function useInvoices(): readonly Invoice[] {
  return settlerFor(useCollection('payments'))(useCollection('invoices'));
}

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
