import {
  createFormat,
  dateIn,
  fromWallClock,
  isCalendarDate,
  monthOf,
  toWallClock,
} from '@vanclerk/core';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';

const formatIn = (country, timeZone = 'UTC') =>
  createFormat({ language: 'en', country, currency: 'USD', timeZone });

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'the 1st is the 1st on a device in %s',
  zone => {
    vi.stubEnv('TZ', zone);
    onTestFinished(vi.unstubAllEnvs);

    expect(formatIn('US', zone).date('2027-03-01')).toBe('Mar 1, 2027');
    expect(monthOf('2027-03-01')).toBe('2027-03');
  },
);

test('an instant falls on the business’s day', () => {
  expect(dateIn('2027-01-08T01:30:00Z', 'America/New_York')).toBe('2027-01-07');
});

test('English is day-first outside the US', () => {
  const shown = ['US', 'GB', 'GR'].map(country => formatIn(country).date('2027-03-01', 'numeric'));
  expect(shown).toEqual(['03/01/2027', '01/03/2027', '01/03/2027']);
});

test('only days that exist are dates', () => {
  expect(
    ['2028-02-29', '2027-02-29', '2027-13-01', '0027-01-01', '2027-1-1'].filter(isCalendarDate),
  ).toEqual(['2028-02-29']);
});

test('a time that a clock change skips moves forward, and one that it repeats is the first', () => {
  expect(fromWallClock({ date: '2027-03-28', time: '02:30' }, 'Europe/Paris')).toBe(
    '2027-03-28T01:30:00.000Z',
  );
  expect(fromWallClock({ date: '2027-10-31', time: '02:30' }, 'Europe/Paris')).toBe(
    '2027-10-31T00:30:00.000Z',
  );
});

test('the wall clock of any instant leads back to the same wall clock', () => {
  const zones = fc.constantFrom(
    'Europe/Paris',
    'America/Santiago',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
  );
  fc.assert(
    fc.property(fc.integer({ min: 1.6e12, max: 2e12 }), zones, (moment, zone) => {
      const wall = toWallClock(moment, zone);
      expect(toWallClock(fromWallClock(wall, zone), zone)).toEqual(wall);
    }),
  );
});
