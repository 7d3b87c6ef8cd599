import {
  blankQuote,
  checkedTotals,
  chosenRequestStatus,
  completeLines,
  hasExpired,
  LIMITS,
  QUOTE_STATUSES,
  Refusal,
  REQUEST_STATUSES,
  reviseQuote,
  settledRequestStatus,
  totalsOf,
} from '@vanclerk/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const NOW = '2026-10-08T12:00:00.000Z';
const line = (qty, unitPriceMinor): any => ({ description: 'Valve', qty, unitPriceMinor });
const DRAFT: any = { ...blankQuote({ defaultTaxRate: 0.1 }, '2026-10-08'), lines: [line(2, 5000)] };

/** What a rule gives, or null where it refuses. */
function unlessRefused(rule) {
  try {
    return rule();
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
    return null;
  }
}

describe('a quote', () => {
  test('moves only forward, may skip a step, and keeps its answer', () => {
    const allowed = {
      draft: ['draft', 'sent', 'accepted', 'declined'],
      sent: ['sent', 'accepted', 'declined'],
      accepted: ['accepted'],
      declined: ['declined'],
    };
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...QUOTE_STATUSES)), wishes => {
        let quote = DRAFT;
        let wasSent = false;
        for (const status of wishes) {
          const changes = unlessRefused(() => reviseQuote(quote, { status }, NOW));
          expect(changes !== null).toBe(allowed[quote.status].includes(status));
          quote = { ...quote, ...changes };
          wasSent ||= quote.status === 'sent';
          expect(quote.sentAt).toBe(wasSent ? NOW : null);
        }
      }),
    );
  });

  test('can be repriced until it is answered', () => {
    const reprice = status => () => reviseQuote({ ...DRAFT, status }, { taxRate: 0.2 }, NOW);
    expect(reprice('sent')().totalMinor).toBe(12000);
    expect(reprice('accepted')).toThrow('quotes.rules.answered');
    expect(reprice('declined')).toThrow('quotes.rules.answered');
  });

  test('goes out only with lines that all have a price, which may be zero', () => {
    const send = lines => () => reviseQuote(DRAFT, { lines, status: 'sent' }, NOW);
    expect(send([])).toThrow('lines.rules.none');
    expect(send([line(1, null)])).toThrow('lines.rules.unpriced');
    expect(send([line(1, 0)])().status).toBe('sent');
  });

  test('expires the day after its last, and only while it awaits an answer', () => {
    const sent = { ...DRAFT, status: 'sent' };
    expect(hasExpired(sent, '2026-11-07')).toBe(false);
    expect(hasExpired(sent, '2026-11-08')).toBe(true);
    expect(hasExpired({ ...DRAFT, status: 'accepted' }, '2026-11-08')).toBe(false);
  });
});

describe('lines', () => {
  test('are refused exactly when their discounts outweigh the rest', () => {
    const anyLine = fc
      .tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: -99_999, max: 99_999 }))
      .map(([thousandths, price]) => line(thousandths / 1000, price));
    fc.assert(
      fc.property(fc.array(anyLine), fc.nat(100), (lines, percent) => {
        const totals = totalsOf(lines, percent / 100);
        expect(unlessRefused(() => checkedTotals(lines, percent / 100))).toEqual(
          totals.subtotalMinor < 0 ? null : totals,
        );
      }),
    );
  });

  test('past the limit are refused, also where tax takes them there or they cancel out', () => {
    const most = LIMITS.amountMinor;
    expect(() => checkedTotals([line(1, most)], 0.01)).toThrow('amountTooLarge');
    expect(() => checkedTotals([line(9, most), line(9, -most)], 0)).toThrow('amountTooLarge');
  });

  test('each get a kind and an id of their own', () => {
    const given = [
      { ...line(1, 1), id: 'a', partId: 'p' },
      { ...line(1, 1), id: 'a' },
    ];
    expect(completeLines(given, () => 'b')).toMatchObject([
      { id: 'a', kind: 'part' },
      { id: 'b', kind: 'text', partId: null },
    ]);
  });
});

describe('a request', () => {
  const anyStatus = fc.constantFrom(...REQUEST_STATUSES);
  const anyOutcome = fc.record({ hasQuote: fc.boolean(), hasJob: fc.boolean() });

  test('never has a status that its quotes and job contradict, whatever is asked for', () => {
    fc.assert(
      fc.property(anyStatus, anyStatus, anyOutcome, (before, wanted, outcome) => {
        const settled = settledRequestStatus(before, outcome);
        const chosen = unlessRefused(() => chosenRequestStatus(wanted, outcome)) ?? settled;
        const open = outcome.hasQuote ? 'quoted' : 'new';
        for (const status of [settled, chosen]) {
          expect(outcome.hasJob ? ['converted'] : [open, 'closed']).toContain(status);
        }
      }),
    );
  });
});
