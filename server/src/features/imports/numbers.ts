import { parseDecimal, type DecimalMark } from '@vanclerk/core';

/** Enough of a column to tell how it writes its numbers. */
const CELLS_HEARD = 2000;

/** "1,250" is over a thousand in Ohio, and just over one in Cologne. */
const isAmbiguous = (cell: string) => parseDecimal(cell, '.') !== parseDecimal(cell, ',');

/** The decimal marks that these cells show beyond doubt. */
export function marksIn(cells: string[]): DecimalMark[] {
  const marks = new Set<DecimalMark>();
  for (const cell of cells.filter(one => /[.,]\d/.test(one)).slice(0, CELLS_HEARD)) {
    const last = /([.,])\d+\D*$/.exec(cell.slice(-40))?.[1] as DecimalMark | undefined;
    const isOnlyOne = last && cell.indexOf(last) === cell.lastIndexOf(last);
    if (isOnlyOne && parseDecimal(cell, last) !== null && !isAmbiguous(cell)) {
      marks.add(last);
    }
  }
  return [...marks];
}

export interface NumberHabits {
  /** The marks that the column shows, or failing that the rest of the file. */
  shown: DecimalMark[];
  local: DecimalMark;
  /** How many decimals such a number usually has at most. */
  decimals: number;
}

/** NaN for what is no number, so that the field's own rule names the problem. */
export function numberIn(cell: string, { shown, local, decimals }: NumberHabits) {
  const value = parseDecimal(cell, shown[0] ?? local) ?? NaN;
  if (shown.length === 1 || !isAmbiguous(cell)) {
    return value;
  }
  // Nobody prices a part at 1.250 dollars, so this file doesn't follow the member's locale.
  const isForeign = decimals < 3 && cell.includes(local);
  return shown.length > 1 || isForeign ? 'ambiguous' : value;
}
