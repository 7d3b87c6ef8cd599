import type { Job, JobStatus } from '@vanclerk/core';
import { Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCan } from '../../../services/workspace';
import { Card, Columns, EmptyState, Screen, Stack } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { DraftsCard } from '../../drafts';
import { Hero } from '../components/Hero';
import { HeroStatusBar } from '../components/HeroStatusBar';
import { JobGroup } from '../components/JobGroup';
import { OfficeTasks } from '../components/OfficeTasks';
import { Shortcuts } from '../components/Shortcuts';
import { TeamToday } from '../components/TeamToday';
import { useDay } from '../hooks/useDay';

/** Of the jobs on other days. The rest are one tap away. */
const MOST_SHOWN = 4;

export function TodayScreen({ navigation }: ScreenProps<'Today'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isOffice = useCan('jobs.write');
  const { jobs, unfinished, coming } = useDay();
  const [chosenStatus, chooseStatus] = useState<JobStatus | null>(null);
  const chosen = jobs.filter(job => job.status === chosenStatus);
  if (chosenStatus && chosen.length === 0) {
    chooseStatus(null);
  }

  const newRequest = {
    label: t('today.newRequest'),
    onPress: () => navigation.navigate('RequestForm'),
  };
  const showAll = { label: t('today.showAll'), onPress: () => chooseStatus(null) };
  const firstOf = (group: Job[], filter: string) => ({
    jobs: group.slice(0, MOST_SHOWN),
    action:
      group.length > MOST_SHOWN
        ? { ...showAll, onPress: () => navigation.navigate('Jobs', { filter }) }
        : undefined,
  });

  const hero = <Hero jobs={jobs} status={chosenStatus} onChooseStatus={chooseStatus} />;
  const paperwork = (
    <Stack>
      <DraftsCard />
      <Shortcuts />
    </Stack>
  );
  const empty = (
    <EmptyState
      icon="calendar-clear-outline"
      title={t('today.empty.title')}
      message={t(isOffice ? 'today.empty.message' : 'jobs.list.emptyTechnician')}
      action={{ ...newRequest, icon: 'add' }}
    />
  );
  const work = (
    <>
      {jobs.length === 0 && (isWide ? <Card>{empty}</Card> : empty)}
      <JobGroup
        title={t('today.todaysJobs')}
        jobs={chosenStatus ? chosen : jobs}
        action={chosenStatus ? showAll : newRequest}
      />
      <JobGroup title={t('today.unfinished')} {...firstOf(unfinished, 'unfinished')} />
    </>
  );
  const ahead = <JobGroup title={t('today.coming')} {...firstOf(coming, 'scheduled')} />;
  // The day's jobs don't wait for the other records that this reads.
  const office = <Suspense>{isOffice && <OfficeTasks />}</Suspense>;

  return isWide ? (
    <Screen gap="lg">
      {hero}
      <Columns
        bare
        weights={[5, 3]}
        left={
          <>
            {work}
            {ahead}
          </>
        }
        right={
          <>
            {paperwork}
            {office}
            {isOffice && <TeamToday jobs={jobs} />}
          </>
        }
      />
    </Screen>
  ) : (
    <Screen flush header={<HeroStatusBar />}>
      {hero}
      <Stack gap="md" padding="lg" style={styles.underHero}>
        {paperwork}
        {work}
        {office}
        {ahead}
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({
  underHero: { flexGrow: 1 },
});
