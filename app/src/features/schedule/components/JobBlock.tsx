import { DAY_MS, joinFilled, type JobStatus } from '@vanclerk/core';
import type { TFunction } from 'i18next';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Text, Touchable, type IconName } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { colors, radii, spacing, tones } from '../../../theme';
import { JOB_TONES, type useJobWords } from '../../jobs';
import { useDrag, useDragState } from '../drag/drag';
import type { Block } from '../layout/board';

const ICONS: Partial<Record<JobStatus, IconName>> = {
  en_route: 'car',
  in_progress: 'construct',
  completed: 'checkmark-circle',
};

const SLIVER_WIDTH = 40;

interface JobBlockProps extends Block {
  memberName: string;
  isDoubleBooked: boolean;
  /** There is room for a third line. */
  isTall: boolean;
  /** Its place on the board says when it is. */
  isOnTimeline: boolean;
  /** These two are handed in, since their hooks are too slow for a hundred blocks. */
  words: ReturnType<typeof useJobWords>;
  t: TFunction;
  onPress(id: string): void;
}

function JobBlockView({
  memberName,
  isDoubleBooked,
  isTall,
  isOnTimeline,
  words,
  t,
  onPress,
  ...block
}: JobBlockProps) {
  const format = useFormat();
  const drag = useDrag();
  const { job, left, top, width, height } = block;
  const isLifted = useDragState(state => state.dragged?.job?.id === job.id);
  const { fill, text, border } = tones[JOB_TONES[job.status]];

  const isWithinDay = Date.parse(job.end) - Date.parse(job.start) < DAY_MS;
  const times = isWithinDay ? format.timeRange(job.start, job.end) : words.windowOf(job);
  const client = words.clientOf(job);
  const name = [
    job.title,
    client,
    memberName,
    words.windowOf(job),
    t(`jobs.status.${job.status}`),
    isDoubleBooked && t('schedule.doubleBooked'),
  ];
  const icon = isDoubleBooked ? (
    <Icon name="warning" size={14} tone="danger" />
  ) : (
    <Icon name={ICONS[job.status] ?? 'time-outline'} size={14} color={text} />
  );
  const line = { color: text, numberOfLines: 1 };

  return (
    <Touchable
      aria-label={joinFilled(name, ', ')}
      activeColor={border}
      style={[
        styles.block,
        {
          left,
          top,
          width,
          height,
          backgroundColor: fill,
          borderColor: isDoubleBooked ? colors.danger : border,
        },
        width < SLIVER_WIDTH && styles.sliver,
        isLifted && styles.lifted,
      ]}
      onPress={() => drag.unlessDragged(() => onPress(job.id))}
    >
      <Row gap="xs">
        <Text {...line} variant={isTall ? 'smallLabel' : 'caption'} weight="bold" grow>
          {job.title}
        </Text>
        {isTall && icon}
      </Row>
      {isTall && (
        <Text {...line} variant="caption">
          {client}
        </Text>
      )}
      <Row gap="xs">
        {!isTall && icon}
        <Text {...line} variant="caption" grow>
          {isTall || !isOnTimeline ? times : client}
        </Text>
      </Row>
    </Touchable>
  );
}

export const JobBlock = memo(JobBlockView);

const styles = StyleSheet.create({
  block: {
    position: 'absolute',
    justifyContent: 'center',
    gap: 1,
    paddingHorizontal: spacing.sm - 2,
    borderWidth: 1,
    borderRadius: radii.input,
  },
  // Only where the icon doesn't fit: clipping every block makes the board slow to scroll.
  sliver: { overflow: 'hidden' },
  lifted: { opacity: 0.35 },
});
