import { changeOfJob, heldByInvoice, invalid, type JobPatch } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { jobs, type JobRow } from './model';
import { resolvePlace } from './place';
import { checkAssignable, stampClients, stampJobContents } from './team';

async function changePlace(context: MemberContext, job: JobRow, patch: JobPatch) {
  const { clientId = job.clientId } = patch;
  const keepsClient = clientId === job.clientId;
  if (!keepsClient && job.isInvoiced) {
    throw heldByInvoice(context.member.role, 'clientId');
  }
  if (!keepsClient && (job.quoteId || job.requestId)) {
    throw invalid('clientId', 'jobs.rules.sourceClient');
  }
  const siteId = patch.siteId ?? (keepsClient ? job.siteId : undefined);
  const place = await resolvePlace(context, { clientId, siteId });
  await stampClients(context, job.clientId, place.clientId);
  return place;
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
  return store.update(jobs, job.id, {
    ...changeOfJob(job, patch, { role: member.role, now }),
    ...((patch.clientId || patch.siteId) && (await changePlace(context, job, patch))),
    ...(patch.assigneeIds && (await changeTeam(context, job, patch.assigneeIds))),
  });
}
