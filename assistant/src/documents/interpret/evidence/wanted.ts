import { addDays, isCalendarDate, weekdayOf, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { labelOf } from '../candidates/labels';
import { isProse } from '../candidates/sheet';
import { cellOf } from '../layout/neighbours';
import { partOf } from '../layout/span';
import { findDateLabels, findWeekdays } from '../words/calendar';
import { settleDays, weighIssueDates, type Day, type DayCandidate } from './dates';
import { ranked, weigh } from './weigh';

const WEIGHTS = {
  calledWanted: 5,
  calledDeadline: 3,
  calledOtherwise: -5,
  afterIssue: 2.5,
  beforeIssue: -6,
  inSentence: 1,
  withWeekday: 1.5,
  loose: -2,
  /** The end of a span of days, whose start is the day to plan for. */
  secondOnRow: -0.6,
};

/** A day without a year is the nearest such day to the document's own. */
function inYearOf(day: Day, issued: CalendarDate): Day {
  const year = Number(issued.slice(0, 4));
  const value = [year, year + 1]
    .map(each => `${each}${day.value.slice(4)}`)
    .find(date => isCalendarDate(date) && date >= addDays(issued, -180));
  return day.printed.hasYear || !value ? day : { ...day, value };
}

/** "Can you come on Thursday?" means the first Thursday after the document's date. */
function namedWeekdays({ rows, dates }: Findings, issued: CalendarDate): DayCandidate[] {
  return rows
    .filter(row => row.page === 1 && !dates.some(date => date.row === row))
    .flatMap(row => row.cells)
    .flatMap(cell =>
      findWeekdays(cell.text).flatMap(term => {
        const span = partOf(cell, term.start, term.end);
        const label = labelOf(span, findDateLabels).terms.findLast(
          ({ kind }) => kind !== 'date',
        )?.kind;
        const value = addDays(issued, ((Number(term.kind) - weekdayOf(issued) + 6) % 7) + 1);
        return label === 'wanted' || label === 'deadline'
          ? [{ value, spans: [span], score: 2, swapped: undefined }]
          : [];
      }),
    );
}

/** Ranks the dates as the day on which the work is wanted. */
export function weighWantedDays(findings: Findings): DayCandidate[] {
  const days = settleDays(findings);
  const isInSentence = (day: Day) => isProse(cellOf(day.printed).text);
  const mayBeIssue = days.filter(
    day =>
      day.label === 'issued' ||
      day.label === 'ordered' ||
      ((!day.label || day.label === 'date') && !isInSentence(day)),
  );
  const [first, ...others] = weighIssueDates(mayBeIssue, findings);
  // Of two dates that nothing tells apart, the earlier is the document's.
  const [issued] = [first, ...(days.some(day => day.label === 'issued') ? [] : others)]
    .flatMap(day => day?.value ?? [])
    .sort();
  const printed = days
    .map(day => inYearOf(day, issued ?? findings.context.today))
    .map(day => {
      const { label, value, printed: span } = day;
      const score = weigh(WEIGHTS, {
        calledWanted: label === 'wanted',
        calledDeadline: label === 'deadline' || label === 'due',
        calledOtherwise: label === 'issued' || label === 'ordered' || label === 'other',
        afterIssue: !!issued && value > issued && value < addDays(issued, 200),
        beforeIssue: !!issued && value < issued,
        inSentence: isInSentence(day),
        withWeekday:
          findWeekdays(span.row.text.slice(Math.max(0, span.start - 18), span.start)).length > 0 &&
          value !== issued,
        loose: span.isLoose && !span.hasYear,
        secondOnRow: days.some(
          ({ printed: other }) => cellOf(other) === cellOf(span) && other.start < span.start,
        ),
      });
      return { ...day, spans: [span], score };
    });
  return ranked([...printed, ...(issued ? namedWeekdays(findings, issued) : [])]);
}
