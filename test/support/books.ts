import { COLLECTION_NAMES, pathOf } from '@vanclerk/core';
import { expect } from 'vitest';

/** What a record has over its routes, and not on a device. */
const NOT_KEPT = [
  'sites',
  'partsUsed',
  'particulars',
  'evidence',
  'url',
  'thumbnailUrl',
  'pageUrls',
];

const byId = records => Object.fromEntries(records.map(record => [record.id, record]));

/** All that the member's routes give them, by collection and id. */
export async function booksOf(caller) {
  const books: any = {};
  for (const name of COLLECTION_NAMES) {
    const records = [];
    for (let cursor = ''; cursor !== null;) {
      const answer = await caller.request('GET', `${pathOf(name)}?cursor=${cursor}`);
      const page = answer.statusCode === 403 ? { items: [], nextCursor: null } : answer.json();
      records.push(...page.items);
      cursor = page.nextCursor;
    }
    records.forEach(record => NOT_KEPT.forEach(field => (record[field] = undefined)));
    books[name] = byId(records);
  }
  return books;
}

export async function expectToHoldExactly(app, books) {
  for (const name of COLLECTION_NAMES) {
    const allowed = Object.values<any>(books[name]).filter(
      ({ status }) => !['confirmed', 'discarded'].includes(status),
    );
    expect(byId(await app.shows(name)), name).toEqual(byId(allowed));
  }
}
