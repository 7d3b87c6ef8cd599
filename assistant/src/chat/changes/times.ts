import {
  addDays,
  fromWallClock,
  invalid,
  isBooked,
  shift,
  toWallClock,
  visitFrom,
  weekdayOf,
  type TimeWindow,
} from '@vanclerk/core';
import { askFor } from '../question';
import type { Span } from '../scan/span';
import { clockOf, inWorkingHours, timeOf } from '../scan/times';
import { countOf, is, isGlue, isNumber, isUnknown, isWhen, type Token } from '../scan/token';
import type { Talk } from '../talk';
import type { Known } from '../world/records';

type Timed = Pick<Known['jobs'], 'start' | 'end' | 'plannedMinutes'>;

const LONGEST_SHIFT_DAYS = 999;

export function refuseImpossibleTime(span: Span): void {
  const impossible = span.only(
    token => Boolean(token.isImpossible) || Number(token.minutes) > LONGEST_SHIFT_DAYS * 1440,
  );
  if (!impossible.isEmpty) {
    throw invalid('start', { key: 'replies.impossibleTime', values: { text: impossible.text } });
  }
}

/** "Every Monday", "every 2 weeks", "weekly". A "weekly check" is only a title. */
export function saysItRepeats(token: Token, span: Span): boolean {
  const next = span.next(token, other => isNumber(other) || other.ordinal !== undefined);
  return is(token, 'every')
    ? next?.weekday !== undefined || is(next, 'day', 'week', 'month', 'year', 'morning')
    : is(token, 'repeats') &&
        (token.day ? !is(next, 'job') : !next || isGlue(next) || isWhen(next));
}

/** "an hour later", "back two days", "30 minutes longer" */
export function shiftIn(span: Span): { minutes: number; days: number } | undefined {
  if (
    !span.has('later', 'earlier', 'longer', 'move') ||
    span.some(token => token.clock ?? token.weekday) ||
    span.has('labour', 'add')
  ) {
    return undefined;
  }
  const sign = span.has('earlier') ? -1 : 1;
  const unit = span.find('day', 'week');
  const count = (unit && countOf(span.previous(unit))) ?? 0;
  const days = count > LONGEST_SHIFT_DAYS ? 0 : count * (is(unit, 'week') ? 7 : 1);
  const minutes =
    span.tokens.find(token => token.minutes && !is(span.previous(token), 'in'))?.minutes ?? 0;
  return days || minutes ? { minutes: sign * minutes, days: sign * days } : undefined;
}

/** The days and times that say which job it is, or what it changes from: "from Wednesday to Friday". */
export function formerTimes(span: Span): Token[] {
  const whens = span.tokens.filter(isWhen);
  const before = (token: Token) => span.previous(token, ['the', 'on', 'next']);
  const replaced = whens.filter(token => is(before(token), 'swap'));
  return whens.filter(token => {
    const later = whens.filter(other => other.from > token.from && !replaced.includes(other));
    const isOutdone = later.some(
      other =>
        Boolean(other.day) === Boolean(token.day) &&
        !other.period &&
        !is(before(other), 'until', 'ends'),
    );
    const isOwner = token.day && (is(before(token), 'of', 'from') || span.next(token)?.key === 's');
    return replaced.includes(token) || isOutdone || isOwner || is(span.next(token), 'job');
  });
}

function wishIn(span: Span) {
  refuseImpossibleTime(span);
  const isEnd = (token: Token) =>
    is(span.previous(token, ['at', 'to', 'the']), 'until', 'ends') ||
    (span.has('longer', 'ends') &&
      span.tokens.filter(other => other.clock).length === 1 &&
      !token.untilClock);
  const clocks = span.tokens.filter(token => token.clock !== undefined);
  const start = clocks.find(token => !isEnd(token));
  const bare = clocks[0]
    ? undefined
    : clockOf(
        span.numbers.find(
          number => span.tokens.length === 1 || is(span.previous(number), 'to', 'for'),
        ),
      );
  return {
    date: span.day?.ahead,
    clock: start?.clock ?? (bare === undefined ? undefined : inWorkingHours(bare)),
    untilClock: start?.untilClock ?? clocks.find(isEnd)?.clock,
    minutes: span.tokens.find(token => token.minutes)?.minutes,
  };
}

type Wish = ReturnType<typeof wishIn>;

const ifAny = (wish: Wish) => ((wish.date ?? wish.clock ?? wish.untilClock) ? wish : undefined);

function shifted({ business: { timeZone } }: Talk, span: Span, job: Timed): TimeWindow | undefined {
  const by = shiftIn(span);
  if (!by || !isBooked(job)) {
    return undefined;
  }
  const move = (instant: string) => {
    const { date, time } = toWallClock(instant, timeZone);
    return shift(
      fromWallClock({ date: addDays(date, by.days), time }, timeZone),
      by.minutes,
      'minute',
    );
  };
  return span.has('longer', 'ends')
    ? { start: job.start, end: move(job.end) }
    : visitFrom(move(job.start), job);
}

/** When a job is to be. What isn't said stays as it is booked, or is asked for. */
export function visitIn(talk: Talk, span: Span, job: Timed): TimeWindow {
  const { timeZone } = talk.business;
  const said = wishIn(span);
  const moved = shifted(talk, span, job);
  if (moved) {
    return moved;
  }
  const booked = job.start ? toWallClock(job.start, timeZone) : undefined;
  const week = span.tokens.find(token => token.period && is(token, 'week'))?.period;
  if (week && booked && span.has('sameTime')) {
    said.date ??= addDays(week.from, weekdayOf(booked.date));
  }
  const wish = ifAny(said) ?? askFor(talk, 'when', span, answer => ifAny(wishIn(answer)));
  // A word that isn't understood, just before the time, is likely to be the day.
  const mayNameDay = span.some(token => token.clock && isUnknown(span.previous(token, isGlue)));
  const date =
    wish.date ??
    (mayNameDay ? undefined : booked?.date) ??
    askFor(talk, 'day', span, answer => wishIn(answer).date);
  const keepsTime = booked && !span.has(booked.time < '12:00' ? 'afternoon' : 'morning');
  const {
    clock,
    untilClock,
    minutes = said.minutes,
  } = wish.clock !== undefined || keepsTime
    ? wish
    : askFor(talk, 'time', span, answer => (wishIn(answer).clock ? wishIn(answer) : undefined));
  const at = (time: string) => fromWallClock({ date, time }, timeZone);
  const start = at(clock === undefined ? (booked?.time ?? '') : timeOf(clock));
  if (untilClock !== undefined) {
    return { start, end: at(timeOf(untilClock)) };
  }
  return minutes ? { start, end: shift(start, minutes, 'minute') } : visitFrom(start, job);
}
