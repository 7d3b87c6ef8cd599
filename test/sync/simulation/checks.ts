import { sortBy, sumOf } from '@vanclerk/core';
import { expect } from 'vitest';
import { FIRST_STOCK } from './edits';

const TEXT_FIELDS = ['title', 'notes', 'name', 'access', 'vendor'];

/** Someone else deleted the record first, or added a part with that barcode. */
const wasForestalled = ({ method, body, effects: [{ collection, id }] }, applied, books) =>
  method === 'DELETE'
    ? !books[collection][id]
    : body.barcode && applied.some(({ entry }) => entry.body?.barcode === body.barcode);

/** A write that was called saved is applied, or was shown as refused; never both, never neither. */
export function expectNoneLost(ledger, applied, books) {
  const keys = new Set(applied.map(({ entry }) => entry.id));
  const astray = [...ledger.values()].filter(({ entry, told, needsAttention }) => {
    const isRefused = told === 'refused' || needsAttention;
    return keys.has(entry.id)
      ? isRefused
      : told === 'saved' && !isRefused && !wasForestalled(entry, applied, books);
  });
  expect(astray).toEqual([]);
}

/** The records are what the applied writes, in their order and once each, make of them. */
export function expectAppliedOnce(applied, books) {
  const texts = new Map();
  const delivered = new Map();
  for (const { entry, recordId } of applied) {
    const [{ collection, id, kind }] = entry.effects;
    const record = books[collection][recordId];
    // A new record that the server answered with an older one has changed nothing.
    if (kind === 'create' && id !== recordId) {
      continue;
    }
    for (const field of TEXT_FIELDS.filter(name => record && entry.body?.[name])) {
      texts.set(`${recordId} ${field}`, [record[field], entry.body[field]]);
    }
    if (entry.path.endsWith('/stock')) {
      delivered.set(recordId, (delivered.get(recordId) ?? 0) + entry.body.qty);
    }
    if (kind === 'delete') {
      expect(record, entry.path).toBeUndefined();
    }
  }
  expect([...texts].filter(([_field, [held, written]]) => held !== written)).toEqual([]);

  const all = name => Object.values<any>(books[name]);
  const idsOf = (kind, name) =>
    applied
      .filter(
        ({ entry: { effects } }) => effects[0].kind === kind && effects[0].collection === name,
      )
      .map(({ recordId }) => recordId);
  for (const name of ['expenses', 'parts', 'invoices', 'payments']) {
    const deleted = new Set(idsOf('delete', name));
    const kept = new Set(idsOf('create', name).filter(id => !deleted.has(id)));
    expect(new Set(Object.keys(books[name])), name).toEqual(kept);
  }
  for (const { id, stockQty } of all('parts')) {
    const used = sumOf(all('jobLines'), line => (line.partId === id ? line.qty : 0));
    expect(stockQty).toBe(FIRST_STOCK + (delivered.get(id) ?? 0) - used);
  }
  for (const { id, paidMinor } of all('invoices')) {
    const standing = all('payments').filter(one => one.invoiceId === id && !one.reversedAt);
    expect(paidMinor).toBe(sumOf(standing, ({ amountMinor }) => amountMinor));
  }
  const numbers = sortBy(
    all('invoices').map(({ number }) => Number(number.slice(4))),
    Number,
  );
  expect(numbers).toEqual(numbers.map((_number, index) => index + 1));
}

/** A device's changes to one record reach the server in the order in which they were made. */
export function expectInOrder(applied, ledger) {
  const turns = new Map([...ledger.keys()].map((key, turn) => [key, turn]));
  const latest = new Map();
  for (const { entry, seed } of applied) {
    const subject = `${seed} ${entry.effects[0].id}`;
    expect(turns.get(entry.id), entry.path).toBeGreaterThan(latest.get(subject) ?? -1);
    latest.set(subject, turns.get(entry.id));
  }
}
