import type { Job } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useCan } from '../../../services/workspace';
import { Stack, Text, type Column } from '../../../shared/components';
import { ListScreen } from '../../../shared/lists';
import type { ScreenProps } from '../../../shared/navigation';
import { JobRow } from '../components/JobRow';
import { JobStatusBadge } from '../components/JobStatusBadge';
import { JobTeam } from '../components/JobTeam';
import { useJobList } from '../hooks/useJobList';
import { useJobWords } from '../hooks/useJobWords';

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

export function JobsScreen({ navigation, route: { params } }: ScreenProps<'Jobs'>) {
  const { t } = useTranslation();
  const isOffice = useCan('jobs.write');
  const list = useJobList();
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
    <ListScreen<Job>
      {...list}
      title={t('navigation.sections.Jobs')}
      searchPlaceholder={t('jobs.list.search')}
      filter={params?.filter}
      onFilter={filter => navigation.setParams({ filter })}
      renderRow={job => <JobRow job={job} />}
      columns={columns}
      onOpen={({ id }) => navigation.navigate('Job', { id })}
      add={isOffice && { label: t('jobs.new'), onPress: () => navigation.navigate('JobForm') }}
      empty={{
        icon: 'construct-outline',
        title: t('jobs.list.empty'),
        message: t(isOffice ? 'jobs.list.emptyOffice' : 'jobs.list.emptyTechnician'),
      }}
    />
  );
}
