import { amountToBill, draftInvoiceOf, sortBy, type Job, type JobBooks } from '@vanclerk/core';
import { mapInSlices } from '../../shared/mapInSlices';
import { booksOf, type Ledger } from './books';

export interface JobToBill {
  job: Job;
  amountMinor: number;
}

const workedOut = new WeakMap<Job, { inputs: unknown[]; amountMinor: number | null }>();

/** A change to one job doesn't have thousands of others worked out again. */
function amountOf(books: JobBooks): number | null {
  const { job, business, quote, used, expenses, invoices } = books;
  const inputs = [
    business.reclaimsTax,
    business.defaultMarkup,
    quote,
    ...used,
    ...expenses,
    ...invoices,
  ];
  const last = workedOut.get(job);
  if (
    last?.inputs.length === inputs.length &&
    inputs.every((one, index) => one === last.inputs[index])
  ) {
    return last.amountMinor;
  }
  const amountMinor = draftInvoiceOf(books) ? null : amountToBill(books);
  workedOut.set(job, { inputs, amountMinor });
  return amountMinor;
}

/** Those with something to bill and no draft for it yet, the one that has waited longest first. */
export async function jobsToBill(completed: readonly Job[], ledger: Ledger, signal?: AbortSignal) {
  const amounts = await mapInSlices(
    completed,
    job => ({ job, amountMinor: amountOf(booksOf(job, ledger)) }),
    signal,
  );
  const found = amounts?.filter((one): one is JobToBill => one.amountMinor !== null);
  return found && sortBy(found, ({ job }) => job.completedAt ?? job.createdAt);
}
