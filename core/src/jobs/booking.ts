import { addDays, type CalendarDate } from '../dates/calendar';
import {
  fromWallClock,
  instantsOfPeriod,
  minutesBetween,
  shift,
  toWallClock,
  type Instant,
} from '../dates/zone';
import type { Job } from '../records/collections';
import { sortBy } from '../sortBy';
import { isOpenJob } from './status';

/** How long a visit is booked for when nobody has said. */
export const USUAL_VISIT_MINUTES = 120;

export const WORKING_DAY = { from: '08:00', until: '18:00' };

const minutesUntilEvening = (fullHour: string) =>
  (parseInt(WORKING_DAY.until, 10) - parseInt(fullHour, 10)) * 60;

export const WORKING_DAY_MINUTES = minutesUntilEvening(WORKING_DAY.from);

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

/** It has a time, and nobody who is still on the team is going. */
export const lacksTeam = (job: Bookable, isActive: (memberId: string) => boolean) =>
  isOpenJob(job) && isBooked(job) && !job.assigneeIds.some(isActive);

/** The job's visit if it began then: as long as it is booked for, or was planned to be. */
export function visitFrom(
  start: Instant,
  job: Pick<Job, 'start' | 'end' | 'plannedMinutes'>,
): TimeWindow {
  const minutes = isBooked(job) ? minutesBetween(job.start, job.end) : job.plannedMinutes;
  return { start, end: shift(start, minutes || USUAL_VISIT_MINUTES, 'minute') };
}

export function nextFullHour(now: Instant | Date, timeZone: string) {
  const { date, time } = toWallClock(shift(now, 1, 'hour'), timeZone);
  return { date, time: `${time.slice(0, 2)}:00` };
}

type Wish = Pick<Job, 'preferredDate'> & Partial<Pick<Job, 'plannedMinutes'>>;

/** The morning of the day wanted, or else the next full working hour that leaves time for the job. */
export function suggestedStart(
  { preferredDate: wanted, plannedMinutes }: Wish,
  now: Instant | Date,
  timeZone: string,
): Instant {
  const { date, time } = nextFullHour(now, timeZone);
  const needed = Math.min(plannedMinutes ?? 60, WORKING_DAY_MINUTES);
  const earliest = needed <= minutesUntilEvening(time) ? date : addDays(date, 1);
  const day = wanted && wanted > earliest ? wanted : earliest;
  const isUnderway = day === date && time > WORKING_DAY.from;
  return fromWallClock({ date: day, time: isUnderway ? time : WORKING_DAY.from }, timeZone);
}

export const dayWindow = (date: CalendarDate, timeZone: string): TimeWindow =>
  instantsOfPeriod({ from: date, to: date }, timeZone);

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

/** A test for the jobs that should have ended before that day, and are still open. */
export function isUnfinishedBefore(date: CalendarDate, timeZone: string) {
  const { start } = dayWindow(date, timeZone);
  return (job: Bookable) => isBooked(job) && job.end <= start && isOpenJob(job);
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
