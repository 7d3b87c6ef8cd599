import type { Sense } from '../words/senses';
import { advance, countOf, is, isMark, isNumber, isUnlisted, joinPieces, touches } from './token';
import type { Cursor, Piece, Token } from './token';

const HOUR = 60;
const NOON = 12 * HOUR;
const WORKING_DAY = 8 * HOUR;
/** "At three" is in the afternoon, since nobody books a visit for the night. */
const EARLIEST_START = 6.5 * HOUR;

// prettier-ignore
const BEFORE_THE_HOUR: [Sense, number][] = [
  ['halfPast', 30], ['halfTo', -30], ['quarterPast', 15], ['quarterTo', -15],
];

export const inWorkingHours = (clock: number) => (clock < EARLIEST_START ? clock + NOON : clock);

/** What follows the hours: "and a half", "menos cuarto", "30", "and 20 minutes". */
function readMinutes(at: Cursor, takesBareNumber: boolean): [length: number, minutes: number] {
  const gap = is(at(0), 'and', 'minus') ? 1 : 0;
  const sign = is(at(0), 'minus') ? -1 : 1;
  const [next, after] = [at(gap), at(gap + 1)];
  if (gap && is(next, 'half', 'quarter') && !is(after, 'hour')) {
    return [2, sign * (is(next, 'half') ? 30 : 15)];
  }
  if (next?.kind !== 'number' || !isNumber(next) || next.value >= HOUR) {
    return [0, 0];
  }
  if (is(after, 'minute') || (after?.key === 'm' && touches(next, after) && !gap)) {
    return [gap + 2, sign * next.value];
  }
  const isMinutes =
    touches(at(-1), next) ||
    (next.value % 5 === 0 && next.text.length > 1 && !is(after, 'unit', 'times', 'hour', 'oClock'));
  return isMinutes && (gap ? sign < 0 || /\D/.test(next.text) : takesBareNumber)
    ? [gap + 1, sign * next.value]
    : [0, 0];
}

/** "half an hour", "trois quarts d'heure", "ne Viertelstunde" */
function readPartOfHour(at: Cursor): Piece | undefined {
  const count = countOf(at(0));
  let length = count === undefined ? 0 : 1 + Number(is(at(1), 'more'));
  const part = at(length);
  if (is(part, 'quarterHour', 'threeQuarterHour')) {
    return [length + 1, { minutes: is(part, 'quarterHour') ? 15 * (count ?? 1) : 45 }];
  }
  if (!is(part, 'half', 'quarter')) {
    return undefined;
  }
  do {
    length += 1;
  } while (is(at(length), 'of', 'a'));
  const minutes = is(part, 'half') ? 30 : 15 * (count ?? 1);
  return is(at(length), 'hour') ? [length + 1, { minutes }] : undefined;
}

function readDuration(at: Cursor): Piece | undefined {
  const first = at(0);
  const isRate =
    isNumber(at(-1)) &&
    (isMark(first, '/') || (is(first, 'a') && !is(at(2), 'of', 'labour', 'and')));
  if (isRate && is(at(1), 'hour')) {
    return [2, { senses: ['each'] }];
  }
  if (is(first, 'hour')) {
    const [length, minutes] = readMinutes(advance(at, 1), false);
    return length ? [1 + length, { minutes: HOUR + minutes }] : undefined;
  }
  const count = countOf(first);
  const unitAt = is(at(1), 'more', 'of', 'labour') && !is(at(1), 'hour') ? 2 : 1;
  if (count === undefined || first?.isMoney || !is(at(unitAt), 'hour', 'minute')) {
    return undefined;
  }
  if (is(at(unitAt), 'minute')) {
    return [unitAt + 1, { minutes: count }];
  }
  const [length, more] = readMinutes(advance(at, unitAt + 1), true);
  const minutes = count * HOUR + more;
  const mayBeClock =
    Number.isInteger(count) &&
    count < 24 &&
    (/^h(eures?|s|rs)?$/.test(at(1)?.key ?? '') || /las/.test(at(-1)?.key ?? ''));
  return [
    unitAt + 1 + length,
    { minutes, clock: mayBeClock ? inWorkingHours(minutes) : undefined },
  ];
}

/** The time that "9", "9.30" or "9:30" would be, as it is written. */
export function clockOf(token: Token | undefined): number | undefined {
  if (token?.kind !== 'number' && token?.kind !== 'clock') {
    return undefined;
  }
  const [, hours = token.value, minutes = 0] =
    /^(\d\d?)[.:]([0-5]\d)$/.exec(token.text) ?? /^(0\d|1\d)([0-5][05])$/.exec(token.text) ?? [];
  return Number.isInteger(Number(hours)) && Number(hours) < 24
    ? Number(hours) * HOUR + Number(minutes)
    : undefined;
}

function readClock(at: Cursor): Piece | undefined {
  const [, offset] = BEFORE_THE_HOUR.find(([sense]) => is(at(0), sense)) ?? [];
  const start = offset ? 1 : 0;
  const hour = at(start);
  const isOne = is(hour, 'a') && / la$/.test(at(-1)?.key ?? '');
  const written = is(hour, 'noon') ? NOON : isOne ? HOUR : clockOf(hour);
  if (written === undefined) {
    return hour?.kind === 'clock' || (isNumber(hour) && is(at(1), 'oClock'))
      ? [1, { isImpossible: true }]
      : undefined;
  }
  const hasUnit = is(at(start + 1), 'oClock', 'noon');
  const afterUnit = start + 1 + Number(hasUnit);
  const [length, minutes] = readMinutes(advance(at, afterUnit), hasUnit);
  const next = at(afterUnit + length);
  const isCertain =
    Boolean(offset) ||
    hasUnit ||
    hour?.kind !== 'number' ||
    (is(next, 'morning', 'afternoon') && !next?.day);
  const followsDay =
    Boolean(at(-1)?.day) ||
    is(at(-1), 'morning', 'afternoon') ||
    (isMark(at(-1), ',') && Boolean(at(-2)?.day) && !isUnlisted(next));
  const isLikely =
    (is(at(-1), 'at', 'until', 'ends') || followsDay) &&
    !is(next, 'unit', 'times', 'each', 'day', 'week');
  if (!isCertain && !isLikely) {
    return undefined;
  }
  const clock = written + (offset ?? 0) + minutes;
  return [
    afterUnit + length,
    {
      clock: /^0\d/.test(hour?.text ?? '') ? clock : inWorkingHours(clock),
      // "At 12.50" may as well be a price, and "1:30" a length of time.
      ...(!isCertain && !length && { kind: 'number', value: hour?.value }),
      ...(hour?.kind === 'clock' &&
        !hasUnit &&
        !isLikely &&
        written < EARLIEST_START && { minutes: written }),
    },
  ];
}

function readHalfOfDay(at: Cursor): Piece | undefined {
  const { clock, minutes, value } = at(0) ?? {};
  const half = [at(1), at(-1), at(-2)].find(token => is(token, 'morning', 'afternoon'));
  if (clock === undefined || !half) {
    return undefined;
  }
  const isSuffix = half === at(1) && !half.day;
  const stated = is(half, 'morning') && clock >= NOON + HOUR ? clock - NOON : clock;
  const meaning = { clock: is(half, 'afternoon') ? (clock % NOON) + NOON : stated };
  return isSuffix ? [2, meaning] : [1, { ...meaning, minutes, value }];
}

/** "9 to 11", "de 8h à 10h", "between 2 and 4" */
function readRange(at: Cursor): Piece | undefined {
  const [before, first, link] = [at(-1), at(0), at(1)];
  const lastAt = is(at(2), 'the') ? 3 : 2;
  const isLinked =
    is(link, 'to', 'until') || isMark(link, '-–/') || (is(before, 'between') && is(link, 'and'));
  const [from, to] = [first, at(lastAt)].map(token => {
    const written = clockOf(token);
    return token?.clock ?? (written === undefined ? undefined : inWorkingHours(written));
  });
  if (!isLinked || from === undefined || to === undefined) {
    return undefined;
  }
  const isAnnounced =
    is(before, 'from', 'between', 'labour') ||
    Boolean(before?.day ?? at(lastAt + 1)?.day ?? at(-2)?.day ?? at(-3)?.day);
  const endsInClock = at(lastAt)?.clock !== undefined && !isNumber(at(lastAt));
  const isBareRange = link?.kind === 'mark' && !isUnlisted(at(lastAt + 1));
  return isAnnounced || endsInClock || isBareRange || is(link, 'until')
    ? [
        lastAt + 1,
        {
          clock: from,
          untilClock: to <= from && to < NOON ? to + NOON : to,
          senses: is(link, 'to') && !is(link, 'at') ? ['between'] : [],
        },
      ]
    : undefined;
}

/** "8h" is a time of day in a booking, and otherwise a length. */
function settleHours(token: Token, at: number, tokens: Token[]): Token {
  const { minutes, clock } = token;
  if (minutes === undefined || clock === undefined) {
    return token;
  }
  const before = tokens[at - 1];
  const isLabour = [1, 2].some(ahead => is(tokens[at + ahead], 'labour'));
  const isBooking = tokens.some(
    other =>
      is(other, 'move', 'book', 'new', 'create', 'change') ||
      (other.day && minutes > NOON) ||
      (other.day && !is(other, 'today', 'yesterday', 'twoDaysAgo')),
  );
  // Nobody reports eleven hours without a word of work.
  const isTooLong =
    minutes > WORKING_DAY &&
    !tokens.some(other => is(other, 'labour', 'put', 'add', 'jot', 'use', 'done', 'me', 'total'));
  const isClock =
    isTooLong ||
    (token.text.includes(':') && is(before, 'to')) ||
    (is(before, 'at', 'until') && !is(before, 'for')) ||
    (minutes >= EARLIEST_START && (isBooking || is(before, 'at')) && !isLabour);
  return { ...token, [isClock ? 'minutes' : 'clock']: undefined };
}

/** Lengths of time, times of day, and ranges of those. */
export function addTimes(tokens: Token[]): Token[] {
  const lengths = joinPieces(tokens, at => readPartOfHour(at) ?? readDuration(at));
  return [readClock, readHalfOfDay, readRange].reduce(joinPieces, lengths).map(settleHours);
}

/** `HH:mm` */
export const timeOf = (clock: number) =>
  [Math.floor(clock / HOUR) % 24, Math.round(clock % HOUR)]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
