import {
  changeOfJob,
  JOB_DEFAULTS,
  joinFacts,
  jobPatchSchema,
  newJobNoteSchema,
  newJobSchema,
  newRequestSchema,
  overlapsWith,
  type Place,
} from '@vanclerk/core';
import { clientNameOf, teamOf, timesOf, titleOf } from '../captions';
import type { Talk } from '../talk';
import type { Known } from '../world/records';
import { creating, opening, row, updating, type Proposer } from './action';

type Booking = Pick<Known['jobs'], 'id' | 'status' | 'assigneeIds' | 'start' | 'end'>;

const MOST_WARNINGS = 3;

function bookingWarnings(talk: Talk, job: Booking, hasNewTime: boolean): string[] {
  const overlaps = overlapsWith(job, talk.world.jobs.all()).map(({ memberId, other }) =>
    talk.t('replies.warnings.overlap', {
      name: teamOf(talk, [memberId]),
      job: titleOf(other),
      when: timesOf(talk, other),
    }),
  );
  const isPast = hasNewTime && job.start !== null && job.start < talk.now;
  return [...(isPast ? [talk.t('replies.warnings.past')] : []), ...overlaps].slice(
    0,
    MOST_WARNINGS,
  );
}

function siteRow({ t, world, newClient }: Talk, { site, siteId }: Place) {
  const address = (site ?? world.sites.get(siteId) ?? newClient?.sites[0])?.address;
  return address && row(t('replies.fields.site'), address);
}

export const note: Proposer<'note'> = (talk, { job, text }) => ({
  ...creating(talk, 'jobNotes', newJobNoteSchema, { jobId: job.id, text }).write,
  title: titleOf(job),
  detail: clientNameOf(talk, job.clientId),
  rows: [row(talk.t('replies.fields.note'), text)],
  opens: opening('jobs', job),
});

export const job: Proposer<'job'> = (talk, { record, values }) => {
  const { t, member, now } = talk;
  const write = updating(talk, 'jobs', jobPatchSchema, record, values);
  const after = { ...record, ...changeOfJob(record, values, { role: member.role, now }) };
  const compared = (label: string, show: (job: Booking) => string) =>
    show(after) !== show(record) && row(label, show(after), show(record));
  return {
    ...write,
    title: titleOf(record),
    detail: clientNameOf(talk, record.clientId),
    rows: [
      compared(t('jobs.fields.when'), one => timesOf(talk, one)),
      compared(t('jobs.fields.team'), one => teamOf(talk, one.assigneeIds)),
      compared(t('jobs.fields.status'), one => t(`jobs.status.${one.status}`)),
    ],
    warnings:
      values.start || values.assigneeIds
        ? bookingWarnings(talk, after, after.start !== record.start)
        : [],
  };
};

export const newJob: Proposer<'newJob'> = (talk, { values }) => {
  const { t, format, member, now } = talk;
  const { write, id } = creating(talk, 'jobs', newJobSchema, values);
  const quote = talk.world.quotes.get(values.quoteId);
  const made = {
    ...JOB_DEFAULTS,
    ...changeOfJob(JOB_DEFAULTS, values, { role: member.role, now }),
    id,
  };
  return {
    ...write,
    title: values.title ?? '',
    detail: clientNameOf(talk, values.clientId),
    rows: [
      siteRow(talk, values),
      row(t('jobs.fields.when'), timesOf(talk, made)),
      values.preferredDate &&
        row(t('jobs.fields.preferredDate'), format.date(values.preferredDate, 'long')),
      values.assigneeIds && row(t('jobs.fields.team'), teamOf(talk, values.assigneeIds)),
      quote && row(t('jobs.fields.quote'), joinFacts([quote.number, t('quotes.status.accepted')])),
    ],
    warnings: bookingWarnings(talk, made, true),
    opens: opening('jobs', made),
  };
};

export const newRequest: Proposer<'newRequest'> = (talk, { values }) => {
  const { t, format } = talk;
  const { write, id } = creating(talk, 'requests', newRequestSchema, values);
  return {
    ...write,
    title: clientNameOf(talk, values.clientId),
    rows: [
      row(t('jobs.parts.description'), values.description),
      siteRow(talk, values),
      values.preferredDate &&
        row(t('jobs.fields.preferredDate'), format.date(values.preferredDate, 'long')),
    ],
    opens: opening('requests', { id }),
  };
};
