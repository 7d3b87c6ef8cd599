import { EMPTY_DRAFT_FIELDS } from '@vanclerk/core';
import { describe, expect, test } from 'vitest';
import { read, slip, type Setting } from './compose';
import { INVOICES } from './layouts/invoices';
import { RECEIPTS } from './layouts/receipts';
import { FORMS } from './layouts/workOrders';

function totalOf(rows: string, setting?: Setting) {
  const { fields, evidence } = slip(rows, setting);
  return [fields.amountMinor, evidence.amountMinor?.doubt];
}

describe('a total', () => {
  test.each(['Total  2 125.50', 'Summe  2 125,50', 'Valve  2 125.50\nTotal  2 125.50'])(
    'that may begin with a count is offered both ways: %s',
    rows => {
      const { fields, evidence } = slip(rows);
      expect(fields.amountMinor).toBe(212550);
      expect(evidence.amountMinor).toMatchObject({
        doubt: 'several_candidates',
        alternatives: [{ value: 12550 }],
      });
    },
  );

  test.each([
    ['Valve  100.00\nHose  25.50\nTotal  2 125.50', 12550],
    ['Total  2 125.50\nCash  130.00\nChange  4.50', 12550],
    ['Boiler  2 000.00\nFlue  125.50\nTotal  2 125.50', 212550],
    ['Total HT  1 000,00\nTVA 20%  200,00\nTotal TTC  1 200,00', 120000],
  ])('that may begin with a count is settled by the sums: %s', (rows, total) => {
    expect(totalOf(rows)).toEqual([total, null]);
  });

  test('is sure, and placed on the page, when net and tax make it', () => {
    const { addsUp, evidence } = read('Bramley\fSubtotal  40.00\nTax        2.90\nTotal     42.90');
    const [topLeft, , bottomRight] = evidence.amountMinor!.box!;
    expect(addsUp).toBe(true);
    expect(evidence.amountMinor).toMatchObject({ page: 2, doubt: null });
    expect([topLeft, bottomRight]).toEqual([
      { x: 100 / 170, y: 63 / 120 },
      { x: 150 / 170, y: 81 / 120 },
    ]);
  });

  test.each([
    ['cash less change', 'Subtotal: 40.00 / Tax: 2.90 / Total: 42.30 / Cash: 50.00 / Change: 7.10'],
    ['the card slip', 'Subtotal: 40.00 / Tax: 2.90 / Total: 48.90 / Visa: 42.90'],
    ['a lost decimal point', 'Subtotal: 40.00 / Tax: 2.90 / Total: 42 90'],
    ['letters for digits', 'Subtotal: 4O.0O / Tax: 2.90 / T0TAL: 42.9O'],
  ])('is mended where a misread is settled: %s', (_, rows) => {
    expect(totalOf(rows)).toEqual([4290, null]);
  });

  test.each([
    ['sums_disagree', 'Subtotal: 40.00 / Tax: 2.90 / Total: 57.35'],
    ['payment_disagrees', 'Grand total: 57.35 / Visa: 21.10'],
    ['lines_disagree', 'Pipe: 15.00 / Tap: 25.00 / Total: 57.35'],
    ['amount_due_differs', 'Total: 57.35 / Deposit: 20.00 / Balance due: 37.35'],
    ['several_candidates', 'Total: 57.35 / Total: 21.10'],
    ['unconfirmed', 'Visa: 57.35'],
  ])('is doubted as %s', (doubt, rows) => {
    expect(totalOf(rows)).toEqual([5735, doubt]);
  });

  test('is doubted when it is faint, unless something confirms it', () => {
    expect(totalOf('Total: 57.35', { confidence: 0.5 })).toEqual([5735, 'hard_to_read']);
    expect(totalOf('Total: 57.35 / Visa: 57.35', { confidence: 0.5 })).toEqual([5735, null]);
  });

  test('is doubted when its decimal mark is only guessed, however often it is printed', () => {
    const { fields, evidence } = slip('Subtotal: $150 / Tax: 0.00 / Total: $150');
    expect(fields.amountMinor).toBe(150);
    expect(evidence.amountMinor).toMatchObject({
      doubt: 'hard_to_read',
      alternatives: [{ value: 15000 }],
    });
  });

  test('is doubted when only its sums give it', () => {
    expect(totalOf('Pipe: 15.00 / Tap: 25.00 / Subtotal: 40.00 / Tax: 2.90')[1]).not.toBeNull();
  });

  test('is doubted when the document says that nothing is charged', () => {
    const rows = 'Pipe: 25.00 / Subtotal: 25.00 / Tax: 2.00 / Warranty: -27.00 / Total: 0.00';
    expect(totalOf(rows)).toEqual([2700, 'sums_disagree']);
  });

  test('has as many decimals as its currency', () => {
    const dinars = 'Total HT: 42,500 / TVA 19%: 8,075 / Total TTC: 50,575';
    const pesos = '2,00 x Codo: 4990 / Subtotal: 4990 / Total: 4990';
    expect(slip(dinars, { country: 'TN' }).fields).toMatchObject({
      amountMinor: 50575,
      taxMinor: 8075,
    });
    expect(slip(pesos, { country: 'CL' }).fields.amountMinor).toBe(4990);
  });

  test('that only the lines and the tax give is offered beside the misread one', () => {
    const { fields, evidence } = slip(
      'Pipe: 15.00 / Tap: 25.00 / Subtotal: 40.00 / Tax: 2.90 / Total: 842.90',
    );
    expect(fields.amountMinor).toBe(4290);
    expect(evidence.amountMinor).toMatchObject({ box: null, doubt: 'several_candidates' });
    expect(evidence.amountMinor?.alternatives.map(other => other.value)).toContain(84290);
  });

  test('offers what the sums give as another reading', () => {
    const { evidence, addsUp } = slip('Subtotal: 40.00 / Tax: 2.90 / Total: 57.35');
    expect(addsUp).toBe(false);
    expect(evidence.amountMinor?.alternatives).toContainEqual({
      value: 4290,
      addsUp: true,
      page: null,
      box: null,
    });
  });
});

test.each([
  ['an unknown caption', 'Subtotal: 40.00 / Xyz: 2.90 / Total: 42.90', 290],
  ['a lost figure', 'Subtotal: 40.00 / Tax / Total: 42.90', 290],
  ['no captions, at a usual rate', '41.20 / 8.24 / Total: 49.44', 824],
  ['only its net and gross', 'Total: 49.44 / VAT 20%: 41.20     49.44', 824],
])('the sums give a tax with %s', (_, rows, taxMinor) => {
  expect(slip(rows).fields.taxMinor).toBe(taxMinor);
});

describe('a date', () => {
  const dateOf = (printed: string, country: string) => {
    const { fields, evidence } = slip(printed, { country });
    return [fields.date, evidence.date?.doubt];
  };

  test.each([
    ['7/10/14', 'US', '2014-07-10'],
    ['7/10/14', 'FR', '2014-10-07'],
    ['7/23/14', 'FR', '2014-07-23'],
    ['Maumee, OH 43537 / 7/10/14', 'FR', '2014-07-10'],
    ["OCT.7'14", 'US', '2014-10-07'],
    ['07.10.201418:30', 'DE', '2014-10-07'],
    ['7 de octubre de 2014', 'MX', '2014-10-07'],
    ['07-0CT-14', 'GB', '2014-10-07'],
  ])('%s in %s is %s', (printed, country, date) => {
    expect(dateOf(printed, country)).toEqual([date, null]);
  });

  test('is offered both ways round in a country that has no one order', () => {
    const { fields, evidence } = slip('02/03/2027', { country: 'CA' });
    expect(fields.date).toBe('2027-03-02');
    expect(evidence.date).toMatchObject({
      doubt: 'date_order',
      alternatives: [{ value: '2027-02-03' }],
    });
  });

  test('is offered with its year first where only that makes it recent', () => {
    expect(slip('27/03/12 10:15').evidence.date).toMatchObject({
      doubt: 'date_order',
      alternatives: [{ value: '2027-03-12' }],
    });
  });

  test('is doubted when it lies ahead', () => {
    expect(dateOf('Date: 01/20/2029', 'US')).toEqual(['2029-01-20', 'future_date']);
  });

  test.each(['Return by 05/31/27', '31/02/2027'])('stays empty for "%s"', printed => {
    expect(slip(printed).fields.date).toBeNull();
  });
});

test.each([
  ['1\u202f250,00\u00a0€', 'FR', 125000, 'EUR'],
  ['1.250,00 EUR', 'GB', 125000, 'EUR'],
  ['$1,250.00', 'CA', 125000, 'CAD'],
  ['$1,250.00', 'DE', 125000, 'USD'],
  ['123,00', 'DE', 12300, null],
])('%s in %s is %i of %s', (printed, country, amountMinor, currency) => {
  expect(slip(`Total: ${printed}`, { country }).fields).toMatchObject({ amountMinor, currency });
});

test('goods that are named like a currency are no currency', () => {
  const rows = 'Euro cylinder: 12.00 / Euro escutcheon: 3.00 / Marker pen: 1.00 / Total: 16.00';
  const { currency, lines } = slip(rows.replaceAll(': ', '     '), { country: 'GB' }).fields;
  expect(currency).toBeNull();
  expect(lines.map(line => line.description)).toEqual([
    'Euro cylinder',
    'Euro escutcheon',
    'Marker pen',
  ]);
});

test.each(['Total: 16.00 Euro', 'Prices in Euro / Total: 16.00'])('"%s" is in euros', rows => {
  expect(slip(rows, { country: 'GB' }).fields.currency).toBe('EUR');
});

test('an e-mail address survives a space beside its @', () => {
  const { fields } = slip('Contact: Nora Ellis / Email: nora @example.com', {
    docType: 'work_order',
  });
  expect(fields.email).toBe('nora@example.com');
});

test.each([
  ['KW 12, vormittags', '2027-03-22'],
  ['KW 75', null],
])('work in "%s" is wanted on %s', (week, date) => {
  const { fields } = slip(`Datum: 01.03.2027 / Termin: ${week}`, {
    docType: 'work_order',
    country: 'DE',
  });
  expect(fields.date).toBe(date);
});

test('a page without words gives no values', () => {
  expect(read('')).toMatchObject({ fields: EMPTY_DRAFT_FIELDS, evidence: {}, text: '' });
});

test('the business itself is never the vendor, the client or the site', () => {
  const text = '^OKAFOR PLUMBlNG LLC\n\n\n\n\nAddress:  88 Canal Street, Toledo';
  expect(read(text).fields.vendor).toBeNull();
  expect(read(text, { docType: 'work_order' }).fields).toMatchObject({
    clientName: null,
    address: null,
  });
});

test.each([
  ['JB MCALLISTER & SONS LLC', 'JB McAllister & Sons LLC'],
  ['BAUSTOFFE VOM RHEIN GMBH', 'Baustoffe vom Rhein GmbH'],
  ['T O O L B A R N', 'Toolbarn'],
  ['SCREWF1X', 'Screwfix'],
  ['deWinter Timber', 'deWinter Timber'],
])('the vendor %s is written %s', (printed, vendor) => {
  expect(read(`${printed}\nTotal   5.00`).fields.vendor).toBe(vendor);
});

test.each([
  { layout: RECEIPTS[0], chosen: 'work_order', suggested: 'receipt' },
  { layout: RECEIPTS[0], chosen: 'supplier_invoice', suggested: 'receipt' },
  { layout: INVOICES[0], chosen: 'receipt', suggested: 'supplier_invoice' },
  { layout: INVOICES[3], chosen: 'work_order', suggested: 'supplier_invoice' },
  { layout: FORMS[2], chosen: 'receipt', suggested: 'work_order' },
  { layout: RECEIPTS[5], chosen: 'supplier_invoice', suggested: null },
] as const)(
  '$layout.name, taken for a $chosen, suggests $suggested',
  ({ layout, chosen, suggested }) => {
    expect(read(layout.text, { ...layout, docType: chosen }).suggestedDocType).toBe(suggested);
  },
);
