import { readFile } from 'node:fs/promises';
import { createReader } from '@vanclerk/assistant/documents';
import * as samples from '@vanclerk/dev/samples/index';
import { afterAll, expect, test } from 'vitest';

const reader = createReader({ processes: 1 });
afterAll(reader.close);

const BUSINESS = {
  name: 'Brightwell Home Services',
  address: null,
  country: 'US',
  currency: 'USD',
  language: 'en',
} as const;

async function fieldsOf(name, docType) {
  const file = await readFile(new URL(`../../dev/samples/${name}`, import.meta.url));
  return (await reader.read([file], { docType, today: '2026-10-17', business: BUSINESS })).fields;
}

test.each([
  ['receipt.jpg', 'receipt', 'USD', samples.HARLOW_RECEIPT],
  ['receipt-fr.jpg', 'receipt', 'EUR', samples.FRENCH_RECEIPT],
  ['receipt-de.jpg', 'receipt', 'EUR', samples.GERMAN_RECEIPT],
  ['receipt-es.jpg', 'receipt', 'EUR', samples.SPANISH_RECEIPT],
  ['supplier-invoice.pdf', 'supplier_invoice', 'USD', samples.CORBIN_INVOICE],
])(
  'the sample %s gives its vendor, date, job and amounts',
  async (name, docType, currency, purchase) => {
    const { vendor, date, amountMinor, taxMinor, taxes, lines } = samples.expenseOf(purchase);

    expect(await fieldsOf(name, docType)).toMatchObject({
      vendor,
      date,
      amountMinor,
      taxMinor,
      taxes,
      currency,
      orderReference: purchase.orderReference ?? null,
      lines: lines.map(({ sku, totalMinor }) => ({ sku, totalMinor })),
    });
  },
);

test('the sample work order is read as it was drawn', async () => {
  const { client, site, wanted, number, title } = samples.FENWICK_ORDER;

  expect(await fieldsOf('work-order.pdf', 'work_order')).toMatchObject({
    clientName: client,
    address: site,
    date: wanted,
    number,
    title,
  });
});
