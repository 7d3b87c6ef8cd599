export interface Identified {
  id: string;
}

/** Part of a collection: small enough for one stored value. A dropped record leaves a gap. */
export type Chunk = readonly (Identified | undefined)[];

export interface Changes {
  records: readonly Identified[];
  dropped: readonly string[];
}

/** One state of a collection. */
export interface Shelf {
  chunks: readonly Chunk[];
  /** Shared with all later states, since a record keeps its place for good. */
  places: { byId: Map<string, number>; taken: number };
}

const CHUNK_SIZE = 250;

const chunkAt = (place: number) => Math.floor(place / CHUNK_SIZE);

export const recordsIn = (chunk: Chunk) => chunk.filter(record => record !== undefined);

export const serialiseChunk = (chunk: Chunk) => JSON.stringify(recordsIn(chunk));

/** Throws unless the text is a whole chunk. */
export function parseChunk(text: string | null | undefined): Identified[] {
  const records: Identified[] = JSON.parse(text ?? '');
  if (records.length > CHUNK_SIZE || !records.every(record => typeof record.id === 'string')) {
    throw new Error('This is no chunk of records.');
  }
  return records;
}

export const emptyShelf = (): Shelf => ({ chunks: [], places: { byId: new Map(), taken: 0 } });

/** With one more chunk, as it was stored. */
export function withChunk({ chunks, places }: Shelf, records: Identified[]): Shelf {
  places.taken = chunks.length * CHUNK_SIZE;
  records.forEach(({ id }) => places.byId.set(id, places.taken++));
  return { chunks: [...chunks, records], places };
}

export function recordOn({ chunks, places }: Shelf, id: string): Identified | undefined {
  const place = places.byId.get(id);
  return place === undefined ? undefined : chunks[chunkAt(place)]?.[place % CHUNK_SIZE];
}

/** New records fill the last chunk, and untouched chunks keep their identity. */
export function withChanges({ chunks, places }: Shelf, { records, dropped }: Changes): Shelf {
  const next = [...chunks];
  function put(place: number, record: Identified | undefined) {
    const index = chunkAt(place);
    if (next[index] === chunks[index]) {
      next[index] = [...(chunks[index] ?? [])];
    }
    (next[index] as Chunk[number][])[place % CHUNK_SIZE] = record;
  }

  dropped.flatMap(id => places.byId.get(id) ?? []).forEach(place => put(place, undefined));
  for (const record of records) {
    const place = places.byId.get(record.id) ?? places.taken++;
    places.byId.set(record.id, place);
    put(place, record);
  }
  // Unsent records may have taken the places of a whole chunk in between.
  return { chunks: Array.from(next, (chunk = []) => chunk), places };
}

/** What went and what came between two states of a collection. A changed record is in both. */
export function differences(before: Shelf, now: Shelf) {
  const onlyOn = (one: Shelf, other: Shelf) =>
    one.chunks.flatMap((chunk, index) => {
      const twin = other.chunks[index];
      return chunk === twin ? [] : recordsIn(chunk.filter((record, at) => record !== twin?.[at]));
    });
  return { gone: onlyOn(before, now), come: onlyOn(now, before) };
}
