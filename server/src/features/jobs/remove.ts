import { heldByInvoice, withoutJobShare } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { deleteAttachments } from '../attachments/actions';
import { attachments } from '../attachments/model';
import { expenses, namingJob } from '../expenses/model';
import { invoices } from '../invoices/model';
import { settleRequest } from '../requests/status';
import { takeFromStock } from './lines';
import { jobLines, jobNotes, jobs, type JobRow } from './model';
import { stampClients } from './team';

async function releaseExpenses({ store }: MemberContext, jobId: string) {
  for (const expense of await store.findAll(expenses, { where: namingJob(jobId) })) {
    await store.update(expenses, expense.id, withoutJobShare(expense, jobId));
  }
}

export async function deleteJob(context: MemberContext, { id: jobId, ...job }: JobRow) {
  const { store, member } = context;
  // A void invoice holds its job too, since an invoice is never deleted.
  if (await store.count(invoices, { jobId })) {
    throw heldByInvoice(member.role, 'id');
  }
  for (const line of await store.removeWhere(jobLines, { jobId })) {
    await takeFromStock(context, line.partId, -line.qty);
  }
  await store.removeWhere(jobNotes, { jobId });
  await deleteAttachments(context, { jobId, kind: ['photo', 'document'] });
  // A receipt that was shot from the job and still waits for review stays in the inbox.
  await store.updateWhere(attachments, { jobId }, { jobId: null });
  await releaseExpenses(context, jobId);
  await store.remove(jobs, jobId);
  await stampClients(context, job.clientId);
  await settleRequest(context, job.requestId);
}
