import { toMinor } from '@vanclerk/core';
import { prefer } from '../find/mentions';
import type { Span } from '../scan/span';
import { is, isGlue, isSum, isUnlisted, type Token } from '../scan/token';
import type { Talk } from '../talk';

export const minorOf = ({ business }: Talk, { value }: { value: number }) =>
  toMinor(value, business.currency);

/** The one number that is a sum of money. Of two that are as likely, neither. */
export function amountIn(talk: Talk, span: Span): number | undefined {
  const tests: ((number: Token) => unknown)[] = [
    number => !is(span.next(number, isGlue), 'tax') && !is(span.previous(number), 'tax', 'number'),
    number => number.isMoney,
    isSum,
    number => !isUnlisted(span.next(number)) && !is(span.next(number), 'unit', 'times'),
  ];
  const [amount, another] = tests.reduce((left, test) => prefer(left, test), span.numbers);
  return amount && !another ? minorOf(talk, amount) : undefined;
}
