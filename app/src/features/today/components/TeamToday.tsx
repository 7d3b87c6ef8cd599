import { useNavigation } from '@react-navigation/native';
import { isOpenJob, type BookedJob } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  ListRow,
  positionIn,
  ProgressBar,
  SectionHeading,
  Stack,
  Text,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors } from '../../../theme';
import { useTeam } from '../../team';

/** Where each person with work today is, and how far through their day. */
export function TeamToday({ jobs }: { jobs: readonly BookedJob[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const working = useTeam()
    .active.map(member => ({
      member,
      own: jobs.filter(job => job.assigneeIds.includes(member.id)),
    }))
    .filter(({ own }) => own.length > 0);
  if (working.length === 0) {
    return null;
  }

  function whereabouts(open: BookedJob[]): string {
    const underway = open.find(job => job.status !== 'scheduled');
    if (underway) {
      return `${t(`jobs.status.${underway.status}`)} · ${underway.title}`;
    }
    return open[0]
      ? t('today.team.next', { time: format.time(open[0].start), title: open[0].title })
      : t('today.team.finished');
  }

  return (
    <Stack>
      <SectionHeading
        title={t('today.team.title')}
        action={{
          label: t('today.openSchedule'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Schedule' }),
        }}
      />
      <Stack gap="none">
        {working.map(({ member, own }, index) => {
          const open = own.filter(isOpenJob);
          const done = own.length - open.length;
          const progress = t('today.team.done', { done, total: own.length });
          return (
            <ListRow
              key={member.id}
              position={positionIn(index, working.length)}
              leading={<Avatar name={member.name} />}
              title={member.name}
              subtitle={whereabouts(open)}
              trailing={
                <>
                  <Text variant="caption" tone="muted">
                    {progress}
                  </Text>
                  <ProgressBar
                    label={progress}
                    value={done / own.length}
                    color={colors.success}
                    style={styles.progress}
                  />
                </>
              }
            />
          );
        })}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  progress: { width: 72 },
});
