import { reachOf, type Role } from '@vanclerk/core';
import { column } from '../../database/table';
import { authoredColumns, type Resource, type Stored } from '../../records/resource';
import { hasOwnJob } from '../jobs/model';

/** A file is seen by those who see what it belongs to; until it belongs, by whoever added it. */
function ownAttachments(role: Role): string {
  const seesAllWork = reachOf(role, 'jobs.read') === 'all';
  return `CASE
    WHEN expense_id IS NOT NULL THEN EXISTS (
      SELECT 1 FROM expenses WHERE id = attachments.expense_id AND created_by = :memberId)
    WHEN kind NOT IN ('photo', 'document') THEN created_by = :memberId
    WHEN ${seesAllWork} THEN true
    WHEN job_id IS NOT NULL THEN ${hasOwnJob('id', 'attachments.job_id')}
    ELSE created_by = :memberId
  END`;
}

export interface AttachmentRow extends Stored<'attachments'> {
  /** The type of each stored file: one PDF, or a photo a page. */
  fileMimes: string[];
  /** Of the bytes as they were sent, to notice the same file twice. */
  checksum: string;
}

export const attachments: Resource<AttachmentRow> = {
  name: 'attachments',
  collection: 'attachments',
  columns: {
    ...authoredColumns,
    kind: column.text,
    jobId: column.id,
    expenseId: column.id,
    name: column.text,
    mime: column.text,
    storageKey: column.text,
    fileMimes: column.json,
    checksum: column.text,
    pages: column.json,
    uploadState: column.text,
  },
  own: ownAttachments,
};
