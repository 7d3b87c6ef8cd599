import {
  parseDecimal,
  recogniseColumns,
  type ImportColumns,
  type ImportKind,
} from '@vanclerk/core';

export interface SheetRow {
  /** As a spreadsheet numbers it. */
  number: number;
  /** Up to the last one that is filled. */
  cells: string[];
}

export interface Layout {
  /** The number of the table's first row. What stands above it is a title. */
  firstRow: number;
  hasHeadings: boolean;
  columns: ImportColumns;
  /** How much like a table the rows look. A known heading outweighs any number of cells. */
  fit: number;
}

const OPENING_ROWS = 30;
const FIT_OF_A_HEADING = 1000;

const isNumber = (cell = '') => parseDecimal(cell, '.') !== null;
const couldBeHeadings = ({ cells }: SheetRow) =>
  !cells.some(cell => isNumber(cell) || cell.includes('@'));

/** Of equals, the first. */
export const bestLayout = <Found extends Layout>(layouts: Found[]) =>
  layouts.reduce((best, layout) => (layout.fit > best.fit ? layout : best));

function underHeadings(kind: ImportKind, row: SheetRow): Layout {
  const columns = recogniseColumns(kind, row.cells);
  const known = columns.filter(Boolean).length;
  // A row of data can hold one such word by chance: "Material;12,50".
  const isConvincing = known > 1 || (known === 1 && couldBeHeadings(row));
  const fit = isConvincing ? known * FIT_OF_A_HEADING + columns.length : -1;
  return { firstRow: row.number, hasHeadings: true, columns, fit };
}

/** With no heading that we know, the first column is taken for the name, and a lone number for its price. */
function byShape(kind: ImportKind, rows: SheetRow[]): Layout {
  const wide = rows.filter(row => row.cells.length > 1);
  const [firstWide] = wide;
  const headings = firstWide && couldBeHeadings(firstWide) && !wide.every(couldBeHeadings);
  const isPriced =
    kind === 'parts' &&
    wide.every(row => row.cells.length === 2) &&
    isNumber(wide.at(-1)?.cells[1]);
  return {
    firstRow: headings ? firstWide.number : 1,
    hasHeadings: Boolean(headings),
    columns: isPriced ? ['name', 'unitPriceMinor'] : ['name'],
    fit: wide.length,
  };
}

export function layoutOf(kind: ImportKind, rows: SheetRow[]): Layout {
  const opening = rows.slice(0, OPENING_ROWS);
  return bestLayout([byShape(kind, opening), ...opening.map(row => underHeadings(kind, row))]);
}
