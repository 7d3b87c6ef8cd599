import { useNavigation } from '@react-navigation/native';
import { sortBy, type Job } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useCollection } from '../../../services/workspace';
import { OptionSheet } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { JobStatusBadge, useJobWords } from '../../jobs';
import { useStartInvoice } from '../hooks/useStartInvoice';
import type { JobToBill } from '../jobsToBill';

interface JobSheetsProps {
  open: string | undefined;
  toBill: readonly JobToBill[];
  onClose(): void;
}

/** The list's two ways to a job: to look at one that is ready to invoice, or to invoice any. */
export function JobSheets({ open, toBill, onClose }: JobSheetsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { money } = useFormat();
  const { numberOf, clientOf } = useJobWords();
  const start = useStartInvoice();
  const jobs = useCollection('jobs');
  const uninvoiced = jobs.where('isInvoiced', false);

  const { ready, all } = useMemo(() => {
    const optionOf = (job: Job, amountMinor?: number) => ({
      value: job.id,
      label: job.title,
      subtitle: `${numberOf(job)} · ${clientOf(job)}`,
      trailing: amountMinor ? money(amountMinor) : <JobStatusBadge status={job.status} />,
    });
    const first = toBill.map(({ job, amountMinor }) => optionOf(job, amountMinor));
    const listed = new Set(first.map(({ value }) => value));
    const others = uninvoiced.filter(({ id, status }) => status !== 'cancelled' && !listed.has(id));
    const rest = sortBy(others, job => job.createdAt, 'descending').map(job => optionOf(job));
    return { ready: first, all: [...first, ...rest] };
  }, [toBill, uninvoiced, money, numberOf, clientOf]);

  return (
    <>
      <OptionSheet
        visible={open === 'toBill'}
        title={t('invoices.toBill.title')}
        subtitle={t('invoices.toBill.subtitle')}
        options={ready}
        emptyMessage={t('invoices.toBill.none')}
        onSelect={id => navigation.navigate('Job', { id })}
        onClose={onClose}
      />
      <OptionSheet
        visible={open === 'new'}
        title={t('invoices.new')}
        subtitle={t('invoices.chooseJob')}
        options={all}
        addNew={{ label: t('jobs.new'), onPress: () => navigation.navigate('JobForm') }}
        emptyMessage={t('invoices.noJobs')}
        onSelect={id => {
          const job = jobs.get(id);
          return job && start.run(job);
        }}
        onClose={onClose}
      />
    </>
  );
}
