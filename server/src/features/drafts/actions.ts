import { DRAFT_DEFAULTS, invalid, shift, type DraftPatch, type NewDraft } from '@vanclerk/core';
import type { BusinessContext, MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { enqueue } from '../../services/tasks';
import { attachments } from '../attachments/model';
import { drafts, type DraftRow } from './model';
import { readDraft } from './reading';

/** How long a reading may wait for its turn. */
const WAITING_HOURS = 1;

const unread = ({ now }: BusinessContext) => ({
  ...DRAFT_DEFAULTS,
  evidence: {},
  text: '',
  readingDeadline: shift(now, WAITING_HOURS, 'hour'),
});

async function queueReading({ store }: BusinessContext, draft: DraftRow): Promise<DraftRow> {
  await enqueue(store, readDraft, { businessId: draft.businessId, draftId: draft.id });
  return draft;
}

export async function createDraft(context: MemberContext, input: NewDraft) {
  const { store, member } = context;
  const source = await getReferenced(
    context,
    attachments,
    input.sourceAttachmentId,
    'sourceAttachmentId',
  );
  if (source.expenseId) {
    throw invalid('sourceAttachmentId', 'attachments.alreadyAReceipt');
  }
  const values = { ...unread(context), ...input, createdBy: member.id };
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
    return queueReading(
      context,
      await store.update(drafts, draft.id, { ...unread(context), docType }),
    );
  }
  return store.update(drafts, draft.id, { status: draft.failure ? 'failed' : 'ready' });
}
