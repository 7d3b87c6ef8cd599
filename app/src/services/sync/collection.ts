import type { CollectionName } from '@vanclerk/core';
import { joined, type Chunk, type Identified } from './chunks';
import { isUpload, type Effect, type Entry } from './entry';

const NONE: readonly never[] = [];

/** A refused write shows under Needs attention instead. A refused upload stays in view, as failed. */
export const effectsOn = (name: CollectionName, entries: readonly Entry[]): Effect[] =>
  entries
    .filter(entry => entry.state !== 'refused' || isUpload(entry))
    .flatMap(entry => entry.effects.filter(effect => effect.collection === name));

/** The server's records with the queued writes laid over them. It never changes, so it is safe to memoise on. */
export class Collection<Item extends Identified> {
  private readonly chunks: readonly Chunk[];
  /** Null for a record that a queued write deletes. */
  private readonly overlay = new Map<string, Item | null>();
  private readonly indexes = new Map<keyof Item, Map<unknown, Item[]>>();
  private items: Item[] | undefined;

  constructor(chunks: readonly Chunk[], effects: readonly Effect[]) {
    this.chunks = chunks;
    for (const { id, kind, values } of effects) {
      const current = this.get(id);
      if (kind === 'delete') {
        this.overlay.set(id, null);
      } else if (kind === 'create' ? !current : current) {
        this.overlay.set(id, { ...current, ...values } as Item);
      }
    }
  }

  /** In no particular order. */
  get all(): readonly Item[] {
    if (!this.items) {
      const items = [...this.overlay.values()].filter(item => item !== null);
      for (const chunk of this.chunks) {
        chunk.forEach((item, id) => this.overlay.has(id) || items.push(item as Item));
      }
      this.items = items;
    }
    return this.items;
  }

  get(id: string | null | undefined): Item | undefined {
    if (!id || this.overlay.has(id)) {
      return this.overlay.get(id ?? '') ?? undefined;
    }
    return joined(this.chunks).get(id) as Item | undefined;
  }

  /** Those with this value in that field. The first call builds an index for the later ones. */
  where<Key extends keyof Item>(key: Key, value: Item[Key] | undefined): readonly Item[] {
    let index = this.indexes.get(key);
    if (!index) {
      index = new Map();
      for (const item of this.all) {
        const group = index.get(item[key]) ?? [];
        group.push(item);
        index.set(item[key], group);
      }
      this.indexes.set(key, index);
    }
    return index.get(value) ?? NONE;
  }

  /** The server doesn't have the record as it is shown here yet. */
  isPending(id: string): boolean {
    return this.overlay.has(id);
  }
}
