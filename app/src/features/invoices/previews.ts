import {
  billingMarks,
  dateIn,
  datesOnIssue,
  settlementOf,
  type CountedPayment,
  type Invoice,
  type JobBooks,
} from '@vanclerk/core';
import { changing } from '../../services/sync/entry';
import type { Effect } from '../../services/workspace';

export const now = () => new Date().toISOString();

export const todayIn = ({ business }: JobBooks) => dateIn(now(), business.timeZone);

/** What becomes of an invoice that is issued, if it wasn't yet, and has these payments. */
export function issuedWith(invoice: Invoice, payments: readonly CountedPayment[], books: JobBooks) {
  return invoice.status === 'draft'
    ? {
        ...datesOnIssue(invoice, books, todayIn(books)),
        ...settlementOf({ ...invoice, status: 'sent' }, payments),
      }
    : settlementOf(invoice, payments);
}

export const voidedWith = (invoice: Invoice, payments: readonly CountedPayment[]) => ({
  voidedAt: now(),
  ...settlementOf({ ...invoice, status: 'void' }, payments),
});

/**
 * What these new or changed invoices do to their job and its expenses. The job is always among
 * them, so that the queue sends its next invoice only after this write.
 */
export function markingBilled(books: JobBooks, ...changed: Invoice[]): Effect[] {
  const others = books.invoices.filter(({ id }) => !changed.some(one => one.id === id));
  const { isInvoiced, expenses } = billingMarks({ ...books, invoices: [...others, ...changed] });
  return [
    changing('jobs', books.job.id, { isInvoiced }),
    ...expenses.map(({ id, values }) => changing('expenses', id, values)),
  ];
}
