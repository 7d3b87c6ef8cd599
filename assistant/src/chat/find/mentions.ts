import { sumOf } from '@vanclerk/core';
import { remember } from '../remember';
import type { Span } from '../scan/span';
import { is, isUnlisted, type Token } from '../scan/token';
import { LIKENESS, type Term } from '../world/nameIndex';
import type { Known, WorldCollection } from '../world/records';
import type { World } from '../world/world';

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

// Every stage asks about the same few words. These live no longer than their message.
const scoresByTerms = new WeakMap<Term[], ReadonlyMap<string, number>>();

function scoresOf(world: World, name: WorldCollection, token: Token) {
  const terms = token.names?.[name] ?? [];
  return remember(scoresByTerms, terms, () => {
    const scores = new Map<string, number>();
    for (const { term, likeness } of terms) {
      // The terms come best first. More of them, as in a compound, break a tie.
      const bonus = term.startsWith('=') ? 0.01 : 0;
      for (const id of world[name].names.idsWith(term)) {
        scores.set(id, (scores.get(id) ?? likeness) + bonus);
      }
    }
    return scores;
  });
}

/** Those of the records whose names the words fit best, if they fit any. */
export function bestAmong<Name extends WorldCollection>(
  world: World,
  name: Name,
  records: readonly Known[Name][],
  tokens: readonly Token[],
): Known[Name][] {
  const words = new Map(tokens.filter(token => token.names?.[name]).map(one => [one.key, one]));
  const scores = [...words.values()].map(token => scoresOf(world, name, token));
  const totals = records.map(({ id }) => sumOf(scores, byId => byId.get(id) ?? 0));
  const highest = totals.reduce((most, total) => Math.max(most, total), 0);
  return records.filter((_, at) => highest > 0 && totals[at] === highest);
}

const recordsWith = <Name extends WorldCollection>(
  world: World,
  name: Name,
  ids: Iterable<string>,
) => Array.from(ids, id => world[name].get(id)).filter(record => record !== undefined);

export function bestNamed<Name extends WorldCollection>(
  world: World,
  name: Name,
  tokens: readonly Token[],
  isEligible: (record: Known[Name]) => boolean = () => true,
): Known[Name][] {
  const ids = new Set<string>();
  tokens.forEach(token => scoresOf(world, name, token).forEach((_, id) => ids.add(id)));
  return bestAmong(world, name, recordsWith(world, name, ids).filter(isEligible), tokens);
}

/** Those that pass the test, unless none does. */
export function prefer<Item>(items: Item[], test: (item: Item) => unknown): Item[] {
  const passed = items.length > 1 ? items.filter(test) : items;
  return passed.length > 0 ? passed : items;
}

/** Those of the records that the words name, unless they name none. */
export function preferNamed<Name extends WorldCollection>(
  world: World,
  name: Name,
  records: Known[Name][],
  tokens: readonly Token[],
): Known[Name][] {
  const named = bestAmong(world, name, records, tokens);
  return named.length > 0 ? named : records;
}

const isInsideName = (token: Token) =>
  is(token, 'of', 'the') ||
  token.size !== undefined ||
  (token.kind === 'word' && token.key.length === 1 && !is(token, 'and'));

function findMentions<Name extends WorldCollection>(
  world: World,
  name: Name,
  run: readonly Token[],
) {
  const groups: { tokens: Mention<Name>['tokens']; ids: string[] }[] = [];
  for (const token of run) {
    const [open, scores] = [groups.at(-1), scoresOf(world, name, token)];
    const shared = open?.ids.filter(id => scores.has(id)) ?? [];
    if (open && shared.length > 0) {
      open.tokens.push(token);
      open.ids = shared;
    } else if (scores.size > 0) {
      groups.push({ tokens: [token], ids: [...scores.keys()] });
    }
  }
  return groups.map(({ tokens, ids }) => ({
    tokens,
    records: bestAmong(world, name, recordsWith(world, name, ids), tokens),
  }));
}

const mentionsByRun = new WeakMap<Token, Map<string, unknown>>();

export function mentionsIn<Name extends WorldCollection>(
  world: World,
  name: Name,
  span: Span,
): Mention<Name>[] {
  const runs = span.names(name)
    ? span.between(token => !token.names?.[name] && !isInsideName(token))
    : [];
  return runs.flatMap(({ tokens }) => {
    const words = tokens.filter(token => token.names?.[name]);
    if (!words[0]) {
      return [];
    }
    const known = remember(mentionsByRun, words[0], () => new Map<string, unknown>());
    const key = [name, ...words.map(({ from }) => from)].join();
    return remember(known, key, () => findMentions(world, name, words)) as Mention<Name>[];
  });
}
