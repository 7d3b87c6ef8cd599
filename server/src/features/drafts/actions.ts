import { invalid, shift, unreadDraft, type DraftPatch, type NewDraft } from '@vanclerk/core';
import { wasDeleted } from '../../records/changeLog';
import type { BusinessContext, MemberContext } from '../../records/context';
import { enqueue } from '../../services/tasks';
import { getUnclaimedAttachment } from '../attachments/actions';
import { getJobToAddTo } from '../jobs/access';
import { jobs } from '../jobs/model';
import { drafts, type DraftRow } from './model';
import { readDraft } from './reading';

/** How long a reading may wait for its turn. */
const WAITING_HOURS = 1;

const unread = ({ now }: BusinessContext, jobId?: string | null) => ({
  ...unreadDraft(jobId),
  duplicateOwnerId: null,
  evidence: {},
  text: '',
  readingDeadline: shift(now, WAITING_HOURS, 'hour'),
});

async function queueReading({ store }: BusinessContext, draft: DraftRow): Promise<DraftRow> {
  await enqueue(store, readDraft, { businessId: draft.businessId, draftId: draft.id });
  return draft;
}

export async function createDraft(context: MemberContext, { jobId, ...input }: NewDraft) {
  const { store, member } = context;
  await getUnclaimedAttachment(context, input.sourceAttachmentId, 'sourceAttachmentId');
  // A job that was deleted while the device was offline doesn't cost the member their draft.
  const job =
    jobId && !(await wasDeleted(context, jobs, jobId)) ? await getJobToAddTo(context, jobId) : null;
  const values = { ...unread(context, job?.id), ...input, createdBy: member.id };
  return queueReading(context, await store.create(drafts, values));
}

export async function updateDraft(context: MemberContext, draft: DraftRow, patch: DraftPatch) {
  const { store } = context;
  const { docType = draft.docType, status = draft.status } = patch;
  if (draft.status === 'confirmed') {
    throw invalid('status', 'drafts.rules.alreadyConfirmed');
  }
  if (status === 'discarded') {
    return store.update(drafts, draft.id, { status });
  }
  const wasRead = draft.failure !== null || draft.pageTurns.length > 0;
  if (status === 'processing' || docType !== draft.docType || !wasRead) {
    const jobId = draft.jobReason === 'captured_for' ? draft.fields.jobId : null;
    return queueReading(
      context,
      await store.update(drafts, draft.id, { ...unread(context, jobId), docType }),
    );
  }
  return store.update(drafts, draft.id, { status: draft.failure ? 'failed' : 'ready' });
}
