import { isOpenJob } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../../services/workspace';
import { Text } from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors, radii, spacing } from '../../../theme';
import { useJobWords } from '../../jobs';
import { useTeam } from '../../team';
import { useDragState, type Dragged } from '../drag/drag';
import { Draggable } from '../drag/Draggable';
import type { Schedule } from '../hooks/useSchedule';
import {
  contains,
  rowAt,
  sizeOf,
  type BoardLayout,
  type BoardRow,
  type Spot,
} from '../layout/board';
import { JobBlock } from './JobBlock';

function DropMarker() {
  const format = useFormat();
  const target = useDragState(state => state.target);
  if (!target || target === 'tray') {
    return null;
  }
  const { left, top, width, height, start, end } = target;
  return (
    <>
      <View style={[styles.marker, { left, top, width, height }]} />
      <Text
        variant="caption"
        weight="bold"
        tone="inverse"
        style={[styles.markerTime, { left, top: Math.max(0, top - 20) }]}
      >
        {format.timeRange(start, end)}
      </Text>
    </>
  );
}

interface CanvasProps {
  schedule: Schedule;
  layout: BoardLayout;
  /** Those that are in or near view. */
  rows: BoardRow[];
  now: string;
  onPressJob(id: string): void;
}

/** The part of the board that scrolls both ways: its grid, the now line and the jobs. */
export function Canvas({
  schedule: { overlaps, mayPlan },
  layout,
  rows,
  now,
  onPressJob,
}: CanvasProps) {
  const { t } = useTranslation();
  const today = useToday();
  const isWide = useIsWide();
  const words = useJobWords();
  const { nameOf } = useTeam();
  const doubleBooked = useMemo(
    () => new Set(overlaps.flatMap(({ memberId, jobs }) => jobs.map(job => memberId + job.id))),
    [overlaps],
  );

  function pick(spot: Spot): Dragged | undefined {
    const from = rowAt(layout, spot.y)?.blocks.find(block => contains(block, spot));
    if (from && mayPlan && isOpenJob(from.job)) {
      return {
        job: from.job,
        from,
        width: Math.max(from.width, 120),
        grip: { x: spot.x - from.left, y: spot.y - from.top },
      };
    }
  }

  return (
    <Draggable pick={pick} style={[styles.canvas, sizeOf(layout)]}>
      {layout.columns.map(({ key, left, width }) => (
        <View key={key} style={[styles.column, { left, width }, key === today && styles.today]} />
      ))}
      {layout.leftOf && <View style={[styles.now, { left: layout.leftOf(now) }]} />}
      {rows.flatMap(({ blocks, memberId }) =>
        blocks.map(block => (
          <JobBlock
            key={memberId + block.date + block.job.id}
            {...block}
            memberName={nameOf(memberId)}
            isDoubleBooked={doubleBooked.has(memberId + block.job.id)}
            isTall={isWide}
            isOnTimeline={layout.view === 'day'}
            words={words}
            t={t}
            onPress={onPressJob}
          />
        )),
      )}
      <DropMarker />
    </Draggable>
  );
}

const styles = StyleSheet.create({
  canvas: { overflow: 'hidden' },
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderLeftWidth: 1,
    borderColor: colors.lineSoft,
  },
  today: { backgroundColor: colors.brandTint, opacity: 0.5 },
  now: { position: 'absolute', top: 0, bottom: 0, width: 1.5, backgroundColor: colors.brand },
  marker: {
    position: 'absolute',
    pointerEvents: 'none',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.focus,
    borderRadius: radii.input,
    backgroundColor: colors.focusTint,
  },
  markerTime: {
    position: 'absolute',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: spacing.xs,
    backgroundColor: colors.focus,
  },
});
