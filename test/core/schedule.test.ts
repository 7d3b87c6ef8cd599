import { layOutDay } from '@vanclerk/app/src/features/schedule/layout/day';
import { layOutWeek } from '@vanclerk/app/src/features/schedule/layout/week';
import { firstFreeStart, fromWallClock, teamAfterMove } from '@vanclerk/core';
import { expect, onTestFinished, test, vi } from 'vitest';

const ZONE = 'Europe/Paris';
/** An hour is 100 wide. */
const SIZES = { viewWidth: 1200, blockHeight: 44, minRowHeight: 0, rowHead: 0 };

const at = moment =>
  fromWallClock({ date: `2027-${moment.slice(0, 5)}`, time: moment.slice(6) }, ZONE);
const job = (id, start, end): any => ({
  id,
  start: at(start),
  end: at(end),
  status: 'scheduled',
  assigneeIds: [],
});
const board = (layOut, date, ...jobs) =>
  layOut([{ memberId: 'tess', jobs }], `2027-${date}`, ZONE, SIZES);

test('a day on which the clocks change has 23 or 25 hours, and its jobs their true place', () => {
  const spring = board(layOutDay, '03-28', job('a', '03-28 08:00', '03-28 10:00'));
  const autumn = board(layOutDay, '10-31', job('a', '10-31 01:00', '10-31 04:00'));

  expect([spring.columns.length, autumn.columns.length]).toEqual([23, 25]);
  expect(spring.rows[0].blocks).toMatchObject([{ left: 700, width: 198 }]);
  expect(spring.columns[7].key).toBe(at('03-28 08:00'));
  expect(autumn.rows[0].blocks).toMatchObject([{ left: 100, width: 398 }]);
});

test('a job over midnight is cut at the day’s edge, and keeps its time when only its row changes', () => {
  const night = job('a', '03-09 22:00', '03-10 03:00');
  const morning = board(layOutDay, '03-10', night);
  const [row] = morning.rows;

  expect(board(layOutDay, '03-09', night).rows[0].blocks).toMatchObject([
    { left: 2200, width: 198 },
  ]);
  expect(row.blocks).toMatchObject([{ left: 0, width: 298 }]);
  expect(morning.slotFor(night, row, { x: 50, left: 0 }, row.blocks[0]).start).toBe(night.start);
});

test('overlapping jobs get lanes of their own, and one that follows shares a lane', () => {
  const jobs = [
    job('a', '03-09 08:00', '03-09 10:00'),
    job('b', '03-09 09:00', '03-09 11:00'),
    job('c', '03-09 10:00', '03-09 12:00'),
  ];

  expect(board(layOutDay, '03-09', ...jobs).rows[0].blocks.map(({ top }) => top)).toEqual([
    0, 50, 0,
  ]);
});

test('a job of several days shows on each, and keeps its time of day when moved past a clock change', () => {
  const long = job('a', '03-23 08:00', '03-25 12:00');
  const week = board(layOutWeek, '03-24', long);
  const [row] = week.rows;
  const droppedOnSunday = block => week.slotFor(long, row, { x: 1199, left: 0 }, block).start;

  expect(row.blocks.map(({ date }) => date)).toEqual(['2027-03-23', '2027-03-24', '2027-03-25']);
  expect(row.blocks.map(droppedOnSunday)).toEqual([
    at('03-28 08:00'),
    at('03-27 08:00'),
    at('03-26 08:00'),
  ]);
});

test('a job from the tray takes the first gap that is long enough', () => {
  vi.setSystemTime(at('03-01 10:00'));
  onTestFinished(() => void vi.useRealTimers());
  const week = board(
    layOutWeek,
    '03-08',
    job('a', '03-08 09:00', '03-08 11:00'),
    job('b', '03-08 14:00', '03-08 15:00'),
  );
  const startFor = plannedMinutes =>
    week.slotFor({ start: null, end: null, plannedMinutes }, week.rows[0], { x: 10, left: 10 })
      .start;

  expect([60, 120, 240].map(startFor)).toEqual([
    at('03-08 08:00'),
    at('03-08 11:00'),
    at('03-08 15:00'),
  ]);
});

test.each([
  ['03-08 06:30', '03-08 08:00'],
  ['03-08 10:00', '03-08 11:00'],
  ['03-08 12:20', '03-08 15:00'],
  ['03-08 19:10', '03-08 20:00'],
  ['03-09 10:00', '03-08 08:00'],
])('at %s, a job dropped on March 8 starts at %s', (now, start) => {
  const waiting = { start: null, end: null, plannedMinutes: null };
  const booked = [job('a', '03-08 14:00', '03-08 15:00')];
  expect(firstFreeStart(waiting, '2027-03-08', booked, at(now), ZONE)).toBe(at(start));
});

test.each([
  ['marco', 'tess', ['tess', 'jonah']],
  ['marco', 'jonah', ['jonah']],
  ['marco', null, ['jonah']],
  [null, 'jonah', ['marco', 'jonah']],
  [null, 'tess', ['tess']],
])('Marco’s and Jonah’s job, moved from %s to %s, is for %j', (from, to, team) => {
  expect(teamAfterMove(['marco', 'jonah'], from, to)).toEqual(team);
});
