import { addDays, daysBetween, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import type { DateOrder, PrintedDate } from '../candidates/dates';
import { labelOf } from '../candidates/labels';
import { before, cellOf } from '../layout/neighbours';
import { findDateLabels, findWeekdays, type DateLabel } from '../words/calendar';
import { MIXED_ORDER_COUNTRIES, MONTH_FIRST_COUNTRIES } from '../words/countries';
import { hasKind } from '../words/lexicon';
import { countWords } from '../words/spelling';
import type { Candidate } from '../weigh';

/** A printed date with its order of day and month settled. */
export interface Day {
  printed: PrintedDate;
  value: CalendarDate;
  /** What it means in another order, where that is about as likely. */
  swapped?: CalendarDate;
  label: DateLabel | undefined;
}

export type DayCandidate = Candidate<CalendarDate> & Pick<Day, 'swapped'>;

const MOST_DATES = 100;
const RECENT_DAYS = 90;
/** "Lyon, le" or "Bonn, den", before the date of a letter. */
const DATELINE = /^\p{Lu}[\p{L} .'-]{3,30}, ?(?:\p{Ll}{1,3} ?)?$/u;
/** Of several words the most specific decides: "delivery date" is not the date. */
const PRECEDENCE: DateLabel[] = [
  'due',
  'issued',
  'other',
  'delivery',
  'ordered',
  'wanted',
  'deadline',
  'date',
];

/** The orders to try: that which the document's own dates prove, then that of its country. */
function ordersOf({ dates, origin }: Findings): { orders: DateOrder[]; isSettled: boolean } {
  const [usual, unusual]: [DateOrder, DateOrder] = MONTH_FIRST_COUNTRIES.includes(origin.country)
    ? ['monthFirst', 'dayFirst']
    : ['dayFirst', 'monthFirst'];
  const proves = (order: DateOrder, other: DateOrder) =>
    dates.some(({ meanings, isLoose }) => !isLoose && meanings[order] && !meanings[other]);
  if (proves(unusual, usual) && !proves(usual, unusual)) {
    return { orders: [unusual, usual, 'yearFirst'], isSettled: true };
  }
  const isSettled =
    (proves(usual, unusual) && proves(usual, 'yearFirst')) ||
    !MIXED_ORDER_COUNTRIES.includes(origin.country);
  return { orders: [usual, unusual, 'yearFirst'], isSettled };
}

function labelFor(printed: PrintedDate): DateLabel | undefined {
  const { terms, text } = labelOf(printed, findDateLabels);
  if (countWords(text) > 6) {
    // In a sentence it is the nearest word that speaks of the date.
    return terms.findLast(term => term.kind !== 'date')?.kind;
  }
  // In "delivery note 4711 of 3 May" the telling word stands before the number.
  const wider = terms.every(term => term.kind === 'date')
    ? findDateLabels(before(printed)?.text.replace(/^.*\d[./-]\d\d?[./-]\d+/, '') ?? '')
    : [];
  const cell = cellOf(printed);
  const trailing = findDateLabels(
    printed.row.text.slice(printed.end, cell.end).replace(/[\d,;:].*/, ''),
  ).filter(term => term.kind === 'due' && !cell.text.includes(':'));
  const label = PRECEDENCE.find(kind => hasKind([...terms, ...wider, ...trailing], kind));
  const isDateline =
    DATELINE.test(printed.row.text.slice(cell.start, printed.start)) &&
    printed.end >= cell.end - 1 &&
    findWeekdays(cell.text).length === 0;
  return isDateline && (label ?? 'date') === 'date' ? 'issued' : label;
}

export function settleDays(findings: Findings): Day[] {
  const { today, docType } = findings.context;
  const { orders, isSettled } = ordersOf(findings);
  const offBy = (date: CalendarDate) => Math.abs(daysBetween(date, today));
  return findings.dates.slice(0, MOST_DATES).flatMap(printed => {
    const label = labelFor(printed);
    const meanings = [...new Set(orders.flatMap(order => printed.meanings[order] ?? []))];
    const mayBeAhead =
      docType === 'work_order' || (label && label !== 'issued' && label !== 'date');
    const possible = meanings.filter(date => mayBeAhead || date <= addDays(today, 1));
    const isSpelledOut = (date: CalendarDate) =>
      findings.dates.some(other =>
        Object.values(other.meanings).every(meant => !meant || meant === date),
      );
    const proven = meanings.find(isSpelledOut);
    const value =
      proven ??
      (isSettled ? undefined : possible.toSorted((a, b) => offBy(a) - offBy(b))[0]) ??
      meanings[0];
    if (!value) {
      return [];
    }
    const isOpen = !proven && (!isSettled || !possible.includes(value));
    const swapped = possible.find(
      date => isOpen && date !== value && Math.abs(daysBetween(date, value)) < 365,
    );
    // "26/10/15" is more likely last month's, with its year first, than eleven years old.
    const recent = possible.find(
      date => !proven && offBy(date) < RECENT_DAYS && offBy(value) > 2 * 365,
    );
    return [{ printed, value, swapped: swapped ?? recent, label }];
  });
}
