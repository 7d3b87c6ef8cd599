import { joinFilled } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Notice, Row, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { spacing } from '../../../theme';
import { useTeam } from '../../team';
import type { Schedule } from '../hooks/useSchedule';

/** Names the first double booking in view. The board marks all of them. */
export function ConflictNotice({
  schedule: { overlaps, view, mayPlan },
  onReassign,
}: {
  schedule: Schedule;
  onReassign(jobId: string): void;
}) {
  const { t } = useTranslation();
  const format = useFormat();
  const { firstNameOf } = useTeam();
  const [first, ...others] = overlaps;
  if (!first) {
    return null;
  }
  const when = [
    view === 'week' && format.dayOf(first.start, 'weekday'),
    format.timeRange(first.start, first.end),
    others.length > 0 && t('schedule.moreConflicts', { count: others.length }),
  ];
  return (
    <Notice
      banner
      tone="red"
      icon="warning"
      message={
        // Two texts, so that the time goes to the next line whole.
        <Row wrap gap="none" style={styles.words}>
          <Text variant="small" weight="semibold">
            {t('jobs.doubleBooked', { count: 1, names: firstNameOf(first.memberId) })}
          </Text>
          <Text variant="small">{joinFilled(when, ' ')}</Text>
        </Row>
      }
      action={
        mayPlan
          ? { label: t('schedule.reassign'), onPress: () => onReassign(first.jobs[1].id) }
          : undefined
      }
    />
  );
}

const styles = StyleSheet.create({
  words: { columnGap: spacing.xs },
});
