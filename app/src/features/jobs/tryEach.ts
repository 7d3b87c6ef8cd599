/** Works through the items one at a time, also past a failure, and then throws the first. */
export async function tryEach<Item>(
  items: readonly Item[],
  work: (item: Item) => Promise<unknown>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items) {
    await work(item).catch(error => failures.push(error));
  }
  if (failures.length > 0) {
    throw failures[0];
  }
}
