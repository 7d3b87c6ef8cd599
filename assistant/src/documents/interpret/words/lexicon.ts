import { fold, type Language } from '@vanclerk/core';

/** A known word or phrase, with its offsets in the text where it was found. */
export interface Term<Kind> {
  kind: Kind;
  start: number;
  end: number;
  /** False when a letter was misread, or the term runs on into more letters. */
  isExact: boolean;
}

/** Finds terms from left to right, the longest at each place. */
export type Lexicon<Kind> = (text: string) => Term<Kind>[];

/** For each language, the comma-separated terms of each kind. */
export type WordLists<Kind extends string> = Record<Language, Partial<Record<Kind, string>>>;

interface Branch<Kind> {
  next: Map<string, Branch<Kind>>;
  length: number;
  /** The terms that end here, before lookalikes were merged. */
  spellings: Map<string, Kind>;
}

interface Letter {
  letter: string;
  shape: string;
  offset: number;
  startsWord: boolean;
  word: { length: number };
}

const MOST_REMEMBERED = 2000;
/** Shapes that print and OCR confuse count as one letter. */
const LOOKALIKES: Record<string, string> = { 0: 'o', 1: 'l', i: 'l', v: 'u', 5: 's', 8: 'b' };
/** A letter, a sign that labels use, or a lone digit inside a word. */
const LETTER = /[\p{L}#]|(?<=\p{L})[0158](?=\p{L})|(?<=\p{L}{3})1(?![\d.,])/gu;

function lettersOf(text: string): Letter[] {
  const letters: Letter[] = [];
  let previous = { offset: -2, isLower: false, isSign: false };
  for (const { 0: character, index: offset } of text.matchAll(LETTER)) {
    const lower = character.toLowerCase();
    const isSign = character === '#' || character === '1';
    let startsWord =
      offset > previous.offset + 1 ||
      isSign ||
      previous.isSign ||
      (previous.isLower && lower !== character);
    for (const letter of lower <= 'z' ? lower : fold(lower)) {
      const word = (!startsWord && letters.at(-1)?.word) || { length: 0 };
      word.length += 1;
      letters.push({ letter, shape: LOOKALIKES[letter] ?? letter, offset, startsWord, word });
      startsWord = false;
    }
    previous = { offset, isSign, isLower: character !== character.toUpperCase() };
  }
  return letters;
}

/** Many stages, and many lexicons, ask about the same few hundred lines. */
function remembered<Result>(work: (text: string) => Result): (text: string) => Result {
  const recent = new Map<string, Result>();
  return text => {
    const result = recent.get(text) ?? work(text);
    if (recent.size === MOST_REMEMBERED) {
      recent.clear();
    }
    recent.set(text, result);
    return result;
  };
}

const lettersOfLine = remembered(lettersOf);

const spell = (letters: Letter[]) => letters.map(({ letter }) => letter).join('');

function treeOf<Kind extends string>(lists: WordLists<Kind>): Branch<Kind> {
  const newBranch = (length: number): Branch<Kind> => ({
    next: new Map(),
    length,
    spellings: new Map(),
  });
  const root = newBranch(0);
  const entries = Object.values(lists).flatMap(list => Object.entries(list) as [Kind, string][]);
  for (const [kind, terms] of entries) {
    for (const term of terms.split(',')) {
      let branch = root;
      const letters = lettersOf(term);
      for (const { shape } of letters) {
        const next = branch.next.get(shape) ?? newBranch(branch.length + 1);
        branch.next.set(shape, next);
        branch = next;
      }
      branch.spellings.set(spell(letters), branch.spellings.get(spell(letters)) ?? kind);
    }
  }
  return root;
}

const goesOn = (branch: Branch<unknown>, letter: Letter | undefined) =>
  (branch.length > 4 && branch.spellings.size > 0) || branch.next.has(letter?.shape ?? '');

function longestAt<Kind>(root: Branch<Kind>, letters: Letter[], from: number, looseFrom: number) {
  let best: { kind: Kind; to: number; isExact: boolean; merit: number } | undefined;
  // One wrong letter turns a short word into another: "total eat in" is no "total vat".
  const isInLongWord = (at: number) => (letters[at]?.word.length ?? 0) > 3;
  const walk = (branch: Branch<Kind> | undefined, at: number, hasSlipped: boolean) => {
    if (!branch) {
      return;
    }
    const { spellings, length, next } = branch;
    const endsWord = letters[at]?.startsWord ?? at === letters.length;
    const isExact = endsWord && !hasSlipped;
    const isNear = length >= looseFrom && (endsWord || !hasSlipped);
    const merit = isExact ? length : Math.min(length, at - from) - 1.5;
    if (spellings.size > 0 && at > from && (isExact || isNear) && merit > (best?.merit ?? 0)) {
      // Two letters must be the very ones: "in" is no "ln".
      const kind =
        spellings.get(spell(letters.slice(from, at))) ??
        (length > 2 ? [...spellings.values()][0] : undefined);
      best = kind ? { kind, to: at, isExact, merit } : best;
    }
    walk(next.get(letters[at]?.shape ?? ''), at + 1, hasSlipped);
    if (
      !hasSlipped &&
      looseFrom < Infinity &&
      (isInLongWord(at) || (isInLongWord(at - 1) && endsWord))
    ) {
      if (!endsWord || letters[at + 1]?.startsWord === false) {
        walk(branch, at + 1, true);
      }
      const mayReplace = isInLongWord(at);
      for (const other of next.values()) {
        if (mayReplace && goesOn(other, letters[at + 1])) {
          walk(other, at + 1, true);
        }
        if (goesOn(other, letters[at])) {
          walk(other, at, true);
        }
      }
    }
  };
  walk(root, from, false);
  return best;
}

function termsIn<Kind>(text: string, root: Branch<Kind>, looseFrom: number): Term<Kind>[] {
  const letters = lettersOfLine(text);
  const terms: Term<Kind>[] = [];
  let resumeAt = 0;
  letters.forEach(({ offset, startsWord, word }, at) => {
    const mayStart = at === resumeAt || (at > resumeAt && startsWord);
    const found = mayStart && longestAt(root, letters, at, looseFrom);
    // A stray letter before a term is no misspelling of it.
    const shadowed =
      found && !found.isExact && word.length < 3
        ? longestAt(root, letters, at + word.length, Infinity)
        : undefined;
    if (found && (shadowed?.to ?? 0) < found.to) {
      const end = (letters[found.to - 1]?.offset ?? offset) + 1;
      terms.push({ kind: found.kind, start: offset, end, isExact: found.isExact });
      resumeAt = found.to;
    }
  });
  return terms;
}

/**
 * Makes a finder that ignores case, accents, spaces and punctuation.
 * A term of `looseFrom` letters or more is also found with one wrong letter, or glued to the next.
 */
export function lexicon<Kind extends string>(
  lists: WordLists<Kind>,
  looseFrom = Infinity,
): Lexicon<Kind> {
  const root = treeOf(lists);
  const find = remembered(text => termsIn(text, root, looseFrom));
  return text => [...find(text)];
}

export const hasKind = <Kind>(terms: Term<Kind>[], ...kinds: Kind[]) =>
  terms.some(term => kinds.includes(term.kind));
