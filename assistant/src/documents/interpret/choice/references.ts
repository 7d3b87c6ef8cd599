import { LIMITS } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { JOB_NUMBER, weighNumbers } from '../evidence/references';
import { after, below } from '../layout/neighbours';
import { firstPageCells } from '../layout/rows';
import { isAmong, partOf, spanOfMatch, trimmed, type Span } from '../layout/span';
import { findDateLabels } from '../words/calendar';
import { findReferenceLabels } from '../words/references';
import { clipped, countLetters, coverageOf } from '../words/spelling';
import { choose, plainly, type Bar, type Choice } from './choice';

const NUMBER: Bar = { taken: 2.6, sure: 5 };

const RECEIPT_NUMBER: Bar = { taken: 5, sure: 5 };

export const chooseNumber = (findings: Findings) =>
  choose(weighNumbers(findings), findings.context.docType === 'receipt' ? RECEIPT_NUMBER : NUMBER);

const isLabel = ({ text }: Span) =>
  text.includes(':') ||
  (!/\d/.test(text) &&
    [findReferenceLabels, findDateLabels].some(find => coverageOf(text, find(text)) > 0.6));

/** The value of "your order" and the like, which may be a name as well as a number. */
function orderReferenceIn(cell: Span): Span | undefined {
  const terms = findReferenceLabels(cell.text);
  const index = terms.findIndex(term => term.kind === 'buyersOrder' && term.isExact);
  const [term, next] = index < 0 ? [] : terms.slice(index);
  if (!term) {
    return undefined;
  }
  const end = next?.kind === 'number' && next.start - term.end < 3 ? next.end : term.end;
  const rest = cell.text.slice(end);
  const beside = after(partOf(cell, term.start, end));
  if (/[\p{L}\d]/u.test(rest)) {
    return /^[. ]*:|^\W+\S*\d/.test(rest) && !beside?.text.includes(':') ? beside : undefined;
  }
  const isInStrip =
    !rest.includes(':') && !/\d/.test(beside?.text ?? '') && cell.row.cells.length > 2;
  const value = (isInStrip ? [below(cell), beside] : [beside, below(cell)]).find(
    near => near && !isLabel(near),
  );
  return countLetters(cell.text.slice(0, term.start)) < 4 ? value : undefined;
}

export function chooseOrderReference({
  rows,
  dates,
  amounts,
}: Findings): Choice<string> | undefined {
  const [job] = rows.flatMap(row => {
    const match = JOB_NUMBER.exec(row.text);
    return match ? [spanOfMatch(row, match)] : [];
  });
  if (job) {
    return plainly(clipped(job.text.replaceAll(' ', ''), LIMITS.nameLength), [job]);
  }
  const reference = firstPageCells(rows)
    .flatMap(cell => orderReferenceIn(cell) ?? [])
    .map(value =>
      trimmed(partOf(value, 0, /[)·|]| (?:vom|du|del|dated) \d/.exec(value.text)?.index)),
    )
    .find(value => /[\p{L}\d]{2}/u.test(value.text) && !isAmong([value], [...dates, ...amounts]));
  return reference && plainly(clipped(reference.text, LIMITS.nameLength), [reference]);
}
