import { LIMITS, type Doubt } from '@vanclerk/core';
import { isSpelledOut, longerNameAt } from '../candidates/brands';
import { bareName, nameIn } from '../candidates/names';
import { readsAsSlogan } from '../evidence/nameWording';
import { weighSpellings } from '../evidence/spellings';
import { cellOf } from '../layout/neighbours';
import { isAmong, type Row, type Span } from '../layout/span';
import { distinct, type Candidate } from '../weigh';
import { CHAIN_CATEGORIES } from '../words/chains';
import { findLegalForms } from '../words/parties';
import { withLettersMended } from '../words/misreads';
import { clipped, countWords, likeness } from '../words/spelling';
import { asName } from './casing';
import {
  choose,
  firstDoubt,
  MOST_ALTERNATIVES,
  type Bar,
  type Choice,
  type Option,
} from './choice';

const NAME: Bar = { taken: 0.5, sure: 3.5 };
/** On the spellings' scale, where one clear printing has 1. */
const SPELLING = { legible: 0.65, repeated: 1.2, clearLead: 0.3 };

const tidied = ({ value, spans }: Option<string>) =>
  clipped(
    asName(withLettersMended(value, spans).replace(/ [^\p{L}\d&+]$/u, '')),
    LIMITS.nameLength,
  );

/** A logo or a web address may spell out only a part of a name that is printed whole. */
function fullestFirst(candidates: Candidate<string>[], rows: Row[]): Candidate<string>[] {
  const [best] = candidates;
  if (best?.spans[0] && CHAIN_CATEGORIES.has(best.value)) {
    const longer = longerNameAt(best.spans[0], best.value, rows);
    const own = candidates.find(({ value, score }) => value === longer?.text && score >= NAME.sure);
    return own ? [own, ...candidates] : candidates;
  }
  const part = bareName(best?.value ?? '');
  const whole = candidates
    .slice(1, 4)
    .find(
      ({ value, score }) =>
        score > (best?.score ?? 0) - (bareName(value).startsWith(part) ? 1 : 2) &&
        bareName(value).includes(part) &&
        bareName(value).length < part.length + 12,
    );
  const isCutFromIt = whole?.spans.length === 1 && isAmong(best?.spans ?? [], whole.spans);
  const isPart = isCutFromIt || countWords(best?.value ?? '') === 1;
  return whole && isPart ? [whole, ...candidates] : candidates;
}

/** Takes the spelling that a photographed document bears out best, and doubts a weak one. */
function bestSpelled(name: Choice<string>, rows: Row[]): Choice<string> {
  const [best, rival] = weighSpellings(bareName(name.value), rows);
  const [printed] = best?.spans ?? [];
  if (!best || !printed) {
    return name;
  }
  const doubt = firstDoubt({
    hard_to_read:
      best.score < SPELLING.legible ||
      best.score - (rival?.score ?? 0) < SPELLING.clearLead ||
      (best.score < SPELLING.repeated && /^\p{Ll}/u.test(printed.text)),
  });
  if (best.value === bareName(name.value)) {
    return { ...name, doubt: name.doubt ?? doubt };
  }
  const form = findLegalForms(name.value).find(({ start }) => start > 0);
  const ending = form ? name.value.slice(form.start) : '';
  return {
    value: tidied({ value: `${printed.text.replace(/[.!]$/, '')} ${ending}`, spans: [printed] }),
    spans: [printed],
    doubt: name.doubt ?? doubt,
    alternatives: [
      name,
      ...name.alternatives.filter(other => bareName(other.value) !== best.value),
    ].slice(0, MOST_ALTERNATIVES),
  };
}

function offering(printed: Span, chain: Choice<string>, doubt: Doubt): Choice<string> {
  const asRead = { value: printed.text, spans: [printed] };
  const alternatives = [{ ...asRead, value: tidied(asRead) }, ...chain.alternatives];
  return {
    ...chain,
    doubt: chain.doubt ?? doubt,
    alternatives: distinct(alternatives, ({ value }) => value).slice(0, MOST_ALTERNATIVES),
  };
}

/** What is a letter away from a chain's name, or goes on after it, may be another firm's. */
function doubtedIfOther(chain: Choice<string>, rows: Row[]): Choice<string> {
  const [printed] = chain.spans;
  if (printed?.row.isScanned && !isSpelledOut(chain.value, rows)) {
    return offering(nameIn(cellOf(printed)), chain, 'hard_to_read');
  }
  const longer = printed && longerNameAt(printed, chain.value, rows);
  return longer ? offering(longer, chain, 'several_candidates') : chain;
}

/** Takes the likeliest name. Another spelling of it is offered, but is no cause for doubt. */
export function chooseName(
  candidates: Candidate<string>[],
  rows: Row[],
): Choice<string> | undefined {
  const names = distinct(
    fullestFirst(candidates, rows)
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
  if (!choice) {
    return undefined;
  }
  const name = {
    ...choice,
    doubt: amongOthers?.doubt ?? firstDoubt({ unconfirmed: readsAsSlogan(choice.value) }),
  };
  if (CHAIN_CATEGORIES.has(name.value)) {
    return doubtedIfOther(name, rows);
  }
  return name.spans.some(span => span.row.isScanned) ? bestSpelled(name, rows) : name;
}
