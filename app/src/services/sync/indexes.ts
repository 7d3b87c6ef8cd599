import { oncePer, sortBy, type CollectionName, type Records } from '@vanclerk/core';
import { differences, recordsIn, type Shelf } from './chunks';

/** A way to filter, group and sort a collection. Its functions may look at the record alone. */
export interface Index<Item, Key = undefined> {
  only?(item: Item): boolean;
  /** Without it, all records are in one group. */
  groupsOf?(item: Item): readonly Key[];
  sortKeyOf?(item: Item): string;
  order?: 'ascending' | 'descending';
}

type Groups<Item, Key> = Map<Key, readonly Item[]>;

/** Beyond so many changed records, building an index anew is quicker than mending it. */
const MOST_MENDED = 200;

/** Those that are built as soon as the records have loaded, so that no tap waits for one. */
export const DEFINED_INDEXES: { collection: CollectionName; index: Index<never, unknown> }[] = [];

export function defineIndex<Name extends CollectionName, Key = undefined>(
  collection: Name,
  index: Index<Records[Name], Key>,
) {
  DEFINED_INDEXES.push({ collection, index });
  return index;
}

const fieldIndexes = new Map<PropertyKey, Index<never, unknown>>();

/** The index that `where` uses. */
export function byField<Item>(key: keyof Item): Index<Item, unknown> {
  const index = fieldIndexes.get(key) ?? { groupsOf: (item: Item) => [item[key]] };
  fieldIndexes.set(key, index);
  return index;
}

// What opening a job or a client looks up.
for (const collection of ['attachments', 'jobLines', 'jobNotes', 'invoices'] as const) {
  defineIndex(collection, byField('jobId'));
}
for (const collection of ['sites', 'requests', 'quotes', 'jobs', 'invoices'] as const) {
  defineIndex(collection, byField('clientId'));
}

const keysOf = <Item, Key>({ only, groupsOf }: Index<Item, Key>, item: Item) =>
  only?.(item) === false ? [] : (groupsOf?.(item) ?? [undefined as Key]);

function build<Item, Key>(index: Index<Item, Key>, shelf: Shelf): Groups<Item, Key> {
  const groups = new Map<Key, Item[]>();
  for (const item of shelf.chunks.flatMap(recordsIn) as Item[]) {
    for (const key of keysOf(index, item)) {
      if (!groups.get(key)?.push(item)) {
        groups.set(key, [item]);
      }
    }
  }
  const { sortKeyOf, order } = index;
  if (sortKeyOf) {
    groups.forEach((group, key) => groups.set(key, sortBy(group, sortKeyOf, order)));
  }
  return groups;
}

/** Where the item goes in a sorted group, by halving. */
function placeIn<Item>(group: readonly Item[], item: Item, index: Index<Item, unknown>): number {
  const { sortKeyOf = () => '', order } = index;
  const key = sortKeyOf(item);
  let [low, high] = [0, group.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    const other = sortKeyOf(group[middle] as Item);
    const goesBefore = order === 'descending' ? key > other : key < other;
    [low, high] = goesBefore ? [low, middle] : [middle + 1, high];
  }
  return low;
}

function mend<Item, Key>(
  index: Index<Item, Key>,
  groups: Groups<Item, Key>,
  { gone, come }: Record<'gone' | 'come', Item[]>,
) {
  function inGroupsOf(item: Item, change: (copy: Item[]) => void) {
    for (const key of keysOf(index, item)) {
      const copy = [...(groups.get(key) ?? [])];
      change(copy);
      if (copy.length > 0) {
        groups.set(key, copy);
      } else {
        groups.delete(key);
      }
    }
  }
  gone.forEach(item => inGroupsOf(item, group => group.splice(group.indexOf(item), 1)));
  come.forEach(item =>
    inGroupsOf(item, group => group.splice(placeIn(group, item, index), 0, item)),
  );
  return groups;
}

const builtFor = oncePer(
  (_places: Shelf['places']) => new Map<object, { shelf: Shelf; groups: unknown }>(),
);

/**
 * An index is built once, and then mended with what has changed since it was last asked. A group
 * that nothing has touched keeps its identity. The map itself holds only until the next call.
 */
export function groupsOn<Item, Key>(shelf: Shelf, index: Index<Item, Key>): Groups<Item, Key> {
  const built = builtFor(shelf.places);
  const last = built.get(index) as { shelf: Shelf; groups: Groups<Item, Key> } | undefined;
  if (last?.shelf === shelf) {
    return last.groups;
  }
  const changes = last && (differences(last.shelf, shelf) as Record<'gone' | 'come', Item[]>);
  const groups =
    changes && changes.gone.length + changes.come.length <= MOST_MENDED
      ? mend(index, last.groups, changes)
      : build(index, shelf);
  built.set(index, { shelf, groups });
  return groups;
}
