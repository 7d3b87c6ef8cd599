import {
  addDays,
  dayWindow,
  isOpenJob,
  isUnfinishedBefore,
  jobsBetween,
  jobsOnDay,
  sortBy,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';

const DAYS_AHEAD = 7;

/** The member's jobs around the business's today. The office's are everyone's. */
export function useDay() {
  const { all } = useCollection('jobs');
  const { timeZone } = useBusiness();
  const today = useToday();

  return useMemo(() => {
    const tonight = dayWindow(today, timeZone).end;
    const ahead = jobsBetween(all, tonight, dayWindow(addDays(today, DAYS_AHEAD), timeZone).end);
    return {
      jobs: jobsOnDay(all, today, timeZone),
      unfinished: sortBy(
        all.filter(isUnfinishedBefore(today, timeZone)),
        job => job.start + job.id,
        'descending',
      ),
      coming: ahead.filter(job => job.start >= tonight && isOpenJob(job)),
    };
  }, [all, today, timeZone]);
}
