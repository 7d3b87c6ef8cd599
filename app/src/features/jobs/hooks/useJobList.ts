import {
  awaitsBooking,
  isUnfinishedBefore,
  JOB_STATUSES,
  lacksTeam,
  type Job,
} from '@vanclerk/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';
import { useTeam } from '../../team';
import { openJobs, openJobsFirst } from '../indexes';
import { useJobWords } from './useJobWords';

/** The member's jobs, with what the list finds and filters them by. */
export function useJobList() {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useBusiness();
  const jobs = useCollection('jobs');
  const { nameOf, isActive } = useTeam();
  const { clientOf, addressOf } = useJobWords();

  const wordsOf = useCallback(
    (job: Job) => [
      job.number,
      job.title,
      job.orderReference,
      clientOf(job),
      addressOf(job),
      ...job.assigneeIds.map(nameOf),
    ],
    [clientOf, addressOf, nameOf],
  );
  const isUnassigned = useCallback((job: Job) => lacksTeam(job, isActive), [isActive]);
  const hasUnassigned = jobs.listed(openJobs).some(isUnassigned);
  const filters = useMemo(
    () => [
      ...(hasUnassigned
        ? [{ value: 'unassigned', label: t('jobs.list.unassigned'), test: isUnassigned }]
        : []),
      ...JOB_STATUSES.map(value => ({
        value,
        label: t(`jobs.status.${value}`),
        test: value === 'unscheduled' ? awaitsBooking : (job: Job) => job.status === value,
      })),
      {
        value: 'unfinished',
        label: t('jobs.list.unfinished'),
        test: isUnfinishedBefore(today, timeZone),
      },
    ],
    [t, today, timeZone, hasUnassigned, isUnassigned],
  );

  return {
    items: openJobsFirst(jobs),
    wordsOf,
    filters,
    subtitle: t('jobs.list.open', { count: jobs.listed(openJobs).length }),
  };
}
