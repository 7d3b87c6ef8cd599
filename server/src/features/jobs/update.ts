import { changeOfJob, heldByInvoice, invalid, type JobPatch } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { withPlace } from '../clients/place';
import { jobs, type JobRow } from './model';
import { checkAssignable, stampClients, stampJobContents } from './team';

async function changeClient(context: MemberContext, job: JobRow, clientId: string) {
  if (job.isInvoiced) {
    throw heldByInvoice(context.member.role, 'clientId');
  }
  if (job.quoteId || job.requestId) {
    throw invalid('clientId', 'jobs.rules.sourceClient');
  }
  await stampClients(context, job.clientId, clientId);
}

async function changeTeam(context: MemberContext, job: JobRow, assigneeIds: string[]) {
  await checkAssignable(
    context,
    assigneeIds.filter(id => !job.assigneeIds.includes(id)),
  );
  await stampClients(context, job.clientId);
  await stampJobContents(context, job.id);
  const everAssigned = new Set([...job.formerAssigneeIds, ...job.assigneeIds]);
  return { formerAssigneeIds: [...everAssigned].filter(id => !assigneeIds.includes(id)) };
}

export async function updateJob(context: MemberContext, job: JobRow, patch: JobPatch) {
  const { store, member, now } = context;
  const placed = await withPlace(context, patch, job);
  if (placed.clientId !== job.clientId) {
    await changeClient(context, job, placed.clientId);
  }
  return store.update(jobs, job.id, {
    ...changeOfJob(job, placed, { role: member.role, now }),
    ...(patch.assigneeIds && (await changeTeam(context, job, patch.assigneeIds))),
  });
}
