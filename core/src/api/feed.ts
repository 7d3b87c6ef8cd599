import type { CollectionName, Records } from '../records/collections';

export interface CollectionChanges<Name extends CollectionName = CollectionName> {
  records: Records[Name][];
  /** Deleted, or no longer this member's to see. */
  dropped: string[];
}

/** One answer of `GET /sync`. */
export interface FeedPage {
  changes: { [Name in CollectionName]?: CollectionChanges<Name> };
  cursor: string;
  hasMore: boolean;
  /** The feed starts over: the device clears its cache, never its queue. */
  reset: boolean;
}
