import {
  addQuantities,
  canMoveJob,
  changeOfJob,
  countAgainstQuote,
  createFormat,
  dayWindow,
  findOverlaps,
  isUnfinishedBefore,
  JOB_DEFAULTS,
  JOB_STATUSES,
  jobFromSources,
  jobsOnDay,
  lacksTeam,
  minutesBetween,
  nextJobStatus,
  overlapsWith,
  quoteToConvert,
  Refusal,
  ROLES,
  shift,
  suggestedStart,
  visitFrom,
} from '@vanclerk/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const OHIO = 'America/New_York';
const now = '2027-01-08T15:00:00.000Z';
const hour = hours => shift(now, hours, 'hour');
const booked = (values = {}): any => ({
  ...JOB_DEFAULTS,
  id: 'a',
  status: 'scheduled',
  start: hour(0),
  end: hour(2),
  ...values,
});
const changed = (job, patch, role: any = 'admin') => ({
  ...job,
  ...changeOfJob(job, patch, { role, now }),
});

describe('status', () => {
  const anyPatch = fc
    .tuple(
      fc.constantFrom({}, ...JOB_STATUSES.map(status => ({ status }))),
      fc.constantFrom(
        {},
        {},
        { start: null, end: null },
        { start: hour(1), end: hour(3) },
        { start: hour(4) },
        { end: null },
      ),
    )
    .map(([status, times]) => ({ ...status, ...times }));

  test('no series of changes by any roles breaks the rules', () => {
    const rank = job => Math.max(1, JOB_STATUSES.indexOf(job.status));
    fc.assert(
      fc.property(
        fc.boolean(),
        fc.array(fc.tuple(anyPatch, fc.constantFrom(...ROLES)), { maxLength: 20 }),
        (isInvoiced, steps) => {
          let job: any = { ...JOB_DEFAULTS, isInvoiced };
          for (const [patch, role] of steps) {
            const before = job;
            try {
              job = changed(before, patch, role);
            } catch (error) {
              expect(error).toBeInstanceOf(Refusal);
            }
            if (rank(job) < rank(before)) {
              expect([before.status, role]).toEqual(['completed', 'admin']);
            }
            if (job.status === 'cancelled' && before.status !== 'cancelled') {
              expect([isInvoiced, role === 'technician']).toEqual([false, false]);
            }
            expect(job.start === null ? job.end === null : job.end > job.start).toBe(true);
            expect(job.status).not.toBe(job.start ? 'unscheduled' : 'scheduled');
            expect(job.completedAt).toBe(job.status === 'completed' ? now : null);
          }
        },
      ),
      { numRuns: 500 },
    );
  });

  test('every role may skip forward, and take the next step', () => {
    const step = fc.integer({ min: 0, max: 4 });
    fc.assert(
      fc.property(step, step, fc.constantFrom(...ROLES), (from, to, role) => {
        fc.pre(from < to);
        const job = { status: JOB_STATUSES[from] };
        expect(canMoveJob(job, JOB_STATUSES[to], role)).toBe(true);
        expect(canMoveJob(job, nextJobStatus(job), role)).toBe(true);
      }),
    );
  });

  test('completing twice keeps the first time', () => {
    const done = booked({ status: 'completed', completedAt: hour(-1) });
    expect(changed(done, { status: 'completed' }, 'technician')).toEqual(done);
  });

  test('a job that needs another visit keeps its status and its length', () => {
    const waiting = changed(booked({ status: 'in_progress', end: hour(3) }), {
      start: null,
      end: null,
    });
    expect(waiting.status).toBe('in_progress');
    expect(visitFrom(hour(24), waiting)).toEqual({ start: hour(24), end: hour(27) });
  });

  test('only taking its times away makes a scheduled job unscheduled', () => {
    expect(() => changed(booked(), { status: 'unscheduled' })).toThrow('forwardOnly');
    expect(changed(booked(), { status: 'unscheduled', start: null, end: null }).status).toBe(
      'unscheduled',
    );
  });
});

describe('the business’s day', () => {
  test('a job at 01:30 UTC on 8 January is on 7 January in Ohio', () => {
    const job = booked({ start: '2027-01-08T01:30:00.000Z', end: '2027-01-08T02:30:00.000Z' });
    expect(jobsOnDay([job], '2027-01-07', OHIO)).toEqual([job]);
    expect(jobsOnDay([job], '2027-01-08', OHIO)).toEqual([]);
    expect(jobsOnDay([job], '2027-01-08', 'Pacific/Auckland')).toEqual([job]);
    expect(isUnfinishedBefore('2027-01-07', OHIO)(job)).toBe(false);
    expect(isUnfinishedBefore('2027-01-08', OHIO)(job)).toBe(true);
  });

  test('a day has the jobs that reach into it, in time order, without cancelled ones', () => {
    const midnight = dayWindow('2027-01-08', OHIO).start;
    const jobs = [
      booked({ id: 'morning' }),
      booked({ id: 'overnight', start: hour(-14), end: hour(-9) }),
      booked({ id: 'until midnight', start: hour(-14), end: midnight }),
      booked({ id: 'cancelled', status: 'cancelled' }),
    ];
    expect(jobsOnDay(jobs, '2027-01-08', OHIO).map(job => job.id)).toEqual([
      'overnight',
      'morning',
    ]);
  });

  test('a clock change makes a day of 23 hours', () => {
    const { start, end } = dayWindow('2027-03-14', OHIO);
    expect(minutesBetween(start, end)).toBe(23 * 60);
  });

  test.each([
    ['2027-01-08T10:20:00Z', null, '2027-01-08T11:00'],
    ['2027-01-08T05:00:00Z', null, '2027-01-08T08:00'],
    ['2027-01-08T19:00:00Z', null, '2027-01-09T08:00'],
    ['2027-01-08T23:30:00Z', null, '2027-01-09T08:00'],
    ['2027-01-08T10:20:00Z', '2027-01-12', '2027-01-12T08:00'],
    ['2027-01-08T10:20:00Z', '2027-01-02', '2027-01-08T11:00'],
  ])('at %s a job wanted on %s is offered %s', (moment, preferredDate, start) => {
    expect(suggestedStart({ preferredDate }, moment, 'UTC')).toContain(start);
  });

  test('a range names the half of the day once', () => {
    const range = (language, country, hours) =>
      createFormat({ language, country, currency: 'USD', timeZone: OHIO })
        .timeRange(now, hour(hours))
        .replace(/\s/g, ' ');
    expect(range('en', 'US', 1)).toBe('10:00–11:00 AM');
    expect(range('en', 'US', 3)).toBe('10:00 AM–1:00 PM');
    expect(range('de', 'DE', 3)).toBe('10:00–13:00');
  });
});

describe('overlaps', () => {
  test('need a shared member, shared time, and two open jobs', () => {
    const job = booked({ assigneeIds: ['tess'] });
    const other = values => [booked({ id: 'b', assigneeIds: ['sam', 'tess'], ...values })];
    expect(overlapsWith(job, other({ start: hour(1), end: hour(5) }))).toMatchObject([
      { memberId: 'tess', start: hour(1), end: hour(2) },
    ]);
    expect(overlapsWith(job, other({ start: hour(2), end: hour(3) }))).toEqual([]);
    expect(overlapsWith(job, other({ assigneeIds: ['sam'] }))).toEqual([]);
    expect(overlapsWith(job, other({ status: 'cancelled' }))).toEqual([]);
    expect(overlapsWith(job, [job])).toEqual([]);
  });

  test('the whole board has the same ones as its jobs have one by one', () => {
    const anyJob = fc.record({
      from: fc.nat(20),
      hours: fc.integer({ min: 1, max: 8 }),
      assigneeIds: fc.subarray(['tess', 'sam', 'marco']),
      status: fc.constantFrom(...JOB_STATUSES),
    });
    fc.assert(
      fc.property(fc.array(anyJob), plans => {
        const jobs = plans.map((plan, id) =>
          booked({
            ...plan,
            id: `${id}`,
            start: hour(plan.from),
            end: hour(plan.from + plan.hours),
          }),
        );
        const oneByOne = jobs.flatMap(job =>
          overlapsWith(job, jobs).map(({ memberId, other }) => `${memberId} ${job.id} ${other.id}`),
        );
        const atOnce = findOverlaps(jobs).flatMap(({ memberId, jobs: [a, b] }) => [
          `${memberId} ${a.id} ${b.id}`,
          `${memberId} ${b.id} ${a.id}`,
        ]);
        expect(atOnce.sort()).toEqual(oneByOne.sort());
      }),
    );
  });
});

test('a completed job keeps its time', () => {
  expect(() => changed(booked({ status: 'completed' }), { start: null, end: null })).toThrow(
    'jobs.rules.keepsTime',
  );
});

test('a booked, open job lacks a team when nobody on it is still a member', () => {
  const jobs = [
    { assigneeIds: [] },
    { assigneeIds: ['gone'] },
    { assigneeIds: ['gone', 'tess'] },
    { status: 'completed' },
    { start: null, end: null },
  ];
  expect(jobs.filter(job => lacksTeam(booked(job), id => id === 'tess'))).toEqual(jobs.slice(0, 2));
});

describe('a job from a quote', () => {
  test.each([
    [['sent', 'accepted'], 'accepted'],
    [['draft', 'sent', 'declined'], 'sent'],
    [['sent', 'sent'], undefined],
    [['draft'], undefined],
  ])('of a request’s quotes %j it takes: %s', (statuses, taken) => {
    expect(quoteToConvert(statuses.map((status): any => ({ status })))?.status).toBe(taken);
  });

  test.each([
    [[2, 1.5], 210],
    [[0.1], 15],
    [[40], 600],
    [[], null],
  ])('%j hours of labour plan %s minutes', (hours, minutes) => {
    const lines = [
      { kind: 'text', description: 'Heater', qty: 2 },
      ...hours.map(qty => ({ kind: 'labour', qty })),
    ];
    expect(jobFromSources(undefined, { lines } as any).plannedMinutes).toBe(minutes);
  });

  test('one that no longer fits into today is offered tomorrow morning', () => {
    const startFor = plannedMinutes =>
      suggestedStart({ preferredDate: null, plannedMinutes }, now, OHIO);
    expect([420, 480].map(startFor)).toEqual([hour(1), hour(22)]);
  });
});

describe('used lines against the quote', () => {
  const pipe = (qty, billing = 'auto') => ({
    kind: 'part',
    partId: 'pipe',
    description: 'Pipe',
    qty,
    billing,
  });
  const labour = (qty, billing = 'auto') => ({
    kind: 'labour',
    partId: null,
    description: 'Labour',
    qty,
    billing,
  });
  const text = (description, qty = 1) => ({
    kind: 'text',
    partId: null,
    description,
    qty,
    billing: 'auto',
  });
  const count = (used, quoted) =>
    countAgainstQuote(
      used.map((line, id) => ({ ...line, id, createdAt: hour(id) })),
      quoted,
    ).map(({ quotedQty, includedQty, extraQty }) => [quotedQty, includedQty, extraQty]);

  test('what exceeds the quote’s parts or hours is extra', () => {
    expect(
      count([pipe(2), labour(3), pipe(2), labour(2.5)], [pipe(1), pipe(2), labour(3.5)]),
    ).toEqual([
      [2, 0, 0],
      [3, 0, 0],
      [1, 0, 1],
      [0.5, 0, 2],
    ]);
  });

  test('the office can include a line, or charge all of it', () => {
    expect(count([labour(2, 'extra'), labour(5, 'included')], [labour(3)])).toEqual([
      [0, 0, 2],
      [3, 2, 0],
    ]);
  });

  test.each([
    ['the same words', text('water  heater 50 gal', 2), text('Water heater, 50 gal'), [1, 0, 1]],
    ['a part that was quoted in words', pipe(1), text('pipe'), [1, 0, 0]],
    ['words for a quoted part', text('pipe'), pipe(1), [1, 0, 0]],
    ['other words', text('Valve'), text('Heater'), [0, 0, 1]],
    ['another part of that name', { ...pipe(1), partId: 'other' }, pipe(1), [0, 0, 1]],
    [
      'a second discount',
      text('Discount'),
      { ...text('Discount'), unitPriceMinor: -500 },
      [0, 0, 1],
    ],
  ])('free text: %s', (_name, used, quoted, shares) => {
    expect(count([used], [quoted])).toEqual([shares]);
  });

  test('every line is counted whole, and the quote is never overdrawn', () => {
    const qty = fc.integer({ min: 1, max: 9000 }).map(thousandths => thousandths / 1000);
    fc.assert(
      fc.property(
        fc.array(fc.tuple(qty, fc.constantFrom('auto', 'included', 'extra'))),
        qty,
        (used, quoted) => {
          const counted = count(
            used.map(line => pipe(...line)),
            [pipe(quoted)],
          );
          expect(counted.map(shares => addQuantities(...shares))).toEqual(
            used.map(([amount]) => amount),
          );
          expect(addQuantities(...counted.map(([onQuote]) => onQuote))).toBeLessThanOrEqual(quoted);
        },
      ),
    );
  });
});
