import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

/** `YYYY-MM-DD`. It is the same day everywhere, so it never passes through a time zone. */
export type CalendarDate = string;
/** `YYYY-MM`. */
export type CalendarMonth = string;

const DATE = 'YYYY-MM-DD';

export const DAY_MS = 86_400_000;

export const isCalendarDate = (text: string) =>
  /^(19|2\d)\d\d-\d\d-\d\d$/.test(text) && dayjs.utc(text).format(DATE) === text;

export const addDays = (date: CalendarDate, days: number): CalendarDate =>
  dayjs.utc(date).add(days, 'day').format(DATE);

export const daysBetween = (from: CalendarDate, to: CalendarDate) =>
  (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** 0 is Monday, 6 is Sunday. */
export const weekdayOf = (date: CalendarDate) => (dayjs.utc(date).day() + 6) % 7;

/** The working week starts on Monday. */
export const startOfWeek = (date: CalendarDate) => addDays(date, -weekdayOf(date));

export const monthOf = (date: CalendarDate): CalendarMonth => date.slice(0, 7);

export const firstDayOf = (month: CalendarMonth): CalendarDate => `${month}-01`;

export const addMonths = (month: CalendarMonth, months: number): CalendarMonth =>
  dayjs.utc(firstDayOf(month)).add(months, 'month').format('YYYY-MM');

export const lastDayOf = (month: CalendarMonth) => addDays(firstDayOf(addMonths(month, 1)), -1);
