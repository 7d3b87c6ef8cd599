import { setImmediate as letOthersRun } from 'node:timers/promises';
import { lineTotal, sumOf, type Line } from '@vanclerk/core';
import { CAPTION, INK, paragraphsOf, type Cell, type Pages, type TextStyle } from './pages';
import type { Paper } from './paper';

export const INSET = 10;

const ROW_PADDING = 6;
const COLUMN_GAP = 18;
/** A taller row may be split between two pages. */
const TALLEST_WHOLE_ROW = 200;
/** From right to left. */
const FIGURES = ['amount', 'unitPrice', 'qty'] as const;

type Row = Record<'description' | (typeof FIGURES)[number], string>;

function rowOf({ t, format }: Paper, line: Line): Row {
  const qty = format.quantity(line.qty);
  const { description, unitPriceMinor } = line;
  return {
    description,
    qty: line.kind === 'labour' ? t('lines.hours', { hours: qty }) : qty,
    unitPrice: unitPriceMinor === null ? '–' : format.money(unitPriceMinor),
    amount: unitPriceMinor === null ? '–' : format.money(lineTotal(line)),
  };
}

/** Each column of figures is as wide as its longest could be. The description gets the rest. */
function layOut(pages: Pages, head: Row, rows: Row[]) {
  let x = pages.width - INSET;
  const figures = FIGURES.map(name => {
    const longest = rows.reduce(
      (most, row) => (row[name].length > most.length ? row[name] : most),
      '',
    );
    const widest = pages.widthOf(longest.replace(/\d/g, '0'));
    const width = Math.max(widest, pages.widthOf(head[name], CAPTION)) + COLUMN_GAP;
    x -= width;
    return { name, x, width };
  }).reverse();

  /** A row's lines of cells: one for each paragraph of its description, the first with the figures. */
  return (row: Row, style: TextStyle = {}): Cell[][] =>
    paragraphsOf(row.description).map((text, index) => [
      { ...style, x: INSET, width: x - INSET, text },
      ...(index > 0 ? [] : figures).map(({ name, ...span }): Cell => ({
        ...style,
        ...span,
        text: row[name],
        align: 'right',
      })),
    ]);
}

/** `roomAfter` is kept below the last line, so that the totals never stand on a page alone. */
export async function drawTable(pages: Pages, paper: Paper, roomAfter: number): Promise<void> {
  const { t, priced } = paper;
  const head: Row = {
    description: t('pdf.columns.description'),
    qty: t('pdf.columns.qty'),
    unitPrice: t('pdf.columns.unitPrice'),
    amount: t('pdf.columns.amount'),
  };
  const rows = priced.lines.map(line => rowOf(paper, line));
  const cellsOf = layOut(pages, head, rows);
  const drawHead = () =>
    pages.band(
      { x: 0, width: pages.width },
      INK.band,
      ROW_PADDING,
      ...cellsOf(head, CAPTION).flat(),
    );

  drawHead();
  pages.onNewPage = drawHead;
  for (const row of rows) {
    const lines = cellsOf(row);
    const height = sumOf(lines, cells => pages.heightOf(...cells)) + 2 * ROW_PADDING;
    pages.makeRoom(Math.min(height, TALLEST_WHOLE_ROW) + (row === rows.at(-1) ? roomAfter : 0));
    pages.y += ROW_PADDING + 1;
    lines.forEach(cells => pages.write(...cells));
    pages.y += ROW_PADDING - 1;
    pages.rule();
    await letOthersRun();
  }
  pages.onNewPage = null;
}
