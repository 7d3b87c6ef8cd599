import type { Span } from '../scan/span';
import { countOf, is, isGlue, isMark, isNumber, isUnknown, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { mentionsIn, prefer, preferNamed, type Mention } from './mentions';
import { pickOne } from './pick';

type Part = Known['parts'];

export interface PartMention extends Mention<'parts'> {
  /** The number or article that counts it. */
  count: Token | undefined;
}

const hasSize = ({ world }: Talk, part: Part, token: Token) =>
  world.parts.names.idsWith(token.size ?? token.text).has(part.id);

const isBetweenCountAndPart = (token: Token) =>
  token.size !== undefined ||
  (is(token, 'unit', 'times', 'of', 'the', 'more', 'new', 'part', 'sku', 'barcode') &&
    !is(token, 'a'));

/** "15 mm copper", "cuivre de 22" */
function sizeOf(talk: Talk, { tokens, records }: Mention<'parts'>, span: Span) {
  const [first, last = first] = [tokens[0], tokens.at(-1)];
  const inside = span.after(first).before(last).tokens;
  const before = span.previous(first, token => is(token, 'of'));
  const after = span.next(last, token => is(token, 'of', 'in') || isMark(token, '('));
  const isBareSize = isNumber(after) && !after.isMoney && !is(span.next(after), 'unit', 'times');
  return (
    [...inside, before, after].find(token => token?.size) ??
    (isBareSize && records.some(part => hasSize(talk, part, after)) ? after : undefined)
  );
}

function countBefore(first: Token, span: Span): Token | undefined {
  const nearest = span.previous(first, isBetweenCountAndPart);
  const count =
    nearest && isUnknown(nearest) ? span.previous(nearest, isBetweenCountAndPart) : nearest;
  return countOf(count) !== undefined && !count?.isMoney ? count : undefined;
}

export function partMentions(talk: Talk, span: Span): PartMention[] {
  const mentions = mentionsIn(talk.world, 'parts', span).map((mention): PartMention => {
    const size = sizeOf(talk, mention, span);
    const { tokens, records } = mention;
    const fitting = size
      ? records.filter(part => hasSize(talk, part, size) || !/\d/.test(part.name))
      : records;
    return {
      tokens: size ? [...tokens, size] : tokens,
      records: fitting,
      count: countBefore(tokens[0], span),
    };
  });
  const taken = new Set(mentions.flatMap(({ tokens, count }) => [...tokens, count]));
  return mentions.map((mention, index) => {
    const following = span.after(mention.tokens[0]).before(mentions[index + 1]?.tokens[0]);
    const spare = following.numbers.find(
      number => !taken.has(number) && !number.isMoney && !is(span.previous(number), 'at', 'to'),
    );
    return {
      ...mention,
      count: isNumber(mention.count) ? mention.count : (spare ?? mention.count),
    };
  });
}

/** Those that are said to have been used. "The shower job" doesn't use a shower mixer. */
export function partsUsedIn(talk: Talk, span: Span): PartMention[] {
  const mentions = partMentions(talk, span);
  const countsOther = mentions.some(({ count }) => count) || span.some(token => token.minutes);
  return mentions.filter(({ tokens, count }) => {
    const before = span.previous(
      tokens[0],
      token => is(token, 'the') || Boolean(token.names?.clients),
    );
    const mayBeJob = tokens.every(token => token.names?.jobs);
    const isPlace = isGlue(before) && is(before, 'on', 'to', 'for', 'place', 'in');
    if (count) {
      return !(mayBeJob && count.from > tokens[0].from && count.clock !== undefined);
    }
    return mayBeJob
      ? span.has('use', 'add') && !isPlace && !countsOther && !span.names('members')
      : span.has('use', 'add', 'put', 'new') || tokens[0].kind !== 'word';
  });
}

export function pickPart(talk: Talk, span: Span, mention: Mention<'parts'> | undefined): Part {
  const about = mention ? span.of(mention.tokens) : span;
  return pickOne(talk, 'parts', about, {
    implied: mention
      ? undefined
      : talk.world.parts.get(talk.subject.parts ?? talk.memory?.subject?.parts),
    find(words, among) {
      if (words === about) {
        return mention?.records ?? [];
      }
      return among
        ? prefer(preferNamed(talk.world, 'parts', among, words.tokens), part =>
            words.some(token => hasSize(talk, part, token)),
          )
        : (partMentions(talk, words)[0]?.records ?? []);
    },
  });
}
