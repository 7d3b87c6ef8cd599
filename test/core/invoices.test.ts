import { randomUUID as newId } from 'node:crypto';
import {
  addQuantities,
  amountToBill,
  balanceOf,
  billedLines,
  checkPayment,
  checkRefund,
  checkReversal,
  datesOnIssue,
  draftInvoice,
  draftInvoiceOf,
  EXPENSE_DEFAULTS,
  JOB_DEFAULTS,
  marginOf,
  owedByAge,
  partsOnReceipt,
  receivedOf,
  Refusal,
  reviseInvoice,
  settlementOf,
  unbilledLines,
  withLinesAdded,
} from '@vanclerk/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const today = '2026-10-15';
const BUSINESS = {
  locale: 'en',
  country: 'US',
  currency: 'USD',
  timeZone: 'America/New_York',
  reclaimsTax: false,
  defaultMarkup: 0.2,
  defaultTaxRate: 0.08,
  paymentTermsDays: 14,
};

let made = 0;
const item = (name, qty, unitPriceMinor = 1000, more = {}) => ({
  id: newId(),
  kind: name === 'labour' ? name : 'part',
  partId: name === 'labour' ? null : name,
  description: name,
  qty,
  unitPriceMinor,
  unitCostMinor: null,
  billing: 'auto',
  createdAt: String(1e9 + made++),
  ...more,
});
const receipt = (more = {}) => ({
  ...EXPENSE_DEFAULTS,
  id: newId(),
  createdAt: String(1e9 + made++),
  vendor: 'Harlow',
  date: today,
  category: 'materials',
  amountMinor: 10530,
  taxMinor: 780,
  jobId: 'job',
  billing: 'billable',
  ...more,
});
const booksWith = (given = {}): any => ({
  business: BUSINESS,
  client: { language: null },
  job: { ...JOB_DEFAULTS, id: 'job', status: 'completed' },
  used: [],
  expenses: [],
  invoices: [],
  ...given,
});

function bill(books, input = {}, status = 'sent') {
  const invoice = {
    ...draftInvoice({ jobId: 'job', ...input }, books, { today, newId }),
    id: newId(),
    status,
  };
  books.invoices.push(invoice);
  return invoice;
}

const wording = lines => lines.map(({ qty, description }) => `${qty} ${description}`);

function unlessRefused(act) {
  try {
    act();
  } catch (error) {
    expect(error).toBeInstanceOf(Refusal);
  }
}

describe('what a job bills', () => {
  const heaterJob = () =>
    booksWith({
      quote: { taxRate: 0.08, lines: [item('heater', 1, 115000), item('labour', 3.5, 12000)] },
      used: [
        item('heater', 1, 115000, { unitCostMinor: 78000 }),
        item('pipe', 2, 2400, { unitCostMinor: 1550 }),
        item('tape', 1, 300, { billing: 'included' }),
        item('labour', 5.5, 12000),
      ],
      expenses: [
        receipt(),
        receipt({ billing: 'cost', amountMinor: 2000 }),
        receipt({ billing: 'in_parts' }),
      ],
    });

  test('the quote, then extras, then billable expenses', () => {
    const { lines, subtotalMinor } = bill(heaterJob());
    expect(wording(lines)).toEqual([
      '1 heater',
      '3.5 labour',
      '2 pipe',
      '2 labour',
      '1 Materials, Oct 15',
    ]);
    expect(subtotalMinor).toBe(115000 + 42000 + 4800 + 24000 + 12636);
  });

  test('free text that was quoted and then used is billed once, and its cost is missed', () => {
    const heater = price => item('Water heater', 1, price, { kind: 'text', partId: null });
    const books = booksWith({
      quote: { taxRate: 0, lines: [heater(115000)] },
      used: [heater(null)],
    });
    expect(wording(bill(books).lines)).toEqual(['1 Water heater']);
    expect(amountToBill(books)).toBeNull();
    expect(marginOf(books).partsWithoutCost).toBe(1);
  });

  test('its margin is the same before and after invoicing, and counts no part twice', () => {
    const books = heaterJob();
    const margin = {
      partsMinor: 81100,
      expensesMinor: 12530,
      marginMinor: 104806,
      marginRate: 0.53,
      partsWithoutCost: 1,
    };
    expect(marginOf(books)).toMatchObject({ ...margin, unbilledMinor: 198436 });
    bill(books);
    expect(marginOf(books)).toMatchObject({ ...margin, unbilledMinor: 0 });
    expect(amountToBill(books)).toBeNull();
  });

  test('an expense is worded in the client’s language', () => {
    const books = booksWith({ client: { language: 'de' }, expenses: [receipt()] });
    expect(wording(unbilledLines(books))).toEqual(['1 Material, 15. Okt.']);
  });

  test('a billed extra that is removed and entered anew is billed only for what it gained', () => {
    const books = booksWith({ used: [item('pipe', 0.1)] });
    bill(books);
    books.used = [item('pipe', 0.3)];
    expect(wording(unbilledLines(books))).toEqual(['0.2 pipe']);
  });

  test('hours that were turned into a flat price don’t come back', () => {
    const books = booksWith({ used: [item('labour', 3.5)] });
    bill(books, {
      lines: unbilledLines(books).map(line => ({ ...line, qty: 1, unitPriceMinor: 3500 })),
    });
    expect(unbilledLines(books)).toEqual([]);
  });

  test('extra hours that were folded into the quote’s line don’t come back', () => {
    const books = booksWith({
      quote: { lines: [item('labour', 3.5)] },
      used: [item('labour', 5.5)],
    });
    bill(books, { lines: [{ ...unbilledLines(books)[0], qty: 5.5 }] });
    expect(unbilledLines(books)).toEqual([]);
  });

  test('a return after the invoice goes on a correction, not a follow-up', () => {
    const books = booksWith({ used: [item('labour', 1)], expenses: [receipt()] });
    const first = bill(books);
    books.expenses.push(receipt({ isRefund: true }));
    expect(() => bill(books)).toThrow('onlyCredit');
    const lines = withLinesAdded(first.lines, unbilledLines(books));
    expect(bill(books, { replacesId: first.id, lines }).subtotalMinor).toBe(1000);
  });

  test('what doesn’t fit in 500 lines waits for a follow-up', () => {
    const books = booksWith({
      used: Array.from({ length: 500 }, () => item('pipe', 1)),
      expenses: [receipt()],
    });
    expect([bill(books).lines.length, bill(books).lines.length]).toEqual([500, 1]);
  });

  test('whatever happens in between, everything is billed exactly once', () => {
    const names = ['pipe', 'valve', 'labour'];
    const steps = {
      use: (books, n) => books.used.push(item(names[n % 3], n / 4)),
      grow: ({ used }, n) => used.length && (used[n % used.length].qty += 0.25),
      enterAnew: ({ used }, n) =>
        used.push(...used.splice(n % used.length, 1).map(line => item(line.description, line.qty))),
      buy: books => books.expenses.push(receipt()),
      draft: books => bill(books, {}, 'draft'),
      replay: (books, n) =>
        bill(books, { lines: books.invoices[n % books.invoices.length]?.lines }),
      send: books => Object.assign(draftInvoiceOf(books) ?? {}, { status: 'sent' }),
      void: ({ invoices }, n) =>
        Object.assign(invoices[n % invoices.length] ?? {}, { status: 'void' }),
      correct(books, n) {
        const replaced = books.invoices[n % books.invoices.length] ?? { id: 'none' };
        bill(books, { replacesId: replaced.id });
        replaced.status = 'void';
      },
      edit(books, n) {
        const draft = draftInvoiceOf(books);
        if (draft) {
          const edits = [
            draft.lines.slice(1),
            [...draft.lines, ...draft.lines],
            withLinesAdded(draft.lines, unbilledLines(books)),
          ];
          Object.assign(draft, reviseInvoice(draft, { lines: edits[n % 3] }, books, newId));
        }
      },
    };
    const step = fc.tuple(fc.constantFrom(...Object.keys(steps)), fc.integer({ min: 1, max: 24 }));
    const qtyOf = (lines, name) =>
      addQuantities(...lines.filter(line => line.description === name).map(line => line.qty));

    fc.assert(
      fc.property(fc.array(step, { maxLength: 30, size: 'max' }), story => {
        const books = booksWith({ quote: { lines: [item('pipe', 2), item('labour', 1.5)] } });
        story.forEach(([name, n]) => unlessRefused(() => steps[name](books, n)));
        steps.send(books);
        unlessRefused(() => bill(books));

        const billed = billedLines(books);
        for (const name of names) {
          expect(qtyOf(billed, name)).toBe(
            Math.max(qtyOf(books.used, name), qtyOf(books.quote.lines, name)),
          );
        }
        expect(qtyOf(billed, 'Materials, Oct 15')).toBe(books.expenses.length);
      }),
      { numRuns: 150 },
    );
  });
});

test('totals agree with whole-number arithmetic, and a negative one is refused', () => {
  const halfUp = (value: bigint, unit: bigint) => (value + (value < 0 ? -unit : unit) / 2n) / unit;
  const line = fc.tuple(
    fc.integer({ min: 1, max: 99_999 }),
    fc.integer({ min: -500_000, max: 2_000_000 }),
  );

  fc.assert(
    fc.property(fc.array(line), fc.integer({ min: 0, max: 1e6 }), (given, millionths) => {
      const lines = given.map(([qty, unitPriceMinor]) => ({
        description: 'Work',
        qty: qty / 1000,
        unitPriceMinor,
      }));
      const make = () => bill(booksWith(), { lines, taxRate: millionths / 1e6 });
      const subtotal = given.reduce(
        (sum, [qty, price]) => sum + halfUp(BigInt(qty * price), 1000n),
        0n,
      );
      if (subtotal < 0) {
        expect(make).toThrow('negativeTotal');
      } else {
        expect(make().totalMinor).toBe(
          Number(subtotal + halfUp(subtotal * BigInt(millionths), 1_000_000n)),
        );
      }
    }),
  );
});

test('through any payments, charges, refunds, reversals and corrections, every cent is accounted for', () => {
  const step = fc.tuple(
    fc.constantFrom('pay', 'charge', 'refund', 'reverse', 'correct'),
    fc.integer({ min: 1, max: 12 }),
  );

  fc.assert(
    fc.property(fc.array(step, { maxLength: 25, size: 'max' }), story => {
      const invoice: any = { status: 'sent', totalMinor: 10, paidMinor: 0, refundDueMinor: 0 };
      const payments = [];
      const add = (amountMinor, isRefund = false) =>
        payments.push({ id: newId(), amountMinor, isRefund });
      const steps = {
        charge: add,
        correct: amount => (invoice.totalMinor = amount - 1),
        pay(amount) {
          checkPayment(invoice, amount);
          add(amount);
        },
        refund(amount) {
          checkRefund(invoice, amount);
          add(amount, true);
        },
        reverse(n) {
          const payment = payments[n % payments.length] ?? {};
          checkReversal(payment, payments);
          payment.reversedAt = today;
        },
      };

      for (const [name, amount] of story) {
        const { refundDueMinor: dueBefore } = invoice;
        unlessRefused(() => steps[name](amount));
        const { status, paidMinor, refundDueMinor } = Object.assign(
          invoice,
          settlementOf(invoice, payments),
        );
        expect(paidMinor + refundDueMinor).toBe(receivedOf(payments));
        expect(paidMinor).toBeGreaterThanOrEqual(0);
        expect(Math.min(balanceOf(invoice), refundDueMinor)).toBe(0);
        expect(status === 'paid').toBe(balanceOf(invoice) === 0);
        expect(status === 'partly_paid').toBe(paidMinor > 0 && balanceOf(invoice) > 0);
        expect(name === 'pay' && refundDueMinor > dueBefore).toBe(false);
      }
    }),
  );
});

test('payment terms count from the issue, and the service date is the business’s day of the visit', () => {
  const job = { end: '2026-10-02T01:30:00.000Z', completedAt: '2026-10-09T12:00:00.000Z' };
  const draft = { serviceDate: null, dueDate: '2026-10-16', isDueDateChosen: false };
  expect(datesOnIssue(draft, booksWith({ job }), today)).toEqual({
    issueDate: today,
    serviceDate: '2026-10-01',
    dueDate: '2026-10-29',
  });
  expect(datesOnIssue({ ...draft, isDueDateChosen: true }, booksWith(), today).dueDate).toBe(
    '2026-10-16',
  );
});

test('what is owed is grouped by how late it is', () => {
  const invoices: any = [today, '2026-10-14', '2026-09-15', '2026-09-14', '2026-08-15'].map(
    dueDate => ({
      dueDate,
      status: 'partly_paid',
      totalMinor: 300,
      paidMinor: 200,
    }),
  );
  const groups = owedByAge([...invoices, { ...invoices[0], status: 'draft' }], today);
  expect(groups.map(({ owedMinor }) => owedMinor)).toEqual([100, 200, 100, 100]);
});

test.each([
  ['COPP PIPE 3/4X5', null, true],
  ['Type L tube', 'cp075', true],
  ['PIPE DOPE 4OZ', null, false],
  ['3/4', null, false],
])('a receipt’s line %s looks like copper pipe: %s, %s', (description, sku, isAlike) => {
  const used: any = [item('Copper pipe ¾ in, 5 ft', 1)];
  const found = partsOnReceipt([{ description, sku }], used, () => ({
    sku: 'CP-075',
    barcode: null,
  }));
  expect(found).toEqual(isAlike ? used : []);
});
