import { minutesBetween, type Instant } from '../dates/zone';
import type { Job, Member, Quote, ServiceRequest } from '../records/collections';
import type { JobPatch, JobStatus } from '../records/job';
import type { Role } from '../rules/permissions';
import { invalid } from '../rules/refusal';
import { isBooked } from './booking';
import { checkJobMove } from './status';

const TITLE_LENGTH = 60;

type Times = Pick<Job, 'start' | 'end'>;
type Changeable = Times & Pick<Job, 'status' | 'isInvoiced'>;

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

/** The patch with all that follows from it, or a refusal. A new job is a change to the defaults. */
export function changeOfJob<Patch extends JobPatch>(
  job: Changeable,
  patch: Patch,
  { role, now }: { role: Role; now: Instant },
): Patch & Partial<Pick<Job, 'status' | 'completedAt' | 'plannedMinutes'>> {
  const { start = job.start, end = job.end, status: wanted = job.status } = patch;
  checkTimes({ start, end }, patch.status);
  checkJobMove(
    {
      ...job,
      status: patch.status && !start ? statusWith({ start, end }, job.status) : job.status,
    },
    wanted,
    role,
  );
  const status = statusWith({ start, end }, wanted);
  return {
    ...(isBooked(job) && !start && { plannedMinutes: minutesBetween(job.start, job.end) || null }),
    ...patch,
    ...((patch.status || status !== job.status) && { status }),
    ...(status !== job.status && { completedAt: status === 'completed' ? now : null }),
  };
}

/** Someone who works alone is on every new job. */
export function defaultAssigneeIds(members: readonly Pick<Member, 'id' | 'active'>[]): string[] {
  const active = members.filter(member => member.active);
  return active.length === 1 ? active.map(({ id }) => id) : [];
}

/** The first sentence, or as many of its words as fit. */
function titleFrom(text: string): string {
  const [sentence = ''] = text.split(/\n|[.!?](?:\s|$)/);
  const title = sentence.trim() || text;
  return title.length > TITLE_LENGTH
    ? `${[...title]
        .slice(0, TITLE_LENGTH)
        .join('')
        .replace(/\s+\S*$/, '')}…`
    : title;
}

/** What a job takes over from the request or the quote that it is made from. */
export function jobFromSources(request: ServiceRequest | undefined, quote: Quote | undefined) {
  const subject = request?.description ?? quote?.lines[0]?.description;
  return {
    requestId: request?.id ?? null,
    quoteId: quote?.id ?? null,
    clientId: quote?.clientId ?? request?.clientId,
    siteId: quote?.siteId ?? request?.siteId,
    title: subject && titleFrom(subject),
    notes: request?.description ?? '',
    orderReference: request?.orderReference ?? null,
    preferredDate: request?.preferredDate ?? null,
  };
}
