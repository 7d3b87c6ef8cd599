import { LIMITS } from '@vanclerk/core';
import { bareName } from '../candidates/names';
import { distinct, type Candidate } from '../evidence/weigh';
import { confidenceOf } from '../layout/span';
import { CHAIN_CATEGORIES } from '../words/chains';
import { clipped, countWords, lettersAndDigits, likeness } from '../words/spelling';
import { asName } from './casing';
import { choose, type Bar, type Choice } from './choice';

const NAME: Bar = { taken: 0.5, sure: 3.5 };

const CHAINS = [...CHAIN_CATEGORIES.keys()].map(name => ({ name, plain: lettersAndDigits(name) }));
const LETTER_FOR: Record<string, string> = { 0: 'O', 1: 'I', 5: 'S', 8: 'B' };

/** Mends what OCR did to a name: a digit inside a word, or a few wrong letters in a chain's logo. */
function respelled({ value, spans }: Candidate<string>): string {
  if (confidenceOf(spans) > 0.9) {
    return value;
  }
  const bare = bareName(value).replaceAll('0', 'o');
  const chain = CHAINS.find(({ plain }) => likeness(plain, bare) >= 0.8)?.name;
  return (
    chain ??
    value
      .replace(
        /(?<=\p{Lu})[0158](?=\p{Lu}{2})|(?<=\p{Lu}{2})[0158](?=\p{Lu})/gu,
        digit => LETTER_FOR[digit] ?? digit,
      )
      .replace(/ [^\p{L}\d&+]$/u, '')
  );
}

/** A logo may spell out only the end of a name that is printed whole near it. */
function fullestFirst(candidates: Candidate<string>[]): Candidate<string>[] {
  const [best] = candidates;
  const part = bareName(best?.value ?? '');
  const whole = candidates
    .slice(1, 4)
    .find(
      ({ value, score }) =>
        score > (best?.score ?? 0) - 2 &&
        bareName(value).indexOf(part) > 0 &&
        bareName(value).length < part.length * 2.5,
    );
  return whole && !CHAIN_CATEGORIES.has(best?.value ?? '') && countWords(best?.value ?? '') === 1
    ? [whole, ...candidates]
    : candidates;
}

/** Takes the likeliest name. Another spelling of it is offered, but is no cause for doubt. */
export function chooseName(candidates: Candidate<string>[]): Choice<string> | undefined {
  const names = distinct(
    fullestFirst(candidates)
      .slice(0, 12)
      .map(name => ({ ...name, value: clipped(asName(respelled(name)), LIMITS.nameLength) })),
    name => bareName(name.value),
  );
  const best = bareName(names[0]?.value ?? '');
  const isVariant = (name: string) =>
    name.includes(best) || best.includes(name) || likeness(name, best) > 0.7;
  const choice = choose(names, NAME);
  const amongOthers = choose(
    names.filter((name, index) => index === 0 || !isVariant(bareName(name.value))),
    NAME,
  );
  return choice && { ...choice, doubt: amongOthers?.doubt ?? null };
}
