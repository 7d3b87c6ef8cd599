import { after, below } from '../layout/neighbours';
import { partOf, type Span } from '../layout/span';
import { findSettlementWords } from '../words/settlement';
import { coverageOf } from '../words/spelling';
import type { Findings } from '.';

type NoticeKind = 'refund' | 'paid' | 'unpaid';

const LEAST_COVERAGE: Record<NoticeKind, number> = { refund: 0.7, paid: 0.4, unpaid: 0.2 };

const isNo = (text = '') =>
  coverageOf(
    text,
    findSettlementWords(text).filter(term => term.kind === 'negation'),
  ) === 1 && !/\d/.test(text);

/** On a hire contract, "Return" heads one of its days. A till stamps a refund with the day of the slip. */
function headsOneOfDays(words: Span, { dates }: Findings): boolean {
  const days = dates.filter(date => date.hasYear);
  const [value] = [after(words), words.row.cells.length > 1 && below(words)].flatMap(near =>
    near ? days.filter(day => day.row === near.row && day.start === near.start) : [],
  );
  return !!value && value.text !== days[0]?.text;
}

function kindsIn(cell: Span, findings: Findings): NoticeKind[] {
  const terms = findSettlementWords(cell.text);
  const isBlankOnForm = cell.text.endsWith(':') && !after(cell);
  return terms
    .flatMap(({ kind, start, end }, index): NoticeKind[] => {
      const words = partOf(cell, start, end);
      const isDenied = terms[index - 1]?.kind === 'negation' || isNo(after(words)?.text);
      switch (kind) {
        case 'paid':
          return isBlankOnForm ? [] : [isDenied ? 'unpaid' : kind];
        case 'refund':
          return isDenied ? [] : [kind];
        case 'return':
          return isDenied || headsOneOfDays(words, findings) ? [] : ['refund'];
        case 'unpaid':
          return [kind];
        default:
          return [];
      }
    })
    .filter(
      kind =>
        coverageOf(
          cell.text,
          terms.filter(term => term.kind !== 'negation'),
        ) >= LEAST_COVERAGE[kind],
    );
}

/** The cells that say little but "refund" or "paid", unlike a sentence of the returns policy. */
export const findNotices = (findings: Findings, kind: NoticeKind): Span[] =>
  findings.cells.filter(cell => kindsIn(cell, findings).includes(kind));
