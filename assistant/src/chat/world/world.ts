import { WORLD_COLLECTIONS, type Known, type WorldCollection } from './records';

/** The records that one member may see. Keep it between messages, and tell it what has changed. */
export function createWorld() {
  const records = Object.fromEntries(WORLD_COLLECTIONS.map(name => [name, new Map()])) as {
    [Name in WorldCollection]: Map<string, Known[Name]>;
  };
  return {
    put<Name extends WorldCollection>(name: Name, changed: Iterable<Known[Name]>): void {
      for (const record of changed) {
        records[name].set(record.id, record);
      }
    },
    drop(name: WorldCollection, ids: Iterable<string>): void {
      for (const id of ids) {
        records[name].delete(id);
      }
    },
  };
}

export type World = ReturnType<typeof createWorld>;
