import { addQuantities, sortBy } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { EmptyState, Section } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { JobRow, useJobWords } from '../../jobs';

const LATEST_JOBS = 10;

/** The latest of the member's jobs that used the part. */
export function PartUses({ partId }: { partId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { clientOf } = useJobWords();
  const jobs = useCollection('jobs');
  const lines = useCollection('jobLines').where('partId', partId);
  const usedByJob = useMemo(() => {
    const used = new Map<string, number>();
    for (const { jobId, qty } of sortBy(lines, line => line.createdAt, 'descending')) {
      used.set(jobId, addQuantities(used.get(jobId) ?? 0, qty));
    }
    return used;
  }, [lines]);
  const usedText = (qty: number) => t('parts.usedQty', { qty: format.quantity(qty) });

  return (
    <Section
      icon="construct-outline"
      title={t('parts.sections.used')}
      trailing={usedByJob.size > 0 && usedText(addQuantities(...usedByJob.values()))}
    >
      {[...usedByJob].slice(0, LATEST_JOBS).map(([id, qty]) => {
        const job = jobs.get(id);
        return (
          job && <JobRow key={id} job={job} subtitle={`${usedText(qty)} · ${clientOf(job)}`} />
        );
      })}
      {usedByJob.size === 0 && (
        <EmptyState compact tone="slate" icon="construct-outline" title={t('parts.notUsed')} />
      )}
    </Section>
  );
}
