import { addDays, isCalendarDate, weekdayOf, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { labelOf } from '../candidates/labels';
import { isAmong, isProse, type Sheet } from '../candidates/sheet';
import { cellOf } from '../layout/neighbours';
import { sentencesOf } from '../layout/paragraphs';
import { partOf } from '../layout/span';
import {
  findDateLabels,
  findRelativeDays,
  findShortWeekdays,
  findWeekdays,
  findWeekWords,
} from '../words/calendar';
import { hasKind } from '../words/lexicon';
import { countWords } from '../words/spelling';
import { findLetterWords } from '../words/workOrders';
import { settleDays, type Day, type DayCandidate } from './dates';
import { ranked, weigh } from '../weigh';

const WEIGHTS = {
  calledWanted: 5,
  calledDeadline: 3,
  calledOtherwise: -5,
  afterIssue: 2.5,
  beforeIssue: -6,
  inSentence: 1,
  withWeekday: 1.5,
  loose: -1.4,
  aboutInvoicing: -4,
  atHead: -2,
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

/** The document's own day: the one so labelled, or else the earliest that stands by itself. */
function issueDateOf(days: Day[]): CalendarDate | undefined {
  const standing = days.filter(({ printed }) => printed.hasYear && !isProse(cellOf(printed).text));
  const earliest = (...labels: Day['label'][]) =>
    standing
      .filter(day => labels.includes(day.label))
      .map(day => day.value)
      .sort()[0];
  return (
    earliest('issued') ?? earliest('ordered') ?? earliest('date', undefined) ?? earliest('other')
  );
}

/** "Tomorrow" and "on Thursday" count from the document's own day. */
function relativeDays({ dates }: Findings, sheet: Sheet, issued: CalendarDate): DayCandidate[] {
  return sheet.paragraphs
    .flatMap(paragraph => paragraph.lines)
    .filter(cell => !isAmong([cell], dates))
    .flatMap(cell => {
      const named = [
        ...findWeekdays(cell.text).map(term => ({
          ...term,
          ahead: ((Number(term.kind) - weekdayOf(issued) + 6) % 7) + 1,
        })),
        ...findRelativeDays(cell.text)
          .filter(term => term.kind !== 'morning')
          .map(term => ({ ...term, ahead: term.kind === 'tomorrow' ? 1 : 2 })),
      ];
      return named.flatMap(({ start, end, ahead, kind }) => {
        const span = partOf(cell, start, end);
        const label = labelOf(span, findDateLabels).terms.findLast(
          term => term.kind !== 'date',
        )?.kind;
        const isAsked =
          label === 'wanted' ||
          label === 'deadline' ||
          (kind === 'tomorrow' && countWords(cell.text) > 2);
        // "Monday the 15th" may be any of the coming Mondays.
        const dayOfMonth = /^,? (?:\p{L}{2,3} )?(\d\d?)(?![\d:h])/u.exec(cell.text.slice(end))?.[1];
        const numbered = [0, 7, 14, 21, 28]
          .map(weeks => addDays(issued, ahead + weeks))
          .find(date => Number(date.slice(8)) === Number(dayOfMonth));
        const value = numbered ?? addDays(issued, ahead);
        return (isAsked || numbered) && named.length === 1 && isCalendarDate(value)
          ? [{ value, spans: [span], score: WEIGHTS.afterIssue, swapped: undefined }]
          : [];
      });
    });
}

/** Work that is asked for in a numbered week is planned for its Monday. */
function numberedWeeks({ rows }: Findings, issued: CalendarDate): DayCandidate[] {
  const year = Number(issued.slice(0, 4));
  // The first week is the one with 4 January.
  const firstMondays = [`${year}-01-04`, `${year + 1}-01-04`].map(day =>
    addDays(day, -weekdayOf(day)),
  );
  return rows
    .flatMap(row => row.cells)
    .flatMap(cell =>
      findWeekWords(cell.text).flatMap(({ start, end }) => {
        const [number] = /^\.? ?\d\d?(?![\d:h.,])/.exec(cell.text.slice(end)) ?? [];
        if (!number) {
          return [];
        }
        const span = partOf(cell, start, end + number.length);
        const value = firstMondays
          .map(monday => addDays(monday, 7 * (Number(number.replace('.', '')) - 1)))
          .find(monday => monday > addDays(issued, -7));
        return value && hasKind(labelOf(span, findDateLabels).terms, 'wanted', 'deadline')
          ? [{ value, spans: [span], score: WEIGHTS.afterIssue, swapped: undefined }]
          : [];
      }),
    );
}

function followsWeekday({ printed: { row, start }, value }: Day): boolean {
  const lead = (length: number) => row.text.slice(Math.max(0, start - length), start);
  return (
    findWeekdays(lead(18)).length > 0 ||
    hasKind(findShortWeekdays(lead(7)), String(weekdayOf(value)))
  );
}

/** Ranks the dates as the day on which the work is wanted. */
export function weighWantedDays(findings: Findings, sheet: Sheet): DayCandidate[] {
  const days = settleDays(findings);
  const issued = issueDateOf(days.filter(day => day.value <= addDays(findings.context.today, 366)));
  const sentences = sheet.paragraphs.filter(({ text }) => isProse(text)).flatMap(sentencesOf);
  const printed = days
    .map(day => inYearOf(day, issued ?? findings.context.today))
    .map(day => {
      const { label, value, printed: span } = day;
      const sentence = sentences.find(({ lines }) => isAmong([span], lines))?.text ?? '';
      const isAhead = !!issued && value > issued && value < addDays(issued, 200);
      // A word that happens to stand in the same sentence says less than a form's label.
      const firmness = sentence && isAhead ? 0.3 : 1;
      const score = weigh(WEIGHTS, {
        calledWanted:
          label === 'wanted' || (!label && hasKind(findDateLabels(sentence), 'wanted') && 0.5),
        calledDeadline: (label === 'deadline' || label === 'due') && firmness,
        calledOtherwise:
          (label === 'issued' || label === 'ordered' || label === 'other') && (isAhead ? 0.3 : 1),
        afterIssue: isAhead,
        beforeIssue: !!issued && value < issued,
        inSentence: sentence !== '',
        withWeekday: followsWeekday(day) && value !== issued,
        loose: span.isLoose && !span.hasYear,
        atHead: span.row.index < 2,
        aboutInvoicing: hasKind(findLetterWords(sentence), 'smallPrint'),
        secondOnRow: days.some(
          ({ printed: other }) => cellOf(other) === cellOf(span) && other.start < span.start,
        ),
      });
      return { ...day, spans: [span], score };
    });
  const counted = issued
    ? [...relativeDays(findings, sheet, issued), ...numberedWeeks(findings, issued)]
    : [];
  return ranked([...printed, ...counted]);
}
