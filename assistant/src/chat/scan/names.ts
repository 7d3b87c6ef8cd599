import type { Sense } from '../words/senses';
import { keysOf } from '../words/spelling';
import { codeOf, type NameIndex, type Term } from '../world/nameIndex';
import type { WorldCollection } from '../world/records';
import type { World } from '../world/world';
import { is, isGlue, isMark, isUnlisted, joinPieces } from './token';
import type { Cursor, Piece, Token } from './token';

const WORDED = ['members', 'clients', 'parts', 'jobs', 'sites', 'requests'] as const;

const NUMBERED = [
  { collection: 'invoices', prefix: 'inv', sense: 'invoice' },
  { collection: 'quotes', prefix: 'q', sense: 'quote' },
  { collection: 'jobs', prefix: 'j', sense: 'job' },
] as const;

/** Senses whose words are common surnames too, and never begin a command. */
const ALSO_NAMES: Sense[] = ['price', 'shop', 'street', 'free'];

const exactly = (term: string): Term[] => [{ term, likeness: 1 }];

/** "INV-0005", "q3", "invoice no. 5". It stays a reference even if there is no such record. */
function readNumbered(at: Cursor): Piece | undefined {
  const first = at(0);
  for (const { collection, prefix, sense } of NUMBERED) {
    if (first?.kind === 'code' && new RegExp(`^${prefix}-?\\d+$`).test(first.key)) {
      return [1, { kind: 'code', names: { [collection]: exactly(codeOf(first.text)) } }];
    }
    if (!is(first, sense) && first?.key !== prefix) {
      continue;
    }
    const isLabelled = is(at(1), 'number') || at(1)?.key === 'no';
    const numberAt = isLabelled ? 2 + Number(isMark(at(2), '.')) : 1;
    const [{ kind, text = '' } = {}, next] = [at(numberAt), at(numberAt + 1)];
    const countsSomething = (isUnlisted(next) && sense !== 'invoice') || is(next, 'unit', 'times');
    if (
      kind === 'number' &&
      /^\d+$/.test(text) &&
      (isLabelled || text.startsWith('0') || !countsSomething)
    ) {
      return [
        numberAt + 1,
        { kind: 'code', names: { [collection]: exactly(codeOf(prefix + text)) } },
      ];
    }
  }
  return undefined;
}

/** A SKU or a barcode. */
function readPartCode(at: Cursor, parts: NameIndex): Piece | undefined {
  const [first, second] = [at(0), at(1)];
  const isSpaced =
    first?.kind === 'word' && second?.kind === 'number' && !is(first, 'at', 'to', 'of');
  if (!first || (!isSpaced && first.kind !== 'code' && first.kind !== 'digits')) {
    return undefined;
  }
  const code = codeOf(isSpaced ? first.text + second.text : first.text);
  return parts.has(code)
    ? [isSpaced ? 2 : 1, { kind: isSpaced ? 'code' : first.kind, names: { parts: exactly(code) } }]
    : undefined;
}

function namesBy(world: World, termsIn: (index: NameIndex, name: WorldCollection) => Term[]) {
  const found = WORDED.map(name => [name, termsIn(world[name].names, name)] as const).filter(
    ([, terms]) => terms.length > 0,
  );
  return found.length > 0 ? Object.fromEntries(found) : undefined;
}

function namesOfUnlisted({ key, isGuess }: Token, world: World): Token['names'] {
  const isSpeltRight = WORDED.some(name => name !== 'sites' && world[name].names.termsFor(key)[0]);
  return namesBy(world, (index, name) => {
    const same = index.termsFor(key);
    const mayBeSlip =
      !isGuess && (!isSpeltRight || (name !== 'clients' && name !== 'members' && !same[0]));
    return [...same, ...(mayBeSlip ? index.termsLike(key) : []), ...index.translationsOf(key)];
  });
}

/** A listed word such as "mark" or "bill" is somebody's name only where the sentence shows it. */
function namesOfListed(token: Token, [before, after]: (Token | undefined)[], world: World) {
  return namesBy(world, (index, name) => {
    const terms = [...index.termsFor(token.key), ...index.translationsOf(token.key)];
    const isBesideOwnName = [before, after].some(
      other =>
        other &&
        isUnlisted(other) &&
        terms.some(({ term }) =>
          [...index.idsWith(other.key)].some(id => index.idsWith(term).has(id)),
        ),
    );
    if (name === 'clients' || name === 'members') {
      const isIntroduced =
        is(before, 'title') ||
        (!isGlue(token) &&
          index.has(token.key) &&
          (is(before, 'place', 'for', 'to', 'with') || is(after, 'job')) &&
          /^\p{Lu}/u.test(token.text));
      return (isBesideOwnName && !isGlue(token)) || isIntroduced || is(token, ...ALSO_NAMES)
        ? terms
        : [];
    }
    const isThing = Boolean(token.category) && token.senses.length === 0;
    const mayName =
      name === 'parts' ? isBesideOwnName || isThing : is(token, 'use', 'change', 'swap') || isThing;
    return mayName && !isGlue(token) && !is(token, 'unit', 'each') ? terms : [];
  });
}

const spellingOf = (words: Token[]) => words.map(({ key }) => key.replaceAll(' ', '')).join('');

/** The words around a "no" that repeat a name with it, such as "No heat" or "Boiler won't start". */
function nameAround(tokens: Token[], at: number, name: string): Token[] {
  const whole = keysOf(name).join('');
  const fits = (from: number, to: number) => whole.includes(spellingOf(tokens.slice(from, to)));
  let [from, to] = [at, at + 1];
  while (to < tokens.length && fits(from, to + 1)) {
    to += 1;
  }
  while (from > 0 && fits(from - 1, to)) {
    from -= 1;
  }
  const run = tokens.slice(from, to);
  const words = run.filter(token => !isGlue(token));
  // "Boiler not done" shares only its beginning with "Boiler not firing".
  const goesOn = words.at(-1) !== tokens[at] || spellingOf(run) === whole;
  return goesOn && words.some(isUnlisted) ? words : [];
}

const wordsOfNegativeNames = (tokens: Token[], { jobs, clients, parts }: World) =>
  tokens.flatMap((token, at) =>
    (is(token, 'not') ? [jobs, clients, parts] : [])
      .flatMap(shelf => shelf.namesWith(spellingOf([token])))
      .flatMap(name => nameAround(tokens, at, name)),
  );

/** Notes on each word which records' names it could be from. */
export function addNames(tokens: Token[], world: World): Token[] {
  const coded = joinPieces(tokens, at => readNumbered(at) ?? readPartCode(at, world.parts.names));
  const inNames = new Set(wordsOfNegativeNames(coded, world));
  return coded.map((token, at) => {
    if (token.kind !== 'word' || token.key.length < 2) {
      return token;
    }
    if (inNames.has(token)) {
      const word = { ...token, key: spellingOf([token]), senses: [] };
      return { ...word, names: namesOfUnlisted(word, world) };
    }
    // "Cobre" is copper after "de", though it is a verb too.
    if (
      is(coded[at - 1], 'of', 'unit') &&
      !isGlue(token) &&
      world.parts.names.translationsOf(token.key)[0]
    ) {
      return { ...token, senses: [], names: namesOfUnlisted(token, world) };
    }
    const names = isUnlisted(token)
      ? namesOfUnlisted(token, world)
      : namesOfListed(token, [coded[at - 1], coded[at + 1]], world);
    return { ...token, names };
  });
}
