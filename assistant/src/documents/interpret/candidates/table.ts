import type { Rect } from '../../transcript';
import { partOf, type Row } from '../layout/span';
import { findColumns, type Column } from '../words/columns';
import { hasCurrency } from '../words/currencies';
import { coverageOf } from '../words/spelling';

/** The row that heads the line items, and where its known columns stand. */
export interface TableHeading {
  row: Row;
  columns: Partial<Record<Column, Rect>>;
}

const TELLING: Column[] = ['sku', 'description', 'qty', 'price', 'total'];

export function tableHeadingIn(row: Row): TableHeading | undefined {
  if (/\d[.,]\d\d|\d{4}/.test(row.text)) {
    return undefined;
  }
  const terms = row.cells.flatMap(cell =>
    findColumns(cell.text).map(term => ({ ...term, ...partOf(cell, term.start, term.end) })),
  );
  const columns = Object.fromEntries(terms.toReversed().map(term => [term.kind, term.rect]));
  const telling = TELLING.filter(column => column in columns);
  const isPriced =
    'price' in columns ||
    'total' in columns ||
    hasCurrency(row.text) ||
    ('qty' in columns && row.cells.length > 3);
  return telling.length >= 2 &&
    isPriced &&
    coverageOf(row.text, terms) > 1.2 / Math.max(telling.length, row.cells.length)
    ? { row, columns }
    : undefined;
}
