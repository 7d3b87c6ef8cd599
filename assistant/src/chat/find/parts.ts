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
  const before = span.previous(first, ['of']);
  const after = span.next(last, token => is(token, 'of', 'in') || isMark(token, '('));
  const isBareSize = isNumber(after) && !after.isMoney && !is(span.next(after), 'unit', 'times');
  return (
    [...inside, before, after].find(token => token?.size) ??
    [
      isBareSize ? after : undefined,
      isNumber(before) && is(span.previous(before, ['of', 'the']), 'unit', 'times')
        ? before
        : undefined,
    ].find(token => token && records.some(part => hasSize(talk, part, token)))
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
      count: countBefore(tokens[0], span.without([size])),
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

/** "A new pump, UP-25" is one part. */
function withoutRepeats(mentions: PartMention[]): PartMention[] {
  const distinct: PartMention[] = [];
  for (const mention of mentions) {
    const own = new Set(mention.records);
    const same = distinct.find(
      other =>
        other.records.some(part => own.has(part)) &&
        !(isNumber(other.count) && isNumber(mention.count)),
    );
    if (same) {
      same.tokens = [...same.tokens, ...mention.tokens];
      same.records = same.records.filter(part => own.has(part));
      same.count = isNumber(mention.count) ? mention.count : (same.count ?? mention.count);
    } else {
      distinct.push(mention);
    }
  }
  return distinct;
}

/** Those that are said to have been used. "The shower job" doesn't use a shower mixer. */
export function partsUsedIn(talk: Talk, span: Span): PartMention[] {
  const mentions = partMentions(talk, span);
  const countsOther = mentions.some(({ count }) => count) || span.some(token => token.minutes);
  return withoutRepeats(mentions).filter(({ tokens, count }) => {
    const before = span.previous(
      tokens[0],
      token => is(token, 'the') || Boolean(token.names?.clients),
    );
    const mayBeJob = tokens.every(token => token.names?.jobs);
    const isPlace = isGlue(before) && is(before, 'on', 'to', 'for', 'place', 'in');
    if (count && !isNumber(count)) {
      const isWish = span.has('wants') || span.some(token => token.clock && !isNumber(token));
      return (
        span.has('use') ||
        (!isWish &&
          (span.has('add', 'put', 'new', 'this', 'job', 'more', 'also') || !span.some(isUnknown)))
      );
    }
    if (count) {
      return !(mayBeJob && count.from > tokens[0].from && count.clock !== undefined);
    }
    return mayBeJob
      ? span.has('use', 'add') && !isPlace && !countsOther && !span.names('members')
      : span.has('use', 'add', 'put', 'new') || tokens[0].kind !== 'word';
  });
}

/** A "pressure valve" needn't be the ball valve, though that is the only valve there is. */
function isOtherKind({ tokens, records }: Mention<'parts'>, span: Span): boolean {
  const [before, after] = [span.previous(tokens[0]), span.next(tokens.at(-1) ?? tokens[0])];
  const isQualified =
    (before && isUnknown(before) && countOf(span.previous(before)) !== undefined) ||
    (after && is(after, 'of') && isUnknown(span.next(after)));
  const wordsOf = ({ name }: Part) => name.match(/\p{L}{3,}/gu)?.length ?? 0;
  return (
    Boolean(isQualified) &&
    tokens[0].kind === 'word' &&
    records.every(part => wordsOf(part) > tokens.length) &&
    !tokens[1]
  );
}

export function pickPart(talk: Talk, span: Span, mention: Mention<'parts'> | undefined): Part {
  const about = mention ? span.of(mention.tokens) : span;
  return pickOne(talk, 'parts', about, {
    implied: mention
      ? undefined
      : talk.world.parts.get(talk.subject.parts ?? talk.memory?.subject?.parts),
    likely: () => mention?.records ?? [],
    find(words, among) {
      if (words === about) {
        return mention && !isOtherKind(mention, span) ? mention.records : [];
      }
      return among
        ? prefer(preferNamed(talk.world, 'parts', among, words.tokens), part =>
            words.some(token => hasSize(talk, part, token)),
          )
        : (partMentions(talk, words)[0]?.records ?? []);
    },
  });
}
