import { addQuantities, fromPercent, multiply, type PartPatch } from '@vanclerk/core';
import { partMentions, pickPart } from '../find/parts';
import { askFor, askForText, plainChoice } from '../question';
import type { Span } from '../scan/span';
import { is, isGlue, isMark, isNumber, isSum, type Token } from '../scan/token';
import type { Talk } from '../talk';
import { clausesOf } from '../understand/clauses';
import type { Known } from '../world/records';
import { minorOf } from './amounts';
import type { Reader } from './change';
import { capitalised, fromNameOn, isWording } from './freeText';

const FIELDS = { cost: 'unitCostMinor', price: 'unitPriceMinor', stock: 'stockQty' } as const;

type Label = keyof typeof FIELDS;

const LABELS = Object.keys(FIELDS) as Label[];

const labelOf = (token: Token | undefined) => LABELS.find(label => is(token, label));
const isFigure = (token: Token) => isNumber(token) || token.percent !== undefined;

/** Pairs each of "cost", "price" and "stock" with its number, which may come before or after it. */
function labelledFigures(span: Span): Map<Label, Token> {
  const figures = new Map<Label, Token>();
  const isOutspelt = (token: Token) =>
    token.isGuess &&
    span.some(
      other =>
        !other.isGuess && labelOf(other) && (labelOf(other) === labelOf(token) || !span.numbers[1]),
    );
  for (const clause of clausesOf(span)) {
    const row = clause.tokens.filter(
      token => (labelOf(token) && !isOutspelt(token)) || isFigure(token),
    );
    const isOld = (token: Token, at: number) =>
      isFigure(token) &&
      is(clause.previous(token), 'from', 'swap') &&
      row.some((other, index) => Math.abs(index - at) === 1 && isFigure(other));
    const current = row.filter((token, at) => !isOld(token, at));
    for (const [at, token] of current.entries()) {
      const label = labelOf(token);
      const isFree = (other: Token | undefined) =>
        other &&
        isFigure(other) &&
        ![...figures.values()].includes(other) &&
        !(label === 'stock' && other.isMoney);
      const [before, after] = [current[at - 1], current[at + 1]];
      const followsFigure =
        (labelOf(current.at(-1)) && !labelOf(current[0])) ||
        (label === 'stock' &&
          clause.previous(token, other => isGlue(other) || is(other, 'unit')) === before);
      const figure = (followsFigure ? [before, after] : [after, before]).find(isFree);
      if (label && figure && !figures.has(label)) {
        figures.set(label, figure);
      }
    }
  }
  return figures;
}

const valueOf = (talk: Talk, label: Label, { value = 0 }: Token) =>
  label === 'stock' ? value : minorOf(talk, { value });

export const newPart: Reader = (talk, { span }) => {
  const figures = labelledFigures(span);
  const spare = span.without([...figures.values()]).numbers;
  const price = spare.find(number => isSum(number) || is(span.previous(number), 'at', 'for'));
  const count = spare.find(
    number =>
      number !== price &&
      (is(span.previous(number), 'isIt', 'we', 'me', 'times', 'received') ||
        (isMark(span.previous(number), ',') && is(span.next(number), 'unit'))),
  );
  for (const [label, figure] of [
    ['price', price],
    ['stock', count],
  ] as const) {
    if (figure && !figures.has(label)) {
      figures.set(label, figure);
    }
  }
  const skuLabel = span.find('sku');
  const skuStart = skuLabel
    ? span.next(skuLabel, token => token.kind === 'mark' || is(token, 'isIt'))
    : span.tokens.find(token => token.kind === 'code' && token.text.includes('-'));
  const sku =
    skuStart?.kind === 'digits' ? undefined : /^[^\s,;]+/.exec(span.startingAt(skuStart).text)?.[0];
  const barcode = span.ofKind('digits');
  const taken = [...figures.values(), skuStart, barcode];
  const [named] = fromNameOn(span, span.find('part'))
    .between(
      token =>
        taken.includes(token) ||
        isMark(token, ',;:') ||
        (is(token, 'part', 'sku', 'barcode', ...LABELS) && !token.isGuess),
    )
    .map(run => run.trim(token => isWording(token) || is(token, 'new', 'name', 'not', 'lacks')))
    .filter(run => !run.isEmpty);
  const values = {
    name: capitalised(named?.text ?? askForText(talk, 'partName', span)),
    ...(sku && { sku: sku.toUpperCase() }),
    ...(barcode && { barcode: barcode.text }),
    ...Object.fromEntries(
      [...figures].map(([label, figure]) => [FIELDS[label], valueOf(talk, label, figure)]),
    ),
  };
  return [{ kind: 'newPart', values }];
};

/** "Up by 2" and "20 came in" count from what the part has. "Up to 12" doesn't. */
function newValue(
  talk: Talk,
  span: Span,
  part: Known['parts'],
  label: Label,
  figure: Token,
): number {
  const current = part[FIELDS[label]] ?? 0;
  const before = span.previous(figure);
  const isLess = span.has('lower', 'remove') || isMark(before, '-');
  const isMore =
    span.has('raise') ||
    isMark(before, '+') ||
    (label === 'stock' && span.has('restock', 'add', 'more'));
  const sign = isLess ? -1 : 1;
  if (figure.percent !== undefined) {
    return current + sign * multiply(current, fromPercent(figure.percent));
  }
  const value = valueOf(talk, label, figure);
  const isTooBigForStep =
    label !== 'stock' && value > current / 2 && !is(before, 'by') && !isMark(before, '+-');
  const isTarget = is(before, 'to', 'now') || is(span.next(figure), 'now') || isTooBigForStep;
  return (isLess || isMore) && !isTarget ? addQuantities(current, sign * value) : value;
}

export const updatePart: Reader = (talk, { span }) => {
  const [mention] = partMentions(talk, span);
  const record = pickPart(talk, span, mention);
  const rest = span.without(mention?.tokens ?? []);
  const figures = labelledFigures(rest);
  if (figures.size === 0) {
    const labelIn = (words: Span) => labelOf(words.find(...LABELS));
    const figure = rest.tokens.findLast(isFigure);
    const choices = LABELS.map(label => plainChoice(talk.t(`replies.fields.${FIELDS[label]}`)));
    const implied = rest.has('restock')
      ? 'stock'
      : (figure && isSum(figure)) || rest.has('raise', 'lower')
        ? 'price'
        : undefined;
    figures.set(
      labelIn(rest) ?? implied ?? askFor(talk, 'partField', span, labelIn, { choices }),
      figure ?? askFor(talk, 'value', span, answer => answer.tokens.find(isFigure), record),
    );
  }
  const values: PartPatch = Object.fromEntries(
    [...figures].map(([label, figure]) => [
      FIELDS[label],
      newValue(talk, rest, record, label, figure),
    ]),
  );
  return [{ kind: 'part', record, values }];
};
