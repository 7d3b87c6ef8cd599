const SLICE_MS = 8;

/** Maps a long list with pauses for taps and drawing. Resolves with nothing once `signal` aborts. */
export async function mapInSlices<Item, Result>(
  items: readonly Item[],
  resultOf: (item: Item) => Result,
  signal?: AbortSignal,
): Promise<Result[] | undefined> {
  const results: Result[] = [];
  let pauseAt = Date.now() + SLICE_MS;
  for (const item of items) {
    if (Date.now() > pauseAt) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      if (signal?.aborted) {
        return undefined;
      }
      pauseAt = Date.now() + SLICE_MS;
    }
    results.push(resultOf(item));
  }
  return results;
}
