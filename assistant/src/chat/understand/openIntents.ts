import { isOpenQuote } from '@vanclerk/core';

import { isPlainly } from '../find/mentions';
import { papersNamed } from '../find/papers';
import { clientsNamed } from '../find/people';
import type { Span } from '../scan/span';
import {
  is,
  isGlue,
  isMark,
  isNumber,
  isSum,
  isUnknown,
  isUnlisted,
  type Token,
} from '../scan/token';
import type { Talk } from '../talk';
import type { Sense } from '../words/senses';
import { METHODS, VERBS, type OpenIntent } from './command';
import { hasContact, hasDuration, namesClient } from './signs/sign';

const DETAILS: Sense[] = ['phone', 'email', 'number'];

/** Gives the word that shows the intent. */
type Sign = (clause: Span, talk: Talk) => Token | undefined | false;

function isIntroduced(clause: Span, noun: Token): boolean {
  const [before, after] = [clause.previous(noun), clause.next(noun)];
  const lead = clause.previous(
    noun,
    other => is(other, 'the', 'a', 'me', 'polite') || other.key === 'al',
  );
  const isJob = is(noun, 'job');
  const isBare = !is(before, 'the', 'this', 'to', 'for', 'on', 'of', 'place', 'in', 'me');
  const isNewAfter =
    after &&
    is(after, 'new') &&
    !is(clause.next(after), ...DETAILS, 'price', 'name', 'book', 'assign');
  const isMade =
    is(lead, 'new', 'create') ||
    (isBare && is(clause.next(noun, ['to', 'polite']), 'create') && !is(after, 'put', 'mark'));
  const isEntered =
    isBare &&
    (is(after, 'put', 'add') || is(before, 'put', 'add', 'book')) &&
    !clause.has('note', ...DETAILS);
  const isMadeAtEnd =
    (isBare || !isJob) &&
    is(clause.trim().tokens.at(-1), 'create') &&
    !clause.has('bill', 'quote', 'request', 'expense');
  const isOtherwiseUnused =
    isJob && !clause.has('move', 'cancel', 'assign', 'done', 'bill', 'change');
  const isIndefinite =
    is(before, 'a', 'as') &&
    !(is(lead, 'of') && !clause.has('create')) &&
    (clause.has('create', 'add', 'put', 'book', 'polite') || isOtherwiseUnused);
  return (
    is(noun, 'new') ||
    isNewAfter ||
    isMade ||
    isIndefinite ||
    ((isEntered || isMadeAtEnd) && !hasDuration(clause))
  );
}

/** The noun of "new job", "add a client", "Auftrag anlegen" or "… as a customer". */
export const introduced = (clause: Span, noun: Sense) =>
  clause.tokens.find(token => is(token, noun) && isIntroduced(clause, token));

const newClient: Sign = clause => {
  const noun = clause.find('client');
  const isAdded =
    (clause.has('add', 'put', 'create', 'new') ||
      (noun && hasContact(clause) && is(clause.previous(noun, ['the', 'a']), 'in', 'to', 'as'))) &&
    clause.some(isUnknown) &&
    !namesClient(clause);
  const isListed = noun && is(clause.previous(noun, ['the', 'me', 'we']), 'add', 'put', 'to', 'in');
  const isForContact = clause.some(token => is(token, 'new') && is(clause.next(token), ...DETAILS));
  return (
    introduced(clause, 'client') ??
    (isAdded &&
      (isListed || (hasContact(clause) && !isForContact && !clause.has('barcode', 'part'))) &&
      (noun ?? clause.tokens.at(-1)))
  );
};

/** The noun of "into the catalogue: …" or "… is missing from the catalogue". */
const catalogueIn = (clause: Span) =>
  clause.tokens.find(token => {
    if (!is(token, 'part', 'stock') || !is(clause.previous(token, ['the']), 'in', 'to', 'place')) {
      return false;
    }
    const lead = clause.previous(token, other => isGlue(other) || is(other, 'add', 'put'));
    return lead
      ? is(lead, 'lacks') && is(token, 'part')
      : isMark(clause.next(token), ':') &&
          !clause.some(other => isPlainly(other, 'parts')) &&
          isUnlisted(clause.next(token, isGlue));
  });

const newPart: Sign = clause => {
  const isForJob = namesClient(clause) || clause.has('job', 'use');
  const isKnown = clause.names('parts') && !clause.some(isUnknown);
  const noun = introduced(clause, 'part');
  if (noun && clause.has('new', 'create') && !namesClient(clause)) {
    return noun;
  }
  const list = catalogueIn(clause);
  if (list) {
    return list;
  }
  const isDescribed =
    clause.has('part', 'sku', 'barcode') || (clause.has('cost') && clause.has('price'));
  const isAdded =
    (clause.has('add', 'put', 'create', 'new') ||
      (clause.has('sku', 'barcode') && clause.has('price', 'cost') && clause.numbers[0])) &&
    clause.some(isUnknown) &&
    !clause.some(token => is(token, 'expense', 'spent') && !is(token, 'cost'));
  const isBought =
    clause.some(token => token.isMoney) &&
    !clause.has('price', 'cost', 'sku') &&
    clause.some(token => token.category);
  const hasKnownCode = clause.some(token => token.kind !== 'word' && token.names?.parts);
  return (
    isDescribed &&
    isAdded &&
    !isForJob &&
    !isKnown &&
    !isBought &&
    !hasKnownCode &&
    (clause.find('part') ?? clause.tokens.at(-1))
  );
};

const isConversion = (clause: Span) =>
  clause.has('request') && !introduced(clause, 'request') && !is(clause.trim().tokens[0], 'request')
    ? clause.has('convert', 'job', 'book')
    : clause.has('request') &&
      (clause.has('convert') || (clause.has('book', 'job') && !clause.some(isUnknown)));

/** "Job for Lee: …" */
const isHeaded = ({ tokens: [noun, link, ...rest] }: Span) =>
  is(noun, 'job') &&
  is(link, 'for') &&
  rest.some(token => isMark(token, ':')) &&
  rest.filter(isUnlisted).length > 1;

const newJob: Sign = clause =>
  isConversion(clause) || isHeaded(clause) ? clause.tokens[0] : introduced(clause, 'job');

const newRequest: Sign = clause =>
  introduced(clause, 'request') ??
  (!(clause.has('move', 'cancel', 'done', 'delete', 'bill', 'quote') && !clause.some(isUnknown)) &&
    clause.find('request'));

const newQuote: Sign = (clause, talk) => {
  const noun = clause.find('quote');
  // "Price up two taps" is a quote, and "put the price up" isn't.
  if (is(noun, 'price') && !clause.before(noun).trim().isEmpty) {
    return false;
  }
  const isAnswered =
    clause.has('accepted', 'declined', 'sent', 'yes', 'cancel', 'delete', 'mark', 'status') ||
    (!namesClient(clause) && clause.has('open', 'unanswered', 'draft'));
  const hasOpenOne =
    !clause.hasFigure &&
    !clause.has('for') &&
    papersNamed(talk, 'quotes', clause).some(isOpenQuote);
  const isExisting =
    noun && (is(clause.previous(noun, isUnlisted), 'the') || hasOpenOne) && !clause.has('create');
  return (
    introduced(clause, 'quote') ??
    ((clause.numbers.length > 1 ||
      !(isAnswered || isExisting || (clause.has('send') && !clause.numbers[0]))) &&
      noun)
  );
};

const newExpense: Sign = (clause, talk) => {
  const hasMoney = clause.numbers.some(number => number.isMoney || !Number.isInteger(number.value));
  const hasVendor = clause.some(
    token =>
      (isUnknown(token) || is(token, 'shop')) && is(clause.previous(token, ['the']), 'place', 'to'),
  );
  const isAboutPart =
    clause.names('parts') && !hasVendor && !(hasMoney && !clause.has('cost', 'price'));
  const word = clause.find('expense', 'spent');
  const asksForSum =
    !clause.numbers[0] &&
    clause.some(token => token.period ?? is(token, 'total')) &&
    !clause.has(...VERBS, 'me');
  if (word && !asksForSum) {
    return !isAboutPart && !(is(word, 'cost') && clause.names('parts') && !hasVendor) && word;
  }
  const category = clause.tokens.find(token => token.category && !token.names?.parts);
  const isFromClient =
    clause.has('invoice', 'payment') ||
    clause.names('invoices') ||
    (clause.has(...METHODS, 'paid', 'received') &&
      clientsNamed(talk, clause).length > 0 &&
      !category &&
      !clause.has('job', 'for'));
  // "Brandl 33.10, cable clips"
  const [shop, sum] = clause.tokens;
  const isTillLine =
    isUnknown(shop) &&
    isNumber(sum) &&
    isSum(sum) &&
    !Number.isInteger(sum.value) &&
    !clause.names('parts');
  const isPurchase = category
    ? hasMoney || hasVendor || clause.has('paid')
    : (hasVendor && (hasMoney || clause.has('paid'))) ||
      isTillLine ||
      (hasMoney &&
        clause.some(isUnknown) &&
        clause.trim().tokens.length <= 4 &&
        !clause.names('clients') &&
        !clause.has(...METHODS));
  const isOther =
    isFromClient || isAboutPart || clause.has('price', 'stock') || hasDuration(clause);
  return (
    clause.numbers.length > 0 &&
    isPurchase &&
    !isOther &&
    clause.tokens.findLast(token => !isGlue(token))
  );
};

/** "Mrs Lee rang, her tap drips, log it" is a request without the word. */
export const reportsCall = (message: Span) =>
  namesClient(message) &&
  message.some(token => isUnlisted(token) && !token.names?.clients) &&
  [
    message.has('called'),
    message.has('wants', 'lacks'),
    message.has('put', 'jot', 'create'),
  ].filter(Boolean).length > 1;

const SIGNS = Object.entries({ newJob, newRequest, newQuote, newClient, newPart, newExpense });

/** The kind of record that a clause begins. Whatever follows its first sign may be free text. */
export function openIntentOf(talk: Talk, clause: Span) {
  return SIGNS.flatMap(([intent, find]) => {
    const sign = find(clause, talk);
    return sign ? { intent: intent as OpenIntent, sign } : [];
  }).sort((one, other) => one.sign.from - other.sign.from)[0];
}
