import { addDays, isCalendarDate, startOfWeek, weekdayOf, type CalendarDate } from '@vanclerk/core';
import { isAmong, partOf, type Span } from '../layout/span';
import { findDateLabels, findRelativeDays, findWeekdays, findWeekWords } from '../words/calendar';
import { hasKind } from '../words/lexicon';
import { countWords } from '../words/spelling';
import type { Findings } from '.';
import { labelOf } from './labels';
import type { Sheet } from './sheet';

/** A day that a work order asks for without printing its date. */
interface CountedDay {
  value: CalendarDate;
  spans: Span[];
}

/** "Tomorrow" and "on Thursday" count from the document's own day. */
export function relativeDays(
  { dates }: Findings,
  sheet: Sheet,
  issued: CalendarDate,
): CountedDay[] {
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
          ? [{ value, spans: [span] }]
          : [];
      });
    });
}

/** Work that is asked for in a numbered week is planned for its Monday. */
export function numberedWeeks({ cells }: Findings, issued: CalendarDate): CountedDay[] {
  const year = Number(issued.slice(0, 4));
  // The first week is the one with 4 January.
  const firstMondays = [`${year}-01-04`, `${year + 1}-01-04`].map(startOfWeek);
  return cells.flatMap(cell =>
    findWeekWords(cell.text).flatMap(({ start, end }) => {
      const [number] =
        /^\.? ?(?:0?[1-9]|[1-4]\d|5[0-3])(?![\d:h]|[.,]\d)/.exec(cell.text.slice(end)) ?? [];
      if (!number) {
        return [];
      }
      const span = partOf(cell, start, end + number.length);
      const value = firstMondays
        .map(monday => addDays(monday, 7 * (Number(number.replace('.', '')) - 1)))
        .find(monday => monday > addDays(issued, -7));
      return value && hasKind(labelOf(span, findDateLabels).terms, 'wanted', 'deadline')
        ? [{ value, spans: [span] }]
        : [];
    }),
  );
}
