import { joinFilled } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Notice, Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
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
        <Text variant="small">
          <Text weight="semibold">
            {t('jobs.doubleBooked', { count: 1, names: firstNameOf(first.memberId) })}
          </Text>{' '}
          {joinFilled(when, ' ')}
        </Text>
      }
      action={
        mayPlan
          ? { label: t('schedule.reassign'), onPress: () => onReassign(first.jobs[1].id) }
          : undefined
      }
    />
  );
}
