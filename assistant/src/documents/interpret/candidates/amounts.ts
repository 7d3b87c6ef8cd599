import { overlap, type Row, type Span } from '../layout/span';
import {
  captionAbove,
  captionAfter,
  captionBefore,
  isWorded,
  NO_CAPTION,
  type Caption,
  type Role,
} from './captions';
import { figuresByRow, type Figure } from './figures';

export type Amount = Figure & Caption;

function withCaptions(figures: Figure[], all: Figure[][]): Amount[] {
  const isFigure = (cell: Span) => !!all[cell.row.index]?.some(figure => overlap(figure, cell));
  const loneCaption = (row: Row | undefined): Caption => {
    const caption = row && !all[row.index]?.length ? captionBefore(row.text) : NO_CAPTION;
    return { ...caption, clarity: caption.clarity * 0.7 };
  };
  let ofRow = NO_CAPTION;
  return figures.map((figure, index) => {
    const { row } = figure;
    const lead = row.text.slice(figures[index - 1]?.end ?? 0, figure.start);
    if (/@ ?\D?$/.test(lead)) {
      return { ...figure, ...NO_CAPTION };
    }
    if (isWorded(lead)) {
      ofRow = captionBefore(lead);
    }
    if (isWorded(row.text.slice(0, figure.start)) && (ofRow.role || figures.length < 3)) {
      return { ...figure, ...ofRow };
    }
    const isAlone = figures.length === 1 && !isWorded(row.text);
    const captions = [
      captionAfter(figure, figures[index + 1]?.start),
      captionAbove(figure, isFigure),
      ...(isAlone ? [loneCaption(row.previous), loneCaption(row.next)] : []),
    ];
    return { ...figure, ...(captions.find(caption => caption.role) ?? NO_CAPTION) };
  });
}

/** Some tills call the final sum "net": it follows the tax, and exceeds the sums before it. */
function isFinalNet(amount: Amount, earlier: Amount[]): boolean {
  const sums =
    amount.role === 'net' && !amount.isHeading ? withRole(earlier, 'total', 'subtotal') : [];
  return (
    sums.length > 0 &&
    earlier.every(other => other.value < amount.value && other.row !== amount.row) &&
    withRole(earlier.slice(-2), 'tax').length > 0
  );
}

/** Every sum of money on the document, in reading order, with what its caption calls it. */
export function findAmounts(rows: Row[], dates: Span[], currency: string): Amount[] {
  const all = figuresByRow(rows, dates, currency);
  const amounts = all.flatMap(figures => {
    const inRow = withCaptions(figures, all);
    const isSuggestedTip =
      inRow.length > 1 && inRow.some(({ role, row }) => role === 'tip' && row.text.includes('%'));
    return isSuggestedTip ? inRow.map(amount => ({ ...amount, role: 'aside' as const })) : inRow;
  });
  return amounts.map((amount, index) =>
    isFinalNet(amount, amounts.slice(Math.max(0, index - 5), index))
      ? { ...amount, role: 'grandTotal' }
      : amount,
  );
}

/** The amounts that are plainly captioned with one of the roles. */
export const withRole = (amounts: Amount[], ...roles: Role[]) =>
  amounts.filter(({ role, clarity }) => role && roles.includes(role) && clarity >= 0.4);

export function byRow(amounts: Amount[]): Map<Row, Amount[]> {
  const rows = new Map<Row, Amount[]>();
  for (const amount of amounts) {
    rows.set(amount.row, [...(rows.get(amount.row) ?? []), amount]);
  }
  return rows;
}

export const signed = (amount: Amount) =>
  amount.isNegative || (amount.role === 'discount' && amount.clarity >= 0.4)
    ? -amount.value
    : amount.value;
