import type { Row, Span } from '../layout/span';
import { findReferenceLabels } from '../words/references';
import { coverageOf } from '../words/spelling';

const TITLE_KINDS = ['invoice', 'creditNote', 'receipt', 'workOrder'] as const;

/** What a document calls itself. */
export interface Title extends Span {
  kind: (typeof TITLE_KINDS)[number];
}

export function findTitles(rows: Row[]): Title[] {
  return rows
    .filter(row => row.page === rows[0]?.page)
    .flatMap(row => row.cells)
    .flatMap(cell => {
      const words = cell.text.replace(/\S*\d.*/, '');
      const terms = findReferenceLabels(words);
      const named = terms.filter(term => term.end - term.start > 3).map(term => term.kind);
      const kind = TITLE_KINDS.findLast(title => named.includes(title));
      return kind && coverageOf(words, terms) >= 0.5 ? [{ ...cell, kind }] : [];
    });
}
