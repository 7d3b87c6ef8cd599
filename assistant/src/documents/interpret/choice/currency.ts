import { currencyExponent, LIMITS, multiply, sumOf } from '@vanclerk/core';
import type { Findings } from '../candidates';
import { withRole } from '../candidates/amounts';
import { ranked } from '../weigh';
import { cellOf } from '../layout/neighbours';
import { spanOfMatch, type Span } from '../layout/span';
import { CURRENCY_MARKS, CURRENCY_SIGNS, DOLLARS } from '../words/currencies';
import { countWords } from '../words/spelling';
import { plainly, type Choice } from './choice';

/** OCR confuses "$", "£" and "€" with each other and with letters, so one sign proves little. */
const WEIGHTS = { code: 1, scannedSign: 0.5, onTotal: 2, homeCurrency: 0.9 };

/** "Euro cylinder" is a lock, unlike "12 Euro" and "prices in Euro". */
const isPartOfName = (mark: Span) =>
  /^euro$/i.test(mark.text) &&
  countWords(cellOf(mark).text) > 1 &&
  !/(?:\d\d|,-|\b[ie]n|:) ?$/i.test(mark.row.text.slice(0, mark.start));

/** The currency that the document shows, or else that of the foreign country it comes from. */
export function chooseCurrency({
  rows,
  amounts,
  origin,
  context,
}: Findings): Choice<string> | undefined {
  const home = context.business.currency;
  const local = origin.currency;
  // Tills the world over print "$" for the money of their own country.
  const dollar =
    DOLLARS.includes(local) || (origin.isShown && context.docType === 'receipt') ? local : 'USD';
  const totalRows = new Set(
    withRole(amounts, 'grandTotal', 'total', 'due').map(total => total.row),
  );
  const marks = rows.flatMap(row =>
    [...row.text.matchAll(CURRENCY_MARKS)].flatMap(match => {
      const span = spanOfMatch(row, match);
      const mark = span.text.toUpperCase();
      const code = mark === '$' ? dollar : (CURRENCY_SIGNS[mark] ?? mark);
      const isSign = mark.length === 1;
      // Some codes are also words, such as PEN.
      const isMoney =
        isSign ||
        totalRows.has(row) ||
        ([local, 'EUR', 'USD', 'GBP', 'CHF'].includes(code) && !isPartOfName(span));
      const weight = isSign && row.isScanned ? WEIGHTS.scannedSign : WEIGHTS.code;
      return isMoney
        ? [{ code, span, weight: weight * (totalRows.has(row) ? WEIGHTS.onTotal : 1) }]
        : [];
    }),
  );
  const [best, ...others] = ranked(
    [...new Set([local, ...marks.map(mark => mark.code)])].map(code => {
      const own = marks.filter(mark => mark.code === code).sort((a, b) => b.weight - a.weight);
      const score = sumOf(own, mark => mark.weight) + (code === local ? WEIGHTS.homeCurrency : 0);
      return { value: code, spans: own.slice(0, 1).map(mark => mark.span), score };
    }),
  );
  if (!best || (best.value === home && best.spans.length === 0)) {
    return undefined;
  }
  const isUnsure = best.value !== home && best.score < 2;
  return {
    ...plainly(best.value, best.spans),
    doubt: isUnsure ? 'unconfirmed' : null,
    alternatives: others.slice(0, 1),
  };
}

/** Amounts are read in hundredths, whatever decimals their currency has. */
export const minorUnits = (hundredths: number, currency: string) =>
  Math.min(LIMITS.amountMinor, multiply(hundredths, 10 ** currencyExponent(currency) / 100));
