import { invalid } from '@vanclerk/core';
import { possibleClients } from '../find/people';
import type { Span } from '../scan/span';
import { is, isGlue, isMark, isWhen, names, touches, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { VERBS } from './command';

const MOST_WORDS = 150;

/** The work grows faster than the text, and no order needs so many words. A note's text isn't counted. */
export function refuseOverlong({ tokens }: Span): void {
  if (tokens.length > MOST_WORDS) {
    throw invalid('text', { key: 'replies.tooMuch', values: { max: MOST_WORDS } });
  }
}

export const isSeparator = (token: Token, span: Span) =>
  is(token, 'and') ||
  isMark(token, ',;+&!?\n–—') ||
  (isMark(token, '-/') && !touches(span.previous(token), token)) ||
  (isMark(token, '.') &&
    !touches(token, span.next(token)) &&
    !isAbbreviation(span.previous(token)));

const isAbbreviation = (token: Token | undefined) =>
  token?.kind === 'word' &&
  (token.key.length < 3 || is(token, 'title', 'unit', 'phone', 'sku', 'filler'));

/** It opens like "he wants it by Easter", unlike a value or a list's item. */
export const isSentence = (clause: Span) =>
  clause.before(clause.trim().tokens[0]).has('filler', 'it', 'me', 'we', 'that', 'isIt');

/** "Tom and Inés" and "Lee and Price" are lists, not two clauses. */
function joinsNames(token: Token, message: Span): boolean {
  const before = message.previous(token);
  const after = message.next(token, ['the', 'to', 'for', 'title', 'of']);
  return is(token, 'and') && names(before, 'members') && names(after, 'members');
}

const isStatus = (token: Token) =>
  is(token, 'done', 'enRoute', 'started', 'cancel', 'accepted', 'declined');

/** "done at Lee heading to Price" is two clauses without a comma: each has a client and a status, or hours. */
function splitRunOn(clause: Span): Span[] {
  const [first, second] =
    [isStatus, (token: Token) => token.minutes]
      .map(test => clause.tokens.filter(test))
      .find(found => found[1]) ?? [];
  const nameIn = (span: Span) => span.tokens.find(token => names(token, 'clients', 'quotes'));
  const between = second && nameIn(clause.after(first).before(second));
  const start =
    second &&
    nameIn(clause.before(second)) &&
    (nameIn(clause.after(second)) ? second : nameIn(clause.before(first)) && between);
  return clause.cutAt(token => token === start);
}

/** In "she can't do today move her to Friday" the "not" ends before the order. */
function splitAfterDenial(clause: Span): Span[] {
  const not = clause.find('not');
  const isContent = (token: Token) =>
    names(token, 'clients', 'members') || isWhen(token) || is(token, 'done', 'part');
  const start =
    not &&
    clause.after(not).tokens.find(token => {
      const isComplete =
        clause.after(not).before(token).some(isContent) || clause.before(not).some(isWhen);
      const hasValue = clause
        .after(token)
        .some(other => isWhen(other) || other.minutes || names(other, 'members'));
      return is(token, ...VERBS, 'only', 'just') && isComplete && hasValue;
    });
  return clause.cutAt(token => token === start);
}

/** "…, que no se vende" gives a reason, and denies nothing before it. */
const beginsReason = (token: Token, message: Span) =>
  is(token, 'that') &&
  is(message.next(token), 'not') &&
  message.before(token).some(other => other.names);

export const clausesOf = (message: Span) =>
  message
    .cutAt(
      token =>
        (isSeparator(token, message) && !joinsNames(token, message)) ||
        beginsReason(token, message),
    )
    .flatMap(splitRunOn)
    .flatMap(splitAfterDenial);

export const clauseWith = (token: Token, span: Span) =>
  clausesOf(span).find(({ tokens }) => tokens.includes(token)) ?? span;

/** "invoice Lee and Price" once for each of them. */
export function forEachSubject(talk: Talk, span: Span): Span[] {
  const codes = span.tokens.filter(
    token => token.kind === 'code' && token.names && !token.names.parts,
  );
  const subjects = codes[1]
    ? codes.map(code => [code])
    : possibleClients(talk, span).map(({ tokens }) => tokens);
  const isList = subjects.slice(1).every(([first], index) => {
    const gap = span.after(subjects[index]?.at(-1)).before(first);
    return (
      gap.some(token => isSeparator(token, span)) &&
      gap.tokens.every(token => isGlue(token) || is(token, 'job', 'quote') || names(token, 'jobs'))
    );
  });
  return subjects[1] && isList
    ? subjects.map(own => span.without(subjects.filter(other => other !== own).flat()))
    : [span];
}
