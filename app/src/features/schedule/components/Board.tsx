import { JOB_DEFAULTS, visitFrom } from '@vanclerk/core';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useBusiness, useToday } from '../../../services/workspace';
import { Row, Text } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { useNow } from '../../../shared/hooks/useNow';
import { colors, sizes } from '../../../theme';
import { useTeam } from '../../team';
import type { Dragged, Slot } from '../drag/drag';
import { useDropZone } from '../drag/useDropZone';
import { SCROLL_STEP, useBoardScroll } from '../hooks/useBoardScroll';
import type { Schedule } from '../hooks/useSchedule';
import { GAP, rowAt, type Spot } from '../layout/board';
import { layOutDay } from '../layout/day';
import { layOutWeek } from '../layout/week';
import { Canvas } from './Canvas';
import { ColumnHeads } from './ColumnHeads';
import { NAME_COLUMN_WIDTH, RowHead } from './RowHead';

/** How far across the view the present may lie when the board opens. */
const LATEST_NOW = 0.75;

function useLayout({ workloads, date, view }: Schedule, width: number) {
  const { timeZone } = useBusiness();
  const { fontScale } = useWindowDimensions();
  const isWide = useIsWide();
  return useMemo(() => {
    const boardSizes = isWide
      ? {
          viewWidth: width - NAME_COLUMN_WIDTH,
          blockHeight: 62 * fontScale,
          minRowHeight: 100 * fontScale,
          rowHead: GAP + 2,
        }
      : {
          viewWidth: width,
          blockHeight: sizes.touch * fontScale,
          minRowHeight: 0,
          rowHead: 36 * fontScale,
        };
    return (view === 'day' ? layOutDay : layOutWeek)(workloads, date, timeZone, boardSizes);
  }, [workloads, date, view, timeZone, isWide, width, fontScale]);
}

export function Board({
  schedule,
  onPressJob,
}: {
  schedule: Schedule;
  onPressJob(id: string): void;
}) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const { nameOf } = useTeam();
  const today = useToday();
  const now = new Date(useNow(30_000)).toISOString();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const layout = useLayout(schedule, size.width);
  const { view, frame } = useDropZone(slotAt);
  const scroll = useBoardScroll(frame);
  const marginLeft = isWide ? NAME_COLUMN_WIDTH : 0;

  function slotAt(pointer: Spot, { job, from, grip }: Dragged): Slot | undefined {
    const x = pointer.x - marginLeft + scroll.offset.current.x;
    const row = rowAt(layout, pointer.y + scroll.offset.current.y);
    if (row) {
      const visit = job ?? JOB_DEFAULTS;
      const slot = layout.slotFor(visit, row, { x, left: from ? x - grip.x : x }, from);
      return { ...slot, ...visitFrom(slot.start, visit), memberId: row.memberId };
    }
  }

  // Only for another day or view: a job that moves doesn't move the board.
  const focus = useEffectEvent(() => {
    // A phone shows half a working day, so today's afternoon would open out of sight.
    const nowLeft = !isWide && schedule.date === today ? layout.leftOf?.(now) : undefined;
    const x = Math.max(0, layout.focusLeft, (nowLeft ?? 0) - size.width * LATEST_NOW);
    scroll.across.ref.current?.scrollTo({ x, animated: false });
  });
  useEffect(() => void focus(), [schedule.date, schedule.view, size.width]);

  const rows = layout.rows.filter(
    ({ top, height }) =>
      size.width > 0 &&
      top + height > scroll.top - SCROLL_STEP &&
      top < scroll.top + size.height + 2 * SCROLL_STEP,
  );

  return (
    <>
      <Row gap="none" style={[styles.heads, isWide && styles.wideHeads]}>
        {isWide && (
          <Text variant="overline" tone="muted" style={styles.corner}>
            {t('team.roles.technician')}
          </Text>
        )}
        <ColumnHeads layout={layout} now={now} shift={scroll.headShift} />
      </Row>
      <View
        ref={view}
        collapsable={false}
        style={styles.body}
        onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
      >
        <ScrollView {...scroll.down}>
          <ScrollView {...scroll.across} horizontal tabIndex={0} style={{ marginLeft }}>
            <Canvas
              schedule={schedule}
              layout={layout}
              rows={rows}
              now={now}
              onPressJob={onPressJob}
            />
          </ScrollView>
          {rows.map(row => (
            <RowHead
              key={row.memberId}
              row={row}
              name={nameOf(row.memberId) || t('jobs.unassigned')}
              period={schedule.period}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heads: { height: 34, borderBottomWidth: 1, borderColor: colors.line },
  wideHeads: { height: sizes.control },
  corner: { width: NAME_COLUMN_WIDTH, paddingLeft: sizes.gutter },
  body: { flex: 1 },
});
