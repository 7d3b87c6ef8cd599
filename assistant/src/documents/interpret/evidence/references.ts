import type { DocType } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { isAddress } from '../candidates/addresses';
import type { Reference } from '../candidates/references';
import { cellOf } from '../layout/neighbours';
import { overlap, typeSizeOf } from '../layout/span';
import { hasKind } from '../words/lexicon';
import type { ReferenceLabel } from '../words/references';
import { countDigits, countLetters, countWords } from '../words/spelling';
import { ranked, share, weigh, type Candidate } from '../weigh';

type Strengths = Partial<Record<ReferenceLabel, number>>;

const OF_PURCHASE = {
  invoice: 1,
  creditNote: 1.1,
  receipt: 0.85,
  number: 0.65,
  reference: 0.5,
  transaction: 0.55,
  order: 0.4,
};

/** How surely each label names the document's own number. */
const STRENGTHS: Record<DocType, Strengths> = {
  // A till prints many numbers that are the same on every slip, and would pass for duplicates.
  receipt: { ...OF_PURCHASE, number: 0.15, reference: 0.15, order: 0.15 },
  supplier_invoice: OF_PURCHASE,
  work_order: {
    workOrder: 1,
    order: 0.9,
    buyersOrder: 0.8,
    receipt: 0.7,
    reference: 0.7,
    number: 0.7,
  },
};

const WEIGHTS = {
  labelled: 6,
  calledNumber: 1,
  inTitle: 2,
  byTitle: 2.5,
  /** Letters or dashes set a document's number apart from a quantity or a postcode. */
  serial: 1.5,
  /** A till stamps each sale with its time and a counter, which is longer than a shop's number. */
  stampedWithDate: 3,
  repeated: 0.5,
  early: 1.5,
  largeType: 1,
  short: -3,
  inAddress: -4,
  inSentence: -2,
  labelledOtherwise: -3,
};

const SERIAL = /^\p{Lu}{1,4}[/-]?\d|\d[/-]\d{3}/u;
const AMERICAN_PHONE = /^(?:\d{3}-)?\d{3}-\d{4}$/;
/** A job's number, as the team gives it to suppliers. */
export const JOB_NUMBER = /(?<![\p{L}\d-])J ?- ?\d{4,}\b/u;

/** The last word that says more than "number", if no other words part it from the value. */
function labelKindOf({ label }: Reference): { kind: ReferenceLabel; nearness: number } | undefined {
  const { terms, text } = label;
  const [previous, last = previous] = terms.filter(term => term.kind !== 'number').slice(-2);
  const term = last ?? terms.at(-1);
  if (!term) {
    return undefined;
  }
  const isQualified =
    previous?.kind === 'other' &&
    countLetters(text.slice(previous.end, term.start)) === 0 &&
    !/\d/.test(text);
  const strayWords =
    countWords(text.slice(terms.at(-1)?.end)) + (last ? 0 : countWords(text.slice(0, term.start)));
  return {
    kind: isQualified && term.kind !== 'invoice' ? 'other' : term.kind,
    nearness: share(1 - strayWords * 0.2),
  };
}

/** OCR can't tell O from 0, but a series is letters and what follows it is digits. */
const respelled = (code: string) =>
  code
    .replace(/^0(?=[A-Z]{1,3}[\d/-])/, 'O')
    .replace(/(?<=\d[/-]?)[Oo]+(?=\d|$)/g, ohs => '0'.repeat(ohs.length));

/** Ranks the codes as the document's own number. */
export function weighNumbers({
  references,
  titles,
  context,
  usualHeight,
  itemRows,
  dates,
}: Findings): Candidate<string>[] {
  // A credit note also names the invoice that it corrects.
  const strengths = {
    ...STRENGTHS[context.docType],
    ...(titles[0]?.kind === 'creditNote' && { invoice: 0.45 }),
  };
  return ranked(
    references
      .filter(
        ({ text, row }) =>
          !JOB_NUMBER.test(text) && (context.docType === 'work_order' || !itemRows.has(row)),
      )
      .map(reference => {
        const { text, row, label } = reference;
        const { kind, nearness = 0 } = labelKindOf(reference) ?? {};
        const strength = kind && strengths[kind];
        const cell = cellOf(reference).text;
        const isInTitle = titles.some(title => title.kind === kind && overlap(title, reference));
        const score = weigh(WEIGHTS, {
          labelled:
            (strength ?? 0) *
            (isInTitle ? 1 : nearness) *
            (label.isAbove
              ? share(1.1 - 0.2 * Math.max(countWords(label.text), countWords(cell) * 2))
              : 1),
          calledNumber: hasKind(label.terms, 'number'),
          inTitle: isInTitle,
          byTitle:
            (!strength || kind === 'number') &&
            titles.some(title => Math.abs(row.index - title.row.index - 0.5) < 2),
          serial: countDigits(text) > 2 && SERIAL.test(text) && !AMERICAN_PHONE.test(text),
          stampedWithDate:
            /^[^\p{L}]*(?:[AP]M )?# ?\d{5,}$/u.test(cell) &&
            cell.endsWith(text) &&
            dates.some(date => date.hasYear && date.row === row),
          repeated: references.some(other => other.text === text && other.row !== row),
          early: share(1 - row.index / 30),
          largeType: share(2 * (typeSizeOf([reference]) / usualHeight - 1)),
          short:
            context.docType === 'receipt'
              ? 2 * Number(countDigits(text) < 4)
              : share((3 - text.length) / 2),
          inAddress:
            (label.isAbove || !strength || kind === 'number') &&
            countWords(cell) > 1 &&
            isAddress(cell),
          inSentence: share((countWords(cell) - 4) / 4),
          labelledOtherwise: !!kind && !strength && nearness,
        });
        return { value: row.isScanned ? respelled(text) : text, spans: [reference], score };
      }),
  );
}
