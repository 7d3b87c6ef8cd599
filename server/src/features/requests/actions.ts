import {
  chosenRequestStatus,
  invalid,
  pick,
  REQUEST_DEFAULTS,
  type NewRequest,
  type RequestPatch,
} from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { deleteAttachments } from '../attachments/actions';
import { attachments } from '../attachments/model';
import { clients, sites } from '../clients/model';
import { withPlace } from '../clients/place';
import { confirmDraft } from '../drafts/confirm';
import { jobs } from '../jobs/model';
import { quotes } from '../quotes/model';
import { ENTERED_FIELDS, requests, type RequestRow } from './model';
import { outcomeOf } from './status';

/** A technician sees the client and site that they entered only while their request names them. */
function stampPlace({ store }: MemberContext, { clientId, siteId }: RequestRow) {
  store.stamp(clients, [{ id: clientId }]);
  store.stamp(sites, [{ id: siteId }]);
}

async function insertRequest(
  context: MemberContext,
  input: Omit<NewRequest, 'draftId'> & { attachmentId?: string },
) {
  const { store, member } = context;
  const placed = await withPlace(context, input);
  return store.create(requests, {
    ...REQUEST_DEFAULTS,
    ...placed,
    enteredName: (await store.get(clients, placed.clientId)).name,
    enteredAddress: (await store.get(sites, placed.siteId)).address,
    createdBy: member.id,
  });
}

export function createRequest(context: MemberContext, { draftId, ...input }: NewRequest) {
  if (!draftId) {
    return insertRequest(context, input);
  }
  return confirmDraft(context, draftId, requests, async ({ sourceAttachmentId: id }) => {
    // As a document it is the whole office's to see, which a capture is not.
    await context.store.updateWhere(attachments, { id, expenseId: null }, { kind: 'document' });
    return insertRequest(context, { ...input, attachmentId: id });
  });
}

export async function updateRequest(
  context: MemberContext,
  request: RequestRow,
  { status = request.status, ...patch }: RequestPatch,
) {
  const outcome = await outcomeOf(context, request.id);
  const changes = await withPlace(context, patch, request);
  if (changes.clientId !== request.clientId && (outcome.hasQuote || outcome.hasJob)) {
    throw invalid('clientId', 'requests.rules.keepsClient');
  }
  if (changes.siteId !== request.siteId) {
    stampPlace(context, request);
    stampPlace(context, { ...request, ...changes });
  }
  return context.store.update(requests, request.id, {
    ...changes,
    asEntered: request.asEntered ?? pick(request, ENTERED_FIELDS),
    status: chosenRequestStatus(status, outcome),
  });
}

/** Its quotes and its job stay, and so does a work order that the job has taken over. */
export async function deleteRequest(context: MemberContext, request: RequestRow) {
  const { store } = context;
  await store.updateWhere(quotes, { requestId: request.id }, { requestId: null });
  await store.updateWhere(jobs, { requestId: request.id }, { requestId: null });
  await store.remove(requests, request.id);
  stampPlace(context, request);
  if (request.attachmentId) {
    await deleteAttachments(context, { id: request.attachmentId, jobId: null, expenseId: null });
  }
}
