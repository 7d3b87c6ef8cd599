import { useMemo } from 'react';
import { defineIndex, useCollection } from '../../../services/workspace';
import { jobsByQuote } from '../../jobs';

const acceptedQuotes = defineIndex('quotes', {
  only: ({ status }) => status === 'accepted',
  sortKeyOf: ({ createdAt }) => createdAt,
});

/** Accepted quotes without a job, oldest first. One whose job was cancelled has been dealt with. */
export function useQuotesToSchedule() {
  const accepted = useCollection('quotes').listed(acceptedQuotes);
  const jobs = useCollection('jobs');
  return useMemo(
    () => accepted.filter(({ id }) => jobs.listed(jobsByQuote, id).length === 0),
    [accepted, jobs],
  );
}
