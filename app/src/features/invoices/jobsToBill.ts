import { amountToBill, draftInvoiceOf, sortBy, type Job } from '@vanclerk/core';
import { booksOf, type Ledger } from './books';

export interface JobToBill {
  job: Job;
  amountMinor: number;
}

/** Those with something to bill and no draft for it yet, the one that has waited longest first. */
export function jobsToBill(completed: readonly Job[], ledger: Ledger): JobToBill[] {
  const found = completed.flatMap(job => {
    const books = booksOf(job, ledger);
    const amountMinor = draftInvoiceOf(books) ? null : amountToBill(books);
    return amountMinor === null ? [] : { job, amountMinor };
  });
  return sortBy(found, ({ job }) => job.completedAt ?? job.createdAt);
}
