import { is, isWhen, names } from '../scan/token';
import { METHODS } from '../understand/command';
import type { Sense } from '../words/senses';
import type { Test } from './setting';

/** "…, but not the filters" */
const excludes: Test = (token, { clause }) =>
  token.from > 0 &&
  clause.before(token).tokens.every(other => other.kind === 'mark' || is(other, 'and')) &&
  clause
    .after(token)
    .some(other => names(other, 'parts') || isWhen(other) || is(other, 'labour', 'part'));

/** "…and the rest by transfer" */
const otherMethod: Test = (token, { facts, clause }) =>
  facts.has('payment') &&
  !token.senses.some(sense => facts.methods.includes(sense)) &&
  (clause.hasFigure || clause.has('full', 'half'));

/** Meanings that a proposal can be at odds with. */
const AT_ODDS: Partial<Record<Sense, Test>> = {
  except: () => true,
  not: excludes,
  refund: (_, { facts, isOrdered }) =>
    facts.has('payment', 'newExpense') || (facts.has('line') && !isOrdered),
  lacks: (_, { facts, isOrdered }) => facts.has('line') && !isOrdered,
  cancel: (_, { facts }) => facts.isContradictory,
  half: (_, { facts }) => facts.statuses.includes('completed'),
  send: (token, { facts }) => facts.has('payment') && !is(token, 'assign', 'sent'),
  each: (token, { facts, clause }) =>
    facts.has('newExpense', 'line') &&
    !facts.has('unitPriceMinor', 'partId') &&
    clause.startingAt(clause.previous(token)).before(token).hasFigure,
  quote: (token, { facts, clause }) =>
    facts.has('line') &&
    is(
      clause.previous(token, other => is(other, 'the') || names(other, 'clients')),
      'to',
      'on',
      'in',
    ),
  ...Object.fromEntries(METHODS.map(method => [method, otherMethod])),
};

export const isAtOdds: Test = (token, setting) =>
  !setting.isAside &&
  !token.isGuess &&
  token.senses.some(sense => AT_ODDS[sense]?.(token, setting));
