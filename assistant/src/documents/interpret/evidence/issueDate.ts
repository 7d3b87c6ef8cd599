import { daysBetween } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { before } from '../layout/neighbours';
import { ranked, share, weigh } from '../weigh';
import { hasKind } from '../words/lexicon';
import { findReferenceLabels } from '../words/references';
import type { Day, DayCandidate } from './days';

const OLDEST_DAYS = 25 * 365;
const USUAL_TERMS = [10, 14, 15, 21, 28, 30, 45, 60, 90];
const TIME = /\d[:h] ?[0-5]\d/;

const WEIGHTS = {
  calledIssueDate: 5,
  calledDate: 2.5,
  calledOrderDate: -1,
  calledOtherwise: -4,
  calledUnknown: -0.7,
  byTitle: 2,
  withTime: 2,
  repeated: 1.5,
  early: 1.5,
  /** Another date is the usual number of days to pay later. */
  startsTerms: 1,
  endsTerms: -1.5,
  /** An invoice follows its order and its delivery by a few days. */
  shortlyBeforeAnother: -1,
  ofCorrectedInvoice: -6,
  loose: -1.5,
  ahead: -4,
  ancient: -4,
  onItemRow: -2,
};

/** Ranks the dates as the day on which the document was made. */
export function weighIssueDates(
  days: Day[],
  { context, rows, titles, itemRows, tableHeading }: Findings,
): DayCandidate[] {
  const isCredit = titles[0]?.kind === 'creditNote';
  const dated = days
    .filter(day => day.printed.hasYear)
    .map(day => ({ ...day, ahead: daysBetween(context.today, day.value) }));
  return ranked(
    dated
      .filter(day => day.label !== 'due')
      .map(day => {
        const { printed, value, label } = day;
        const gaps = dated.map(other => other.ahead - day.ahead);
        const onItemRow = itemRows.has(printed.row);
        const score = weigh(WEIGHTS, {
          calledIssueDate: label === 'issued',
          // Over the items, "date" heads the days on which each was supplied.
          calledDate: label === 'date' && !(onItemRow && tableHeading),
          calledOrderDate: label === 'ordered',
          calledOtherwise:
            label === 'other' ||
            label === 'delivery' ||
            label === 'deadline' ||
            (label === 'wanted' && 0.4),
          byTitle: titles.some(({ row }) => row === printed.row || row === printed.row.previous),
          calledUnknown: !label && /\p{L}{4} ?: *$/u.test(printed.row.text.slice(0, printed.start)),
          withTime: TIME.test(printed.row.text),
          repeated: dated.some(other => other !== day && other.value === value),
          startsTerms: !isCredit && gaps.some(gap => USUAL_TERMS.includes(gap)),
          endsTerms: !isCredit && !label && gaps.some(gap => USUAL_TERMS.includes(-gap)),
          shortlyBeforeAnother: dated.some(
            other =>
              other.label !== 'delivery' && other.ahead > day.ahead && other.ahead < day.ahead + 7,
          ),
          early: share(1 - printed.row.index / rows.length),
          ofCorrectedInvoice:
            isCredit && hasKind(findReferenceLabels(before(printed)?.text ?? ''), 'invoice'),
          loose: printed.isLoose,
          ahead: day.ahead > 1,
          ancient: day.ahead < -OLDEST_DAYS,
          onItemRow,
        });
        return { ...day, spans: [printed], score };
      }),
  );
}
