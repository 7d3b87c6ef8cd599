import { addDays, isCalendarDate, type CalendarDate } from '@vanclerk/core';
import type { Findings } from '../candidates';
import type { Day, DayCandidate } from '../evidence/days';
import { weighIssueDates } from '../evidence/issueDate';
import { cellOf } from '../layout/neighbours';
import { findTermsWords } from '../words/calendar';
import { hasKind } from '../words/lexicon';
import { choose, firstDoubt, plainly, type Bar, type Choice } from './choice';

const ISSUE_DATE: Bar = { taken: -3, sure: 0 };

/** Takes the likeliest day, and offers it with day and month swapped where that could be. */
export function chooseDay(candidates: DayCandidate[], bar: Bar): Choice<CalendarDate> | undefined {
  const choice = choose(candidates, bar);
  const swapped = candidates[0]?.swapped;
  return choice && swapped
    ? {
        ...choice,
        doubt: 'date_order',
        alternatives: [{ value: swapped, spans: choice.spans }, ...choice.alternatives],
      }
    : choice;
}

export function chooseIssueDate(days: Day[], findings: Findings): Choice<CalendarDate> | undefined {
  const choice = chooseDay(weighIssueDates(days, findings), ISSUE_DATE);
  const tomorrow = addDays(findings.context.today, 1);
  return (
    choice && {
      ...choice,
      doubt: firstDoubt({ future_date: choice.value > tomorrow }) ?? choice.doubt,
    }
  );
}

/** "Net 30". Terms that count from a month's end differ by trade, and are left to the person. */
function dueByTerms({ rows }: Findings, issued: CalendarDate): Choice<CalendarDate> | undefined {
  const terms = rows
    .flatMap(row => row.cells)
    .filter(cell => /\d/.test(cell.text))
    .flatMap(cell =>
      cell.text.split(/[.,;] /).flatMap(clause => {
        const words = findTermsWords(clause);
        const unit = words.find(word => word.kind === 'days');
        const count = unit
          ? /\b(\d{1,3}) ?$/.exec(clause.slice(0, unit.start))
          : /\bnet ?(\d\d?)$/i.exec(clause);
        const isPlain =
          hasKind(findTermsWords(cell.row.text), 'terms') &&
          !hasKind(words, 'discount', 'monthEnd') &&
          !clause.includes('%');
        return count && isPlain ? [plainly(addDays(issued, Number(count[1])), [cell])] : [];
      }),
    );
  return terms
    .filter(due => isCalendarDate(due.value))
    .sort((a, b) => b.value.localeCompare(a.value))[0];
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
    return plainly(last.value, [last.printed]);
  }
  return issued && findings.context.docType === 'supplier_invoice'
    ? dueByTerms(findings, issued)
    : undefined;
}
