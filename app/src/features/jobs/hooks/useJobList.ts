import { awaitsBooking, isOpenJob, unfinishedBefore, type Job } from '@vanclerk/core';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useBusiness, useCollection, useToday } from '../../../services/workspace';
import { useSearch } from '../../../shared/hooks/useSearch';
import { useTeam } from '../../team';
import { openJobsFirst } from '../order';
import { useJobWords } from './useJobWords';

const FILTERS = {
  all: 'common.all',
  unfinished: 'jobs.list.unfinished',
  unscheduled: 'jobs.status.unscheduled',
  scheduled: 'jobs.status.scheduled',
  en_route: 'jobs.status.en_route',
  in_progress: 'jobs.status.in_progress',
  completed: 'jobs.status.completed',
  cancelled: 'jobs.status.cancelled',
} as const;

type Filter = keyof typeof FILTERS;

const FILTER_NAMES = Object.keys(FILTERS) as Filter[];

/** The member's jobs, searched and filtered. Each filter counts what the search found. */
export function useJobList(wanted: string | undefined) {
  const { t } = useTranslation();
  const today = useToday();
  const { timeZone } = useBusiness();
  const { all } = useCollection('jobs');
  const { nameOf } = useTeam();
  const { clientOf, addressOf } = useJobWords();
  const filter = FILTER_NAMES.find(name => name === wanted) ?? 'all';

  const ordered = useMemo(() => openJobsFirst(all), [all]);
  const openCount = useMemo(() => all.filter(isOpenJob).length, [all]);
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
  const { query, setQuery, found } = useSearch(ordered, wordsOf);

  const groups = useMemo(() => {
    const special: Partial<Record<Filter, readonly Job[]>> = {
      all: found,
      unfinished: unfinishedBefore(found, today, timeZone),
      unscheduled: found.filter(awaitsBooking),
    };
    return FILTER_NAMES.map(name => ({
      name,
      jobs: special[name] ?? found.filter(job => job.status === name),
    }));
  }, [found, today, timeZone]);

  return {
    query,
    setQuery,
    filter,
    openCount,
    hasJobs: all.length > 0,
    jobs: groups.find(({ name }) => name === filter)?.jobs ?? [],
    filters: groups
      .filter(({ name, jobs }) => jobs.length > 0 || name === filter || name === 'all')
      .map(({ name, jobs }) => ({ value: name, label: t(FILTERS[name]), count: jobs.length })),
  };
}
