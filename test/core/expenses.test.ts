import {
  checkExpense,
  costOfShare,
  EXPENSE_DEFAULTS,
  jobsSharing,
  expenseTotalsOf,
  filterExpenses,
  fitTaxes,
  priceOfShare,
  shareOfJob,
  sharesOf,
  sumOf,
  totalsByRate,
  withoutJobShare,
} from '@vanclerk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const expense = (values): any => ({
  ...EXPENSE_DEFAULTS,
  date: '2026-10-15',
  amountMinor: 100,
  ...values,
});

const amount = fc.oneof(fc.integer({ min: 1, max: 9 }), fc.integer({ min: 1, max: 2e9 }));
const splitExpense = fc
  .record({
    parts: fc.array(amount, { minLength: 1, maxLength: 12 }),
    rest: fc.oneof(fc.constant(0), amount),
    taxPart: fc.double({ min: 0, max: 1, noNaN: true }),
  })
  .map(({ parts, rest, taxPart }) => {
    const amountMinor = sumOf(parts, part => part) + rest;
    const splits = parts.map((part, at) => ({
      jobId: `job ${at}`,
      amountMinor: part,
      billing: 'billable',
    }));
    return expense({
      amountMinor,
      taxMinor: Math.floor(amountMinor * taxPart),
      jobId: 'own',
      splits,
    });
  });

test('shares add up to the cent, and each has its part of the tax to within one', () => {
  fc.assert(
    fc.property(splitExpense, split => {
      checkExpense(split);
      const shares = sharesOf(split);
      expect(sumOf(shares, share => share.amountMinor)).toBe(split.amountMinor);
      expect(sumOf(shares, share => share.taxMinor)).toBe(split.taxMinor);
      for (const { amountMinor, taxMinor } of shares) {
        expect(
          Math.abs(taxMinor - (split.taxMinor * amountMinor) / split.amountMinor),
        ).toBeLessThanOrEqual(1);
        expect(taxMinor).toBeGreaterThanOrEqual(0);
        expect(taxMinor).toBeLessThanOrEqual(amountMinor);
      }
    }),
  );
});

test('a full return cancels its purchase on every job, in cost and in what is billed', () => {
  fc.assert(
    fc.property(splitExpense, fc.boolean(), fc.nat(1000), (bought, reclaimsTax, perMille) => {
      const both = [bought, { ...bought, isRefund: true }];
      const business = { reclaimsTax, defaultMarkup: perMille / 1000 };
      expect(expenseTotalsOf(both)).toMatchObject({ totalMinor: 0, taxMinor: 0, onJobsMinor: 0 });
      for (const jobId of jobsSharing(bought)) {
        expect(sumOf(both, one => costOfShare(shareOfJob(one, jobId), business))).toBe(0);
        expect(sumOf(both, one => priceOfShare(shareOfJob(one, jobId), one, business))).toBe(0);
      }
    }),
  );
});

test('taking one job off a split leaves the others their amounts', () => {
  const amountsOf = one =>
    sharesOf(one).flatMap(({ jobId, amountMinor }) =>
      jobId && jobId !== 'job 0' ? [[jobId, amountMinor]] : [],
    );
  fc.assert(
    fc.property(splitExpense, split => {
      const without = { ...split, ...withoutJobShare(split, 'job 0') };
      expect(shareOfJob(without, 'job 0')).toBeUndefined();
      expect(amountsOf(without)).toEqual(amountsOf(split));
    }),
  );
});

test.each([
  ['Ohio, on the gross', false, 10725, 725, 12870],
  ['Cologne, on the net', true, 11900, 1900, 12000],
])('a markup of 20%% in %s', (_place, reclaimsTax, amountMinor, taxMinor, price) => {
  const [share] = sharesOf(expense({ amountMinor, taxMinor }));
  expect(priceOfShare(share, { markup: null }, { reclaimsTax, defaultMarkup: 0.2 })).toBe(price);
  expect(priceOfShare(share, { markup: 0.2 }, { reclaimsTax, defaultMarkup: 0.5 })).toBe(price);
});

const FULL = { rate: 0.19, netMinor: 10000, taxMinor: 1900 };
const REDUCED = { rate: 0.07, netMinor: 2000, taxMinor: 140 };

test.each([
  ['stay while they agree', 14040, 2040, [FULL, REDUCED], [FULL, REDUCED]],
  ['take a corrected tax', 11900, 1900, [{ ...FULL, taxMinor: 1800 }], [FULL]],
  [
    'take it at the rate that was misread',
    14040,
    2040,
    [FULL, { ...REDUCED, taxMinor: 740 }],
    [FULL, REDUCED],
  ],
  [
    'follow a corrected total and tax',
    5950,
    950,
    [FULL],
    [{ rate: 0.19, netMinor: 5000, taxMinor: 950 }],
  ],
  ['go when no rate gives the tax', 14040, 1000, [FULL, REDUCED], []],
  ['go with the tax', 11900, null, [FULL], []],
])('the rates %s', (_name, amountMinor, taxMinor, taxes, fitted) => {
  expect(fitTaxes({ amountMinor, taxMinor, taxes })).toEqual(fitted);
});

test('net and tax by rate account for the whole expense', () => {
  const byRate = (values, usual = []) =>
    [...totalsByRate(expense(values), usual)].map(([rate, sums]) => ({ rate, ...sums }));
  const stacked = [
    { rate: 0.06, netMinor: 10000, taxMinor: 600 },
    { rate: 0.02, netMinor: 10000, taxMinor: 200 },
  ];

  expect(byRate({ amountMinor: 12400, taxMinor: 1900, taxes: [FULL] })).toEqual([
    FULL,
    { rate: null, netMinor: 500, taxMinor: 0 },
  ]);
  expect(byRate({ amountMinor: 11900, taxMinor: 1900 }, [0.19, 0.07])).toEqual([FULL]);
  expect(byRate({ amountMinor: 11900, taxMinor: 1900 }, [0.2])).toEqual([{ ...FULL, rate: null }]);
  expect(byRate({ amountMinor: 10800, taxMinor: 800, taxes: stacked })).toEqual([
    stacked[0],
    { ...stacked[1], netMinor: 0 },
  ]);
});

test('each filter finds its expenses', () => {
  const split = { jobId: 'b', amountMinor: 40, billing: 'billable' };
  const all = [
    { id: 'invoice', isPaid: false, paidBy: 'member', date: '2026-09-30' },
    { id: 'owed', paidBy: 'member', createdBy: 'marco', attachmentId: null },
    { id: 'repaid', paidBy: 'member', repaidAt: '2026-10-16T10:00:00.000Z', date: '2026-11-01' },
    { id: 'half billed', jobId: 'a', billing: 'billable', splits: [split], billedJobIds: ['a'] },
    { id: 'billed', jobId: 'b', billing: 'billable', billedJobIds: ['b'], date: '2026-10-31' },
  ].map(values => expense({ attachmentId: 'photo', ...values }));
  const found = filter => filterExpenses(all, filter).map(({ id }) => id);

  expect(found({ state: 'unpaid' })).toEqual(['invoice']);
  expect(found({ state: 'toRepay' })).toEqual(['owed']);
  expect(found({ state: 'notBilled' })).toEqual(['half billed']);
  expect(found({ state: 'noReceipt', memberId: 'marco' })).toEqual(['owed']);
  expect(found({ jobId: 'b' })).toEqual(['half billed', 'billed']);
  expect(found({ from: '2026-10-01', to: '2026-10-31' })).toEqual([
    'owed',
    'half billed',
    'billed',
  ]);
});
