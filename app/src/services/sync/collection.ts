import type { CollectionName } from '@vanclerk/core';
import { recordOn, recordsIn, withChanges, type Identified, type Shelf } from './chunks';
import { isUpload, type Effect, type Entry } from './entry';
import { byField, groupsOn, type Index } from './indexes';

const NONE: readonly never[] = [];

/** A refused write shows under Needs attention instead. A refused upload stays in view, as failed. */
export const effectsOn = (name: CollectionName, entries: readonly Entry[]): Effect[] =>
  entries
    .filter(entry => entry.state !== 'refused' || isUpload(entry))
    .flatMap(entry => entry.effects.filter(effect => effect.collection === name));

/** The server's records with the queued writes laid over them. It never changes, so it is safe to memoise on. */
export class Collection<Item extends Identified> {
  private readonly shelf: Shelf;
  /** Undefined for a record that a queued write deletes. */
  private readonly overlay = new Map<string, Identified | undefined>();
  private items: Item[] | undefined;

  constructor(stored: Shelf, effects: readonly Effect[]) {
    for (const { id, kind, values } of effects) {
      const current = this.overlay.has(id) ? this.overlay.get(id) : recordOn(stored, id);
      if (kind === 'delete') {
        this.overlay.set(id, undefined);
      } else if (kind === 'create' ? !current : current) {
        this.overlay.set(id, { ...current, ...values, id });
      }
    }
    this.shelf = withChanges(stored, {
      dropped: [...this.overlay.keys()],
      records: recordsIn([...this.overlay.values()]),
    });
  }

  /** In no particular order. */
  get all(): readonly Item[] {
    return (this.items ??= this.shelf.chunks.flatMap(recordsIn) as Item[]);
  }

  get(id: string | null | undefined): Item | undefined {
    return id ? (recordOn(this.shelf, id) as Item | undefined) : undefined;
  }

  /** One group of an index, in its order. The list keeps its identity until one of its records changes. */
  listed<Key>(index: Index<Item, Key>, group?: Key): readonly Item[] {
    return groupsOn(this.shelf, index).get(group as Key) ?? NONE;
  }

  /** All of an index's groups. None is empty. */
  grouped<Key>(index: Index<Item, Key>): ReadonlyMap<Key, readonly Item[]> {
    return new Map(groupsOn(this.shelf, index));
  }

  /** Those with this value in that field, in no particular order. */
  where<Key extends keyof Item>(key: Key, value: Item[Key] | undefined): readonly Item[] {
    return this.listed(byField<Item>(key), value);
  }

  /** The server doesn't have the record as it is shown here yet. */
  isPending(id: string): boolean {
    return this.overlay.has(id);
  }
}
