import { isOpenRequest } from '@vanclerk/core';
import { MultiMap } from '../multiMap';
import { remember } from '../remember';
import { codeOf, NameIndex, termsOf } from './nameIndex';
import type { Known, WorldCollection } from './records';

const REQUEST_OPENING = 80;

/** What a record is called, and the numbers that it is known by. */
type Naming<Item> = (item: Item) => { name?: string; codes?: (string | null)[] };

const NAMINGS: { [Name in WorldCollection]: Naming<Known[Name]> } = {
  members: ({ name }) => ({ name }),
  clients: ({ name }) => ({ name }),
  sites: ({ address }) => ({ name: address }),
  requests: ({ description }) => ({ name: description.slice(0, REQUEST_OPENING) }),
  quotes: ({ number }) => ({ codes: [number] }),
  jobs: ({ title, number }) => ({ name: title, codes: [number] }),
  invoices: ({ number }) => ({ codes: [number] }),
  parts: ({ name, sku, barcode }) => ({ name, codes: [sku, barcode] }),
};

/** Nothing is asked of a request once it is closed or has become a job. */
const NEEDED: { [Name in WorldCollection]?: (item: Known[Name]) => boolean } = {
  requests: isOpenRequest,
};

/** One collection's records, by id, by client and by the words that name them. */
export class Shelf<Item extends { id: string; clientId?: string }> {
  readonly names = new NameIndex();
  private readonly byId = new Map<string, Item>();
  private readonly byClient = new MultiMap<Item>();
  private listed: Item[] | undefined;

  constructor(
    private readonly namingOf: Naming<Item>,
    private readonly isNeeded: (item: Item) => boolean = () => true,
  ) {}

  get size(): number {
    return this.byId.size;
  }

  put(items: readonly Item[]): void {
    this.drop(items.map(({ id }) => id));
    const termsByWord = new Map<string, string[]>();
    for (const item of items.filter(this.isNeeded)) {
      this.byId.set(item.id, item);
      this.names.add(item.id, this.termsOf(item, termsByWord));
      if (item.clientId) {
        this.byClient.add(item.clientId, item);
      }
    }
  }

  drop(ids: readonly string[]): void {
    for (const id of ids) {
      const item = this.byId.get(id);
      this.listed = undefined;
      if (item) {
        this.byId.delete(id);
        this.names.delete(id, this.termsOf(item));
        this.byClient.delete(item.clientId ?? '', item);
      }
    }
  }

  get(id: string | null | undefined): Item | undefined {
    return this.byId.get(id ?? '');
  }

  /** In the order in which they were last put in. */
  all(): readonly Item[] {
    return (this.listed ??= [...this.byId.values()]);
  }

  ofClients(clients: readonly { id: string }[]): Item[] {
    return clients.flatMap(({ id }) => [...this.byClient.get(id)]);
  }

  /** The different names that have that word in them. */
  namesWith(term: string): string[] {
    const items = [...this.names.idsWith(term)].flatMap(id => this.get(id) ?? []);
    return [...new Set(items.map(item => this.namingOf(item).name ?? ''))];
  }

  /** `termsByWord` spares the work for words that many names share. */
  private termsOf(item: Item, termsByWord = new Map<string, string[]>()): string[] {
    const { name = '', codes = [] } = this.namingOf(item);
    const words = name.split(' ').map(word => remember(termsByWord, word, () => termsOf(word)));
    return codes
      .filter(code => code !== null)
      .map(codeOf)
      .concat(...words);
  }
}

export const createShelf = <Name extends WorldCollection>(name: Name) =>
  new Shelf<Known[Name]>(NAMINGS[name], NEEDED[name]);

/** The records that one member may see. Keep its shelves between messages, and tell them what has changed. */
export type World = { [Name in WorldCollection]: Shelf<Known[Name]> };
