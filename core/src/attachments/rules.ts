import type { Attachment, Member } from '../records/collections';
import { can } from '../rules/permissions';

export const PDF = 'application/pdf';

export const extensionOf = (mime: string) => (mime === 'image/jpeg' ? 'jpg' : mime.split('/')[1]);

/** A technician sees a colleague's file on their job, and may not take it away. */
export const mayRemoveAttachment = (
  member: Pick<Member, 'id' | 'role'>,
  { jobId, createdBy }: Pick<Attachment, 'jobId' | 'createdBy'>,
) => !jobId || createdBy === member.id || can(member.role, 'jobs.write');
