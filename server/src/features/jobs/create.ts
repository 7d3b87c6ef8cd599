import {
  changeOfJob,
  defaultAssigneeIds,
  invalid,
  JOB_DEFAULTS,
  jobFromSources,
  reviseQuote,
  type NewJob,
} from '@vanclerk/core';
import type { MemberContext } from '../../records/context';
import { getReferenced } from '../../records/visibility';
import { attachments } from '../attachments/model';
import { takeNumber } from '../businesses/numbering';
import { withPlace } from '../clients/place';
import { confirmDraft } from '../drafts/confirm';
import { members } from '../members/model';
import { quotes } from '../quotes/model';
import { requests } from '../requests/model';
import { settleRequest } from '../requests/status';
import { convertAgain, findConverted, type Sources } from './converted';
import { createJobLine } from './lines';
import { jobs, type JobRow } from './model';
import { checkAssignable, stampClients } from './team';

async function getSources(context: MemberContext, input: NewJob): Promise<Sources> {
  const quote = input.quoteId
    ? await getReferenced(context, quotes, input.quoteId, 'quoteId')
    : undefined;
  const requestId = quote?.requestId ?? input.requestId;
  const request = requestId
    ? await getReferenced(context, requests, requestId, 'requestId')
    : undefined;
  if (quote?.status === 'declined') {
    throw invalid('quoteId', 'jobs.rules.quoteDeclined');
  }
  return { request, quote };
}

async function insertJob(
  context: MemberContext,
  { partsUsed = [], ...input }: NewJob,
  { request, quote }: Sources,
) {
  const { store, member, now } = context;
  const {
    requestId,
    quoteId,
    clientId,
    siteId = null,
    ...inherited
  } = jobFromSources(request, quote);
  const placed = await withPlace(
    context,
    { ...inherited, ...input },
    clientId ? { clientId, siteId } : undefined,
  );
  const { title, ...values } = changeOfJob(JOB_DEFAULTS, placed, { role: member.role, now });
  if (!title) {
    throw invalid('title', 'validation.required');
  }
  if ([request, quote].some(source => source && source.clientId !== values.clientId)) {
    throw invalid('clientId', 'jobs.rules.sourceClient');
  }
  const assigneeIds = input.assigneeIds ?? defaultAssigneeIds(await store.findAll(members));
  await checkAssignable(context, assigneeIds);
  await stampClients(context, values.clientId);
  const job = await store.create(jobs, {
    ...JOB_DEFAULTS,
    ...values,
    title,
    requestId,
    quoteId,
    assigneeIds,
    formerAssigneeIds: [],
    number: await takeNumber(context, 'job'),
    createdBy: member.id,
  });
  for (const line of partsUsed) {
    await createJobLine(context, { ...line, jobId: job.id });
  }
  return job;
}

const attachWorkOrder = ({ store }: MemberContext, job: JobRow, id: string) =>
  store.updateWhere(attachments, { id, expenseId: null }, { kind: 'document', jobId: job.id });

async function convertToJob(context: MemberContext, input: NewJob): Promise<JobRow> {
  const { store } = context;
  const { request, quote } = await getSources(context, input);
  const found = await findConverted(context, { request, quote });
  const job = found
    ? await convertAgain(context, found, input, { request, quote })
    : await insertJob(context, input, { request, quote });
  if (quote) {
    await store.update(quotes, quote.id, reviseQuote(quote, { status: 'accepted' }, context.now));
  }
  await settleRequest(context, request?.id);
  if (request?.attachmentId) {
    await attachWorkOrder(context, job, request.attachmentId);
  }
  return job;
}

export function createJob(context: MemberContext, { draftId, ...input }: NewJob) {
  if (!draftId) {
    return convertToJob(context, input);
  }
  return confirmDraft(context, draftId, jobs, async draft => {
    const job = await convertToJob(context, input);
    await attachWorkOrder(context, job, draft.sourceAttachmentId);
    return job;
  });
}
