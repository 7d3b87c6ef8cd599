import { MultiMap } from '../multiMap';
import { codeOf, NameIndex, termsOf } from './nameIndex';
import type { Known, WorldCollection } from './records';

const REQUEST_OPENING = 80;

/** One collection's records, by id, by client and by the words that name them. */
export class Shelf<Item extends { id: string; clientId?: string }> {
  readonly names = new NameIndex();
  private readonly byId = new Map<string, Item>();
  private readonly byClient = new MultiMap<Item>();
  private listed: Item[] | undefined;

  constructor(private readonly termsOf: (item: Item) => string[]) {}

  put(item: Item): void {
    this.drop(item.id);
    this.byId.set(item.id, item);
    this.names.add(item.id, this.termsOf(item));
    if (item.clientId) {
      this.byClient.add(item.clientId, item);
    }
  }

  drop(id: string): void {
    const item = this.byId.get(id);
    this.listed = undefined;
    if (item) {
      this.byId.delete(id);
      this.names.delete(id, this.termsOf(item));
      this.byClient.delete(item.clientId ?? '', item);
    }
  }

  get(id: string | null | undefined): Item | undefined {
    return this.byId.get(id ?? '');
  }

  all(): readonly Item[] {
    return (this.listed ??= [...this.byId.values()]);
  }

  ofClients(clients: readonly { id: string }[]): Item[] {
    return clients.flatMap(({ id }) => [...this.byClient.get(id)]);
  }
}

export type Shelves = { [Name in WorldCollection]: Shelf<Known[Name]> };

const codes = (...given: (string | null)[]) => given.flatMap(code => (code ? codeOf(code) : []));

/** The records that one member may see. Keep it between messages, and tell it what has changed. */
export function createWorld() {
  const known = new Map<string, string[]>();
  const wordsOf = (name: string) => termsOf(name, known);
  const shelves: Shelves = {
    members: new Shelf(({ name }) => wordsOf(name)),
    clients: new Shelf(({ name }) => wordsOf(name)),
    sites: new Shelf(({ address }) => wordsOf(address)),
    requests: new Shelf(({ description }) => wordsOf(description.slice(0, REQUEST_OPENING))),
    quotes: new Shelf(({ number }) => codes(number)),
    jobs: new Shelf(({ title, number }) => [...wordsOf(title), ...codes(number)]),
    invoices: new Shelf(({ number }) => codes(number)),
    parts: new Shelf(({ name, sku, barcode }) => [...wordsOf(name), ...codes(sku, barcode)]),
  };
  return {
    ...shelves,
    put<Name extends WorldCollection>(name: Name, changed: Iterable<Known[Name]>): void {
      for (const record of changed) {
        shelves[name].put(record);
      }
    },
    drop(name: WorldCollection, ids: Iterable<string>): void {
      for (const id of ids) {
        shelves[name].drop(id);
      }
    },
  };
}

export type World = ReturnType<typeof createWorld>;
