import type { Job } from '../records/collections';
import { JOB_STATUSES, type JobStatus } from '../records/job';
import { can, type Role } from '../rules/permissions';
import { invalid, Refusal } from '../rules/refusal';

/** The way that a booked job goes. */
export const JOB_STEPS = ['scheduled', 'en_route', 'in_progress', 'completed'] as const;

const NEXT_STATUS = {
  unscheduled: 'in_progress',
  scheduled: 'en_route',
  en_route: 'in_progress',
  in_progress: 'completed',
  completed: null,
  cancelled: null,
} as const satisfies Record<JobStatus, JobStatus | null>;

type Standing = Pick<Job, 'status' | 'isInvoiced'>;

export const nextJobStatus = ({ status }: Standing) => NEXT_STATUS[status];

/** There is still work to do on it. */
export const isOpenJob = ({ status }: Standing) => status !== 'completed' && status !== 'cancelled';

/** Of the jobs made from one request or quote. Without one, it can be converted again. */
export const standingJobOf = (jobs: readonly Job[]) => jobs.find(job => job.status !== 'cancelled');

/** Why an invoice holds a job as it is. Only those who may see invoices are told of it. */
export const heldByInvoice = (role: Role, field: string) =>
  invalid(field, can(role, 'invoices.manage') ? 'jobs.rules.invoiced' : 'jobs.rules.held');

function refusalToMove(job: Standing, status: JobStatus, role: Role): Refusal | null {
  if (job.status === 'cancelled') {
    return invalid('status', 'jobs.rules.cancelled');
  }
  if (status === 'cancelled') {
    if (!can(role, 'jobs.write')) {
      return new Refusal('forbidden', 'jobs.rules.officeCancels');
    }
    return job.isInvoiced ? heldByInvoice(role, 'status') : null;
  }
  if (job.status === 'completed') {
    return can(role, 'jobs.reopen') ? null : new Refusal('forbidden', 'jobs.rules.adminReopens');
  }
  const isForward = JOB_STATUSES.indexOf(status) > JOB_STATUSES.indexOf(job.status);
  return isForward ? null : invalid('status', 'jobs.rules.forwardOnly');
}

export const canMoveJob = (job: Standing, status: JobStatus, role: Role) =>
  status !== job.status && !refusalToMove(job, status, role);

/** Asking for the status that a job already has is no fault: two of its team may both do so. */
export function checkJobMove(job: Standing, status: JobStatus, role: Role): void {
  const refusal = status === job.status ? null : refusalToMove(job, status, role);
  if (refusal) {
    throw refusal;
  }
}
