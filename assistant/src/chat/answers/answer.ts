import type { ChatLink, DateRange, LinkedEntity } from '@vanclerk/core';
import { linkTo } from '../captions';
import { discuss } from '../find/pick';
import type { Span } from '../scan/span';
import { is, type Day } from '../scan/token';
import type { Talk } from '../talk';
import type { Known, WorldCollection } from '../world/records';

const MOST_LINKS = 12;

export interface Answer {
  text: string;
  links?: ChatLink[];
}

/** Gives nothing if the question isn't about its topic. */
export type Topic = (
  talk: Talk,
  question: Span,
) => Answer | undefined | Promise<Answer | undefined>;

export function listing<Name extends WorldCollection & LinkedEntity>(
  talk: Talk,
  name: Name,
  records: readonly Known[Name][],
  text: string,
): Answer {
  const [only, another] = records;
  if (only && !another) {
    discuss(talk, name, only);
  }
  const more =
    records.length > MOST_LINKS ? ` ${talk.t('replies.firstFew', { count: MOST_LINKS })}` : '';
  return {
    text: text + more,
    links: records.slice(0, MOST_LINKS).map(record => linkTo(talk, name, record)),
  };
}

export function periodIn(question: Span, side: keyof Day): Required<DateRange> | undefined {
  const periods = question.tokens.flatMap(
    ({ day, period }) => period ?? (day ? { from: day[side], to: day[side] } : []),
  );
  const dates = periods.flatMap(({ from, to }) => [from, to]).sort();
  const start = question.tokens.find(token => token.day && is(question.previous(token), 'from'));
  const [from, to] = [start?.day?.[side] ?? dates[0], dates.at(-1)];
  return from && to ? { from, to } : undefined;
}

export const periodLabel = ({ format }: Talk, { from, to }: Required<DateRange>) =>
  from === to ? format.date(from, 'long') : `${format.date(from, 'short')} – ${format.date(to)}`;
