import {
  DOC_TYPES,
  field,
  LIMITS,
  newExpenseSchema,
  readingSchema,
  type Reading,
} from '@vanclerk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { interpret } from '../../../assistant/src/documents/interpret';
import { contextOf, read } from './compose';
import { INVOICES } from './layouts/invoices';
import { RECEIPTS } from './layouts/receipts';
import { FORMS, LETTERS } from './layouts/workOrders';

const TEXTS = [...RECEIPTS, ...INVOICES, ...FORMS, ...LETTERS].map(layout => layout.text);

const setting = fc.record({
  docType: fc.constantFrom(...DOC_TYPES),
  country: fc.constantFrom('US', 'CA', 'DE', 'CL', 'TN', 'ZZ'),
});

const word = fc.oneof(
  fc.constantFrom(...TEXTS.flatMap(text => text.split(/\s+/))),
  fc.stringMatching(/^-?\d{1,14}[.,/]\d{1,4}%?$/),
  fc.string({ unit: 'binary' }),
);

function expectAcceptable(reading: Reading) {
  readingSchema.parse(reading);
  const { vendor, date, amountMinor, taxMinor, taxes, number, dueDate, lines, ...rest } =
    reading.fields;
  newExpenseSchema.parse({
    ...{ taxMinor, taxes, number, dueDate, lines },
    vendor: vendor ?? 'Typed',
    date: date ?? '2027-01-01',
    amountMinor: amountMinor ?? 1,
  });
  expect(taxMinor ?? 0).toBeLessThanOrEqual(amountMinor ?? 0);
  for (const name of [
    rest.clientName,
    rest.contactName,
    rest.address,
    rest.title,
    rest.orderReference,
  ]) {
    field.name.nullable().parse(name);
  }
  field.note.nullable().parse(rest.description);
  field.phone.nullable().parse(rest.phone);
  field.email.nullable().parse(rest.email);
  // PostgreSQL's JSON takes neither NUL nor half of a surrogate pair.
  expect(JSON.stringify(reading)).not.toMatch(/(?<!\\)\\u(?:0000|d[89a-f])/);
}

test('any words in any places give a reading that can be stored and confirmed', () => {
  const edge = fc.integer({ min: -5, max: 120 });
  const placed = fc.record({
    text: word,
    confidence: fc.constantFrom(0, 0.6, 1),
    rect: fc.record({ left: edge, top: edge, right: edge, bottom: edge }),
    box: fc.constant(Array(4).fill({ x: 0.5, y: 0.5 })),
  });
  const page = fc.record({
    width: edge,
    height: edge,
    turns: fc.nat(3),
    source: fc.constantFrom('ocr', 'pdf'),
    phrases: fc.array(fc.record({ words: fc.array(placed), slope: fc.constantFrom(0, -0.2, 3) }), {
      maxLength: 30,
      size: 'max',
    }),
  });
  const transcript = fc.record({
    pages: fc.array(page, { maxLength: 2 }),
    embeddedXml: fc.option(word),
  });
  fc.assert(
    fc.property(transcript, setting, (given, where) =>
      expectAcceptable(interpret(given, contextOf(where))),
    ),
  );
});

test('so does a sound document with any of its words replaced', () => {
  const changes = fc.array(fc.tuple(fc.nat(), word), { maxLength: 12 });
  fc.assert(
    fc.property(fc.constantFrom(...TEXTS), changes, setting, (text, replacements, where) => {
      const parts = text.split(/(\s+)/);
      for (const [place, replacement] of replacements) {
        parts[2 * (place % Math.ceil(parts.length / 2))] = replacement;
      }
      expectAcceptable(read(parts.join(''), where));
    }),
    { numRuns: 150 },
  );
});

test.each([
  '1',
  '1,',
  '1.00 ',
  'A',
  'Ab ',
  'total ',
  'rue de la ',
  '1/1/27 ',
  'a@b.',
  'Tax 1.00  ',
  'Site:  ',
])('an endless line of "%s" is read to its end', piece => {
  for (const docType of DOC_TYPES) {
    expectAcceptable(read(`Bramley\n${piece.repeat(300)}\nTotal  5.00`, { docType }));
  }
});

test('the longest invoice keeps its total, and as many lines as an expense takes', () => {
  const rows = Array.from(
    { length: 60 },
    (_, row) => `AB${1000 + row}   Copper elbow    4    2.50    10.00`,
  );
  const pages = Array(LIMITS.pagesRead).fill(rows.join('\n'));
  const reading = read(
    `Bramley\n${pages.join('\f')}\nSubtotal  12,000.00\nTax  870.00\nTotal  12,870.00`,
  );
  expectAcceptable(reading);
  expect(reading.fields).toMatchObject({ amountMinor: 1287000, taxMinor: 87000 });
  expect(reading.fields.lines).toHaveLength(LIMITS.lines);
  expect(reading.evidence.lines?.doubt).toBe('lines_disagree');
});
