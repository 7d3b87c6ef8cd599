import { balanceOf, isBooked, minutesBetween, toMajor, toWallClock } from '@vanclerk/core';
import type { Change, ChangeKind } from '../changes/change';
import type { Talk } from '../talk';
import { keysOf } from '../words/spelling';

const TEXTS = ['text', 'title', 'description', 'name', 'vendor', 'address', 'sku'];
const CONTACTS = ['phone', 'email', 'barcode'];
const INSTANTS = ['start', 'end', 'receivedAt'];
const DATES = ['date', 'preferredDate'];

/** A kind of change, or a field that one writes. */
export type Trait =
  | ChangeKind
  | 'start'
  | 'assigneeIds'
  | 'partId'
  | 'unitPriceMinor'
  | 'taxRate'
  | 'phone'
  | 'email';

type Field = [name: string, value: unknown];

/** Every plain value, however deep, with the name of its field. */
function fieldsOf(value: unknown, name = ''): Field[] {
  if (Array.isArray(value)) {
    return value.flatMap(item => fieldsOf(item, name));
  }
  return value && typeof value === 'object'
    ? Object.entries(value).flatMap(([inner, item]) => fieldsOf(item, inner))
    : [[name, value]];
}

const textsOf = (fields: Field[], names: string[]) =>
  fields.flatMap(([name, value]) =>
    names.includes(name) && typeof value === 'string' ? value : [],
  );

/** The records that a change is about, as they are now. */
function recordsOf({ world }: Talk, change: Change): unknown[] {
  const { values, ...records } = { values: {}, ...change };
  const idsIn = (name: string) => textsOf(fieldsOf(change), [name]);
  return [
    records,
    idsIn('jobId').map(id => world.jobs.get(id)),
    idsIn('partId').map(id => world.parts.get(id)),
    idsIn('siteId').map(id => world.sites.get(id)),
  ];
}

/** Figures that a message may give in place of a value: a step up, a line's total, a length of time. */
function derivedFrom(change: Change): Field[] {
  switch (change.kind) {
    case 'part':
      return fieldsOf(change.values).flatMap(([name, value]): Field[] => {
        const was = Number(new Map(fieldsOf(change.record)).get(name));
        return [[name, Number(value) - was]];
      });
    case 'payment':
      return [['balanceMinor', balanceOf(change.invoice)]];
    case 'line':
      return change.values.kind === 'labour' ? [['minutes', (change.values.qty ?? 0) * 60]] : [];
    case 'newQuote':
      return change.values.lines.flatMap(({ qty, unitPriceMinor }): Field[] => [
        ['minutes', qty * 60],
        ['totalMinor', qty * (unitPriceMinor ?? 0)],
      ]);
    case 'job':
    case 'newJob': {
      const { start, end } = change.values;
      const was = change.kind === 'job' && isBooked(change.record) ? change.record : undefined;
      const gaps = [
        [start, end],
        [was?.start, start],
        [was?.end, end],
      ];
      return gaps.flatMap(([from, to]): Field[] =>
        from && to ? [['minutes', minutesBetween(from, to)]] : [],
      );
    }
    default:
      return [];
  }
}

/** All that some changes and their records hold, in the terms in which a message would say it. */
export function factsOf(talk: Talk, changes: readonly Change[]) {
  const { currency, timeZone } = talk.business;
  const written = fieldsOf(changes.map(change => ('values' in change ? change.values : {})));
  const fields = [
    ...written,
    ...fieldsOf(changes.map(change => recordsOf(talk, change))),
    ...changes.flatMap(derivedFrom),
  ];
  const figures = fields.flatMap(([name, value]) =>
    typeof value === 'number'
      ? { name, value: Math.abs(name.endsWith('Minor') ? toMajor(value, currency) : value) }
      : [],
  );
  const traits = new Set([...changes.map(({ kind }) => kind), ...written.map(([name]) => name)]);
  const moments = textsOf(fields, INSTANTS).map(instant => toWallClock(instant, timeZone));
  return {
    has: (...wanted: Trait[]) => wanted.some(trait => traits.has(trait)),
    /** One job is both cancelled and given a time or a team. */
    isContradictory: changes.some(
      change =>
        change.kind === 'job' &&
        change.values.status === 'cancelled' &&
        Boolean(change.values.start ?? change.values.assigneeIds?.[0]),
    ),
    statuses: textsOf(written, ['status']),
    methods: textsOf(written, ['method']),
    ids: fields.flatMap(([name, value]) => (/^id$|Ids?$/.test(name) && value ? String(value) : [])),
    words: new Set(textsOf(fields, [...TEXTS, ...CONTACTS]).flatMap(keysOf)),
    numbers: figures.flatMap(({ name, value }) => (name === 'minutes' ? [] : value)),
    minutes: figures.flatMap(({ name, value }) => (name === 'minutes' ? Math.round(value) : [])),
    dates: [...textsOf(fields, DATES), ...moments.map(({ date }) => date)],
    times: moments.map(({ time }) => time),
  };
}

export type Facts = ReturnType<typeof factsOf>;
