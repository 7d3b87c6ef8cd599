import { dateIn, type Instant } from '@vanclerk/core';
import { useFormat } from './useFormat';

/** The business's day at an instant: "Oct 15", with the year unless it is this one. */
export function useShortDay() {
  const { date, timeZone } = useFormat();
  const yearOf = (instant: Instant) => dateIn(instant, timeZone).slice(0, 4);
  return (instant: Instant) =>
    date(
      dateIn(instant, timeZone),
      yearOf(instant) === yearOf(new Date().toISOString()) ? 'short' : 'medium',
    );
}
