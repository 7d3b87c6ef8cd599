import { isBooked, shortAddress, type Job } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { useDayWords } from '../../../shared/hooks/useDayWords';
import { useFormat } from '../../../shared/hooks/useFormat';

/** How a job is named wherever it shows. The functions keep their identity between draws. */
export function useJobWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const { dayOf, momentOf } = useDayWords();
  const clients = useCollection('clients');
  const sites = useCollection('sites');

  return useMemo(() => {
    const numberOf = (job: Job) => job.number ?? t('common.numberPending');
    const addressOf = (job: Job) => sites.get(job.siteId)?.address ?? '';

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
      streetOf: (job: Job) => shortAddress(addressOf(job)),
      dayOf,
      momentOf,
      windowOf,
    };
  }, [t, format, dayOf, momentOf, clients, sites]);
}
