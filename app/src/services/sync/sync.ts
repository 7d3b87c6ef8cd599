import { queryOptions, type QueryClient } from '@tanstack/react-query';
import type { CollectionName, Records } from '@vanclerk/core';
import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { ApiError } from '../api/errors';
import type { Send } from '../api/http';
import { Cache } from './cache';
import { emptyShelf } from './chunks';
import { Collection, effectsOn } from './collection';
import { dependentsOf, firstSendable } from './dependencies';
import { inState, isUpload, type Effect, type Entry, type Write } from './entry';
import { Feed } from './feed';
import { Images } from './images';
import type { MemberStorage } from './memberStorage';
import { Queue } from './queue';
import { Sender } from './sender';

const PACE = {
  /** How long a form stays open for the server's verdict before the queue takes over. */
  verdictMs: 600,
  retryDelay: (failures: number) => Math.min(1000 * 2 ** failures, 15_000),
};

export interface SyncOptions {
  storage: MemberStorage;
  send: Send;
  serverUrl: string;
  queryClient: QueryClient;
  isOnline(): boolean;
  pace?: typeof PACE;
}

/** One member's records and unsent writes on this device, kept in step with the server. */
export class Sync {
  /** `hasRecords` is undefined until the device's storage has been read. */
  readonly state = createStore<{ hasRecords?: boolean }>(() => ({}));
  readonly queue: Queue;
  readonly feed: Feed;
  readonly images: Images;
  private readonly options: Required<SyncOptions>;
  private readonly cache: Cache;
  private readonly sender: Sender;
  private readonly openForms = new Map<string, (refusal: ApiError) => void>();
  private readonly views = new Map<CollectionName, { from: unknown[]; view: unknown }>();

  constructor(options: SyncOptions) {
    const { storage, send, serverUrl, queryClient, pace = PACE } = options;
    this.options = { ...options, pace };
    const queue = (this.queue = new Queue(storage));
    const images = (this.images = new Images(storage, queue, send, serverUrl));
    const cache = (this.cache = new Cache(storage, {
      onCollection: (name, shelf) => queryClient.setQueryData(this.stored(name).queryKey, shelf),
      onManifest: ({ isComplete }) => this.state.setState({ hasRecords: isComplete }),
    }));
    this.feed = new Feed({ storage, cache, queue, images, send });
    this.sender = new Sender({
      storage,
      queue,
      send,
      queryClient,
      retryDelay: pace.retryDelay,
      onSent: () => void this.feed.pull(),
      offerRefusal: (entry, refusal) => {
        // With others waiting on it, the entry has to stay.
        const show =
          dependentsOf(entry, queue.entries).length === 0 && this.openForms.get(entry.id);
        if (show) {
          show(refusal);
        }
        return Boolean(show);
      },
    });
    queryClient.setQueryDefaults(['collection'], {
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
      networkMode: 'always',
    });
  }

  /** Reads the device's storage and follows the other open copies, until the result is called. */
  start(): () => void {
    const { instances } = this.options.storage;
    // The cache first: an entry leaves the queue only after its result has been stored.
    const follow = () =>
      this.cache
        .refresh()
        .then(() => this.queue.load())
        .then(() => this.sender.wake())
        .catch(error => this.feed.state.setState({ error }));
    const stops = [
      this.sender.start(),
      instances.listen('cache', follow),
      instances.listen('queue', follow),
    ];
    void follow();
    void this.feed.pull();
    return () => stops.forEach(stop => stop());
  }

  /** Sends what waits and fetches what changed, now. */
  catchUp(): Promise<void> {
    void this.sender.wake();
    return this.feed.pull();
  }

  /** The query for a collection as the server last sent it. */
  stored(name: CollectionName) {
    return queryOptions({ queryKey: ['collection', name], queryFn: () => this.cache.load(name) });
  }

  /** Tells of what may have changed a collection, until the result is called. */
  watch(name: CollectionName, onChange: () => void): () => void {
    const stops = [
      this.queue.state.subscribe(onChange),
      this.options.queryClient
        .getQueryCache()
        .subscribe(
          ({ type, query }) => type === 'updated' && query.queryKey[1] === name && onChange(),
        ),
    ];
    return () => stops.forEach(stop => stop());
  }

  /** A loaded collection. Every screen gets the same object for the same data, and so shares its indexes. */
  current<Name extends CollectionName>(name: Name) {
    const shelf = this.cache.held(name);
    const effects = effectsOn(name, this.queue.entries);
    const from = [shelf, ...effects];
    if (!shallow(this.views.get(name)?.from, from)) {
      this.views.set(name, { from, view: new Collection(shelf ?? emptyShelf(), effects) });
    }
    return this.views.get(name)?.view as Collection<Records[Name]>;
  }

  /**
   * Stores a write, and resolves with its record's id once it is safe to say "saved". Rejects, with
   * nothing kept, if the device can't store it or the server refuses it promptly.
   */
  async save(write: Write): Promise<string> {
    const entry = await this.queue.add(write);
    const goesAtOnce = firstSendable(this.queue.entries, ({ id }) => id === entry.id);
    const verdict =
      goesAtOnce && !isUpload(entry) && this.options.isOnline() && this.verdictOn(entry);
    void this.sender.wake();
    return verdict || entry.effects[0].id;
  }

  /** Sends a refused entry again, as it was or with corrected values. */
  async retry({ id }: Entry, corrections: Record<string, unknown> = {}): Promise<void> {
    await this.queue.update(id, ({ effects: [subject, ...others], ...entry }) => {
      const corrected = { ...subject, values: { ...subject.values, ...corrections } } as Effect;
      const body = entry.body && { ...entry.body, ...corrections };
      return inState({ ...entry, body, effects: [corrected, ...others] }, 'waiting');
    });
    void this.sender.wake();
  }

  /** Gives an entry up, with all that depends on it. */
  drop(entry: Entry): Promise<void> {
    return this.queue.remove([entry, ...dependentsOf(entry, this.queue.entries)]);
  }

  private verdictOn({ id, effects }: Entry): Promise<string> {
    let recordId = effects[0].id;
    return new Promise((resolve, reject) => {
      const end = (refusal?: ApiError) => {
        clearTimeout(timer);
        unsubscribe();
        this.openForms.delete(id);
        return refusal ? reject(refusal) : resolve(recordId);
      };
      const timer = setTimeout(() => end(), this.options.pace.verdictMs);
      const unsubscribe = this.queue.state.subscribe(({ entries }) => {
        const current = entries.find(entry => entry.id === id);
        recordId = current?.effects[0].id ?? recordId;
        if (!current || current.state === 'sent') {
          end();
        }
      });
      this.openForms.set(id, end);
    });
  }
}
