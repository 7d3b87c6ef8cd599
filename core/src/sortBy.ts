/** A sorted copy. Each key is worked out once, and strings compare as they are: fold a name first. */
export function sortBy<Item>(
  items: readonly Item[],
  keyOf: (item: Item) => string | number,
  order: 'ascending' | 'descending' = 'ascending',
): Item[] {
  const after = order === 'ascending' ? 1 : -1;
  return items
    .map(item => ({ item, key: keyOf(item) }))
    .sort((a, b) => (a.key === b.key ? 0 : a.key > b.key ? after : -after))
    .map(({ item }) => item);
}
