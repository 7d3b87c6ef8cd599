import { heightOf, sharedWidth, spanOf, trimmed, type Row, type Span } from './span';

type Direction = 'previous' | 'next';

/** The rows above or below on the same page, nearest first. */
export function rowsNear(row: Row, direction: Direction, count: number): Row[] {
  const near = row[direction];
  return near && count > 0 ? [near, ...rowsNear(near, direction, count - 1)] : [];
}

export const cellOf = (span: Span) => span.row.cells.find(cell => cell.end > span.start) ?? span;

export const cellsAround = (cell: Span) => {
  const index = cell.row.cells.indexOf(cell);
  return { left: cell.row.cells[index - 1], right: cell.row.cells[index + 1] };
};

/** What precedes a span in its cell, or else the cell to its left. */
export function before(span: Span): Span | undefined {
  const cell = cellOf(span);
  return [
    ...span.row.cells.filter(other => other.end <= cell.start),
    spanOf(span.row, cell.start, span.start),
  ]
    .map(trimmed)
    .findLast(part => part.text);
}

/** What follows a span in its cell, or else the cell to its right. */
export function after(span: Span): Span | undefined {
  return span.row.cells
    .filter(cell => cell.end > span.end)
    .map(cell => trimmed(spanOf(span.row, Math.max(cell.start, span.end), cell.end)))
    .find(part => part.text);
}

/** The blank between two spans that stand one above the other, in heights of their text. */
export const gapBetween = ({ rect: a }: Span, { rect: b }: Span) =>
  (2 * Math.max(a.top - b.bottom, b.top - a.bottom)) / (heightOf(a) + heightOf(b));

/** In a strip of boxes a heading may stand at the left of its box, and its value at the right. */
function counterpartIn(row: Row, span: Span): Span | undefined {
  const { cells } = span.row;
  const isInStep = row.cells.every(
    ({ rect }, index) =>
      rect.left > (cells[index - 1]?.rect.right ?? -Infinity) &&
      rect.right < (cells[index + 1]?.rect.left ?? Infinity),
  );
  return cells.length > 2 && cells.length === row.cells.length && isInStep
    ? row.cells[cells.indexOf(cellOf(span))]
    : undefined;
}

function inColumn(span: Span, direction: Direction, widestGap: number): Span | undefined {
  const sharedWith = (cell: Span) => sharedWidth(cell.rect, span.rect);
  for (const row of rowsNear(span.row, direction, 4)) {
    const [cell = row === span.row[direction] ? counterpartIn(row, span) : undefined] = row.cells
      .filter(other => sharedWith(other) > 0)
      .sort((a, b) => sharedWith(b) - sharedWith(a));
    if (cell) {
      return gapBetween(span, cell) <= widestGap ? cell : undefined;
    }
  }
  return undefined;
}

export const above = (span: Span, widestGap = 2) => inColumn(span, 'previous', widestGap);
export const below = (span: Span, widestGap = 2) => inColumn(span, 'next', widestGap);

/** The cells that go on under a span without a blank line, as those of an address do. */
export function blockUnder(span: Span, count: number): Span[] {
  const cell = count > 0 ? below(span, 1) : undefined;
  return cell ? [cell, ...blockUnder(cell, count - 1)] : [];
}

export function blockOver(span: Span, count: number): Span[] {
  const cell = count > 0 ? above(span, 1) : undefined;
  return cell ? [cell, ...blockOver(cell, count - 1)] : [];
}
