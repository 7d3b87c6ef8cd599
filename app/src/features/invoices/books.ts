import {
  settlementOf,
  type Business,
  type Invoice,
  type Job,
  type JobBooks,
  type Payment,
  type Records,
} from '@vanclerk/core';
import type { Collection } from '../../services/workspace';
import { expensesByJob } from '../expenses/indexes';

type Name = 'clients' | 'quotes' | 'jobLines' | 'expenses' | 'invoices' | 'payments';

export type Ledger = { business: Business } & { [Each in Name]: Collection<Records[Each]> };

export interface Books extends JobBooks {
  paymentsOf(invoice: Pick<Invoice, 'id'>): readonly Payment[];
}

/** The invoice as the payments on this device leave it: a colleague's, and those not yet sent. */
export function settled(invoice: Invoice, payments: Collection<Payment>): Invoice {
  const now = settlementOf(invoice, payments.where('invoiceId', invoice.id));
  const agrees =
    now.status === invoice.status &&
    now.paidMinor === invoice.paidMinor &&
    now.refundDueMinor === invoice.refundDueMinor;
  return agrees ? invoice : { ...invoice, ...now };
}

export const booksOf = (job: Job, ledger: Ledger): Books => ({
  business: ledger.business,
  job,
  client: ledger.clients.get(job.clientId),
  quote: ledger.quotes.get(job.quoteId),
  used: ledger.jobLines.where('jobId', job.id),
  expenses: ledger.expenses.listed(expensesByJob, job.id),
  invoices: ledger.invoices.where('jobId', job.id).map(one => settled(one, ledger.payments)),
  paymentsOf: ({ id }) => ledger.payments.where('invoiceId', id),
});
