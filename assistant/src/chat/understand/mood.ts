import type { Span } from '../scan/span';
import {
  is,
  isGlue,
  isMark,
  isNumber,
  isUnknown,
  isUnlisted,
  names,
  type Token,
} from '../scan/token';
import type { Sense } from '../words/senses';
import { clausesOf } from './clauses';
import { METHODS, VERBS } from './command';

const ASKING: Sense[] = ['what', 'who', 'howMuch', 'howMany'];
const OPENING: Sense[] = [...ASKING, 'whatFirst', 'when', 'where', 'show'];

/** It wants to know something, rather than to have something done. */
export function isQuestion(message: Span): boolean {
  const opener = message.tokens.find(
    token =>
      is(token, ...OPENING, 'isIt') ||
      !(token.kind === 'mark' || is(token, 'greeting', 'polite', 'and', 'yes', 'me', 'filler')),
  );
  const hasMark = message.some(token => isMark(token, '?¿'));
  const isRequest = message.some(token => is(token, 'polite') && !is(token, 'thanks'));
  const hasOrder =
    message.has(...VERBS.filter(verb => verb !== 'assign'), 'new', 'note', 'request') ||
    (message.has('yetToDo') && message.has('assign') && message.has('team')) ||
    message.some(token => isMark(token, ':'));
  const hasFigure = message.some(token => isNumber(token) || token.minutes);
  if (is(opener, ...OPENING)) {
    const isReport = is(opener, 'place')
      ? hasFigure || message.has('use', 'done')
      : is(opener, 'show') && message.names('parts') && (hasFigure || message.has('a'));
    const isWish =
      is(opener, 'that') &&
      message.names('members') &&
      message.has('joins', 'swap', 'assign', 'also', 'with');
    // "What a shame, cancel it", "tu sais m'encoder 2 heures ?"
    const isPoliteOrder = is(opener, 'polite') && hasOrder && !message.has(...ASKING, 'unsure');
    const isExclaimed =
      is(opener, 'what', 'whatFirst') &&
      message
        .startingAt(message.tokens.find(token => isMark(token, ',!')))
        .has('cancel', 'move', 'add', 'put');
    return !isPoliteOrder && (hasMark || !(isReport || isWish || isExclaimed));
  }
  if (opener && is(opener, 'isIt') && !message.before(opener).has('me', 'filler')) {
    return (
      hasMark ||
      !(
        hasFigure ||
        message.has('create', 'put', 'add', 'mark', 'move') ||
        (is(message.next(opener, ['filler', 'now']), 'done', 'cancel') && !message.has('not'))
      )
    );
  }
  if (
    isMark(message.trim(token => is(token, 'polite') || isMark(token, '!.')).tokens.at(-1), '?') &&
    !isRequest
  ) {
    return (
      !is(opener, ...VERBS, 'new', 'note') ||
      message.has(...ASKING) ||
      (is(opener, 'schedule') && !message.names('clients'))
    );
  }
  const isRelative = (token: Token) =>
    is(token, 'who') && isUnlisted(message.previous(token)) && message.next(token);
  return (
    message.some(token => is(token, ...ASKING) && !isRelative(token)) && !hasOrder && !hasFigure
  );
}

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
export function withoutContrasts(message: Span): Span {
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
    if (!names(value, 'members')) {
      dropped.add(value);
    }
    return { ...token, senses: [names(value, 'members') ? 'swap' : 'filler'] as const };
  });
  return message.of(tokens.filter(token => !dropped.has(token)));
}

/** In "2 hours, sorry, I mean 3" the later value stands in for the earlier. */
export function withCorrection(message: Span): Span {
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
  const minutes =
    wrong.minutes && isNumber(value)
      ? value.value * (wrong.minutes < 60 && value.value >= 5 ? 1 : 60)
      : undefined;
  const right = minutes ? { ...wrong, minutes } : { ...value, from: wrong.from, to: wrong.to };
  const aside = message
    .after(message.previous(value, token => isGlue(token) || is(token, 'correction', 'not')))
    .before(message.next(value));
  return message.of(
    message.without(aside.tokens).tokens.map(token => (token === wrong ? right : token)),
  );
}

export const isDenied = (clause: Span) =>
  clause.some(token => is(token, 'not', 'unsure') && !token.isGuess);

/** Free text may say "not" without denying anything: "new request, boiler not firing". */
export function isOpeningDenied(clause: Span, sign: Token): boolean {
  const before = clause.previous(
    sign,
    token => !is(token, 'not', 'unsure') && (isGlue(token) || is(token, ...VERBS, 'new')),
  );
  const opening = clause.of(
    clause.trim(token => isGlue(token) && !is(token, 'not')).tokens.slice(0, 1),
  );
  return (
    is(before, 'not', 'unsure') ||
    isDenied(opening) ||
    (isDenied(clause) && is(clause.trim().tokens.at(-1), ...VERBS) && !clause.some(isUnknown))
  );
}

/** It ends in "never mind", or in a bare "no, wait". */
export function isTakenBack(message: Span): boolean {
  const [last, earlier] = clausesOf(
    message.trim(token => token.kind === 'mark' || is(token, 'polite')),
  ).reverse();
  const words = last?.tokens.filter(token => !isGlue(token) || is(token, 'full')) ?? [];
  return (
    (is(words.at(-1), 'neverMind') && !(earlier && words.some(isUnknown))) ||
    (earlier !== undefined && words.length > 0 && words.every(token => is(token, 'not')))
  );
}
