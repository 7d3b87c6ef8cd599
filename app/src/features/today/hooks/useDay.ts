import { addDays, dayWindow, isUnfinishedBefore, isBooked, sortBy } from '@vanclerk/core';
import { useMemo } from 'react';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';
import { jobsDuring, openJobs } from '../../jobs';

const DAYS_AHEAD = 7;

/** The member's jobs around the business's today. The office's are everyone's. */
export function useDay() {
  const jobs = useCollection('jobs');
  const { timeZone } = useBusiness();
  const today = useToday();

  return useMemo(() => {
    const day = dayWindow(today, timeZone);
    const { end } = dayWindow(addDays(today, DAYS_AHEAD), timeZone);
    const booked = jobs.listed(openJobs).filter(isBooked);
    return {
      jobs: jobsDuring(jobs, day),
      unfinished: sortBy(
        booked.filter(isUnfinishedBefore(today, timeZone)),
        job => job.start + job.id,
        'descending',
      ),
      coming: booked.filter(job => job.start >= day.end && job.start < end),
    };
  }, [jobs, today, timeZone]);
}
