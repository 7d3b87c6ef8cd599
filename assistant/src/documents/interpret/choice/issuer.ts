import { LIMITS } from '@vanclerk/core';
import { bareName } from '../candidates/names';
import { distinct, type Candidate } from '../weigh';

import { CHAIN_CATEGORIES } from '../words/chains';
import { clipped, countWords, likeness } from '../words/spelling';
import { asName, mended } from './casing';
import { choose, type Bar, type Choice } from './choice';

const NAME: Bar = { taken: 0.5, sure: 3.5 };

const tidied = ({ value, spans }: Candidate<string>) =>
  clipped(asName(mended(value, spans).replace(/ [^\p{L}\d&+]$/u, '')), LIMITS.nameLength);

/** A logo may spell out only one word of a name that is printed whole near it. */
function fullestFirst(candidates: Candidate<string>[]): Candidate<string>[] {
  const [best] = candidates;
  const part = bareName(best?.value ?? '');
  const whole = candidates
    .slice(1, 4)
    .find(
      ({ value, score }) =>
        score > (best?.score ?? 0) - (bareName(value).startsWith(part) ? 1 : 2) &&
        bareName(value).includes(part) &&
        bareName(value).length < part.length + 12,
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
      .map(name => ({ ...name, value: tidied(name) })),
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
