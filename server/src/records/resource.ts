import type { CollectionName, Instant, Role, Whole } from '@vanclerk/core';
import { column, type Table } from '../database/table';

export interface Owned {
  id: string;
  businessId: string;
  createdAt: Instant;
}

/** A collection's record as it is stored. */
export type Stored<Name extends CollectionName> = Whole<Name> & Owned;

/** A table whose rows members see: over its routes, and in the feed. */
export interface Resource<Row extends Owned> extends Table<Row> {
  collection: CollectionName;
  /** SQL for the rows that are `:memberId`'s, where the permission table says "own". */
  own?(role: Role): string;
  /** SQL for the rows that devices keep, where that isn't all of them. */
  inFeed?: string;
  /** The row without what it says of other records that this member may not see. */
  seenBy?(member: { id: string; role: Role }, row: Row): Row;
}

export const ownedColumns = { id: column.id, businessId: column.id, createdAt: column.instant };

export const authoredColumns = { ...ownedColumns, createdBy: column.id };
