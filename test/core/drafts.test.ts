import {
  addressFinder,
  DRAFT_DEFAULTS,
  EMPTY_DRAFT_FIELDS,
  isSameName,
  jobNumbersIn,
  likenessOf,
  partUpdatesOf,
  placeOfWorkOrder,
  verdictOn,
} from '@vanclerk/core';
import { describe, expect, test } from 'vitest';

test.each([
  ['The Home Depot, Inc.', 'HOME DEPOT', true],
  ['Müller & Söhne GmbH', 'Muller und Sohne', true],
  ['Suministros Navarro, S.L.', 'Suministros Navarro', true],
  ['Tengel mann', 'Tengelmann', true],
  ['Lowe’s', 'LOWES Millbrook', true],
  ['Harlow Hardware', 'Harlow Fuel', false],
  ['Shell', 'Shelley Plumbing', false],
  [null, null, false],
])('%s and %s are one name: %s', (one, other, expected) => {
  expect([isSameName(one, other), isSameName(other, one)]).toEqual([expected, expected]);
});

test.each([
  [{ number: '# inv 204', date: null }, 'same_number'],
  [{ number: null }, 'same_amount'],
  [{ number: null, date: '2026-10-16' }, null],
  [{ party: 'Redfern Fuel' }, null],
  [{ isRefund: true }, null],
])('a document that differs by %j is like the first by %s', (difference, expected) => {
  const first = {
    party: 'Harlow Hardware',
    number: 'INV-204',
    date: '2026-10-15',
    amountMinor: 10530,
    currency: null,
    isRefund: false,
  };
  expect(likenessOf(first, { ...first, ...difference })).toBe(expected);
});

test('job numbers are found as they are printed and misread, and not inside other codes', () => {
  expect(jobNumbersIn('PO / JOB J-OO42\nref j - 45, again J-0042')).toEqual(['J-0042', 'J-0045']);
  expect(jobNumbersIn('RJ-45 plug, PVC-J-0042, J0042, J-0042X')).toEqual([]);
  expect(jobNumbersIn('J0042', { needsDash: false })).toEqual(['J-0042']);
});

test.each([
  ['Ship to\n218 ALDER ST.\nMillbrook', '218 Alder Street, Millbrook', true],
  ['Baustelle: Venloerstr. 12', 'Venloer Straße 12, 50823 Köln', true],
  ['Chantier 12 av. des Lilas', '12, avenue des Lilas, Lyon', true],
  ['Obra: C/ Mayor 5', 'Calle Mayor, 5, Valencia', true],
  ['Deliver to 9 Orchard Row', 'Flat 2, 9 Orchard Row', true],
  ['Deliver to 19 Orchard Row', '9 Orchard Row', false],
  ['Harlow Hardware, Millbrook', 'Millbrook', false],
])('%j names %j: %s', (text, address, expected) => {
  expect(addressFinder(text)(address)).toBe(expected);
});

describe('a work order’s client and site', () => {
  const clients: any[] = [
    { id: 'fenwick', name: 'Fenwick Lettings', email: 'repairs@fenwick.example' },
    { id: 'grace', name: 'Grace Lee' },
    { id: 'other grace', name: 'Grace Lee' },
    { id: 'gone', name: 'Old Mill', archived: true },
  ];
  const sites: any[] = [
    { id: 'court', clientId: 'fenwick', address: '27 Alder Court, Millbrook' },
    { id: 'flat 1', clientId: 'fenwick', address: 'Flat 1, 9 Orchard Row' },
    { id: 'flat 2', clientId: 'fenwick', address: 'Flat 2, 9 Orchard Row' },
    { id: 'home', clientId: 'grace', address: '218 Alder Street' },
  ];

  test.each([
    [{ clientName: 'FENWICK LETTINGS LTD', address: '27 Alder Ct' }, 'fenwick', 'court'],
    [{ clientName: 'Fenwick Lettings', address: '9 Orchard Row, flat 2' }, 'fenwick', 'flat 2'],
    [
      { clientName: 'FL', email: 'Repairs@fenwick.example', address: '1 New Road' },
      'fenwick',
      undefined,
    ],
    [{ clientName: 'Grace Lee', address: '218 Alder St' }, 'grace', 'home'],
    [{ clientName: 'Grace Lee', address: '1 New Road' }, undefined, undefined],
    [{ clientName: 'New Landlord', address: '27 Alder Court' }, undefined, undefined],
    [{ clientName: 'Old Mill' }, undefined, undefined],
  ])('%j is %s at %s', (fields, ...expected) => {
    const { client, site } = placeOfWorkOrder({ ...EMPTY_DRAFT_FIELDS, ...fields }, clients, id =>
      sites.filter(({ clientId }) => clientId === id),
    );
    expect([client?.id, site?.id]).toEqual(expected);
  });
});

describe('updating parts from a document’s lines', () => {
  const valve = { sku: 'BV-075', barcode: '050000463916', unitCostMinor: 1000, stockQty: 4 };
  const line = { sku: 'bv 075', qty: 10, unitPriceMinor: 1500, totalMinor: 13500 };
  const changes = (purchase, part = {}) =>
    partUpdatesOf({ lines: [line], isRefund: false, originalCurrency: null, ...purchase }, [
      { ...valve, ...part } as any,
    ]).map(update => update.changes);

  test('the cost is what was paid after the discount, over all of the part’s lines', () => {
    expect(changes({})).toEqual([{ unitCostMinor: 1350, stockQty: 14 }]);
    const byBarcode = { sku: '0050000463916', qty: 5, totalMinor: 7500 };
    expect(changes({ lines: [line, byBarcode] })).toEqual([{ unitCostMinor: 1400, stockQty: 19 }]);
  });

  test('a return, another currency and untracked stock each change only what they can', () => {
    expect(changes({ isRefund: true })).toEqual([{ stockQty: -6 }]);
    expect(changes({ originalCurrency: 'EUR' })).toEqual([{ stockQty: 14 }]);
    expect(changes({}, { stockQty: null })).toEqual([{ unitCostMinor: 1350 }]);
    expect(changes({}, { stockQty: null, unitCostMinor: 1350 })).toEqual([]);
  });
});

test.each([
  [{}, {}, 'ready'],
  [{ date: null }, {}, 'needs_look'],
  [{ currency: 'EUR' }, {}, 'needs_look'],
  [{}, { doubts: { amountMinor: 'sums_disagree' } }, 'needs_look'],
  [{}, { doubts: { number: 'hard_to_read' } }, 'ready'],
  [{ date: null }, { duplicate: { reason: 'same_file' } }, 'duplicate'],
])('a receipt with %j and %j is %s', (changed, rest, expected) => {
  const fields = {
    ...EMPTY_DRAFT_FIELDS,
    vendor: 'Harlow',
    date: '2026-10-15',
    amountMinor: 1,
    currency: 'USD',
    ...changed,
  };
  const draft: any = { ...DRAFT_DEFAULTS, status: 'ready', docType: 'receipt', fields, ...rest };
  expect(verdictOn(draft, 'USD')).toBe(expected);
});
