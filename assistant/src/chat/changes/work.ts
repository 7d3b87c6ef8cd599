import { addQuantities, invalid, isOpenJob } from '@vanclerk/core';
import { isUnderway, pickJob } from '../find/jobs';
import { likenessOf, prefer } from '../find/mentions';
import { partsUsedIn, pickPart, type PartMention } from '../find/parts';
import { askFor, askForText } from '../question';
import type { Span } from '../scan/span';
import { countOf, is, isNumber, isUnlisted, type Token } from '../scan/token';
import { LIKENESS } from '../world/nameIndex';
import { minorOf } from './amounts';
import type { Reader } from './change';

/** Time spent on the work, unlike "in 20 minutes" or "an hour late". */
export function workedMinutes(span: Span): number | undefined {
  const isWorked = (token: Token) =>
    !is(span.previous(token), 'ago', 'toGo') &&
    !(is(span.previous(token), 'in') && !span.has('put', 'add', 'done')) &&
    !is(span.next(token, ['of']), 'ago', 'later', 'earlier', 'overdue', 'toGo');
  const lengths = span.tokens.filter(token => token.minutes !== undefined && isWorked(token));
  const [length] = prefer(lengths, token => span.before(token).has('put', 'add'));
  const { clock = 0, untilClock } = span.tokens.find(token => token.untilClock) ?? {};
  const isAway = span.has('enRoute', 'pause') && !span.has('add', 'put', 'labour');
  const byClock =
    untilClock && span.has('labour', 'use') && !span.has('move', 'change', 'book')
      ? untilClock - clock
      : undefined;
  // "Thursday at 9 for 2 hours"
  const isSlot =
    length &&
    is(span.previous(length), 'for') &&
    span.some(token => token.day && !is(token, 'today', 'yesterday', 'twoDaysAgo')) &&
    !span.has('me', 'use', 'add', 'jot', 'last');
  const isBooking =
    span.some(token => token.clock && !isNumber(token) && token !== length) &&
    (span.has('book', 'move', 'tomorrow', 'new') || isSlot) &&
    !span.has('labour');
  return isAway || isBooking ? undefined : (length?.minutes ?? byClock);
}

export function workedHours(span: Span): number | undefined {
  const minutes = workedMinutes(span);
  return minutes === undefined ? undefined : addQuantities(minutes / 60);
}

export const addNote: Reader = (talk, { span, about }) => {
  const job = pickJob(talk, about, isOpenJob, isUnderway);
  return [{ kind: 'note', job, text: span.text || askForText(talk, 'note', about) }];
};

function refuseRemoval(span: Span): void {
  if (
    (span.has('remove') &&
      !span.has('use', 'add', 'put', 'done', 'stock', 'for') &&
      !span.some(token => token.category)) ||
    /(^|\s)[-−]\d/.test(span.text)
  ) {
    throw invalid('qty', 'replies.unsupported');
  }
}

export const addLabour: Reader = (talk, { span, about }) => {
  refuseRemoval(span);
  const job = pickJob(talk, about, isOpenJob, isUnderway);
  const rate = span.numbers.find(
    number =>
      number.isMoney ||
      is(span.next(number), 'each') ||
      is(span.previous(number, ['of']), 'rate', 'each') ||
      (is(span.previous(number), 'at', 'to') && number.clock === undefined),
  );
  const hoursIn = (words: Span) => workedHours(words) ?? words.without([rate]).numbers[0]?.value;
  const qty = hoursIn(span) ?? askFor(talk, 'hours', span, hoursIn);
  return [
    {
      kind: 'line',
      job,
      values: { kind: 'labour', qty, ...(rate && { unitPriceMinor: minorOf(talk, rate) }) },
    },
  ];
};

/** "Fitted the thermostat" is one. "Some valves" and "copper pipe 15 mm" need a number. */
const isOne = ({ tokens }: PartMention, span: Span, name: string) =>
  !span.has('some', 'unit') &&
  !/\b(per|par|pro|por|au) m/i.test(name) &&
  tokens.every(token => likenessOf(token, 'parts') !== LIKENESS.inflected);

export const addPart: Reader = (talk, { span, about }) => {
  refuseRemoval(span);
  const job = pickJob(talk, about, isOpenJob, isUnderway);
  const mentions = partsUsedIn(talk, span);
  const spare = span.without(mentions.flatMap(({ count, tokens }) => [count, ...tokens])).numbers;
  const price = spare.find(
    number =>
      number.isMoney ||
      (is(span.previous(number), 'at', 'each') && number.clock === undefined) ||
      is(span.next(number), 'each'),
  );
  // A number that belongs to no word may be the quantity that was meant.
  const isDoubtful =
    mentions[0] &&
    spare.some(
      number =>
        number !== price &&
        number.clock === undefined &&
        ![span.previous(number), span.next(number)].some(isUnlisted),
    );
  return (mentions[0] ? mentions : [undefined]).map(mention => {
    const { id: partId, name } = pickPart(talk, span, mention);
    const stated =
      countOf(mention ? mention.count : span.numbers[0]) ??
      (mention && isOne(mention, span, name) ? 1 : undefined);
    const qty =
      (isDoubtful ? undefined : stated) ??
      askFor(
        talk,
        'quantity',
        span.of(mention?.tokens ?? []),
        ({ numbers, tokens }) => countOf(numbers[0] ?? tokens[0]),
        { name },
      );
    return {
      kind: 'line',
      job,
      values: {
        kind: 'part',
        partId,
        qty,
        ...(price && !mentions[1] && { unitPriceMinor: minorOf(talk, price) }),
      },
    };
  });
};
