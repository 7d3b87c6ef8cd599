import { minutesBetween, noLaterThan, type Instant } from '../dates/zone';
import type { Job, Member } from '../records/collections';
import type { JobPatch, JobStatus } from '../records/job';
import type { Role } from '../rules/permissions';
import { invalid } from '../rules/refusal';
import { isBooked } from './booking';
import { checkJobMove } from './status';

type Times = Pick<Job, 'start' | 'end'>;
type Changeable = Times & Pick<Job, 'status' | 'isInvoiced'> & Partial<Pick<Job, 'completedAt'>>;

function checkTimes({ start, end }: Times, wanted: JobStatus | undefined): void {
  if (!start && (end || wanted === 'scheduled')) {
    throw invalid('start', 'jobs.rules.needsStart');
  }
  if (start && !end) {
    throw invalid('end', 'jobs.rules.needsEnd');
  }
  if (start && end && end <= start) {
    throw invalid('end', 'jobs.rules.endAfterStart');
  }
}

/** Until work begins, the status only says whether the job has its times. */
function statusWith(times: Times, status: JobStatus): JobStatus {
  if (status !== 'unscheduled' && status !== 'scheduled') {
    return status;
  }
  return isBooked(times) ? 'scheduled' : 'unscheduled';
}

interface Actor {
  role: Role;
  now: Instant;
}

/** Checks a patch, and gives what else it changes about the job. */
export function effectsOnJob(
  job: Changeable,
  patch: JobPatch,
  { role, now }: Actor,
): Partial<Pick<Job, 'status' | 'completedAt' | 'plannedMinutes'>> {
  const { start = job.start, end = job.end, status: wanted = job.status } = patch;
  checkTimes({ start, end }, patch.status);
  if (patch.completedAt && patch.status !== 'completed') {
    throw invalid('completedAt', 'validation.notAllowed');
  }
  // Taking its times away is the one way back from scheduled to unscheduled.
  const standing = start || !patch.status ? job.status : statusWith({ start, end }, job.status);
  checkJobMove({ ...job, status: standing }, wanted, role);
  const status = statusWith({ start, end }, wanted);
  const losesTime = isBooked(job) && !start;
  // Without one it would be neither on the board nor in its tray.
  if (losesTime && status === 'completed') {
    throw invalid('start', 'jobs.rules.keepsTime');
  }
  const keepsLength = losesTime && patch.plannedMinutes === undefined;
  return {
    ...(keepsLength && { plannedMinutes: minutesBetween(job.start, job.end) || null }),
    ...((patch.status || status !== job.status) && { status }),
    ...((patch.completedAt || status !== job.status) && {
      // Where two of its team both complete it, the first to be heard counts.
      completedAt:
        status === 'completed' ? (job.completedAt ?? noLaterThan(now, patch.completedAt)) : null,
    }),
  };
}

/** The patch with all that follows from it, or a refusal. A new job is a change to the defaults. */
export const changeOfJob = <Patch extends JobPatch>(
  job: Changeable,
  patch: Patch,
  actor: Actor,
) => ({
  ...patch,
  ...effectsOnJob(job, patch, actor),
});

/** Someone who works alone is on every new job. */
export function defaultAssigneeIds(members: readonly Pick<Member, 'id' | 'active'>[]): string[] {
  const active = members.filter(member => member.active);
  return active.length === 1 ? active.map(({ id }) => id) : [];
}
