import {
  dateIn,
  daysBetween,
  isBooked,
  splitAddress,
  type Instant,
  type Job,
} from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection, useToday } from '../../../services/workspace';
import { useFormat } from '../../../shared/hooks/useFormat';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** How a job is named wherever it shows. The functions keep their identity between draws. */
export function useJobWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const clients = useCollection('clients');
  const sites = useCollection('sites');

  return useMemo(() => {
    const numberOf = (job: Job) => job.number ?? t('common.numberPending');
    const addressOf = (job: Job) => sites.get(job.siteId)?.address ?? '';

    function dayOf(instant: Instant): string {
      const date = dateIn(instant, format.timeZone);
      const nearDay = NEAR_DAYS[daysBetween(today, date) + 1];
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return nearDay ? t(nearDay) : format.date(date, isThisYear ? 'weekdayAndDate' : 'medium');
    }

    const momentOf = (instant: Instant) => `${dayOf(instant)}, ${format.time(instant)}`;

    /** Today, 8:00–11:30 AM */
    function windowOf(job: Pick<Job, 'start' | 'end'>): string {
      if (!isBooked(job)) {
        return t('jobs.notBooked');
      }
      const day = dayOf(job.start);
      return day === dayOf(job.end)
        ? `${day}, ${format.timeRange(job.start, job.end)}`
        : `${momentOf(job.start)} – ${momentOf(job.end)}`;
    }

    return {
      numberOf,
      /** J-0042 · Water heater swap */
      labelOf: (job: Job) => (job.number ? `${job.number} · ${job.title}` : job.title),
      clientOf: (job: Job) => clients.get(job.clientId)?.name ?? '',
      addressOf,
      streetOf: (job: Job) => splitAddress(addressOf(job)).street,
      dayOf,
      momentOf,
      windowOf,
    };
  }, [t, format, today, clients, sites]);
}
