import { sumOf, type Attachment, type FeedPage } from '@vanclerk/core';
import { createStore } from 'zustand/vanilla';
import type { Send } from '../api/http';
import type { Cache } from './cache';
import { joined } from './chunks';
import type { Images } from './images';
import type { MemberStorage } from './memberStorage';
import type { Queue } from './queue';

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
    const { cache, queue, send } = this.options;
    // These were committed before the pull began, so its end has caught up with them.
    const sent = queue.entries.filter(entry => entry.state === 'sent');

    for (let hasMore = true; hasMore;) {
      const { cursor } = await cache.refresh();
      const page = await send<FeedPage>({ path: `/sync?cursor=${cursor}` });
      await this.forgetImages(page.changes.attachments?.dropped ?? []);
      hasMore = !(await cache.apply(page, cursor)) || page.hasMore;
      const count = sumOf(Object.values(page.changes), ({ records }) => records.length);
      this.state.setState(({ received }) => ({ received: received + count }));
    }
    await queue.remove(sent);
  }

  private async forgetImages(attachmentIds: string[]): Promise<void> {
    const { cache, images } = this.options;
    const held = joined(attachmentIds.length > 0 ? await cache.load('attachments') : []);
    const gone = attachmentIds.flatMap(id => held.get(id) ?? []) as Attachment[];
    await Promise.all(gone.map(attachment => images.forget(attachment)));
  }
}
