import { LIMITS, sumOf, type ExpenseLine } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { signed } from '../candidates/amounts';
import { isWorded } from '../candidates/captions';
import type { Item } from '../candidates/items';
import { likenessToQuantity, numeralsOf, unitPriceOf } from '../candidates/quantities';
import { tableHeadingIn, type TableHeading } from '../candidates/table';
import { cellOf, gapBetween, rowsNear } from '../layout/neighbours';
import { overlap, sharedWidth, spanOf, type Row, type Span } from '../layout/span';
import { findUnits } from '../words/columns';
import { CURRENCY_MARKS } from '../words/currencies';
import { withLettersMended } from '../words/misreads';
import { clipped, countDigits, countLetters, coverageOf } from '../words/spelling';
import { plainly, type Choice } from './choice';
import { minorUnits } from './currency';

type Columns = TableHeading['columns'];

const wordsIn = (row: Row) => row.words.map(word => spanOf(row, word.start, word.end));
const isUnit = ({ text }: Span) =>
  countDigits(text) === 0 && coverageOf(text, findUnits(text)) === 1;
const isUnder = (span: Span, column: Columns['qty']) =>
  !!column && sharedWidth(column, span.rect) > 0;
const isDescriptive = (words: Span[]) =>
  words.some(word => /\p{L}{3}/u.test(word.text) && !isCode(word) && !isUnit(word));

const isCode = ({ text }: Span) =>
  /^[A-Z\d][A-Z\d./-]{3,}$/.test(text) &&
  countDigits(text) >= 3 &&
  !/^\d+(?:X\d+)*[A-Z]{1,3}$|^\d+X\d+$|^\d\d?[./]\d\d\b/.test(text);

/** Without a price to check it by: what stands in the quantity's column, or a small number by itself. */
function quantityOf({ total, pricing }: Item, columns: Columns): { qty: number; qtyAt?: Span } {
  const qtyAt = numeralsOf(total.row, total.start)
    .sort((a, b) => b.start - a.start)
    .find(numeral => {
      if (columns.qty) {
        return isUnder(numeral, columns.qty) && likenessToQuantity(numeral) > 1;
      }
      const standsAlone =
        cellOf(numeral).text === numeral.text && /^[1-9]\d{0,2}$/.test(numeral.text);
      const isMultiplier =
        /\p{L} [x×] ?\d{1,3}$/u.test(cellOf(numeral).text) && numeral.end === cellOf(numeral).end;
      return (
        standsAlone || isMultiplier || (numeral.start === 0 && /^\d\d? ?x? /i.test(total.row.text))
      );
    });
  return pricing ?? { qty: qtyAt?.value || 1, qtyAt };
}

/** The words of an item's row that are not its figures, their units or its position. */
function ownWords(item: Item, qtyAt: Span | undefined, columns: Columns): Span[] {
  const { total, pricing } = item;
  const figures = [
    total,
    ...(pricing ? [pricing.price, ...pricing.discounts] : []),
    ...(qtyAt ? [qtyAt] : []),
  ];
  const isFigure = (word: Span | undefined) =>
    !!word && figures.some(figure => overlap(figure, word));
  const words = wordsIn(total.row);
  const firstDescriptive = words.find(word => isDescriptive([word]))?.start ?? 0;
  const end = figures
    .filter(
      figure => figure.row === total.row && figure.start > firstDescriptive && figure !== qtyAt,
    )
    .reduce((first, figure) => Math.min(first, figure.start), Infinity);
  // Away from the figures, "pen" and "Euro" are goods.
  const isPriceMark = (word: Span, index: number) =>
    !/[^@*×]/.test(word.text.replace(CURRENCY_MARKS, '')) &&
    (countLetters(word.text) === 0 ||
      !isWorded(cellOf(word).text) ||
      (isFigure(words[index + 1]) && word.end < cellOf(word).end));
  return words.filter(
    (word, index) =>
      word.start < end &&
      !isFigure(word) &&
      !(isUnit(word) && (isFigure(words[index - 1]) || isUnder(word, columns.unit))) &&
      !(
        /^\d{1,3}\.?$/.test(word.text) &&
        [columns.position, columns.otherQty].some(column => isUnder(word, column))
      ) &&
      !isPriceMark(word, index),
  );
}

/** The rows without figures that belong to each item: those under it, or on many tills the one above. */
function extraRowsOf({ items, amountRows, tableHeading, context }: Findings): Row[][] {
  const runFrom = (row: Row, direction: 'previous' | 'next', count: number) => {
    const near = rowsNear(row, direction, count);
    const end = near.findIndex(
      (other, index) =>
        amountRows.has(other) ||
        tableHeadingIn(other) ||
        gapBetween(spanOf(near[index - 1] ?? row), spanOf(other)) > 0.9,
    );
    return end < 0 ? near : near.slice(0, end);
  };
  const isBare = (row: Row) => !isDescriptive(wordsIn(row));
  const firstBare = items.map(item => item.total.row).find(isBare);
  const namesComeFirst =
    !!firstBare &&
    runFrom(firstBare, 'previous', 1).length > 0 &&
    (firstBare === items[0]?.total.row || !tableHeading);
  return items.map(({ total: { row } }) => {
    if (namesComeFirst) {
      return isBare(row) ? runFrom(row, 'previous', 1) : [];
    }
    return tableHeading || context.docType === 'supplier_invoice' || isBare(row)
      ? runFrom(row, 'next', 2)
      : [];
  });
}

function skuAmong(words: Span[], columns: Columns): Span[] {
  const isWholeCell = (word: Span) => word.row.cells.some(cell => cell.text === word.text);
  const cell = words[0]?.row.cells.find(
    other =>
      (columns.sku ? isUnder(other, columns.sku) : other.start === words[0]?.start) &&
      countDigits(other.text) > (columns.sku ? 1 : 3) &&
      !/^\d\d?[./]\d\d\b/.test(other.text) &&
      !/\p{L}{4}.* | .*\p{L}{4}/u.test(other.text),
  );
  const code = words
    .filter(isCode)
    .find(word => isWholeCell(word) || word === words[0] || countDigits(word.text) >= 8);
  return words.filter(word => (cell ? overlap(word, cell) : word === code));
}

/** The line items. Those of a refund are positive, like its total. */
export function chooseLines(
  findings: Findings,
  currency: string,
): Choice<ExpenseLine[]> | undefined {
  const { items, amounts } = findings;
  const columns = findings.tableHeading?.columns ?? {};
  const extraRows = extraRowsOf(findings);
  const sum = sumOf(items, item => signed(item.total));
  const textOf = (words: Span[], length: number) =>
    clipped(
      words
        .map(word => word.text)
        .join(' ')
        .replace(/ [-–]$/, ''),
      length,
    );
  const lines = items.flatMap((item, index) => {
    const { qty: printedQty, qtyAt } = quantityOf(item, columns);
    const words = [...ownWords(item, qtyAt, columns), ...(extraRows[index] ?? []).flatMap(wordsIn)];
    const skuWords = skuAmong(words, columns);
    const sku = textOf(skuWords, LIMITS.nameLength) || null;
    const named = textOf(
      words.filter(word => !skuWords.includes(word)),
      LIMITS.descriptionLength,
    );
    const description = countLetters(named) > 1 ? withLettersMended(named, words) : sku;
    const qty = Math.min(LIMITS.quantity, Number(printedQty.toFixed(3))) || 1;
    const totalMinor =
      minorUnits(item.total.value, currency) * (signed(item.total) < 0 === sum < 0 ? 1 : -1);
    return description
      ? [{ sku, description, qty, unitPriceMinor: unitPriceOf(totalMinor, qty), totalMinor }]
      : [];
  });
  const isConfirmed = amounts.some(amount => amount.value === Math.abs(sum));
  return lines.length > 0
    ? {
        ...plainly(
          lines,
          items.map(item => spanOf(item.total.row)),
        ),
        doubt: isConfirmed ? null : 'lines_disagree',
      }
    : undefined;
}
