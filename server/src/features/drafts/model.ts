import { OPEN_DRAFT_STATUSES, type Evidence, type Instant } from '@vanclerk/core';
import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';

export interface DraftRow extends Stored<'drafts'> {
  evidence: Evidence;
  /** The document's words, for search. */
  text: string;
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
    jobReason: column.text,
    targetRecordId: column.id,
    readingDeadline: column.instant,
  },
  own: () => 'created_by = :memberId',
  inFeed: { status: [...OPEN_DRAFT_STATUSES] },
};
