import { currencyExponent, parseDecimal, type Format } from '@vanclerk/core';
import { countOf, is, isMark, isNumber, isUnlisted, joinPieces, touches } from './token';
import type { Cursor, Piece, Token } from './token';

// prettier-ignore
const FRACTIONS = new Map([['½', 0.5], ['¼', 0.25], ['¾', 0.75], ['1/2', 0.5], ['1/4', 0.25], ['3/4', 0.75]]);

/** Units that are ordinary words too, unless they touch their number: "16A", "15er". */
const TOUCHING_SIZES = ['a', 'er', 'l', 'v', 'w'];

/** [2, 100, 50] is 250. */
export function sumOfNumberWords(numbers: readonly number[]): number {
  let thousands = 0;
  let rest = 0;
  for (const number of numbers) {
    if (number === 1000) {
      [thousands, rest] = [(rest || 1) * number, 0];
    } else {
      rest = number === 100 ? (rest || 1) * number : rest + number;
    }
  }
  // Enough "hundred"s make infinity, which no schema could refuse as too large.
  return Math.min(thousands + rest, Number.MAX_SAFE_INTEGER);
}

const spelt = (token: Token | undefined) => (token?.kind === 'word' ? token.value : undefined);

/** "twenty five" and "soixante douze" go on; "twelve fifty" is two numbers. */
const continues = (last: number, next: number) =>
  next === 100 ||
  next === 1000 ||
  (last % 100 === 0 && next < last) ||
  (last % 10 === 0 && next < (last === 60 || last === 80 ? 20 : 10));

function readNumberWords(at: Cursor): Piece | undefined {
  const hasArticle = is(at(0), 'a') && spelt(at(1)) !== undefined;
  let length = hasArticle ? 1 : 0;
  const numbers: number[] = [];
  for (;;) {
    const last = numbers.at(-1);
    const gap = last !== undefined && last >= 20 && is(at(length), 'and') ? 1 : 0;
    const word = at(length + gap);
    const next = spelt(word) ?? (gap && is(at(length + 2), 'currency') ? countOf(word) : undefined);
    if (next === undefined || (last !== undefined && !continues(last, next))) {
      break;
    }
    numbers.push(next);
    length += gap + 1;
  }
  const value = sumOfNumberWords(numbers);
  const cents = spelt(at(length));
  if (numbers.length > 0 && cents !== undefined && cents >= 10 && cents < 100) {
    const text = `${value}.${cents}`;
    return [length + 1, { kind: 'number', text, value: Number(text) }];
  }
  return numbers.length > 0 ? [length, { kind: 'number', value }] : undefined;
}

function readDigits(at: Cursor, { decimalMark, currency }: Format): Piece | undefined {
  const fractionAt = (offset: number) =>
    at(offset)?.kind === 'number' || [1, 2].some(ahead => is(at(offset + ahead), 'hour', 'unit'))
      ? FRACTIONS.get(at(offset)?.text ?? '')
      : undefined;
  const { kind, text: typed = '' } = at(0) ?? {};
  // In Spain, 14'60 is 14,60.
  const text = typed.replace(/['’]/, ',');
  // Only a quantity has three decimals, so as money "1,800" and "1.800" are both thousands.
  const mark =
    is(at(1), 'unit', 'hour') || currencyExponent(currency) > 2
      ? decimalMark
      : text.includes(',')
        ? '.'
        : ',';
  const whole = kind === 'number' ? parseDecimal(text, mark) : null;
  const fraction = fractionAt(whole === null ? 0 : 1);
  return whole === null && !fraction
    ? undefined
    : [
        whole !== null && fraction ? 2 : 1,
        { kind: 'number', value: (whole ?? 0) + (fraction ?? 0) },
      ];
}

/** "two and a half", "zwei komma fünf" */
function readFraction(at: Cursor): Piece | undefined {
  const [whole, decimals] = [at(0)?.value, at(2)?.value];
  if (whole === undefined || !Number.isInteger(whole)) {
    return undefined;
  }
  const partAt = decimals === 3 ? 3 : 2;
  if (is(at(1), 'and') && is(at(partAt), 'half', 'quarter') && is(at(partAt + 1), 'hour', 'unit')) {
    const part = is(at(partAt), 'half') ? 0.5 : 0.25 * (decimals ?? 1);
    return [partAt + 1, { kind: 'number', value: whole + part }];
  }
  if (is(at(1), 'unit') && is(at(2), 'and') && is(at(3), 'half') && !is(at(4), 'hour')) {
    return [4, { kind: 'number', value: whole + 0.5 }];
  }
  const isDecimal =
    is(at(1), 'point') ||
    (is(at(1), 'with') && !is(at(3), 'percent', 'hour') && Number(decimals) >= 10);
  return isDecimal && Number.isInteger(decimals) && Number(decimals) < 100
    ? [3, { kind: 'number', value: Number(`${whole}.${decimals}`) || whole }]
    : undefined;
}

function readMeasure(at: Cursor): Piece | undefined {
  const [first, second, third] = [at(0), at(1), at(2)];
  if (is(first, 'currency') && isNumber(second) && first?.kind === 'mark') {
    return [2, { value: second.value, isMoney: true }];
  }
  if (is(first, 'unit') && is(second, 'and') && is(third, 'half')) {
    return [3, { kind: 'number', value: 1.5 }];
  }
  if (is(first, 'half') && (is(second, 'unit') || (is(second, 'a') && is(third, 'unit')))) {
    return [is(second, 'a') ? 3 : 2, { kind: 'number', value: 0.5 }];
  }
  const value = is(second, 'currency') ? countOf(first) : first?.value;
  if (value === undefined || !second) {
    return undefined;
  }
  // "3e étage" is a floor, unlike "3e chez Brico".
  if (
    second.key === 'e' &&
    touches(first, second) &&
    /^\d$/.test(first?.text ?? '') &&
    isUnlisted(third)
  ) {
    return [2, { ordinal: value }];
  }
  if (is(second, 'currency')) {
    const gap = is(third, 'with') ? 1 : 0;
    const [cents, after] = [at(2 + gap), at(3 + gap)];
    const hasCents =
      isNumber(cents) &&
      Number.isInteger(value + cents.value) &&
      /^(\d\d|\D+)$/.test(cents.text) &&
      cents.value < 100 &&
      (touches(second, cents) ||
        (cents.value >= 10 &&
          second.kind === 'word' &&
          !is(after, 'hour', 'minute', 'unit', 'percent', 'stock') &&
          !is(at(4), 'stock')));
    return hasCents
      ? [
          3 + gap + Number(is(after, 'cent')),
          { value: (value * 100 + cents.value) / 100, isMoney: true },
        ]
      : [2, { value, isMoney: true }];
  }
  if (is(second, 'cent')) {
    return [2, { value: value / 100, isMoney: true }];
  }
  if (isMark(second, ',.') && isMark(third, '-') && touches(second, third)) {
    return [is(at(3), 'currency') ? 4 : 3, { value, isMoney: true }];
  }
  if (is(second, 'percent')) {
    return [2, { percent: value }];
  }
  // "9a-1p"
  if (second.text === 'a' && touches(first, second) && isMark(third, '-–')) {
    return [2, { kind: 'number', value }];
  }
  const isSize =
    is(second, 'size') ||
    (second.text === 'A' && !isNumber(third)) ||
    (touches(first, second) && TOUCHING_SIZES.includes(second.key) && value > 1);
  return isSize ? [2, { size: String(value) }] : undefined;
}

/** Numbers in digits or words, and the money, percentages and sizes that they make. */
export function addNumbers(tokens: Token[], format: Format): Token[] {
  const numbers = joinPieces(tokens, at => readDigits(at, format) ?? readNumberWords(at));
  return joinPieces(joinPieces(numbers, readFraction), readMeasure);
}
