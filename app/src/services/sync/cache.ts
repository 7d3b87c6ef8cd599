import { COLLECTION_NAMES, type CollectionName, type FeedPage } from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import * as z from 'zod';
import { attempt } from './attempt';
import {
  emptyShelf,
  parseChunk,
  serialiseChunk,
  withChanges,
  withChunk,
  type Changes,
  type Shelf,
} from './chunks';
import type { MemberStorage } from './memberStorage';

const MANIFEST = 'manifest';
const CHUNKS_AT_ONCE = 16;
const NO_CHANGES: Changes = { records: [], dropped: [] };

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
  onCollection(name: CollectionName, shelf: Shelf): void;
  onManifest(manifest: Manifest): void;
}

/** The server's records on this device. Chunks and cursor are written together or not at all. */
export class Cache {
  private readonly storage: MemberStorage;
  private readonly listener: CacheListener;
  private readonly loaded = new Map<CollectionName, { shelf: Shelf; revision?: string }>();

  constructor(storage: MemberStorage, listener: CacheListener) {
    this.storage = storage;
    this.listener = listener;
  }

  /** Takes in what another copy of the app has stored. */
  refresh(): Promise<Manifest> {
    return this.withLoaded([], async manifest => manifest);
  }

  load(name: CollectionName): Promise<Shelf> {
    return this.withLoaded([name], async () => this.shelfOf(name));
  }

  /** As last loaded or stored, if it has been. */
  held(name: CollectionName): Shelf | undefined {
    return this.loaded.get(name)?.shelf;
  }

  /** Pages that follow one another. False if the cache no longer stands where the first was asked for. */
  apply(pages: readonly FeedPage[], askedWith: string): Promise<boolean> {
    const names = COLLECTION_NAMES.filter(name => pages.some(page => page.changes[name]));
    const startsOver = pages.some(page => page.reset);
    return this.withLoaded(startsOver ? [] : names, async current => {
      if (current.cursor !== askedWith) {
        return false;
      }
      if (startsOver) {
        await this.store(pages, COLLECTION_NAMES, await this.wipe());
      } else if (pages.some(page => page.cursor !== askedWith) || !current.isComplete) {
        await this.store(pages, names, current);
      }
      return true;
    });
  }

  private async store(
    pages: readonly FeedPage[],
    names: readonly CollectionName[],
    before: Manifest,
  ): Promise<void> {
    const manifest = {
      ...before,
      cursor: pages.at(-1)?.cursor ?? before.cursor,
      isComplete: before.isComplete || pages.some(page => !page.hasMore),
      collections: { ...before.collections },
    };
    const texts: Record<string, string> = {};
    const changed = new Map<CollectionName, Shelf>();

    for (const name of names) {
      const held = this.shelfOf(name);
      const shelf = pages.reduce(
        (last, { reset, changes }) =>
          withChanges(reset ? emptyShelf() : last, changes[name] ?? NO_CHANGES),
        held,
      );
      for (const [index, chunk] of shelf.chunks.entries()) {
        if (chunk !== held.chunks[index]) {
          texts[keyOf(name, index)] = serialiseChunk(chunk);
        }
      }
      manifest.collections[name] = { chunks: shelf.chunks.length, revision: newId() };
      changed.set(name, shelf);
    }

    await this.storage.cache.setMany({ ...texts, [MANIFEST]: JSON.stringify(manifest) });
    changed.forEach((shelf, name) => this.hold(name, shelf, manifest));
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
        const shelf = await this.readChunks(name, length);
        if (!shelf) {
          return startOver();
        }
        this.hold(name, shelf, manifest);
      }
    }
    return manifest;
  }

  /** A few at a time, so that a tap never waits for a whole collection. Null if one is corrupt. */
  private async readChunks(name: CollectionName, length: number): Promise<Shelf | null> {
    const unread = Array.from({ length }, (_, index) => keyOf(name, index));
    let shelf = emptyShelf();
    while (unread.length > 0) {
      const keys = unread.splice(0, CHUNKS_AT_ONCE);
      const texts = await this.storage.cache.getMany(keys);
      const parsed = attempt(() => keys.map(key => parseChunk(texts[key])));
      if (!parsed) {
        return null;
      }
      shelf = parsed.reduce(withChunk, shelf);
    }
    return shelf;
  }

  private async wipe(): Promise<Manifest> {
    await Promise.all([this.storage.cache.clear(), this.storage.viewedFiles.clear()]);
    return EMPTY;
  }

  private shelfOf(name: CollectionName): Shelf {
    return this.held(name) ?? emptyShelf();
  }

  private hold(name: CollectionName, shelf: Shelf, { collections }: Manifest): void {
    this.loaded.set(name, { shelf, revision: collections[name]?.revision });
    this.listener.onCollection(name, shelf);
  }
}
