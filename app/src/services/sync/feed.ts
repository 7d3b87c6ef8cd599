import { sumOf, type Attachment, type FeedPage } from '@vanclerk/core';
import { createStore } from 'zustand/vanilla';
import type { Send } from '../api/http';
import type { Cache } from './cache';
import { recordOn } from './chunks';
import type { Images } from './images';
import type { MemberStorage } from './memberStorage';
import type { Queue } from './queue';

const PAGES_AT_ONCE = 16;

interface FeedOptions {
  storage: MemberStorage;
  cache: Cache;
  queue: Queue;
  images: Images;
  send: Send;
}

/** Follows the server's changes into the cache. Nothing else writes there. */
export class Feed {
  /** Why the last pull failed, and how many records have come so far. */
  readonly state = createStore<{ error: unknown; received: number }>(() => ({
    error: null,
    received: 0,
  }));
  private readonly options: FeedOptions;
  private upcoming: Promise<void> | undefined;

  constructor(options: FeedOptions) {
    this.options = options;
  }

  /** Resolves after a pull that began after this call. Calls that wait together share one. */
  pull(): Promise<void> {
    this.upcoming ??= Promise.resolve().then(() =>
      this.options.storage.instances.exclusively('feed', () => {
        this.upcoming = undefined;
        return this.readToEnd().then(
          () => this.state.setState({ error: null }),
          error => this.state.setState({ error }),
        );
      }),
    );
    return this.upcoming;
  }

  private async readToEnd(): Promise<void> {
    const { cache, queue } = this.options;
    // These were committed before the pull began, so its end has caught up with them.
    const sent = queue.entries.filter(entry => entry.state === 'sent');
    for (let isStored = false; !isStored;) {
      const { cursor } = await cache.refresh();
      isStored = await this.storeOnward(cursor, await this.fetchPages(cursor));
    }
    await queue.remove(sent);
  }

  /** Stores pages while it fetches the next ones. False if the cache was emptied in between. */
  private async storeOnward(askedWith: string, pages: FeedPage[]): Promise<boolean> {
    const { cursor = askedWith, hasMore } = pages.at(-1) ?? {};
    const storing = this.store(askedWith, pages);
    // Both are waited for, whichever fails.
    const [, fetched] = await Promise.allSettled([storing, hasMore && this.fetchPages(cursor)]);
    const isStored = await storing;
    if (fetched.status === 'rejected') {
      throw fetched.reason;
    }
    return isStored && fetched.value ? this.storeOnward(cursor, fetched.value) : isStored;
  }

  /** Several, since storing each by itself would write the same chunks again and again. */
  private async fetchPages(cursor: string, most = PAGES_AT_ONCE): Promise<FeedPage[]> {
    const page = await this.options.send<FeedPage>({ path: `/sync?cursor=${cursor}` });
    const count = sumOf(Object.values(page.changes), ({ records }) => records.length);
    this.state.setState(({ received }) => ({ received: received + count }));
    // What came before a failure is kept.
    const later =
      page.hasMore && most > 1 ? this.fetchPages(page.cursor, most - 1).catch(() => []) : [];
    return [page, ...(await later)];
  }

  private async store(askedWith: string, pages: FeedPage[]): Promise<boolean> {
    await this.forgetImages(pages.flatMap(({ changes }) => changes.attachments?.dropped ?? []));
    return this.options.cache.apply(pages, askedWith);
  }

  private async forgetImages(attachmentIds: string[]): Promise<void> {
    const { cache, images } = this.options;
    if (attachmentIds.length > 0) {
      const held = await cache.load('attachments');
      const gone = attachmentIds.flatMap(id => recordOn(held, id) ?? []) as Attachment[];
      await Promise.all(gone.map(attachment => images.forget(attachment)));
    }
  }
}
