import { LIMITS } from '@vanclerk/core';
import { bareName } from '../candidates/names';
import { distinct, type Candidate } from '../evidence/weigh';
import { clipped, likeness } from '../words/spelling';
import { asName } from './casing';
import { choose, type Bar, type Choice } from './choice';

const NAME: Bar = { taken: 0.5, sure: 3.5 };

/** Takes the likeliest name. Another spelling of it is offered, but is no cause for doubt. */
export function chooseName(candidates: Candidate<string>[]): Choice<string> | undefined {
  const names = distinct(
    candidates
      .slice(0, 12)
      .map(name => ({ ...name, value: clipped(asName(name.value), LIMITS.nameLength) })),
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
