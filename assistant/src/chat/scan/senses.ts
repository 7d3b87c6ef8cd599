import { LANGUAGES, sortBy, sumOf, type Language } from '@vanclerk/core';
import { LEXICONS } from '../words';
import { hasStem, type Entry, type Lexicon } from '../words/lexicon';
import type { Sense } from '../words/senses';
import { isThing } from '../words/trade';
import type { World } from '../world/world';
import { sumOfNumberWords } from './numbers';
import { is, isMark, joinPieces, touches, type Cursor, type Piece, type Token } from './token';

const SHORTEST_BORROWED = 4;
const LONGEST_ABBREVIATION = 4;

/** After an article, a word that could be either is the noun: "el saldo", "the schedule". */
const NOUNS: (Sense | undefined)[] = ['owed', 'schedule', 'phone', 'street', 'stock'];
const ALSO_VERBS: (Sense | undefined)[] = ['paid', 'book'];

/** The words in each language's spelling, those that it knows most of first. The member's own wins a tie. */
function readingsOf(tokens: Token[], own: Language, isName: (key: string) => boolean) {
  const readings = LANGUAGES.map(language => {
    const lexicon = LEXICONS[language];
    const keys = tokens.map(({ key, kind }) =>
      kind === 'word' && !isName(key) ? lexicon.respell(key) : key,
    );
    const known = sumOf([...tokens.entries()], ([at, { key, kind }]) =>
      kind === 'word' && !isName(key) && lexicon.entriesAt(keys, at)[0]
        ? Math.min(key.length, SHORTEST_BORROWED)
        : 0,
    );
    return { lexicon, keys, known: known + (language === own ? SHORTEST_BORROWED - 0.5 : 0) };
  });
  return sortBy(readings, ({ known }) => known, 'descending');
}

/** "jcommence" and "lhotel" are two words each. */
function withoutPrefix(token: Token, lexicon: Lexicon, isName: (key: string) => boolean): Token[] {
  const { key, text, from } = token;
  const isWord = (word: string) => lexicon.has(word) || isName(word);
  const { length } =
    lexicon
      .prefixesOf(key)
      .find(
        prefix =>
          isWord(key.slice(prefix.length)) &&
          (prefix === 'j' || /^[aeiouh]/.test(key.slice(prefix.length))),
      ) ?? '';
  return length === 0 || isWord(key) || (text !== text.toLowerCase() && from > 0)
    ? [token]
    : [
        { ...token, key: key.slice(0, length), text: text.slice(0, length), to: from + length },
        { ...token, key: key.slice(length), text: text.slice(length), from: from + length },
      ];
}

/** An arrow for "to", and the dot of "jeu. 11" or "Inv. 5". */
function readShorthand(at: Cursor): Piece | undefined {
  const [first, second] = [at(0), at(1)];
  const arrowLength = isMark(first, '→>') ? 1 : isMark(first, '-=') && isMark(second, '>') ? 2 : 0;
  if (arrowLength) {
    return [arrowLength, { kind: 'word', senses: ['to'] }];
  }
  const isShort =
    first?.kind === 'word' && first.key.length <= LONGEST_ABBREVIATION && isMark(second, '.');
  const isListed =
    (first?.weekday ?? first?.month) !== undefined ||
    is(first, 'quote', 'invoice', 'client', 'hour', 'minute', 'price', 'cost');
  return isShort && isListed && second ? [2, { ...first, to: second.to }] : undefined;
}

function pieceOf(token: Token, entries: Entry[], isGuess = false): Piece | undefined {
  const meanings = entries.map(({ meaning: { sense, ...rest } }) => rest);
  const senses = entries.flatMap(({ meaning }) => meaning.sense ?? []);
  const meaning: Partial<Token> = Object.assign(
    { kind: token.kind === 'mark' ? 'mark' : 'word', senses, isGuess },
    ...meanings,
  );
  // "ein" is listed as a number only for the sake of "einundzwanzig".
  const value = senses.includes('a') ? undefined : meaning.value;
  return entries[0] && [entries[0].words.length, { ...meaning, value }];
}

/**
 * Gives each word its senses in the message's language, so that "hier" is yesterday in French and
 * here in German. A word which that language lacks may be borrowed from another, or misspelt.
 */
export function addSenses(typed: Token[], own: Language, world: World): Token[] {
  const named = [world.clients.names, world.members.names, world.parts.names];
  const isName = (key: string) => key.length > 2 && named.some(index => index.termsFor(key)[0]);
  const asTyped = readingsOf(typed, own, isName);
  const lexicon = asTyped[0]?.lexicon ?? LEXICONS[own];
  const tokens = typed.flatMap(token => withoutPrefix(token, lexicon, isName));
  const readings = tokens.length === typed.length ? asTyped : readingsOf(tokens, own, isName);
  const keys = (readings.find(reading => reading.lexicon === lexicon)?.keys ?? []).map((key, at) =>
    isName(key) || isThing(key) || (at > 0 && /^\p{Lu}\p{Ll}/u.test(tokens[at]?.text ?? ''))
      ? key
      : lexicon.respellByEar(key),
  );

  const particles = new Set<string | undefined>();

  const words = joinPieces(tokens, (at, index) => {
    const token = at(0);
    if (!token || !(token.kind === 'word' || token.kind === 'mark' || touches(token, at(1)))) {
      return undefined;
    }
    const { key, kind } = token;
    if ((at(1)?.kind ?? 'mark') === 'mark' && particles.delete(keys[index])) {
      return [1, { kind, senses: ['filler'] }];
    }
    const entries = lexicon
      .entriesAt(keys, index)
      .filter(
        entry =>
          !(hasStem(entry) || entry.meaning.weekday !== undefined) ||
          entry.words.length > 1 ||
          !isName(key),
      );
    const isNoun =
      is(at(-1), 'the', 'a') && entries.some(({ meaning }) => NOUNS.includes(meaning.sense));
    if (isNoun) {
      return pieceOf(
        token,
        entries.filter(({ meaning }) => !ALSO_VERBS.includes(meaning.sense)),
      );
    }
    particles.add(entries[0]?.particle);
    if (entries.length > 0 || isName(key) || /\d/.test(key)) {
      return pieceOf(token, entries);
    }
    const numbers = lexicon.numbersIn(key);
    if (numbers.length > 0) {
      return [1, { kind, value: sumOfNumberWords(numbers) }];
    }
    const borrowed = readings
      .filter(other => other.keys[index] === key)
      .map(other => other.lexicon.entriesAt(other.keys, index))
      .find(
        ([entry]) => entry && (kind === 'mark' || entry.words.join('').length >= SHORTEST_BORROWED),
      )
      ?.filter(({ meaning }) => meaning.value === undefined);
    if (borrowed) {
      return pieceOf(token, borrowed, kind === 'word');
    }
    const isLikeName =
      isThing(key) ||
      world.jobs.names.has(key) ||
      named.some(names => names.termsLike(key)[0] ?? names.translationsOf(key)[0]);
    return isLikeName ? undefined : pieceOf(token, lexicon.entriesLike(key), true);
  });
  return joinPieces(words, readShorthand);
}
