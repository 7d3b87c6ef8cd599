import { CAPTION, INK, paragraphsOf, type Cell, type Pages, type TextStyle } from './pages';
import { titleOf, type Fact, type Paper } from './paper';
import { INSET } from './table';

const TOTALS_WIDTH = 260;
const TOTAL_ROW_HEIGHT = 19;

const totalsOf = ({ t, format, priced, settlement }: Paper): Fact[] => [
  [t('pdf.net'), format.money(priced.subtotalMinor)],
  [t('pdf.tax', { rate: format.percent(priced.taxRate) }), format.money(priced.taxMinor)],
  [t('pdf.total'), format.money(priced.totalMinor)],
  ...settlement,
];

/** The last row's band, and the gaps, take up to two rows more. */
export const heightOfTotals = (paper: Paper) => (totalsOf(paper).length + 2) * TOTAL_ROW_HEIGHT;

export function drawTotals(pages: Pages, paper: Paper): void {
  const span = pages.atRight(TOTALS_WIDTH);
  const inner = { x: span.x + INSET, width: span.width - 2 * INSET };
  const cellsOf = ([label, value]: Fact, style?: TextStyle): Cell[] => [
    { ...inner, text: label, color: INK.muted, ...style },
    { ...inner, text: value, align: 'right', ...style },
  ];
  const totals = totalsOf(paper);
  pages.y += 10;
  for (const total of totals) {
    if (total === totals.at(-1)) {
      pages.band(span, INK.text, 7, ...cellsOf(total, { size: 12, bold: true, color: 'white' }));
    } else {
      pages.write(...cellsOf(total));
      pages.y += 5;
    }
  }
}

export function drawClosing(pages: Pages, { t, taxWording, summary, closing, stamp }: Paper): void {
  const span = { x: 0, width: pages.width };
  const write = (words: string, style?: TextStyle) =>
    paragraphsOf(words).forEach(text => pages.write({ ...span, ...style, text }));
  if (taxWording) {
    pages.y += 12;
    write(taxWording, { color: INK.muted });
  }
  if (closing) {
    pages.y += 16;
    pages.makeRoom(60);
    write(closing.title, CAPTION);
    pages.y += 2;
    write(summary, { bold: true });
    write(closing.text);
  }
  // A courtesy isn't worth a page of its own.
  if (stamp !== 'void' && pages.y + 30 < pages.bottom) {
    pages.y += 14;
    write(t('pdf.thanks'), { color: INK.muted });
  }
}

export function drawFooters(pages: Pages, paper: Paper): void {
  const { count } = pages.pdf.bufferedPageRange();
  const style = { size: 8, color: INK.muted };
  const right = pages.atRight(220);
  const y = pages.bottom + 20;
  for (let page = 1; page <= count; page++) {
    const place = `${titleOf(paper)} · ${paper.t('pdf.page', { page, pages: count })}`;
    pages.pdf.switchToPage(page - 1);
    pages.rule(y - 8);
    pages.place({ ...style, x: 0, width: right.x, text: paper.business.name }, y, 12);
    pages.place({ ...style, ...right, text: place, align: 'right' }, y);
  }
}
