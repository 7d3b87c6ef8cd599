import { dateIn, daysBetween, type CalendarDate, type Instant } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../services/workspace';
import { useFormat } from './useFormat';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** A day as seen from today. The functions keep their identity between draws. */
export function useDayWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    const isThisYear = (date: CalendarDate) => date.slice(0, 4) === today.slice(0, 4);
    const shortDate = (date: CalendarDate) =>
      format.date(date, isThisYear(date) ? 'short' : 'medium');

    function dayOf(instant: Instant): string {
      const date = dateIn(instant, format.timeZone);
      const nearDay = NEAR_DAYS[daysBetween(today, date) + 1];
      return nearDay
        ? t(nearDay)
        : format.date(date, isThisYear(date) ? 'weekdayAndDate' : 'medium');
    }

    return {
      /** "Oct 15", with the year unless it is this one. */
      shortDate,
      shortDayOf: (instant: Instant) => shortDate(dateIn(instant, format.timeZone)),
      dayOf,
      /** Today, 9:44 AM */
      momentOf: (instant: Instant) => `${dayOf(instant)}, ${format.time(instant)}`,
    };
  }, [t, format, today]);
}
