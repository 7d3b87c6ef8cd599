import { useNavigation } from '@react-navigation/native';
import { addDays, startOfWeek, suggestedStart } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../services/workspace';
import {
  Button,
  DateField,
  Header,
  HeaderAction,
  IconButton,
  Row,
  Segmented,
  Stack,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { spacing } from '../../../theme';
import type { Schedule } from '../hooks/useSchedule';
import { WeekStrip } from './WeekStrip';

const VIEWS = ['day', 'week'] as const;

interface ScheduleHeaderProps {
  schedule: Schedule;
  onChange(shown: Partial<Pick<Schedule, 'date' | 'view'>>): void;
}

export function ScheduleHeader({
  schedule: { date, view, mayPlan },
  onChange,
}: ScheduleHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useIsWide();
  const today = useToday();

  const step = isWide ? view : 'week';
  const arrow = (direction: 'previous' | 'next') => (
    <IconButton
      icon={direction === 'next' ? 'chevron-forward' : 'chevron-back'}
      variant={isWide ? 'outlined' : 'muted'}
      label={t(`schedule.${direction}.${step}`)}
      onPress={() =>
        onChange({
          date: addDays(date, (step === 'day' ? 1 : 7) * (direction === 'next' ? 1 : -1)),
        })
      }
    />
  );
  const goToday = { label: t('common.today'), onPress: () => onChange({ date: today }) };
  const newJob = () =>
    navigation.navigate('JobForm', {
      start: suggestedStart({ preferredDate: date }, new Date(), format.timeZone),
    });
  const actions = (
    <>
      <Segmented
        options={VIEWS.map(value => ({ value, label: t(`schedule.views.${value}`) }))}
        value={view}
        onChange={chosen => onChange({ view: chosen })}
      />
      {mayPlan && <HeaderAction primary icon="add" label={t('jobs.new')} onPress={newJob} />}
    </>
  );

  if (!isWide) {
    const isAway = startOfWeek(date) !== startOfWeek(today);
    return (
      <Header
        title={format.date(date, isAway ? 'shortMonth' : 'month')}
        beside={isAway && <IconButton {...goToday} icon="today-outline" />}
        actions={actions}
      >
        <Row gap="none" style={styles.strip}>
          {arrow('previous')}
          <WeekStrip date={date} onChange={day => onChange({ date: day })} />
          {arrow('next')}
        </Row>
      </Header>
    );
  }
  const monday = startOfWeek(date);
  return (
    <Header
      title={
        view === 'day'
          ? format.date(date, 'weekdayAndDate')
          : `${format.date(monday, 'short')} – ${format.date(addDays(monday, 6), 'short')}`
      }
      beside={
        <>
          {arrow('previous')}
          <Stack style={styles.date}>
            <DateField
              label={t('schedule.goTo')}
              value={date}
              onChange={day => day && onChange({ date: day })}
            />
          </Stack>
          {arrow('next')}
          <Button {...goToday} variant="secondary" />
        </>
      }
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: -spacing.lg },
  date: { width: 150 },
});
