import { isOpenJob, oncePer, sortBy, type Job } from '@vanclerk/core';

/** Open jobs by their start, then those that wait for a time, then finished ones, latest first. */
export const openJobsFirst = oncePer((jobs: readonly Job[]): readonly Job[] => {
  const open = jobs.filter(isOpenJob);
  return [
    ...sortBy(
      open.filter(job => job.start),
      job => `${job.start}${job.end}${job.id}`,
    ),
    ...sortBy(
      open.filter(job => !job.start),
      job => job.createdAt,
    ),
    ...sortBy(
      jobs.filter(job => !isOpenJob(job)),
      job => job.start ?? job.createdAt,
      'descending',
    ),
  ];
});
