import {
  assertCan,
  invalid,
  mayRemoveAttachment,
  noLaterThan,
  PDF,
  Refusal,
  type AttachmentKind,
} from '@vanclerk/core';
import type { Where } from '../../database/store';
import type { BusinessContext, MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { enqueue } from '../../services/tasks';
import { businesses } from '../businesses/model';
import { drafts } from '../drafts/model';
import { expenses, type ExpenseRow } from '../expenses/model';
import { getJobToAddTo } from '../jobs/access';
import { requests } from '../requests/model';
import { attachments, type AttachmentRow } from './model';
import { removeFiles } from './storage';
import type { Upload } from './upload';

/** Deletes attachments with their files and drafts, and clears whatever pointed at them. */
export async function deleteAttachments({ store }: BusinessContext, where: Where<AttachmentRow>) {
  for (const { id, storageKey } of await store.removeWhere(attachments, where)) {
    await store.removeWhere(drafts, { sourceAttachmentId: id });
    await store.updateWhere(expenses, { attachmentId: id }, { attachmentId: null });
    await store.updateWhere(requests, { attachmentId: id }, { attachmentId: null });
    await store.updateWhere(businesses, { logoAttachmentId: id }, { logoAttachmentId: null });
    await enqueue(store, removeFiles, { storageKey });
  }
}

export function assertMayRemove({ member }: MemberContext, attachment: AttachmentRow): void {
  if (!mayRemoveAttachment(member, attachment)) {
    throw new Refusal('forbidden', 'errors.forbidden');
  }
}

/** A file that is to become a receipt or a draft's document, which takes it from its job. */
export async function getUnclaimedAttachment(context: MemberContext, id: string, field: string) {
  const attachment = await getReferenced(context, attachments, id, field);
  if (attachment.expenseId) {
    throw invalid(field, 'attachments.alreadyAReceipt');
  }
  assertMayRemove(context, attachment);
  return attachment;
}

/** Gives the expense this receipt, or none, in place of the one that it had. */
export async function setReceipt(
  context: BusinessContext,
  expense: ExpenseRow,
  attachmentId: string | null,
): Promise<ExpenseRow> {
  const { store } = context;
  if (expense.attachmentId && expense.attachmentId !== attachmentId) {
    await deleteAttachments(context, { id: expense.attachmentId });
  }
  if (attachmentId) {
    // Without a job, because a receipt outlives its expense's job.
    await store.update(attachments, attachmentId, {
      kind: 'receipt',
      expenseId: expense.id,
      jobId: null,
    });
  }
  return store.update(expenses, expense.id, { attachmentId });
}

function usualKindOf({ jobId, expenseId, mime }: Upload): AttachmentKind {
  if (jobId && !expenseId) {
    return mime === PDF ? 'document' : 'photo';
  }
  return expenseId ? 'receipt' : 'capture';
}

export async function createAttachment(context: MemberContext, upload: Upload) {
  const { store, member, now } = context;
  const { kind = usualKindOf(upload), jobId, expenseId } = upload;
  if (kind === 'logo') {
    assertCan(member.role, 'business.manage');
  }
  const attachment = await store.create(attachments, {
    ...upload,
    kind,
    createdAt: noLaterThan(now, upload.createdAt),
    jobId: jobId ? (await getJobToAddTo(context, jobId)).id : null,
    expenseId: null,
    uploadState: 'uploaded',
    createdBy: member.id,
  });
  if (expenseId) {
    const expense = await getReferenced(context, expenses, expenseId, 'expenseId');
    await setReceipt(context, expense, attachment.id);
  }
  return attachment;
}
