import {
  billingMarks,
  dateIn,
  datesOnIssue,
  settlementOf,
  type CollectionName,
  type CountedPayment,
  type Invoice,
  type JobBooks,
  type Records,
} from '@vanclerk/core';
import type { Effect } from '../../services/workspace';

export const now = () => new Date().toISOString();

export const todayIn = ({ business }: JobBooks) => dateIn(now(), business.timeZone);

export const changing = <Name extends CollectionName>(
  collection: Name,
  id: string,
  values: Partial<Records[Name]>,
) => ({ collection, id, kind: 'update', values }) as Effect;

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
