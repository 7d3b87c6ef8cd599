import { LANGUAGES, sortBy, sumOf, type Language } from '@vanclerk/core';
import { LEXICONS } from '../words';
import { hasStem, type Entry } from '../words/lexicon';
import type { World } from '../world/world';
import { sumOfNumberWords } from './numbers';
import { joinPieces, type Piece, type Token } from './token';

const SHORTEST_BORROWED = 4;

/** The languages by how much of the message each knows. The member's own wins a tie. */
function rankLanguages(keys: string[], own: Language, isName: (key: string) => boolean) {
  const wordsKnownIn = (language: Language) =>
    sumOf([...keys.entries()], ([at, key]) => {
      const isKnown =
        /\p{L}/u.test(key) && !isName(key) && LEXICONS[language].entriesAt(keys, at)[0];
      return isKnown ? Math.min(key.length, SHORTEST_BORROWED) : 0;
    });
  return sortBy(
    LANGUAGES,
    language => wordsKnownIn(language) + (language === own ? SHORTEST_BORROWED - 0.5 : 0),
    'descending',
  );
}

function pieceOf(token: Token, entries: Entry[], isGuess = false): Piece | undefined {
  const meanings = entries.map(({ meaning: { sense, ...rest } }) => rest);
  const senses = entries.flatMap(({ meaning }) => meaning.sense ?? []);
  const meaning: Partial<Token> = Object.assign({ kind: token.kind, senses, isGuess }, ...meanings);
  // "ein" is listed as a number only for the sake of "einundzwanzig".
  const value = senses.includes('a') ? undefined : meaning.value;
  return entries[0] && [entries[0].words.length, { ...meaning, value }];
}

/**
 * Gives each word its senses in the message's language, so that "hier" is yesterday in French and
 * here in German. A word which that language lacks may be borrowed from another, or misspelt.
 */
export function addSenses(tokens: Token[], own: Language, world: World): Token[] {
  const keys = tokens.map(({ key }) => key);
  const named = [world.clients.names, world.members.names, world.parts.names];
  const isName = (key: string) => key.length > 2 && named.some(index => index.termsFor(key)[0]);
  const [language = own, ...others] = rankLanguages(keys, own, isName);
  const lexicon = LEXICONS[language];

  return joinPieces(tokens, (at, index) => {
    const token = at(0);
    if (token?.kind !== 'word' && token?.kind !== 'mark') {
      return undefined;
    }
    const { key, kind } = token;
    const entries = lexicon
      .entriesAt(keys, index)
      .filter(entry => !hasStem(entry) || entry.words.length > 1 || !isName(key));
    if (entries.length > 0 || isName(key)) {
      return pieceOf(token, entries);
    }
    const numbers = lexicon.numbersIn(key);
    if (numbers.length > 0) {
      return [1, { kind, value: sumOfNumberWords(numbers) }];
    }
    const borrowed = others
      .map(other => LEXICONS[other].entriesAt(keys, index))
      .find(
        ([entry]) => entry && (kind === 'mark' || entry.words.join('').length >= SHORTEST_BORROWED),
      )
      ?.filter(({ meaning }) => meaning.value === undefined);
    if (borrowed) {
      return pieceOf(token, borrowed, kind === 'word');
    }
    const isLikeName =
      world.jobs.names.has(key) ||
      named.some(names => names.termsLike(key)[0] ?? names.translationsOf(key)[0]);
    return isLikeName ? undefined : pieceOf(token, lexicon.entriesLike(key), true);
  });
}
