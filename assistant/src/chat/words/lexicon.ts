import type { ExpenseCategory } from '@vanclerk/core';
import { MultiMap } from '../multiMap';
import type { Sense, Vocabulary } from './senses';
import { createSpeller } from './speller';
import { isWithinSlips, keysOf } from './spelling';

export interface Meaning {
  sense?: Sense;
  value?: number;
  /** 0 is Monday. */
  weekday?: number;
  /** 1 is January. */
  month?: number;
  ordinal?: number;
  category?: ExpenseCategory;
}

export interface Entry {
  words: string[];
  particle?: string;
  meaning: Meaning;
}

const SHORTEST_STEM = 3;
const SHORTEST_MISSPELT = 5;

function spellOut(pattern: string): string[] {
  const [group, options] = /\(([^()]*)\)/.exec(pattern) ?? [];
  return group && options
    ? options.split('|').flatMap(option => spellOut(pattern.replace(group, option)))
    : [pattern];
}

const entriesOf = (list: string, meaning: Meaning): Entry[] =>
  list
    .split(',')
    .flatMap(spellOut)
    .map(entry => {
      const [opening = '', particle] = entry.split('…');
      const words = keysOf(opening).join(' ').replaceAll(' *', '*').split(' ');
      return { words, particle: particle && keysOf(particle)[0], meaning };
    });

const inOrder = (list: string | undefined, meaningAt: (index: number) => Meaning) =>
  list
    ?.split(',')
    .flatMap((row, at) => entriesOf(row.trim().replaceAll(' ', ','), meaningAt(at))) ?? [];

const allEntriesOf = (vocabulary: Vocabulary): Entry[] => [
  ...Object.entries(vocabulary.senses).flatMap(([sense, list]) =>
    entriesOf(list, { sense: sense as Sense }),
  ),
  ...Object.entries(vocabulary.categories ?? {}).flatMap(([category, list]) =>
    entriesOf(list, { category: category as ExpenseCategory }),
  ),
  ...[...(vocabulary.numbers ?? '').matchAll(/(\S+) ([\d.]+)/g)].flatMap(([, word = '', value]) =>
    entriesOf(word, { value: Number(value) }),
  ),
  ...inOrder(vocabulary.weekdays, weekday => ({ weekday })),
  ...inOrder(vocabulary.months, index => ({ month: index + 1 })),
  ...inOrder(vocabulary.ordinals, index => ({ ordinal: index + 1 })),
];

const isStem = (word: string) => word.endsWith('*');

export const hasStem = ({ words }: Entry) => words.some(isStem);

const lengthOf = ({ words, particle }: Entry) => words.length + (particle ? 1.5 : 0);

const fits = (word: string, key = '') =>
  isStem(word) ? key.startsWith(word.slice(0, -1)) : word === key;

const AFTER_CLAUSE = /^(\P{L}?|und|bitte|danke|and|please|pls)$/u;

function endsClause(particle: string, keys: readonly string[], from: number): boolean {
  const end = keys.findIndex(
    (key, at) => at > from && /^[,;:.!?]$/.test(key) && !/\d/.test(keys[at - 1] ?? ''),
  );
  return keys.some(
    (key, at) =>
      at > from &&
      (end < 0 || at < end) &&
      key === particle &&
      AFTER_CLAUSE.test((keys[at + 1] ?? '').replace(/\d/, 'n')),
  );
}

/** One language's words, ready to be looked up. */
export function createLexicon(...vocabularies: Vocabulary[]) {
  const byOpening = new MultiMap<Entry>();
  const longWords = new MultiMap<Entry>();
  const numbers = new Map<string, number>();
  const entries = vocabularies.flatMap(allEntriesOf);
  for (const entry of entries) {
    const [first = '', second] = entry.words;
    byOpening.add(first.slice(0, SHORTEST_STEM), entry);
    if (!second && entry.meaning.value !== undefined) {
      numbers.set(first, entry.meaning.value);
    } else if (!second && first.length >= SHORTEST_MISSPELT + (isStem(first) ? 2 : 0)) {
      longWords.add(first.charAt(0), entry);
    }
  }
  const numberWord = new RegExp(
    [...numbers.keys(), 'und'].sort((a, b) => b.length - a.length).join('|'),
    'gy',
  );

  const has = (key: string) =>
    [...byOpening.get(key.slice(0, SHORTEST_STEM))].some(
      ({ words }) => words.length === 1 && fits(words[0] ?? '', key),
    );

  return {
    has,

    ...createSpeller(
      vocabularies,
      entries.flatMap(({ words }) => words),
      has,
    ),

    /** The longest entries that start at that word. */
    entriesAt(keys: readonly string[], at: number): Entry[] {
      const fitting = [...byOpening.get(keys[at]?.slice(0, SHORTEST_STEM) ?? '')].filter(
        ({ words, particle }) =>
          words.every((word, offset) => fits(word, keys[at + offset])) &&
          (!particle || endsClause(particle, keys, at)),
      );
      const longest = Math.max(...fitting.map(lengthOf));
      return fitting.filter(entry => lengthOf(entry) === longest);
    },

    entriesLike: (typed: string): Entry[] =>
      [...longWords.get(typed.length < SHORTEST_MISSPELT ? '' : typed.charAt(0))].filter(
        ({ words: [word = ''] }) =>
          isStem(word)
            ? [-2, -1, 0].some(more =>
                isWithinSlips(typed.slice(0, word.length + more), word.slice(0, -1), 1),
              )
            : isWithinSlips(typed, word, 1),
      ),

    /** The numbers that one word such as "hundertfünfzig" or "veintidós" is made of. */
    numbersIn(key: string): number[] {
      const parts: string[] = key.match(numberWord) ?? [];
      return parts.join('') === key ? parts.flatMap(part => numbers.get(part) ?? []) : [];
    },
  };
}

export type Lexicon = ReturnType<typeof createLexicon>;
