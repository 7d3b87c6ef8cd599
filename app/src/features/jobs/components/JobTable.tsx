import { useNavigation } from '@react-navigation/native';
import type { Job } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack, Table, Text, type Column } from '../../../shared/components';
import { useJobWords } from '../hooks/useJobWords';
import { JobStatusBadge } from './JobStatusBadge';
import { JobTeam } from './JobTeam';

const twoLines = (first: string, second: string, variant: 'label' | 'body') => (
  <Stack gap="none" grow>
    <Text variant={variant} numberOfLines={1}>
      {first}
    </Text>
    <Text variant="small" tone="muted" numberOfLines={1}>
      {second}
    </Text>
  </Stack>
);

interface JobTableProps {
  items: readonly Job[];
  toolbar: ReactNode;
  empty: ReactNode;
}

export function JobTable(table: JobTableProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { numberOf, clientOf, streetOf, windowOf } = useJobWords();
  const columns: Column<Job>[] = [
    { title: t('jobs.job'), flex: 5, render: job => twoLines(job.title, numberOf(job), 'label') },
    {
      title: t('jobs.fields.client'),
      flex: 5,
      render: job => twoLines(clientOf(job), streetOf(job), 'body'),
    },
    {
      title: t('jobs.fields.when'),
      flex: 6,
      render: job => (
        <Text tone="secondary" grow>
          {windowOf(job)}
        </Text>
      ),
    },
    { title: t('jobs.fields.team'), flex: 4, render: job => <JobTeam job={job} /> },
    {
      title: t('jobs.fields.status'),
      width: 116,
      render: job => <JobStatusBadge status={job.status} />,
    },
  ];
  return (
    <Table
      {...table}
      columns={columns}
      keyOf={job => job.id}
      onPressRow={({ id }) => navigation.navigate('Job', { id })}
    />
  );
}
