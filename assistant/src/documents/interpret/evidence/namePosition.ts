import type { Findings } from '../candidates';
import { isAddress, isContact, namesStreet } from '../candidates/addresses';
import { isSameParty, legalFormOf, type Name } from '../candidates/names';
import { after, below, blockOver, blockUnder, cellOf } from '../layout/neighbours';
import { firstPageCells } from '../layout/rows';
import { isAmong, overlap, partOf, typeSizeOf, type Span } from '../layout/span';
import { findHeadingWords } from '../words/parties';
import { countLetters, coverageOf } from '../words/spelling';
import { findFormLabels } from '../words/workOrders';
import { share, weigh } from '../weigh';

const WEIGHTS = {
  nearTop: 4,
  largeType: 2.5,
  introduced: 3,
  aboveAddress: 1.2,
  rightAboveAddress: 0.3,
  /** Buyers get an address too, but no phone, web site or tax number. */
  aboveContact: 1,
  underStreet: -1.5,
  amongFigures: -5,
  inBuyersBlock: -6,
};

export const isAboveAddress = ({ spans }: Name) =>
  spans
    .slice(-1)
    .flatMap(last => [after(last), ...blockUnder(last, 2)])
    .some(near => near && isAddress(near.text));

/** What follows "bill to" and the like, if the cell is such a label. */
function buyerAfter(cell: Span): Span[] {
  const [term] = findHeadingWords(cell.text);
  if (term?.kind !== 'buyer' || term.start > 0 || !/^\W*(?::|$)/.test(cell.text.slice(term.end))) {
    return [];
  }
  const [beside, under] = [after(partOf(cell, 0, term.end)), below(cell)];
  const isBeside =
    !under ||
    (beside && overlap(beside, cell)) ||
    coverageOf(under.text, findFormLabels(under.text)) === 1;
  const name = isBeside ? beside && cellOf(beside) : under;
  return name ? [cell, name, ...blockUnder(name, 2)] : [cell];
}

/** Prepares to weigh how much a name stands where an issuer's would. */
export function positionWeigher(findings: Findings): (name: Name) => number {
  const { rows, amountRows, items, dates, usualHeight, context } = findings;
  const buyers = firstPageCells(rows).flatMap(cell =>
    isSameParty(cell.text, context.business.name) ? blockUnder(cell, 2) : buyerAfter(cell),
  );
  const wordedRows = rows.filter(row => countLetters(row.text) > 2).slice(0, 30);
  const [firstItem = Infinity, lastItem = 0] = [items[0], items.at(-1)].map(
    item => item?.total.row.index,
  );

  return name => {
    const [first, last = first] = name.spans;
    const { row } = first;
    const cell = cellOf(first);
    const hasAddress = isAboveAddress(name);
    return weigh(WEIGHTS, {
      nearTop: 0.8 ** wordedRows.filter(({ index }) => index < row.index).length,
      largeType: share(typeSizeOf(name.spans) / usualHeight - 1),
      introduced: !!name.isIntroduced,
      aboveAddress: hasAddress,
      rightAboveAddress: hasAddress && isAddress(below(last, 1)?.text ?? ''),
      aboveContact: hasAddress && [cell, ...blockUnder(last, 5)].some(near => isContact(near.text)),
      underStreet:
        !name.isChain &&
        !legalFormOf(name.text) &&
        blockOver(first, 2).some(line => namesStreet(line.text)),
      amongFigures:
        amountRows.has(row) ||
        (row.index > firstItem && row.index <= lastItem + 1) ||
        dates.some(date => date.hasYear && overlap(date, cell)),
      inBuyersBlock: isAmong([first], buyers),
    });
  };
}
