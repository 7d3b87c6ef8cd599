import {
  addMonths,
  firstDayOf,
  isCalendarDate,
  lastDayOf,
  monthOf,
  type CalendarDate,
  type CalendarMonth,
  type DateRange,
} from '@vanclerk/core';

/** A month from an address, which anyone can type. */
export const asMonth = (text: string | undefined) =>
  text && isCalendarDate(firstDayOf(text)) ? text : undefined;

export const monthsFrom = (first: CalendarMonth, count = 1): Required<DateRange> => ({
  from: firstDayOf(first),
  to: lastDayOf(addMonths(first, count - 1)),
});

export const isSameRange = (a: DateRange, b: DateRange) => a.from === b.from && a.to === b.to;

/** The month, if the range is exactly one. */
export const monthOfRange = (range: DateRange) =>
  range.from && isSameRange(range, monthsFrom(monthOf(range.from)))
    ? monthOf(range.from)
    : undefined;

/** The periods that books are kept by. */
export function usualPeriods(today: CalendarDate) {
  const month = monthOf(today);
  const intoYear = Number(month.slice(5)) - 1;
  const quarter = addMonths(month, -(intoYear % 3));
  const year = addMonths(month, -intoYear);
  return [
    { name: 'thisMonth', range: monthsFrom(month) },
    { name: 'lastMonth', range: monthsFrom(addMonths(month, -1)) },
    { name: 'thisQuarter', range: monthsFrom(quarter, 3) },
    { name: 'lastQuarter', range: monthsFrom(addMonths(quarter, -3), 3) },
    { name: 'thisYear', range: monthsFrom(year, 12) },
    { name: 'lastYear', range: monthsFrom(addMonths(year, -12), 12) },
  ] as const;
}
