import { barcodeSpellings, canonicalBarcode, partMatcher, stockStateOf } from '@vanclerk/core';
import { expect, test } from 'vitest';

test('every spelling of a product number is one barcode', () => {
  const spellings = ['50000463916', '050000463916', '0050000463916', '00050000463916'];
  for (const code of [...spellings, ' 0 50000 46391 6 ']) {
    expect(barcodeSpellings(code)).toEqual(spellings);
  }
  expect(barcodeSpellings('4006381333931')).toEqual(['4006381333931', '04006381333931']);
});

test('other codes keep their zeros, gaps and letter case', () => {
  for (const code of ['007', 'FW 727', 'https://example.com/Part']) {
    expect(canonicalBarcode(code)).toBe(code);
  }
});

test.each([
  [null, 5, 'untracked'],
  [-2, null, 'out'],
  [0, 5, 'out'],
  [4.5, 5, 'low'],
  [5, 5, 'in_stock'],
  [1, null, 'in_stock'],
])('a stock of %s with the low mark %s is %s', (stockQty, lowStockQty, state) => {
  expect(stockStateOf({ stockQty, lowStockQty })).toBe(state);
});

test('a document’s line finds its part by SKU or barcode, and never guesses', () => {
  const valve = { sku: 'BV-075', barcode: '050000463916' };
  const others = ['T-1', 't1', 'P-1.5', null].map(sku => ({ sku, barcode: null }));
  const find = partMatcher([valve, ...others]);

  expect(['bv 075', '#BV075', '0050000463916'].map(find)).toEqual([valve, valve, valve]);
  expect(['T1', 'P-15', '-', '', null].map(find).filter(Boolean)).toEqual([]);
});
