import type { Invoice } from '@vanclerk/core';
import { useMemo } from 'react';
import { useCollection } from '../../../services/workspace';
import { settled } from '../books';
import { useBilling, type Billing } from './useBilling';

/** All invoices, with balances and statuses worked out from the payments. */
export function useInvoices(): readonly Invoice[] {
  const { all } = useCollection('invoices');
  const payments = useCollection('payments');
  return useMemo(() => all.map(invoice => settled(invoice, payments)), [all, payments]);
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
