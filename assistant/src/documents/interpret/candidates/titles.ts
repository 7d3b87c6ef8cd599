import { firstPageCells } from '../layout/rows';
import type { Row, Span } from '../layout/span';
import { findReferenceLabels } from '../words/references';
import { coverageOf } from '../words/spelling';

const TITLE_KINDS = ['invoice', 'creditNote', 'receipt', 'workOrder'] as const;

/** What a document calls itself. */
export interface Title extends Span {
  kind: (typeof TITLE_KINDS)[number];
}

export function findTitles(rows: Row[]): Title[] {
  return firstPageCells(rows).flatMap(cell => {
    const words = cell.text.replace(/\S*\d.*/, '');
    const terms = findReferenceLabels(words);
    const named = terms
      .filter(term => term.end - term.start > (term.isExact ? 3 : 7))
      .map(term => term.kind);
    // "Invoice / credit note" is a form that serves for both.
    const kinds = TITLE_KINDS.filter(title => named.includes(title));
    const kind = words.includes('/') ? kinds[0] : kinds.at(-1);
    return kind && coverageOf(words, terms) >= 0.5 ? [{ ...cell, kind }] : [];
  });
}
