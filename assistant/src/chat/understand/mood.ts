import type { Span } from '../scan/span';
import { is, isGlue, isMark, isUnknown, isUnlisted, type Token } from '../scan/token';
import type { Sense } from '../words/senses';
import { clausesOf } from './clauses';
import { VERBS } from './command';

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
  const { hasFigure } = message;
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

/** A short Spanish message can pass for French, where "no" is short for a number. */
const isPlainNo = (token: Token, clause: Span) =>
  token.key === 'no' && is(token, 'number') && !/\d/.test(clause.text);

export const isDenied = (clause: Span) =>
  clause.some(token => (is(token, 'not', 'unsure') && !token.isGuess) || isPlainNo(token, clause));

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
