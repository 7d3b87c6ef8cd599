import type { Vocabulary } from './senses';
import { keysOf } from './spelling';

const SHORTEST_WORD = 4;

/** Brings words as people type them to the spelling of one language's lists. */
export function createSpeller(
  vocabularies: Vocabulary[],
  words: string[],
  has: (key: string) => boolean,
) {
  const habits: Partial<Vocabulary> = Object.assign({}, ...vocabularies);
  const pairs = habits.spellings?.split(',').map(keysOf) ?? [];
  const spellings = new Map(pairs.map(([typed, word]) => [typed, word]));
  const prefixes = keysOf(habits.prefixes ?? '');
  const suffixes = keysOf(habits.suffixes ?? '');
  const heads = keysOf(habits.heads ?? '');
  const soundOf = (word: string) =>
    (habits.sounds ?? [])
      .reduce((sound, rewrite) => sound.replace(...rewrite), word)
      .replace(/([^aeiou])\1/g, '$1');
  const bySound = new Map(words.map(word => [soundOf(word), word]));
  const listed = new Set(words);

  return {
    respell(key: string): string {
      if (spellings.has(key) || has(key)) {
        return spellings.get(key) ?? key;
      }
      const bare = suffixes.flatMap(suffix =>
        key.endsWith(suffix) ? key.slice(0, -suffix.length) : [],
      );
      return (
        bare.find(word => word.length >= SHORTEST_WORD && has(word)) ??
        heads.find(head => key.endsWith(head)) ??
        key
      );
    },

    respellByEar: (key: string) =>
      key.length < 3 || listed.has(key) || has(key) ? key : (bySound.get(soundOf(key)) ?? key),

    prefixesOf: (key: string) =>
      prefixes.filter(prefix => key.startsWith(prefix) && key.length > prefix.length + 2),
  };
}
