import { allocate, createFormat, lineTotal, sumOf, totalsOf } from '@vanclerk/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

const formatIn = (language, country, currency) =>
  createFormat({ language, country, currency, timeZone: 'UTC' });
const [ohio, cologne] = [formatIn('en', 'US', 'USD'), formatIn('de', 'DE', 'EUR')];
const times = (count, line) => Array(count).fill(line);

describe('totals', () => {
  test('each line is rounded on its own', () => {
    expect(totalsOf(times(3, { qty: 0.333, unitPriceMinor: 2500 }), 0).subtotalMinor).toBe(2499);
  });

  test('tax is rounded once', () => {
    expect(totalsOf(times(3, { qty: 1, unitPriceMinor: 1002 }), 0.19).taxMinor).toBe(571);
  });

  test('a rate with decimals is exact', () => {
    expect(totalsOf([{ qty: 1, unitPriceMinor: 14000 }], 0.14975)).toMatchObject({
      taxMinor: 2097,
      totalMinor: 16097,
    });
  });

  test('a negative line rounds like its positive', () => {
    fc.assert(
      fc.property(fc.nat(1e9), fc.nat(1e6), (price, thousandths) => {
        const qty = thousandths / 1000;
        expect(
          lineTotal({ qty, unitPriceMinor: price }) + lineTotal({ qty, unitPriceMinor: -price }),
        ).toBe(0);
      }),
    );
  });

  test('shares add up to the cent, each within a cent of its exact value', () => {
    fc.assert(
      fc.property(
        fc.nat(1e9),
        fc.array(fc.integer({ min: 1, max: 1e6 }), { minLength: 1 }),
        (minor, weights) => {
          const shares = allocate(minor, weights);
          expect(sumOf(shares, Number)).toBe(minor);
          shares.forEach((share, index) =>
            expect(
              Math.abs(share - (minor * weights[index]) / sumOf(weights, Number)),
            ).toBeLessThanOrEqual(1),
          );
        },
      ),
    );
  });
});

describe('a typed amount', () => {
  test.each([
    ['123,00', 12300],
    ['12.50', 1250],
    ['12.', 1200],
    [',5', 50],
    ['1,234.56', 123456],
    ['1.234,56', 123456],
    ['1\u202f250,00 €', 125000],
    ["1'250.00", 125000],
    ['$ 1,234,567', 123456700],
    ['12,-', 1200],
    ['-$5.10', -510],
    ['19.99 EUR', 1999],
  ])('%s is %i in any language', (typed, minor) => {
    expect([ohio.parseAmount(typed), cologne.parseAmount(typed)]).toEqual([minor, minor]);
  });

  test('that could mean two amounts is settled by the member’s locale', () => {
    expect([ohio.parseAmount('1,250'), cologne.parseAmount('1,250')]).toEqual([125000, 125]);
    expect([ohio.parseAmount('1.250'), cologne.parseAmount('1.250')]).toEqual([125, 125000]);
  });

  test.each(['', 'abc', '1,2,3', '1.2.3,4,5', '1e5', '12x5', '.'])('"%s" is no amount', typed => {
    expect(ohio.parseAmount(typed)).toBeNull();
  });

  test('reads back as it is written, by the currency’s own exponent', () => {
    const formats = [
      ohio,
      cologne,
      formatIn('fr', 'CH', 'CHF'),
      formatIn('es', 'CL', 'CLP'),
      formatIn('fr', 'TN', 'TND'),
    ];
    fc.assert(
      fc.property(fc.constantFrom(...formats), fc.nat(2e9), (format, minor) => {
        expect(format.parseAmount(format.plainAmount(minor))).toBe(minor);
      }),
    );
  });

  test('never throws', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), typed => !Number.isNaN(ohio.parseAmount(typed))),
    );
  });
});

test('a rate is typed and shown as a percentage', () => {
  expect(cologne.parsePercent('14,975 %')).toBe(0.14975);
  expect(ohio.parsePercent('14,975')).toBe(0.14975);
  expect(cologne.parsePercent('14.975')).toBe(0.14975);
  expect(ohio.percent(0.14975)).toBe('14.975%');
});
