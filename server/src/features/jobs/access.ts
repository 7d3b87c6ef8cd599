import { invalid, reachOf } from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { jobs, type JobRow } from './model';

/**
 * The job that a member adds a note, part, file or expense to. A former assignee still may, so
 * that work done offline is kept.
 */
export async function getJobToAddTo(
  { store, member }: MemberContext,
  id: string,
  field = 'jobId',
): Promise<JobRow> {
  const job = await store.findOne(jobs, { id });
  const team = job ? [...job.assigneeIds, ...job.formerAssigneeIds] : [];
  if (!job || (reachOf(member.role, 'jobs.work') !== 'all' && !team.includes(member.id))) {
    throw invalid(field, 'validation.unknownRecord');
  }
  return job;
}
