import { addDays, type CalendarDate } from '../dates/calendar';
import { fromWallClock, toWallClock, type Instant } from '../dates/zone';
import { dayWindow, nextFullHour, visitFrom, WORKING_DAY, type TimeWindow } from '../jobs/booking';
import type { Job } from '../records/collections';

/** The team after a job moves from one member's row to another's. Null is no one's row. */
export function teamAfterMove(
  assigneeIds: string[],
  from: string | null,
  to: string | null,
): string[] {
  if (from === null) {
    return to && assigneeIds.includes(to) ? assigneeIds : to ? [to] : [];
  }
  return [...new Set(assigneeIds.flatMap(id => (id === from ? (to ?? []) : id)))];
}

/** The same time on the clock so many days later, which across a clock change isn't whole days. */
export function sameTimeAfter(start: Instant, days: number, timeZone: string): Instant {
  const { date, time } = toWallClock(start, timeZone);
  return days === 0 ? start : fromWallClock({ date: addDays(date, days), time }, timeZone);
}

/**
 * The day's first gap that is long enough for the job, or else its first hour. Today's hours that
 * have begun don't count. `booked` is in time order.
 */
export function firstFreeStart(
  job: Pick<Job, 'start' | 'end' | 'plannedMinutes'>,
  date: CalendarDate,
  booked: readonly TimeWindow[],
  now: Instant,
  timeZone: string,
): Instant {
  const morning = fromWallClock({ date, time: WORKING_DAY.from }, timeZone);
  const { end: midnight } = dayWindow(date, timeZone);
  const isUnderway = now > morning && now < midnight;
  const earliest = isUnderway ? fromWallClock(nextFullHour(now, timeZone), timeZone) : morning;
  const free = booked.reduce(
    (start, other) =>
      other.start < visitFrom(start, job).end && other.end > start ? other.end : start,
    earliest,
  );
  return free < midnight ? free : earliest;
}
