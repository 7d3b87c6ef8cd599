import { oncePer } from '@vanclerk/core';

export interface Identified {
  id: string;
}

/** Part of a collection: small enough for one stored value, and quick to write again. */
export type Chunk = ReadonlyMap<string, Identified>;

const CHUNK_SIZE = 250;

export const serialiseChunk = (chunk: Chunk) => JSON.stringify([...chunk.values()]);

/** Throws unless the text is a whole chunk. */
export function parseChunk(text: string | null | undefined): Chunk {
  const records: Identified[] = JSON.parse(text ?? '');
  if (!records.every(record => typeof record.id === 'string')) {
    throw new Error('A stored record has no id.');
  }
  return new Map(records.map(record => [record.id, record]));
}

/** A record stays in its chunk and new ones fill the last, so untouched chunks keep their identity. */
export function withChanges(
  chunks: readonly Chunk[],
  { records, dropped }: { records: Identified[]; dropped: string[] },
): Chunk[] {
  const next = [...chunks];
  const holderOf = (id: string) => next.findIndex(chunk => chunk.has(id));
  const writable = (index: number) => {
    if (next[index] === chunks[index]) {
      next[index] = new Map(chunks[index]);
    }
    return next[index] as Map<string, Identified>;
  };
  const withRoom = () => next.length - ((next.at(-1)?.size ?? CHUNK_SIZE) < CHUNK_SIZE ? 1 : 0);

  for (const id of dropped) {
    const holder = holderOf(id);
    if (holder >= 0) {
      writable(holder).delete(id);
    }
  }
  for (const record of records) {
    const holder = holderOf(record.id);
    writable(holder >= 0 ? holder : withRoom()).set(record.id, record);
  }
  return next;
}

/** All of a collection's records by id, put together once for each state of it. */
export const joined = oncePer((chunks: readonly Chunk[]): Chunk => {
  const whole = new Map<string, Identified>();
  chunks.forEach(chunk => chunk.forEach((record, id) => whole.set(id, record)));
  return whole;
});
