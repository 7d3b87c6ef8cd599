import { dateIn, daysBetween, type Instant } from '@vanclerk/core';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../services/workspace';
import { useFormat } from './useFormat';

const NEAR_DAYS = ['common.yesterday', 'common.today', 'common.tomorrow'] as const;

/** An instant as seen from today. The functions keep their identity between draws. */
export function useDayWords() {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();

  return useMemo(() => {
    function dayOf(instant: Instant): string {
      const date = dateIn(instant, format.timeZone);
      const nearDay = NEAR_DAYS[daysBetween(today, date) + 1];
      const isThisYear = date.slice(0, 4) === today.slice(0, 4);
      return nearDay ? t(nearDay) : format.date(date, isThisYear ? 'weekdayAndDate' : 'medium');
    }

    return {
      dayOf,
      /** Today, 9:44 AM */
      momentOf: (instant: Instant) => `${dayOf(instant)}, ${format.time(instant)}`,
    };
  }, [t, format, today]);
}
