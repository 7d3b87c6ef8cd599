import dayjs from 'dayjs';
import { addDays, DAY_MS, type CalendarDate } from './calendar';

// dayjs's timezone plugin is wrong on Hermes, so this module asks Intl directly.

/** An ISO timestamp in UTC. Two of them compare correctly as strings. */
export type Instant = string;

/** What the calendar and the clock on the wall show in some zone. */
export interface WallClock {
  date: CalendarDate;
  /** `HH:mm`. */
  time: string;
}

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockIn(timeZone: string): Intl.DateTimeFormat {
  const clock =
    clocks.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  clocks.set(timeZone, clock);
  return clock;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

export function toWallClock(instant: Instant | Date | number, timeZone: string): WallClock {
  const shown = clockIn(timeZone).format(new Date(instant));
  const [month, day, year, hour, minute] = shown.match(/\d+/g) ?? [];
  return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` };
}

export const dateIn = (instant: Instant | Date | number, timeZone: string) =>
  toWallClock(instant, timeZone).date;

const readAsUtc = ({ date, time }: WallClock) => Date.parse(`${date}T${time}:00Z`);

/** A time that a clock change repeats is its first occurrence; one that it skips moves forward. */
export function fromWallClock(wall: WallClock, timeZone: string): Instant {
  const wanted = readAsUtc(wall);
  const offsetAt = (moment: number) => readAsUtc(toWallClock(moment, timeZone)) - moment;
  const byEarlierOffset = wanted - offsetAt(wanted - DAY_MS);
  const byLaterOffset = wanted - offsetAt(wanted + DAY_MS);
  const exact = [byEarlierOffset, byLaterOffset].find(at => at + offsetAt(at) === wanted);
  return new Date(exact ?? byEarlierOffset).toISOString();
}

/** From midnight to midnight in that zone, which isn't always whole days. The end is left out. */
export const instantsOfPeriod = (
  { from, to }: Record<'from' | 'to', CalendarDate>,
  timeZone: string,
) => ({
  start: fromWallClock({ date: from, time: '00:00' }, timeZone),
  end: fromWallClock({ date: addDays(to, 1), time: '00:00' }, timeZone),
});

export const shift = (
  instant: Instant | Date,
  amount: number,
  unit: 'minute' | 'hour' | 'day',
): Instant =>
  (unit === 'day'
    ? dayjs(instant).add(amount * 24, 'hour')
    : dayjs(instant).add(amount, unit)
  ).toISOString();

export const minutesBetween = (from: Instant, to: Instant) => dayjs(to).diff(from, 'minute');

/** When a device says that something happened. Its clock may be fast, and an API call may not say. */
export const noLaterThan = (now: Instant, claimed: Instant = now) =>
  claimed < now ? claimed : now;
