import { addDays, isCalendarDate, weekdayOf, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { numberedWeeks, relativeDays } from '../candidates/countedDays';
import { isProse, type Sheet } from '../candidates/sheet';
import { cellOf } from '../layout/neighbours';
import { sentencesOf } from '../layout/paragraphs';
import { isAmong } from '../layout/span';
import { findDateLabels, findShortWeekdays, findWeekdays } from '../words/calendar';
import { hasKind } from '../words/lexicon';
import { findLetterWords } from '../words/workOrders';
import { settleDays, type Day, type DayCandidate } from './days';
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
  return ranked([...printed, ...counted.map(day => ({ ...day, score: WEIGHTS.afterIssue }))]);
}
