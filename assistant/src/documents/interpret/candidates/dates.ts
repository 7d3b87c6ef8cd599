import { isCalendarDate, type CalendarDate } from '@vanclerk/core';
import { isAmong, spanOf, spanOfMatch, type Row, type Span } from '../layout/span';
import { findMonths } from '../words/calendar';
import { withDigitsMended } from '../words/misreads';

export type DateOrder = 'dayFirst' | 'monthFirst' | 'yearFirst';

export interface PrintedDate extends Span {
  /** The real days that it could mean. */
  meanings: Partial<Record<DateOrder, CalendarDate>>;
  /** Whether its form is one that other numbers take too. */
  isLoose: boolean;
  hasYear: boolean;
}

const YEAR = String.raw`(?:19|20)\d\d|\d\d`;
/** OCR drops the space before a time of day. */
const END = String.raw`(?=[,.-]?\d\d?:\d\d|(?![.,:]?\d))`;
const SHAPES = [
  { isLoose: false, pattern: String.raw`(?<!\d)((?:19|20)\d\d)[./-](\d\d?)[./-](\d\d?)${END}` },
  {
    isLoose: false,
    pattern: String.raw`(?<!\d[./-]?)(\d\d?) ?[./-] ?(\d\d?) ?[./-] ?(${YEAR})(?![/-]\d\d(?![:h\d]))${END}`,
  },
  { isLoose: true, pattern: String.raw`(\d\d?)[./,-]{1,2} ?(\d\d)[./,-]{1,2} ?(20\d\d)` },
  { isLoose: true, pattern: String.raw`(\d\d)/(\d\d)/(\d\d)` },
  { isLoose: true, pattern: String.raw`(?<![\d.,:])(\d\d)[.,](\d\d)[.,:](\d\d)(?![.,:]?\d)` },
  { isLoose: true, pattern: String.raw`(?<!\d)(\d\d)[ ./17-](\d\d)[ ./17-]?(20\d\d)${END}` },
  { isLoose: true, pattern: String.raw`(?<!\d)(\d\d)(\d\d)[./-](20\d\d)${END}` },
  { isLoose: true, pattern: String.raw`(?<!\d)(\d\d)(\d\d)(20\d\d)(?= *\d\d?:\d\d)` },
].map(({ isLoose, pattern }) => ({ isLoose, pattern: new RegExp(pattern, 'g') }));

/** Inside a line, halves, quarters and eighths are the sizes of pipes. */
const DAY_AND_MONTH =
  /(?<![\d./-])(\d\d?)(?:\/(\d\d|[135679]|\d(?= {2}|$))(?![\d/"])|\.(\d\d?)\.(?!\d))/g;
const ORDINAL = '(?:st|nd|rd|th|er|[º°])?';
const DAY_BEFORE = new RegExp(
  String.raw`(?<!#|\d[:.,]?)(\d\d?)${ORDINAL}[ ./-]{0,2}(?:(?:de|of) ?)?$`,
  'i',
);
/** Spanish may write a year with a point, as it does other thousands. */
const YEAR_AFTER = new RegExp(
  String.raw`^[ .,/'’-]{0,3}(?:del? ?)?(${YEAR}|2\.0\d\d)(?! ?(?:h|uhr|[ap]m)\b)${END}`,
  'i',
);
const DAY_AND_YEAR_AFTER = new RegExp(
  String.raw`^[ ./-]{0,2}(\d\d?)${ORDINAL}(?:[ .,/'’-]{1,4}|(?=20\d\d))(${YEAR})(?! ?[ap]m\b)${END}`,
  'i',
);
const DAY_AFTER = new RegExp(String.raw`^\.? (\d\d?)${ORDINAL}(?![.,:]?\d)`, 'i');

function dateOf(year = '', month = '', day = ''): CalendarDate | undefined {
  const century = year.length === 2 ? (year < '80' ? '20' : '19') : '';
  const date = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isCalendarDate(date) ? date : undefined;
}

function numericDates(row: Row, text: string): PrintedDate[] {
  return SHAPES.flatMap(({ pattern, isLoose }) =>
    [...text.matchAll(pattern)].map(match => {
      const [, first, second, third] = match;
      const meanings = {
        dayFirst: dateOf(third, second, first),
        monthFirst: dateOf(third, first, second),
        yearFirst: dateOf(first, second, third),
      };
      return { ...spanOfMatch(row, match), meanings, isLoose, hasYear: true };
    }),
  );
}

function yearlessDates(row: Row, text: string, year: string): PrintedDate[] {
  return [...text.matchAll(DAY_AND_MONTH)].map(match => {
    const [, first, slashed, second = slashed] = match;
    const meanings = {
      dayFirst: dateOf(year, second, first),
      monthFirst: dateOf(year, first, second),
    };
    return { ...spanOfMatch(row, match), meanings, isLoose: true, hasYear: false };
  });
}

function namedDates(row: Row, thisYear: string): PrintedDate[] {
  const text = row.text.replace(/0(?=[ck]t)/gi, 'O');
  return findMonths(text.replace(/(?<!\p{L})\d|\d(?!\p{L})/gu, ' ')).flatMap(term => {
    const month = String(Number(term.kind) + 1);
    const rest = text.slice(term.end);
    const dayBefore = DAY_BEFORE.exec(text.slice(Math.max(0, term.start - 12), term.start));
    const printed = (lead: string, trail: string, day?: string, year?: string) => {
      const date = dateOf(year?.replace('.', '') ?? thisYear, month, day);
      const span = spanOf(row, term.start - lead.length, term.end + trail.length);
      return {
        ...span,
        meanings: { dayFirst: date, monthFirst: date },
        isLoose: false,
        hasYear: !!year,
      };
    };
    const [both, yearAfter, dayAfter] = [DAY_AND_YEAR_AFTER, YEAR_AFTER, DAY_AFTER].map(shape =>
      shape.exec(rest),
    );
    return [
      both && /\d{4}|['’]/.test(both[0]) && printed('', both[0], both[1], both[2]),
      dayBefore && yearAfter && printed(dayBefore[0], yearAfter[0], dayBefore[1], yearAfter[1]),
      both && printed('', both[0], both[1], both[2]),
      dayBefore && printed(dayBefore[0], '', dayBefore[1]),
      dayAfter && printed('', dayAfter[0], dayAfter[1]),
    ].flatMap(date => date || []);
  });
}

/** Every date on the document. One that is printed without its year gets that of `today`. */
export function findDates(rows: Row[], today: CalendarDate): PrintedDate[] {
  const year = today.slice(0, 4);
  return rows
    .filter(row => /\d/.test(row.text))
    .flatMap(row => {
      const text = withDigitsMended(row);
      return [
        ...namedDates(row, year),
        ...numericDates(row, text),
        ...yearlessDates(row, text, year),
      ]
        .filter(date => Object.values(date.meanings).some(Boolean))
        .sort((a, b) => Number(b.hasYear) - Number(a.hasYear))
        .filter((date, index, all) => !isAmong([date], all.slice(0, index)))
        .sort((a, b) => a.start - b.start);
    });
}
