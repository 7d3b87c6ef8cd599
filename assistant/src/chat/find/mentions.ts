import type { Span } from '../scan/span';
import { is, isUnlisted, type Token } from '../scan/token';
import { LIKENESS } from '../world/nameIndex';
import type { Known, WorldCollection } from '../world/records';
import type { Shelves } from '../world/world';

/** Words that stand together for one record, or for several that they fit equally well. */
export interface Mention<Name extends WorldCollection> {
  tokens: [Token, ...Token[]];
  records: Known[Name][];
}

export const likenessOf = (token: Token, name: WorldCollection) =>
  Math.max(0, ...(token.names?.[name] ?? []).map(({ likeness }) => likeness));

/** It is spelt like the name, and means nothing else. */
export const isPlainly = (token: Token, name: WorldCollection) =>
  isUnlisted(token) && likenessOf(token, name) >= LIKENESS.inflected;

function scoresOf(world: Shelves, name: WorldCollection, token: Token) {
  const scores = new Map<string, number>();
  for (const { term, likeness } of token.names?.[name] ?? []) {
    for (const id of world[name].names.idsWith(term)) {
      // The terms come best first. More of them, as in a compound, break a tie.
      scores.set(id, (scores.get(id) ?? likeness) + (term.startsWith('=') ? 0.01 : 0));
    }
  }
  return scores;
}

/** The records whose names these words fit best. */
export function bestNamed<Name extends WorldCollection>(
  world: Shelves,
  name: Name,
  tokens: readonly Token[],
  isEligible: (record: Known[Name]) => boolean = () => true,
): Known[Name][] {
  const totals = new Map<string, number>();
  for (const token of new Map(tokens.map(one => [one.key, one])).values()) {
    scoresOf(world, name, token).forEach((score, id) =>
      totals.set(id, (totals.get(id) ?? 0) + score),
    );
  }
  let best: Known[Name][] = [];
  let highest = 0;
  for (const [id, total] of totals) {
    const record = world[name].get(id);
    if (record && total >= highest && isEligible(record)) {
      best = total > highest ? [] : best;
      highest = total;
      best.push(record);
    }
  }
  return best;
}

/** Those that pass the test, unless none does. */
export function prefer<Item>(items: Item[], test: (item: Item) => unknown): Item[] {
  const passed = items.length > 1 ? items.filter(test) : items;
  return passed.length > 0 ? passed : items;
}

/** Those of the records that the words name, unless they name none. */
export function preferNamed<Name extends WorldCollection>(
  world: Shelves,
  name: Name,
  records: Known[Name][],
  tokens: readonly Token[],
): Known[Name][] {
  const eligible = new Set(records);
  const named = records.length > 1 ? bestNamed(world, name, tokens, one => eligible.has(one)) : [];
  return named.length > 0 ? named : records;
}

const isInsideName = (token: Token) =>
  is(token, 'of', 'the') ||
  token.size !== undefined ||
  (token.kind === 'word' && token.key.length === 1 && !is(token, 'and'));

export function mentionsIn<Name extends WorldCollection>(world: Shelves, name: Name, span: Span) {
  const groups: { tokens: Mention<Name>['tokens']; ids: string[] }[] = [];
  let open: (typeof groups)[number] | undefined;
  for (const token of span.tokens) {
    const scores = scoresOf(world, name, token);
    const shared = scores.size > 0 ? (open?.ids.filter(id => scores.has(id)) ?? []) : [];
    if (open && shared.length > 0) {
      open.tokens.push(token);
      open.ids = shared;
    } else if (scores.size > 0) {
      open = { tokens: [token], ids: [...scores.keys()] };
      groups.push(open);
    } else if (!isInsideName(token)) {
      open = undefined;
    }
  }
  return groups.map(({ tokens }): Mention<Name> => ({
    tokens,
    records: bestNamed(world, name, tokens),
  }));
}
