import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCan } from '../../../services/workspace';
import {
  EmptyState,
  FilterPills,
  Header,
  HeaderAction,
  List,
  Screen,
  SearchField,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { JobRow } from '../components/JobRow';
import { JobTable } from '../components/JobTable';
import { useJobList } from '../hooks/useJobList';

export function JobsScreen({ navigation, route: { params } }: ScreenProps<'Jobs'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOffice = useCan('jobs.write');
  const list = useJobList(params?.filter);

  const setFilter = (filter: string) => navigation.setParams({ filter });
  const add = {
    icon: 'add',
    label: t('jobs.new'),
    onPress: () => navigation.navigate('JobForm'),
  } as const;
  function showAll() {
    list.setQuery('');
    setFilter('all');
  }

  const tools = list.hasJobs && (
    <>
      <SearchField
        value={list.query}
        onChange={list.setQuery}
        placeholder={t('jobs.list.search')}
        style={isWide && styles.search}
      />
      <FilterPills
        label={t('jobs.fields.status')}
        options={list.filters}
        value={list.filter}
        onChange={setFilter}
      />
    </>
  );
  const empty = list.hasJobs ? (
    <EmptyState
      icon="search-outline"
      tone="slate"
      title={t('common.noMatch.title')}
      message={t('common.noMatch.message')}
      action={{ label: t('common.noMatch.action'), onPress: showAll }}
    />
  ) : (
    <EmptyState
      icon="construct-outline"
      title={t('jobs.list.empty')}
      message={t(isOffice ? 'jobs.list.emptyOffice' : 'jobs.list.emptyTechnician')}
      action={isOffice ? add : undefined}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header
          title={t('navigation.sections.Jobs')}
          subtitle={list.hasJobs ? t('jobs.list.open', { count: list.openCount }) : undefined}
          onBack={isWide ? undefined : navigation.goBack}
          actions={isOffice && <HeaderAction primary {...add} />}
        />
      }
    >
      {isWide ? (
        <JobTable items={list.jobs} toolbar={tools} empty={empty} />
      ) : (
        <List
          items={list.jobs}
          keyOf={job => job.id}
          renderItem={job => <JobRow job={job} />}
          header={tools}
          empty={empty}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { width: 304 },
});
