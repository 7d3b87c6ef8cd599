import type { Span } from '../scan/span';
import { is, isGlue, isMark, isNumber, isWhen, names, type Token } from '../scan/token';
import type { Sense } from '../words/senses';
import { clauseWith } from './clauses';
import { METHODS } from './command';

const meaning = (token: Token, ...senses: Sense[]): Token => ({ ...token, senses });

function kindOfValue(token: Token | undefined) {
  const kinds = [
    token?.day,
    token?.clock,
    token?.minutes ?? token?.value,
    is(token, ...METHODS),
    names(token, 'members'),
    names(token, 'clients'),
  ];
  return kinds.findIndex(Boolean);
}

/** In "Friday, not Thursday" the "not" takes back one value rather than the whole order. */
function withoutContrasts(message: Span): Span {
  const dropped = new Set<Token>();
  const tokens = message.tokens.map(token => {
    const value = is(token, 'not')
      ? message.next(token, other => isGlue(other) && other.kind !== 'mark')
      : undefined;
    const kind = kindOfValue(value);
    if (
      !value ||
      kind < 0 ||
      !message.some(other => other !== value && kindOfValue(other) === kind)
    ) {
      return token;
    }
    if (names(value, 'members')) {
      return meaning(token, 'swap');
    }
    dropped.add(value);
    return message.of([value]).hasFigure
      ? meaning(token, 'filler', 'contrast')
      : meaning(token, 'filler');
  });
  return message.of(tokens.filter(token => !dropped.has(token)));
}

/** A bare number as a length of time, in the unit of an earlier one. */
export const minutesLike = (earlier: Token | undefined, number: Token | undefined) =>
  earlier?.minutes && isNumber(number)
    ? number.value * (earlier.minutes < 60 && number.value >= 5 ? 1 : 60)
    : undefined;

/** In "2 hours, sorry, I mean 3" the later value stands in for the earlier. */
function withCorrection(message: Span): Span {
  const standsAlone = (token: Token) =>
    isMark(message.previous(token), isMark(message.next(token), ',') ? ',.…' : '.…');
  const word = message.tokens.findLast(
    token =>
      (is(token, 'correction') || (token.key === 'no' && standsAlone(token))) &&
      kindOfValue(message.next(token, isGlue)) >= 0,
  );
  const value = word && message.next(word, isGlue);
  const kind = kindOfValue(value);
  const wrong = message.before(word).tokens.findLast(token => kindOfValue(token) === kind);
  if (!value || !wrong || kind < 0) {
    return message;
  }
  const minutes = minutesLike(wrong, value);
  const right = minutes ? { ...wrong, minutes } : { ...value, from: wrong.from, to: wrong.to };
  const aside = message
    .after(message.previous(value, token => isGlue(token) || is(token, 'correction', 'not')))
    .before(message.next(value));
  return message.of(
    message.without(aside.tokens).tokens.map(token => (token === wrong ? right : token)),
  );
}

/** A job that "is off" is cancelled, but a member who is off is only away. */
function withAbsences(message: Span): Span {
  function isSaidOfMember(word: Token): boolean {
    const clause = clauseWith(word, message);
    const subject = clause.previous(word, token => isGlue(token) || isWhen(token));
    return (
      names(subject, 'members') &&
      !clause.names('clients', 'jobs') &&
      !clause.has('job', 'it', 'this')
    );
  }
  return message.of(
    message.tokens.map(token =>
      is(token, 'cancel') && isSaidOfMember(token) ? meaning(token, 'away') : token,
    ),
  );
}

/** "Make it finish at 6" and "it takes an hour more" move a job's end, and report no work. */
function withEnds(message: Span): Span {
  return message.of(
    message.tokens.map(token => {
      const clause = is(token, 'done', 'lasts') && clauseWith(token, message);
      if (!clause) {
        return token;
      }
      if (is(token, 'lasts')) {
        return clause.has('more') && clause.some(other => other.minutes)
          ? meaning(token, 'longer')
          : token;
      }
      const isWanted = clause.before(token).has('change', 'move', 'create') && !clause.has('mark');
      return isWanted && clause.next(token, isGlue)?.clock ? meaning(token, 'ends') : token;
    }),
  );
}

/** Settles the words whose sense depends on the rest of the message. */
export const reread = (message: Span) =>
  withEnds(withAbsences(withoutContrasts(withCorrection(message))));
