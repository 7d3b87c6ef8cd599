import {
  isOpenJob,
  jobsBetween,
  oncePer,
  type Instant,
  type Job,
  type TimeWindow,
} from '@vanclerk/core';
import { defineIndex, type Collection } from '../../services/workspace';

/** By their start, then those that wait for a time, which sort after any date. */
export const openJobs = defineIndex('jobs', {
  only: isOpenJob,
  sortKeyOf: ({ start, end, id, createdAt }) => (start ? `${start}${end}${id}` : `~${createdAt}`),
});

const finishedJobs = defineIndex('jobs', {
  only: job => !isOpenJob(job),
  sortKeyOf: job => job.start ?? job.createdAt,
  order: 'descending',
});

const jobsByEnd = defineIndex('jobs', { sortKeyOf: job => job.end ?? '', order: 'descending' });

export const jobsByQuote = defineIndex('jobs', {
  groupsOf: job => (job.quoteId ? [job.quoteId] : []),
});

/** Open jobs, then finished ones, latest first. */
export const openJobsFirst = oncePer((jobs: Collection<Job>) =>
  jobs.listed(openJobs).concat(jobs.listed(finishedJobs)),
);

/** Leaves out the years of work that lie before the time in view. */
function jobsEndingAfter(jobs: Collection<Job>, instant: Instant): readonly Job[] {
  const latestFirst = jobs.listed(jobsByEnd);
  const firstOver = latestFirst.findIndex(job => (job.end ?? '') <= instant);
  return firstOver < 0 ? latestFirst : latestFirst.slice(0, firstOver);
}

/** The jobs that take up some of that time, earliest first. */
export const jobsDuring = (jobs: Collection<Job>, { start, end }: TimeWindow) =>
  jobsBetween(jobsEndingAfter(jobs, start), start, end);
