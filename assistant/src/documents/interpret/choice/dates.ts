import { addDays, isCalendarDate, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { findTerms } from '../candidates/terms';
import type { Day, DayCandidate } from '../evidence/days';
import { weighIssueDates } from '../evidence/issueDate';
import { cellOf } from '../layout/neighbours';
import { findTermsWords } from '../words/calendar';
import { hasKind } from '../words/lexicon';
import { choose, plainly, type Bar, type Choice } from './choice';

const ISSUE_DATE: Bar = { taken: -3, sure: 0 };

const orSwapped = (choice: Choice<CalendarDate>, swapped: CalendarDate): Choice<CalendarDate> => ({
  ...choice,
  doubt: 'date_order',
  alternatives: [{ value: swapped, spans: choice.spans }, ...choice.alternatives],
});

/** Takes the likeliest day, and offers it with day and month swapped where that could be. */
export function chooseDay(candidates: DayCandidate[], bar: Bar): Choice<CalendarDate> | undefined {
  const choice = choose(candidates, bar);
  const swapped = candidates[0]?.swapped;
  return choice && swapped ? orSwapped(choice, swapped) : choice;
}

export function chooseIssueDate(days: Day[], findings: Findings): Choice<CalendarDate> | undefined {
  const choice = chooseDay(weighIssueDates(days, findings), ISSUE_DATE);
  const tomorrow = addDays(findings.context.today, 1);
  return choice && choice.value > tomorrow ? { ...choice, doubt: 'future_date' } : choice;
}

/** Of several days to pay by, the earlier ones earn a discount and the last is when it is due. */
export function chooseDueDate(
  days: Day[],
  findings: Findings,
  issued?: CalendarDate,
): Choice<CalendarDate> | undefined {
  const isAboutPaying = ({ value, label, printed }: Day) =>
    !!issued &&
    value > issued &&
    label !== 'other' &&
    hasKind(findTermsWords(cellOf(printed).text), 'terms');
  const cells = days
    .filter(day => day.label === 'due' || isAboutPaying(day))
    .map(day => cellOf(day.printed));
  const [last] = days
    .filter(
      ({ value, printed }) =>
        cells.includes(cellOf(printed)) && printed.hasYear && value >= (issued ?? ''),
    )
    .sort((a, b) => b.value.localeCompare(a.value));
  if (last) {
    const { value, printed, swapped } = last;
    const choice = plainly(value, [printed]);
    return swapped && swapped >= (issued ?? '') ? orSwapped(choice, swapped) : choice;
  }
  if (!issued || findings.context.docType !== 'supplier_invoice') {
    return undefined;
  }
  const [longest] = findTerms(findings.cells).sort((a, b) => b.days - a.days);
  const due = longest && plainly(addDays(issued, longest.days), [longest]);
  return due && isCalendarDate(due.value) ? due : undefined;
}
