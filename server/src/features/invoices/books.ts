import { billingMarks, type JobBooks } from '@vanclerk/core';
import type { BusinessContext } from '../../records/context';
import { clients } from '../clients/model';
import { expenses, namingJob } from '../expenses/model';
import { jobLines, jobs } from '../jobs/model';
import { quotes } from '../quotes/model';
import { invoices } from './model';

export async function readBooks(
  { store, business }: BusinessContext,
  jobId: string,
): Promise<JobBooks> {
  const job = await store.get(jobs, jobId);
  return {
    business,
    job,
    client: await store.get(clients, job.clientId),
    quote: job.quoteId ? await store.get(quotes, job.quoteId) : undefined,
    used: await store.findAll(jobLines, { where: { jobId } }),
    expenses: await store.findAll(expenses, { where: namingJob(jobId) }),
    invoices: await store.findAll(invoices, { where: { jobId } }),
  };
}

/** Brings a job and its expenses in step with its invoices, after those have changed. */
export async function markBilled({ store }: BusinessContext, before: JobBooks): Promise<void> {
  const { job } = before;
  const current = await store.findAll(invoices, { where: { jobId: job.id } });
  const marks = billingMarks({ ...before, invoices: current });
  if (marks.isInvoiced !== job.isInvoiced) {
    await store.update(jobs, job.id, { isInvoiced: marks.isInvoiced });
  }
  for (const { id, values } of marks.expenses) {
    await store.update(expenses, id, values);
  }
}
