/** Stands in a key for whatever the record has there. The empty string stands for nothing. */
export const ANY = '\0';

type Key = string[];

/** Says, by keys alone, when a row is about a record. No row is ever compared with every other. */
export interface Identity<Values> {
  /** Every key that finds this record. */
  keysOf(record: Values): Key[];
  /** The keys to try for this row, the surest first. */
  searchesFor(row: Values): Key[];
}

export class Lookup<Values, Found> {
  private readonly identity: Identity<Values>;
  private readonly byKey = new Map<string, Found[]>();

  constructor(identity: Identity<Values>) {
    this.identity = identity;
  }

  add(values: Values, found: Found): void {
    for (const key of this.identity.keysOf(values).map(joined)) {
      const others = this.byKey.get(key);
      if (others) {
        others.push(found);
      } else {
        this.byKey.set(key, [found]);
      }
    }
  }

  /** All that fit equally well. */
  find(values: Values): Found[] {
    const searches = this.identity.searchesFor(values);
    return searches.map(key => this.byKey.get(joined(key))).find(Boolean) ?? [];
  }
}

const joined = (key: Key) => key.join('\x1f');
