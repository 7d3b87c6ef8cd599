import { COLLECTION_NAMES, type CollectionName, type FeedPage } from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { attempt } from './attempt';
import { parseChunk, serialiseChunk, withChanges, type Chunk } from './chunks';
import type { MemberStorage } from './memberStorage';

const MANIFEST = 'manifest';
const CHUNKS_AT_ONCE = 16;

const manifestSchema = z.object({
  /** A cache of another format is fetched again. */
  format: z.literal(1),
  cursor: z.string(),
  /** The feed has been read to its end at least once. */
  isComplete: z.boolean(),
  collections: z.partialRecord(
    z.enum(COLLECTION_NAMES),
    z.object({ chunks: z.int(), revision: z.string() }),
  ),
});

export type Manifest = z.output<typeof manifestSchema>;

const EMPTY: Manifest = { format: 1, cursor: '', isComplete: false, collections: {} };

const keyOf = (name: CollectionName, chunk: number) => `${name}.${chunk}`;

interface CacheListener {
  onCollection(name: CollectionName, chunks: readonly Chunk[]): void;
  onManifest(manifest: Manifest): void;
}

/** The server's records on this device. Chunks and cursor are written together or not at all. */
export class Cache {
  private readonly storage: MemberStorage;
  private readonly listener: CacheListener;
  private readonly loaded = new Map<
    CollectionName,
    { chunks: readonly Chunk[]; revision?: string }
  >();

  constructor(storage: MemberStorage, listener: CacheListener) {
    this.storage = storage;
    this.listener = listener;
  }

  /** Takes in what another copy of the app has stored. */
  refresh(): Promise<Manifest> {
    return this.withLoaded([], async manifest => manifest);
  }

  load(name: CollectionName): Promise<readonly Chunk[]> {
    return this.withLoaded([name], async () => this.chunksOf(name));
  }

  /** False if the cache no longer stands at the cursor that the page was asked for with. */
  apply(page: FeedPage, askedWith: string): Promise<boolean> {
    const names = COLLECTION_NAMES.filter(name => page.changes[name]);
    return this.withLoaded(page.reset ? [] : names, async current => {
      if (current.cursor !== askedWith) {
        return false;
      }
      if (page.cursor !== askedWith || !current.isComplete) {
        await this.store(page, page.reset ? await this.wipe() : current);
      }
      return true;
    });
  }

  private async store(page: FeedPage, before: Manifest): Promise<void> {
    const isComplete = before.isComplete || !page.hasMore;
    const manifest = {
      ...before,
      cursor: page.cursor,
      isComplete,
      collections: { ...before.collections },
    };
    const texts: Record<string, string> = {};
    const changed = new Map<CollectionName, readonly Chunk[]>();

    for (const name of COLLECTION_NAMES.filter(each => page.changes[each] || page.reset)) {
      const held = page.reset ? [] : this.chunksOf(name);
      const chunks = withChanges(held, page.changes[name] ?? { records: [], dropped: [] });
      for (const [index, chunk] of chunks.entries()) {
        if (chunk !== held[index]) {
          texts[keyOf(name, index)] = serialiseChunk(chunk);
        }
      }
      manifest.collections[name] = { chunks: chunks.length, revision: newId() };
      changed.set(name, chunks);
    }

    await this.storage.cache.setMany({ ...texts, [MANIFEST]: JSON.stringify(manifest) });
    changed.forEach((chunks, name) => this.hold(name, chunks, manifest));
    this.listener.onManifest(manifest);
    this.storage.instances.announce('cache');
  }

  private withLoaded<Result>(
    names: CollectionName[],
    work: (manifest: Manifest) => Promise<Result>,
  ) {
    return this.storage.instances.exclusively('cache', async () => {
      const manifest = await this.read([...this.loaded.keys(), ...names]);
      this.listener.onManifest(manifest);
      return work(manifest);
    });
  }

  /** Brings these collections in memory up to what is stored. Anything corrupt empties the cache. */
  private async read(names: CollectionName[]): Promise<Manifest> {
    const text = await this.storage.cache.getItem(MANIFEST);
    const manifest = text ? attempt(() => manifestSchema.parse(JSON.parse(text))) : EMPTY;
    const startOver = () => this.wipe().then(() => this.read(names));
    if (!manifest) {
      return startOver();
    }
    for (const name of names) {
      const { chunks: length = 0, revision } = manifest.collections[name] ?? {};
      if (!this.loaded.has(name) || this.loaded.get(name)?.revision !== revision) {
        const chunks = await this.readChunks(name, length);
        if (!chunks) {
          return startOver();
        }
        this.hold(name, chunks, manifest);
      }
    }
    return manifest;
  }

  /** A few at a time, so that a tap never waits for a whole collection. Null if one is corrupt. */
  private async readChunks(name: CollectionName, length: number): Promise<Chunk[] | null> {
    const unread = Array.from({ length }, (_, index) => keyOf(name, index));
    const chunks: Chunk[] = [];
    while (unread.length > 0) {
      const keys = unread.splice(0, CHUNKS_AT_ONCE);
      const texts = await this.storage.cache.getMany(keys);
      const parsed = attempt(() => keys.map(key => parseChunk(texts[key])));
      if (!parsed) {
        return null;
      }
      chunks.push(...parsed);
    }
    return chunks;
  }

  private async wipe(): Promise<Manifest> {
    await Promise.all([this.storage.cache.clear(), this.storage.viewedFiles.clear()]);
    return EMPTY;
  }

  private chunksOf(name: CollectionName): readonly Chunk[] {
    return this.loaded.get(name)?.chunks ?? [];
  }

  private hold(name: CollectionName, chunks: readonly Chunk[], { collections }: Manifest): void {
    this.loaded.set(name, { chunks, revision: collections[name]?.revision });
    this.listener.onCollection(name, chunks);
  }
}
