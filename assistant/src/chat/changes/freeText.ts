import type { Span } from '../scan/span';
import { is, isGlue, isMark, isUnlisted, type Token } from '../scan/token';

export const capitalised = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

/** A name that was typed without any capitals gets them. */
export const asName = (text: string) =>
  text === text.toLowerCase() ? text.replace(/^\p{L}+|\p{L}{3,}/gu, capitalised) : text;

/** Words that only give the order, at either end of free text. */
export const isWording = (token: Token) =>
  (isGlue(token) && !/[()]/.test(token.text)) ||
  (is(token, 'create', 'add', 'put', 'book', 'greeting') && !token.isGuess);

/** Without whatever leads up to the order, such as "gotta" in "gotta add a client". */
export function fromOrderOn(span: Span, noun: Token | undefined): Span {
  const lead = noun ? span.before(noun) : span.of([]);
  const isOneWord =
    lead.tokens.filter(isUnlisted).length === 1 &&
    !lead.names('clients') &&
    !lead.has('as', 'to', 'in');
  const hasArticle = is(
    lead.only(token => !is(token, 'new') || is(token, 'a')).tokens.at(-1),
    'a',
    'the',
  );
  return isOneWord &&
    (hasArticle || !lead.after(lead.find('create', 'add', 'put')).some(isUnlisted))
    ? span.startingAt(noun)
    : span;
}

/** A new record's name follows its noun, unless the noun comes last: "add Ann Lee as a client". */
export function fromNameOn(span: Span, noun: Token | undefined): Span {
  const rest = span.after(noun).trim(token => isWording(token) || is(token, 'new', 'name'));
  const isNamedAfter =
    noun && isUnlisted(rest.tokens[0]) && !span.before(noun).has('as', 'to', 'in', 'isIt');
  const colon =
    noun &&
    span
      .before(noun)
      .tokens.find(
        token =>
          isMark(token, ':') &&
          isUnlisted(span.next(token)) &&
          isUnlisted(span.previous(token, isGlue)),
      );
  return isNamedAfter ? span.startingAt(noun) : fromOrderOn(span.after(colon), noun);
}

/** What is left of a command once its pieces are taken out, as it was typed. */
export const freeText = (span: Span, isTaken: (token: Token) => boolean) =>
  capitalised(
    span
      .between(isTaken)
      .map(run => run.trim(isWording).text)
      .filter(Boolean)
      .join(', '),
  );
