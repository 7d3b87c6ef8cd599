import { isCalendarDate } from '@vanclerk/core';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCollection, useToday } from '../../../services/workspace';
import { Row, Screen, Text } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { colors, radii, sizes, spacing } from '../../../theme';
import { JobStatusBadge } from '../../jobs';
import { Board } from '../components/Board';
import { BookingSheet } from '../components/BookingSheet';
import { ConflictNotice } from '../components/ConflictNotice';
import { ScheduleHeader } from '../components/ScheduleHeader';
import { Tray } from '../components/Tray';
import { TrayCard } from '../components/TrayCard';
import type { Dragged } from '../drag/drag';
import { DragArea } from '../drag/DragArea';
import { useMoves } from '../hooks/useMoves';
import { useSchedule } from '../hooks/useSchedule';

const LEGEND = ['scheduled', 'en_route', 'in_progress', 'completed'] as const;

const renderGhost = (dragged: Dragged) => <TrayCard {...dragged} />;

export function ScheduleScreen({ navigation, route: { params } }: ScreenProps<'Schedule'>) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const today = useToday();
  const date = params?.date && isCalendarDate(params.date) ? params.date : today;
  const schedule = useSchedule(
    date,
    (params?.view ?? (isWide ? 'week' : 'day')) === 'week' ? 'week' : 'day',
  );
  const { mayPlan } = schedule;
  const moves = useMoves();
  const [bookingId, setBookingId] = useState<string>();
  const booking = useCollection('jobs').get(bookingId);
  const pressJob = useCallback(
    (id: string) => (mayPlan ? setBookingId(id) : navigation.navigate('Job', { id })),
    [mayPlan, navigation],
  );

  return (
    <Screen
      scroll={false}
      width="full"
      header={<ScheduleHeader schedule={schedule} onChange={navigation.setParams} />}
    >
      <DragArea onDrop={moves.drop} renderGhost={renderGhost}>
        <View style={isWide ? styles.desktop : styles.board}>
          <View style={[styles.board, isWide && styles.card]}>
            <ConflictNotice schedule={schedule} onReassign={setBookingId} />
            <Board schedule={schedule} onPressJob={pressJob} />
            {isWide && (
              <Row padding="md" style={styles.legend}>
                {LEGEND.map(status => (
                  <JobStatusBadge key={status} status={status} />
                ))}
                {mayPlan && (
                  <Text variant="small" tone="muted" align="right" grow>
                    {t('schedule.boardHint')}
                  </Text>
                )}
              </Row>
            )}
          </View>
          {mayPlan && <Tray onBook={setBookingId} />}
        </View>
      </DragArea>
      {booking && (
        <BookingSheet
          job={booking}
          date={date}
          onMoved={moves.offerUndo}
          onClose={() => setBookingId(undefined)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  desktop: {
    flex: 1,
    flexDirection: 'row',
    gap: spacing.lg,
    paddingHorizontal: sizes.wideGutter,
    paddingBottom: sizes.wideGutter,
  },
  board: { flex: 1, backgroundColor: colors.card },
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.raised,
  },
  legend: { borderTopWidth: 1, borderColor: colors.line },
});
