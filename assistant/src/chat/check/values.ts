import { toWallClock } from '@vanclerk/core';
import { isPlainly } from '../find/mentions';
import { isUnknownPerson } from '../find/pick';
import { clockOf, inWorkingHours, timeOf } from '../scan/times';
import {
  is,
  isGlue,
  isNumber,
  isSum,
  isUnknown,
  isUnlisted,
  names,
  type Token,
} from '../scan/token';
import { isSeparator } from '../understand/clauses';
import { isForeignMoney } from '../words/currencies';
import type { WorldCollection } from '../world/records';
import type { Trait } from './facts';
import type { Setting, Test } from './setting';

const WITH_FIGURES: Trait[] = [
  'line',
  'payment',
  'newExpense',
  'newQuote',
  'newInvoice',
  'part',
  'newPart',
  'start',
];

/** "The Lee one", and a cheque's number. */
const NO_AMOUNT = /^(one|0\d+|\d{6,})$/;

/** Unlike "but" or "because", which share its sense. */
const PLAIN_AND = /^(and|et|und|y|&|\+)$/;

/** A line's total may be a cent off its unit price times its quantity. */
const isAmong = (numbers: number[], value: number) =>
  numbers.some(other => Math.abs(other - value) < 0.05);

const spareNumber: Test = (token, { talk, facts, clause, isAside }) => {
  if (!isNumber(token) || !facts.has(...WITH_FIGURES)) {
    return false;
  }
  if (token.isMoney && isForeignMoney(token.key, talk.business.currency)) {
    return true;
  }
  const clock = clockOf(token);
  const [before, after] = [clause.previous(token, isGlue), clause.next(token, isGlue)];
  const isUsed =
    isAmong(facts.numbers, token.value) ||
    (clock !== undefined &&
      facts.has('start') &&
      facts.times.includes(timeOf(inWorkingHours(clock))));
  const isOfOtherKind =
    token.clock !== undefined ||
    NO_AMOUNT.test(token.key) ||
    is(before, 'tax', 'number') ||
    is(after, 'tax', 'day', 'week', 'month', 'year');
  // "45 litres of diesel", "…, it has 3 floors" and "in room 2" only describe. "…and 4 clips" doesn't.
  const lead = clause.before(token).tokens.filter(other => !isSeparator(other, clause));
  const isDescriptive =
    facts.has('newExpense') ||
    (isAside && lead[0]) ||
    (isUnlisted(lead.at(-1)) &&
      !names(lead.at(-1), 'clients') &&
      is(lead.at(-2), 'in', 'place', 'the'));
  return !isUsed && !isOfOtherKind && (isSum(token) || !isDescriptive);
};

const sparePercentage: Test = ({ percent }, { facts }) =>
  percent && !facts.has('taxRate', 'part', 'payment');

const spareDuration: Test = ({ minutes, clock = 0, untilClock }, { facts, isAside }) => {
  const length = untilClock && facts.has('line') ? untilClock - clock : minutes;
  return (
    length &&
    !isAside &&
    facts.has(...WITH_FIGURES) &&
    !facts.has('newExpense') &&
    !facts.minutes.includes(Math.round(length))
  );
};

const spareContact: Test = ({ kind }, { facts }) =>
  (kind === 'email' || kind === 'digits') && facts.has('phone', 'email');

const spareTime: Test = ({ clock }, { facts }) =>
  clock !== undefined && facts.has('start') && !facts.times.includes(timeOf(clock));

/** What starts or ends at a time that is still to come is a plan, whatever its tense seems to be. */
const timeAhead: Test = (token, { talk: { now, today, business }, facts, clause }) => {
  const isReport =
    facts.statuses.some(status => status === 'completed' || status === 'in_progress') &&
    clause.has('done', 'started') &&
    (clause.day?.behind ?? today) >= today;
  const clock = token.clock ?? (is(token, 'afternoon') ? 12 * 60 : 0);
  return (
    isReport &&
    (timeOf(clock) > toWallClock(now, business.timeZone).time ||
      (is(token, 'later') && !is(token, 'overdue') && !isGlue(token)))
  );
};

/** Beside a new team or a cancellation, a day says which job is meant. */
const spareDay: Test = (token, { talk: { today }, facts, isAside }) => {
  const { day: named, period } = token;
  const isUsed = facts.dates.some(date =>
    period
      ? date >= period.from && date <= period.to
      : date === named?.ahead || date === named?.behind,
  );
  const isAhead = period ? period.to > today || !is(token, 'week') : named && named.ahead > today;
  const saysWhichJob =
    !isAside && (facts.has('assigneeIds') || facts.statuses.includes('cancelled'));
  // Hours for a job that has yet to begin weren't worked last Thursday.
  const mayBeBooking =
    named && !isAside && facts.has('line') && facts.dates.every(date => date > today);
  return isAhead && !isUsed && (facts.has('start', 'client') || saysWhichJob || mayBeBooking);
};

function isOtherRecord(token: Token, name: WorldCollection, { talk, facts }: Setting) {
  const isUsed = Object.entries(token.names ?? {}).some(([collection, terms]) =>
    terms.some(({ term }) =>
      facts.ids.some(id => talk.world[collection as WorldCollection].names.idsWith(term).has(id)),
    ),
  );
  return (token.kind === 'code' ? token.names?.[name] : isPlainly(token, name)) && !isUsed;
}

const spareName: Test = (token, setting) => {
  const { facts, clause, isAside } = setting;
  const rivals: (WorldCollection | false)[] = [
    !facts.has('client', 'newClient', 'part', 'newPart') && 'clients',
    facts.has('newExpense') && token === clause.tokens[0] && 'members',
    facts.has('part') && 'parts',
    facts.has('line') && 'quotes',
    facts.has('line', 'payment') && 'invoices',
  ];
  return (
    !isAside && rivals.some(collection => collection && isOtherRecord(token, collection, setting))
  );
};

/** An unknown word mostly does no harm. In these places it may alter who or what is meant. */
const spareWord: Test = (token, { facts, span, clause, isOrdered }) => {
  if (!isUnknown(token)) {
    return false;
  }
  // "Tess and Steve"
  const isTeammate = (['previous', 'next'] as const).some(side => {
    const link = span[side](token);
    return link && PLAIN_AND.test(link.key) && names(span[side](link), 'members');
  });
  // "Costs 52 at Brandl"
  const isVendor = is(clause.previous(token), 'place') && !is(clause.previous(token), 'of');
  // "Leaked for 2 hours"
  const governsHours =
    clause.next(token, ['for', 'since'])?.minutes &&
    !clause.has('labour') &&
    !clause.before(token).hasFigure;
  return (
    (facts.has('assigneeIds') && isTeammate) ||
    (facts.has('client') && isUnknownPerson(token, clause)) ||
    (facts.has('part') && facts.has('unitPriceMinor') && isVendor) ||
    (facts.has('line') && !isOrdered && governsHours)
  );
};

const TESTS = [
  spareNumber,
  sparePercentage,
  spareDuration,
  spareContact,
  spareTime,
  timeAhead,
  spareDay,
  spareName,
  spareWord,
];

export const isSpareValue: Test = (token, setting) => TESTS.some(test => test(token, setting));
