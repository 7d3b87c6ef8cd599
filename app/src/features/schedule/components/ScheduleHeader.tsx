import { useNavigation } from '@react-navigation/native';
import { addDays, startOfWeek, suggestedStart, type CalendarDate } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../../services/device';
import { useToday } from '../../../services/workspace';
import {
  Button,
  DateField,
  Header,
  HeaderAction,
  Icon,
  IconButton,
  Row,
  Segmented,
  Stack,
} from '../../../shared/components';
import { useFormat } from '../../../shared/hooks/useFormat';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { sizes, spacing } from '../../../theme';
import type { Schedule } from '../hooks/useSchedule';
import { WeekStrip } from './WeekStrip';

const VIEWS = ['day', 'week'] as const;
const CHEVRON = 18;
const FROM_WIDTH = { wholeMonth: 390, dateField: 600 };

/** A date field where there is room for one, and else a chevron after the month. */
function DateJump({ date, onChange }: { date: CalendarDate; onChange(date: CalendarDate): void }) {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { DateTimeInput } = useDevice();
  const jump = {
    label: t('schedule.goTo'),
    value: date,
    onChange: (day: string | null) => day && onChange(day),
  };
  return useWindowDimensions().width >= FROM_WIDTH.dateField ? (
    <Stack style={styles.date}>
      <DateField {...jump} />
    </Stack>
  ) : (
    <View style={styles.overTitle}>
      <DateTimeInput {...jump} mode="date" locale={locale}>
        <Row justify="end" style={styles.jump}>
          <Icon name="chevron-down" size={CHEVRON} tone="secondary" />
        </Row>
      </DateTimeInput>
    </View>
  );
}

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
  const { width, fontScale } = useWindowDimensions();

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
  const dateJump = <DateJump date={date} onChange={day => onChange({ date: day })} />;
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
    const isTight = isAway || width < FROM_WIDTH.wholeMonth * fontScale;
    return (
      <Header
        title={format.date(date, isTight ? 'shortMonth' : 'month')}
        beside={
          <>
            {dateJump}
            {isAway && <IconButton {...goToday} icon="today-outline" />}
          </>
        }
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
          {dateJump}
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
  // The chevron's touch area reaches back over the month's name.
  overTitle: { marginLeft: -sizes.control },
  jump: { width: sizes.control + CHEVRON, height: sizes.touch },
});
