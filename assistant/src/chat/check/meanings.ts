import { is, isWhen, names } from '../scan/token';
import { METHODS } from '../understand/command';
import { hasDuration } from '../understand/signs/sign';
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

/** Beside such a word, hours that nobody asked to add needn't be hours worked. */
const notWorked: Test = (_, { facts, clause, isOrdered }) =>
  facts.has('line') && !isOrdered && hasDuration(clause);

/** "…and email it to her" */
const alsoSends: Test = (token, { facts, span, clause }) =>
  clause.from > span.from &&
  token === clause.trim().tokens[0] &&
  !facts.has('assigneeIds', 'email');

/** Meanings that a proposal can be at odds with. */
const AT_ODDS: Partial<Record<Sense, Test>> = {
  except: () => true,
  not: excludes,
  refund: (_, { facts, isOrdered }) =>
    facts.has('payment', 'newExpense') || (facts.has('line') && !isOrdered),
  lacks: (_, { facts, isOrdered }) => facts.has('line') && !isOrdered,
  cancel: (_, { facts }) => facts.isContradictory,
  half: (_, { facts }) => facts.statuses.includes('completed'),
  send: (token, setting) =>
    alsoSends(token, setting) || (setting.facts.has('payment') && !is(token, 'assign', 'sent')),
  email: alsoSends,
  waited: notWorked,
  lasts: notWorked,
  called: notWorked,
  // "A 4 hour job"
  job: (token, setting) =>
    notWorked(token, setting) &&
    is(
      setting.clause.previous(token, other => other.minutes !== undefined),
      'a',
    ),
  // "It was 5 hours, not 4" corrects a line, which another would double.
  contrast: (_, { facts, isOrdered }) => facts.has('line') && !isOrdered,
  only: (_, { facts, span }) =>
    facts.statuses.includes('accepted') || (span.has('bill') && facts.has('line')),
  owed: (_, { facts, span, isOrdered }) =>
    facts.has('payment') && !isOrdered && !span.has('paid', 'payment', 'received', 'full'),
  ought: (token, { facts, clause, isOrdered }) =>
    (facts.has('payment') ||
      ((facts.has('line', 'quote') || facts.statuses.includes('completed')) &&
        !clause.has('mark', 'use'))) &&
    !isOrdered &&
    !clause.before(token).has('paid', 'received', 'done'),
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
