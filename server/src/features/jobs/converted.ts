import { isDeepStrictEqual } from 'node:util';
import {
  createFormat,
  isOpenJob,
  jobAwaitingQuote,
  jobFromSources,
  joinFilled,
  LIMITS,
  translator,
  type NewJob,
} from '@vanclerk/core';
import { Op } from 'sequelize';
import type { MemberContext } from '../../records/context';
import { sites } from '../clients/model';
import { members } from '../members/model';
import type { QuoteRow } from '../quotes/model';
import type { RequestRow } from '../requests/model';
import { jobs, type JobRow } from './model';
import { createJobNote } from './notes';
import { updateJob } from './update';

export interface Sources {
  request?: RequestRow;
  quote?: QuoteRow;
}

/** Gives a quote to the job that its request already has, if that job can take one. */
export async function joinRequestsJob({ store }: MemberContext, { id, requestId }: QuoteRow) {
  const job = requestId && jobAwaitingQuote(await store.findAll(jobs, { where: { requestId } }));
  return job ? store.update(jobs, job.id, { quoteId: id }) : undefined;
}

/** Converting twice makes one job, unless that one was cancelled. */
export async function findConverted(context: MemberContext, { request, quote }: Sources) {
  const find = (where: Partial<JobRow>) =>
    context.store.findOne(jobs, { ...where, status: { [Op.ne]: 'cancelled' } });
  if (!quote) {
    return request && find({ requestId: request.id });
  }
  return (await find({ quoteId: quote.id })) ?? joinRequestsJob(context, quote);
}

/** What was entered and isn't on the job, in the business's language, a fact to a line. */
async function wordsLeftOver(
  { store, business }: MemberContext,
  job: JobRow,
  input: NewJob,
  { request, quote }: Sources,
) {
  const prefilled: NewJob = jobFromSources(request, quote);
  const left = <Name extends keyof NewJob & keyof JobRow>(name: Name) =>
    [job, prefilled].every(known => !isDeepStrictEqual(input[name], known[name])) && input[name];
  const format = createFormat({ ...business, language: business.locale });
  const [siteId, memberIds] = [left('siteId'), left('assigneeIds')];
  const site = input.site ?? (siteId && (await store.findOne(sites, { id: siteId })));
  const team = memberIds ? await store.findAll(members, { where: { id: memberIds } }) : [];
  const times = left('start') || left('end') ? [input.start, input.end] : [];
  const day = left('preferredDate');
  return joinFilled(
    [
      left('title'),
      site && site.address,
      joinFilled(
        times.map(time => time && `${format.dayOf(time)}, ${format.time(time)}`),
        ' – ',
      ),
      day && format.date(day),
      team.map(({ name }) => name).join(', '),
      left('orderReference'),
      left('notes'),
    ],
    '\n',
  );
}

/**
 * A second conversion gives the job a time and a team where it never had any. It overwrites
 * nothing, and the rest of what was entered becomes a note.
 */
export async function convertAgain(
  context: MemberContext,
  found: JobRow,
  input: NewJob,
  sources: Sources,
) {
  if (input.id === found.id) {
    return found;
  }
  const { start, end, assigneeIds } = input;
  // A job that has given its time up keeps that time's length.
  const takesTime = start && found.status === 'unscheduled' && !found.plannedMinutes;
  const takesTeam = isOpenJob(found) && !found.assigneeIds[0] && !found.formerAssigneeIds[0];
  const job = await updateJob(context, found, {
    ...(takesTime && { start, end }),
    ...(takesTeam && assigneeIds && { assigneeIds }),
  });
  const leftOver = await wordsLeftOver(context, job, input, sources);
  if (leftOver) {
    const text = `${translator(context.business.locale)('jobs.madeTwice.note')}\n${leftOver}`;
    await createJobNote(context, { jobId: job.id, text: text.slice(0, LIMITS.noteLength) });
  }
  return job;
}
