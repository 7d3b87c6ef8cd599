import { addDays, type CalendarDate } from '../dates/calendar';
import { fromWallClock, type Instant } from '../dates/zone';
import type { Job } from '../records/collections';
import { sortBy } from '../sortBy';
import { isOpenJob } from './status';

/** How long a visit is booked for when nobody has said. */
export const USUAL_VISIT_MINUTES = 120;

export interface TimeWindow {
  start: Instant;
  end: Instant;
}

type Bookable = Pick<Job, 'id' | 'status' | 'assigneeIds' | 'start' | 'end'>;

export type BookedJob = Job & TimeWindow;

/** The time for which one member is booked on two jobs. */
export interface Overlap<Item extends Bookable = Job> extends TimeWindow {
  memberId: string;
  jobs: [Item & TimeWindow, Item & TimeWindow];
}

export const isBooked = <Item extends Pick<Job, 'start' | 'end'>>(
  job: Item,
): job is Item & TimeWindow => job.start !== null && job.end !== null;

/** It waits in the schedule's tray: it is new, or it needs another visit. */
export const awaitsBooking = (job: Bookable) => isOpenJob(job) && job.start === null;

/** From midnight to midnight in that zone, which isn't always 24 hours. */
export const dayWindow = (date: CalendarDate, timeZone: string): TimeWindow => ({
  start: fromWallClock({ date, time: '00:00' }, timeZone),
  end: fromWallClock({ date: addDays(date, 1), time: '00:00' }, timeZone),
});

/** The jobs that take up some of that time, earliest first. A cancelled job takes up none. */
export const jobsBetween = <Item extends Bookable>(
  jobs: readonly Item[],
  from: Instant,
  to: Instant,
) =>
  sortBy(
    jobs
      .filter(isBooked)
      .filter(job => job.start < to && job.end > from && job.status !== 'cancelled'),
    job => job.start + job.end + job.id,
  );

export function jobsOnDay<Item extends Bookable>(
  jobs: readonly Item[],
  date: CalendarDate,
  timeZone: string,
) {
  const { start, end } = dayWindow(date, timeZone);
  return jobsBetween(jobs, start, end);
}

/** The jobs that should have ended before that day and are still open, latest first. */
export function unfinishedBefore<Item extends Bookable>(
  jobs: readonly Item[],
  date: CalendarDate,
  timeZone: string,
) {
  const { start } = dayWindow(date, timeZone);
  const left = jobs.filter(isBooked).filter(job => job.end <= start && isOpenJob(job));
  return sortBy(left, job => job.start, 'descending');
}

function overlapsOfPair<Item extends Bookable>(jobs: Overlap<Item>['jobs']): Overlap<Item>[] {
  const [one, other] = jobs;
  const start = one.start > other.start ? one.start : other.start;
  const end = one.end < other.end ? one.end : other.end;
  const shared = start < end ? one.assigneeIds.filter(id => other.assigneeIds.includes(id)) : [];
  return shared.map(memberId => ({ memberId, jobs, start, end }));
}

/** Every double booking, the earlier job first. A job that is done or cancelled holds nobody. */
export function findOverlaps<Item extends Bookable>(jobs: readonly Item[]): Overlap<Item>[] {
  let running: (Item & TimeWindow)[] = [];
  return sortBy(jobs.filter(isBooked).filter(isOpenJob), job => job.start).flatMap(job => {
    const earlier = running.filter(other => other.end > job.start);
    running = [...earlier, job];
    return earlier.flatMap(other => overlapsOfPair<Item>([other, job]));
  });
}

/** The double bookings that this job has, or would have, each with the other job. */
export function overlapsWith<Item extends Bookable>(job: Bookable, jobs: readonly Item[]) {
  if (!isBooked(job) || !isOpenJob(job)) {
    return [];
  }
  return jobsBetween(jobs, job.start, job.end)
    .filter(other => other.id !== job.id && isOpenJob(other))
    .flatMap(other =>
      overlapsOfPair<Bookable>([job, other]).map(({ memberId, start, end }) => ({
        memberId,
        start,
        end,
        other,
      })),
    );
}
