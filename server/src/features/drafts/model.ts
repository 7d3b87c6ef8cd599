import { OPEN_DRAFT_STATUSES, reachOf, type Evidence, type Instant } from '@vanclerk/core';
import { column, type Table } from '../../database/table';
import {
  authoredColumns,
  ownedColumns,
  type Owned,
  type Resource,
  type Stored,
} from '../../records/resource';

export interface DraftRow extends Stored<'drafts'> {
  evidence: Evidence;
  /** The document's words, for search. */
  text: string;
  /** Whose record `duplicate` names. */
  duplicateOwnerId: string | null;
  /** When a reading that hasn't ended counts as lost. */
  readingDeadline: Instant | null;
}

export const drafts: Resource<DraftRow> = {
  name: 'drafts',
  collection: 'drafts',
  columns: {
    ...authoredColumns,
    sourceAttachmentId: column.id,
    docType: column.text,
    status: column.text,
    failure: column.text,
    fields: column.json,
    evidence: column.json,
    doubts: column.json,
    addsUp: column.flag,
    suggestedDocType: column.text,
    pageTurns: column.json,
    text: column.text,
    duplicate: column.json,
    duplicateOwnerId: column.id,
    jobReason: column.text,
    vendorAsRead: column.text,
    targetRecordId: column.id,
    readingDeadline: column.instant,
  },
  own: () => 'created_by = :memberId',
  inFeed: `status = ANY ('{${OPEN_DRAFT_STATUSES.join()}}')`,
  // Whoever may not see the other record learns only that there is one.
  seenBy: ({ id, role }, draft) =>
    draft.duplicate && draft.duplicateOwnerId !== id && reachOf(role, 'drafts.manage') !== 'all'
      ? { ...draft, duplicate: { ...draft.duplicate, expenseId: null, draftId: null } }
      : draft,
};

/** What the business's confirmed drafts have taught about one spelling of a vendor's name. */
export interface VendorRow extends Owned {
  key: string;
  name: string;
  category: string;
  /** The words at the top of its last document. */
  letterhead: string[];
}

export const vendors: Table<VendorRow> = {
  name: 'vendors',
  columns: {
    ...ownedColumns,
    key: column.text,
    name: column.text,
    category: column.text,
    letterhead: column.json,
  },
};
