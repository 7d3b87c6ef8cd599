import type { CalendarDate, DateRange } from '@vanclerk/core';
import type { Meaning } from '../words/lexicon';
import { GLUE, type Sense } from '../words/senses';
import type { Term } from '../world/nameIndex';
import type { WorldCollection } from '../world/records';

/** "Friday" is one day for a booking and another for something already done. */
export interface Day {
  ahead: CalendarDate;
  behind: CalendarDate;
}

/** A word, or several that make one piece, with everything that it could mean. */
export interface Token extends Omit<Meaning, 'sense'> {
  kind: 'word' | 'number' | 'mark' | 'email' | 'digits' | 'code' | 'date' | 'clock' | 'piece';
  text: string;
  key: string;
  from: number;
  to: number;
  senses: readonly Sense[];
  /** Its senses are those of a word that it resembles, or of another language's. */
  isGuess?: boolean;
  isMoney?: boolean;
  percent?: number;
  /** The 15 of "15 mm". */
  size?: string;
  /** A length of time. "2h" has a `clock` too, and the sentence decides. */
  minutes?: number;
  /** Minutes since midnight. */
  clock?: number;
  untilClock?: number;
  day?: Day;
  period?: Required<DateRange>;
  /** It is written like a date or a time, but there is no such one. */
  isImpossible?: boolean;
  names?: Partial<Record<WorldCollection, Term[]>>;
}

type Maybe = Token | undefined;

export const is = (token: Maybe, ...senses: readonly Sense[]) =>
  token !== undefined && token.senses.some(sense => senses.includes(sense));

export const isMark = (token: Maybe, marks: string) =>
  token?.kind === 'mark' && marks.includes(token.text);

export const names = (token: Maybe, ...collections: WorldCollection[]) =>
  collections.some(collection => token?.names?.[collection]);

export const isNumber = (token: Maybe): token is Token & { value: number } =>
  token?.value !== undefined;

/** It has a currency, or two decimals. */
export const isSum = ({ isMoney, text }: Token) => isMoney || /\d[.,'’]\d\d$/.test(text);

/** Its number, where "a" counts as one. */
export const countOf = (token: Maybe) => token?.value ?? (is(token, 'a') ? 1 : undefined);

export const isWhen = (token: Token) =>
  Boolean(token.day ?? token.period) || token.clock !== undefined;

export const isGlue = (token: Maybe) =>
  token?.kind === 'mark' || (is(token, ...GLUE) && !token?.isGuess);

/** A word that no list has: part of a name, or of free text. */
export const isUnlisted = (token: Maybe) =>
  token?.kind === 'word' &&
  !token.category &&
  (token.senses.length === 0 || Boolean(token.isGuess));

/** A word that is neither in a list nor in any record's name. The O of O'Connor is none. */
export const isUnknown = (token: Maybe) =>
  isUnlisted(token) && token?.key.length !== 1 && !token?.names && !token?.isGuess;

export const isCapitalised = (token: Maybe) => /^\p{Lu}/u.test(token?.text ?? '');

export const touches = (left: Maybe, right: Maybe) => left !== undefined && left.to === right?.from;

/** How many tokens make a piece, and what it means. */
export type Piece = [length: number, meaning: Partial<Token>];

/** `at(0)` is where the piece would start, and `at(-1)` is what came before. */
export type Cursor = (offset: number) => Maybe;

export const advance =
  (at: Cursor, by: number): Cursor =>
  offset =>
    at(offset + by);

/** Goes through the tokens once, and makes one token of each piece that `read` finds. */
export function joinPieces(
  tokens: readonly Token[],
  read: (at: Cursor, index: number) => Piece | undefined,
): Token[] {
  const joined: Token[] = [];
  let next = 0;
  for (const [index, token] of tokens.entries()) {
    if (index < next) {
      continue;
    }
    const piece = read(offset => (offset < 0 ? joined.at(offset) : tokens[index + offset]), index);
    next = index + (piece?.[0] ?? 1);
    const parts = tokens.slice(index, next);
    joined.push(
      piece
        ? {
            kind: 'piece',
            text: parts.map(({ text }) => text).join(' '),
            key: parts.map(({ key }) => key).join(' '),
            from: token.from,
            to: parts.at(-1)?.to ?? token.to,
            senses: [],
            ...piece[1],
          }
        : token,
    );
  }
  return joined;
}
