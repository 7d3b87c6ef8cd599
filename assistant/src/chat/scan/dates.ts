import {
  addDays,
  addMonths,
  firstDayOf,
  isCalendarDate,
  lastDayOf,
  monthOf,
  startOfWeek,
  weekdayOf,
  type CalendarDate,
} from '@vanclerk/core';
import type { Sense } from '../words/senses';
import { advance, countOf, is, isGlue, isMark, isUnlisted, joinPieces, touches } from './token';
import type { Cursor, Piece, Token } from './token';

export interface Calendar {
  today: CalendarDate;
  isMonthFirst: boolean;
}

// prettier-ignore
const DAYS_FROM_TODAY: [Sense, number][] = [
  ['today', 0], ['tomorrow', 1], ['inTwoDays', 2], ['yesterday', -1], ['twoDaysAgo', -2],
];

const LONGEST_ABBREVIATION = 4;

const exactly = (date: CalendarDate) => ({ day: { ahead: date, behind: date } });
const twoDigits = (number: number) => String(number).padStart(2, '0');

/** The nearest such day on either side of today, where the month or the year is left out. */
function dayFrom(today: CalendarDate, day: number, month?: number, year?: number): Partial<Token> {
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year < 100 ? 2000 + year : year] : [thisYear - 1, thisYear, thisYear + 1];
  const months =
    month === undefined
      ? [-2, -1, 0, 1, 2].map(offset => addMonths(monthOf(today), offset))
      : years.map(one => `${one}-${twoDigits(month)}`);
  const dates = months.map(one => `${one}-${twoDigits(day)}`).filter(isCalendarDate);
  const ahead = dates.find(date => date >= today) ?? dates.at(-1);
  const behind = dates.findLast(date => date <= today) ?? ahead;
  return ahead && behind ? { day: { ahead, behind } } : { isImpossible: true };
}

function readDigitDate(at: Cursor, { today, isMonthFirst }: Calendar): Piece | undefined {
  const { kind, text = '' } = at(0) ?? {};
  const isAnnounced = is(at(-1), 'onDay') || at(-1)?.weekday !== undefined;
  if (
    kind !== 'date' &&
    !(isAnnounced && /^\d\d?\.(0?[1-9]|1[0-2])$/.test(text) && !is(at(1), 'oClock'))
  ) {
    return undefined;
  }
  const [first = 0, second = 0, third] = text.split(/\D/).filter(Boolean).map(Number);
  if (first > 999) {
    return [1, dayFrom(today, third ?? 0, second, first)];
  }
  const startsWithMonth = second > 12 || (isMonthFirst && first <= 12 && !text.includes('.'));
  return [
    1,
    startsWithMonth ? dayFrom(today, second, first, third) : dayFrom(today, first, second, third),
  ];
}

function dayNumberAt(at: Cursor) {
  const { kind, value = 0, ordinal } = at(0) ?? {};
  if (ordinal) {
    return { value: ordinal, length: 1 };
  }
  const isOrdinal = touches(at(0), at(1)) && (is(at(1), 'nth') || isMark(at(1), '.'));
  return kind === 'number' && Number.isInteger(value) && value >= 1 && value <= 31
    ? { value, length: isOrdinal ? 2 : 1 }
    : undefined;
}

/** "16 de marzo", "March 16th", "the 16th", "jeudi 18" */
function readSpeltDate(at: Cursor, { today }: Calendar): Piece | undefined {
  const withYear = (length: number, day: number, month: number): Piece => {
    const year = /^20\d\d$/.test(at(length)?.text ?? '') ? at(length)?.value : undefined;
    return [year ? length + 1 : length, dayFrom(today, day, month, year)];
  };
  const leadingMonth = at(0)?.month;
  const lead = leadingMonth ? 1 + Number(is(at(1), 'the')) : 0;
  const day = dayNumberAt(advance(at, lead));
  if (!day) {
    return undefined;
  }
  if (leadingMonth) {
    return withYear(lead + day.length, day.value, leadingMonth);
  }
  const next = at(day.length);
  const monthAt = day.length + Number(is(next, 'of'));
  const month = at(monthAt)?.month;
  if (month) {
    return withYear(monthAt + 1, day.value, month);
  }
  const meaning = dayFrom(today, day.value);
  if (at(0)?.ordinal) {
    // "The second" is a choice, and "the first job" no date.
    const isDated =
      at(-2)?.weekday !== undefined ||
      at(-3)?.weekday !== undefined ||
      is(at(-2), 'to', 'on', 'for') ||
      is(at(-1), 'on');
    return isDated &&
      is(at(-1), 'the', 'onDay') &&
      !isUnlisted(next) &&
      !is(next, 'job') &&
      next?.text !== 'one'
      ? [1, meaning]
      : undefined;
  }
  const isCounted = day.length === 1 && is(next, 'hour', 'minute', 'oClock', 'unit', 'times');
  const isOnWeekday =
    meaning.day &&
    Object.values(meaning.day).some(date => weekdayOf(date) === at(-1)?.weekday) &&
    !touches(at(0), next) &&
    (day.value > 12 ||
      at(1)?.kind === 'number' ||
      at(1)?.kind === 'clock' ||
      is(next, 'at', 'from'));
  const isAnnounced =
    is(at(-1), 'onDay') &&
    !(isUnlisted(next) && !(isMark(at(1), '.') && at(-1)?.key === 'am')) &&
    at(-1)?.key !== 'al' &&
    at(-1)?.key !== 'del';
  const isBeforeTime =
    is(at(-1), 'onDay') &&
    is(next, 'at', 'from', 'sameTime') &&
    at(day.length + 1)?.kind !== 'word';
  const hasWeekdayAndDot = at(-1)?.weekday !== undefined && day.length === 2 && next !== undefined;
  return !isCounted &&
    ((is(at(1), 'nth') && !isUnlisted(next)) ||
      isOnWeekday ||
      isAnnounced ||
      isBeforeTime ||
      hasWeekdayAndDot)
    ? [day.length, meaning]
    : undefined;
}

/** "Sam", "Fr." and "vend" are days only beside a time, or a word that leads to one. */
const standsAsDay = (at: Cursor) =>
  Number(at(1)?.value) <= 31 ||
  at(1)?.kind === 'clock' ||
  at(1)?.kind === 'date' ||
  is(at(1), 'morning', 'afternoon', 'noon', 'next', 'sameTime', 'halfTo', 'halfPast') ||
  (!at(0)?.senses[0] && !isUnlisted(at(1)) && !(isMark(at(1), '.') && isUnlisted(at(2))));

function readRelativeDay(at: Cursor, { today }: Calendar): Piece | undefined {
  const [, offset] = DAYS_FROM_TODAY.find(([sense]) => is(at(0), sense)) ?? [];
  if (offset !== undefined) {
    return [1, { ...exactly(addDays(today, offset)), senses: at(0)?.senses ?? [] }];
  }
  const daysAt = (start: number) =>
    is(at(start + 1), 'day', 'week') && Number(countOf(at(start))) < 1000
      ? Number(countOf(at(start))) * (is(at(start + 1), 'week') ? 7 : 1)
      : 0;
  if (is(at(0), 'in', 'ago') && daysAt(1)) {
    return [3, exactly(addDays(today, is(at(0), 'in') ? daysAt(1) : -daysAt(1)))];
  }
  if (daysAt(0) && is(at(2), 'ago') && !is(at(2), 'earlier')) {
    return [3, exactly(addDays(today, -daysAt(0)))];
  }
  const weekday = at(0)?.weekday;
  if (
    weekday === undefined ||
    ((at(0)?.key.length ?? 0) <= LONGEST_ABBREVIATION && !standsAsDay(at))
  ) {
    return undefined;
  }
  const ahead = addDays(today, (weekday - weekdayOf(today) + 7) % 7 || 7);
  const behind = addDays(today, -((weekdayOf(today) - weekday + 7) % 7 || 7));
  const isPast = is(at(-1), 'last') || is(at(1), 'last');
  const length = is(at(1), 'next', 'last') && !is(at(2), 'week') ? 2 : 1;
  const senses = at(0)?.senses.filter(sense => sense === 'repeats') ?? [];
  return [length, { weekday, senses, day: { ahead: isPast ? behind : ahead, behind } }];
}

function readPeriod(at: Cursor, { today }: Calendar): Piece | undefined {
  const ofMonth = (month: string) => ({
    period: { from: firstDayOf(month), to: lastDayOf(month) },
  });
  const named = at(0)?.month;
  if (named && !at(0)?.isGuess && ((at(0)?.key.length ?? 0) > 3 || is(at(-1), 'in', 'of', 'for'))) {
    const monthsAgo = (Number(today.slice(5, 7)) - named + 12) % 12;
    return [1, ofMonth(addMonths(monthOf(today), -monthsAgo))];
  }
  const pair = [at(0), at(1)];
  const unit = pair.find(token => is(token, 'week', 'month', 'year'));
  const which = pair.find(token => is(token, 'this', 'next', 'last'));
  const isCurrent = is(at(-1), 'of', 'for') && is(at(0), 'the') && !is(at(2), 'next', 'last', 'of');
  if (!unit || !(which || isCurrent)) {
    return undefined;
  }
  const step = Number(is(which, 'next')) - Number(is(which, 'last'));
  if (is(unit, 'week')) {
    const from = addDays(startOfWeek(today), 7 * step);
    return [2, { period: { from, to: addDays(from, 6) }, senses: ['week'] }];
  }
  const year = Number(today.slice(0, 4)) + step;
  return is(unit, 'month')
    ? [2, ofMonth(addMonths(monthOf(today), step))]
    : [2, { period: { from: `${year}-01-01`, to: `${year}-12-31` } }];
}

/** "Thursday the 18th" and "Monday next week" are one day each. */
function readQualifiedWeekday(at: Cursor): Piece | undefined {
  if (!at(0)?.day && !at(0)?.period) {
    return undefined;
  }
  let last = 1;
  while (
    last < 4 &&
    (isGlue(at(last)) || is(at(last), 'onDay')) &&
    !is(at(last), 'to', 'for', 'and')
  ) {
    last += 1;
  }
  const pair = [at(0), at(last)];
  const weekday = pair.find(token => token?.weekday !== undefined)?.weekday;
  const other = pair.find(token => token?.weekday === undefined);
  if (weekday === undefined || !other) {
    return undefined;
  }
  if (other.period && is(other, 'week')) {
    return [last + 1, exactly(addDays(other.period.from, weekday))];
  }
  const date =
    other.day && [other.day.ahead, other.day.behind].find(one => weekdayOf(one) === weekday);
  // "To Friday, today she is out" is two days.
  if (!date && last > 1 && is(other, 'today', 'tomorrow', 'yesterday')) {
    return undefined;
  }
  return other.day && [last + 1, date ? exactly(date) : { isImpossible: true }];
}

export function addDates(tokens: Token[], calendar: Calendar): Token[] {
  const dated = joinPieces(
    tokens,
    at =>
      readDigitDate(at, calendar) ??
      readSpeltDate(at, calendar) ??
      readRelativeDay(at, calendar) ??
      readPeriod(at, calendar),
  );
  return joinPieces(dated, readQualifiedWeekday);
}
