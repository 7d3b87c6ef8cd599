import { emptyShelf, withChanges } from '@vanclerk/app/src/services/sync/chunks';
import { Collection } from '@vanclerk/app/src/services/sync/collection';
import { sortBy } from '@vanclerk/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const TAGS = ['a', 'b', 'c'];

const byTag = {
  only: ({ rank }) => rank > 0,
  groupsOf: ({ tags }) => tags,
  sortKeyOf: ({ rank, id }) => `${rank} ${id}`,
  order: 'descending',
} as const;

const anyId = fc.nat(700).map(String);
const anyRecord = fc.record({ id: anyId, rank: fc.nat(9), tags: fc.subarray(TAGS) });
const few = <Item>(item: fc.Arbitrary<Item>) => fc.array(item, { maxLength: 8 });

const anyStep = fc.record({
  // Many, so that some steps fill whole chunks and have the index built anew.
  records: fc.oneof(few(anyRecord), fc.array(anyRecord, { minLength: 300, maxLength: 400 })),
  dropped: few(anyId),
  effects: few(
    fc
      .tuple(fc.constantFrom('create', 'update', 'delete'), anyRecord)
      .map(([kind, values]) => ({ kind, id: values.id, values })),
  ),
});

test('each state of a collection lists what a plain map of its records would, in any order of asking', () => {
  fc.assert(
    fc.property(few(anyStep), steps => {
      const stored = new Map();
      let shelf = emptyShelf();
      const states = steps.map(({ effects, ...changes }) => {
        shelf = withChanges(shelf, changes);
        changes.dropped.forEach(id => stored.delete(id));
        changes.records.forEach(record => stored.set(record.id, record));
        const shown = new Map(stored);
        for (const { kind, id, values } of effects) {
          if (kind === 'delete') {
            shown.delete(id);
          } else if (shown.has(id) === (kind === 'update')) {
            shown.set(id, values);
          }
        }
        return { collection: new Collection<any>(shelf, effects as any), shown };
      });

      const keysOf = records => records.map(byTag.sortKeyOf).join();
      for (const { collection, shown } of [...states, ...[...states].reverse()]) {
        const sorted = sortBy([...shown.values()], byTag.sortKeyOf, 'descending');
        expect(collection.all).toHaveLength(shown.size);
        expect(keysOf(sorted.map(({ id }) => collection.get(id)))).toBe(keysOf(sorted));
        for (const tag of TAGS) {
          const tagged = sorted.filter(one => byTag.only(one) && one.tags.includes(tag));
          expect(keysOf(collection.listed(byTag, tag))).toBe(keysOf(tagged));
        }
      }
    }),
    { numRuns: 40 },
  );
});

test('a group keeps its identity while only others change', () => {
  const records = TAGS.map(tag => ({ id: tag, rank: 1, tags: [tag] }));
  const before = withChanges(emptyShelf(), { records, dropped: [] });
  const after = withChanges(before, { records: [], dropped: ['b'] });
  const untouched = new Collection<any>(before, []).listed(byTag, 'a');

  expect(new Collection<any>(after, []).listed(byTag, 'a')).toBe(untouched);
  expect([...new Collection<any>(after, []).grouped(byTag).keys()]).toEqual(['a', 'c']);
});
