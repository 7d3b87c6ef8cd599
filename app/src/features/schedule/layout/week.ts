import {
  addDays,
  daysBetween,
  dayWindow,
  firstFreeStart,
  jobsBetween,
  sameTimeAfter,
  startOfWeek,
  type BookedJob,
  type CalendarDate,
} from '@vanclerk/core';
import { GAP, laneTop, stackRows, type BoardLayout, type BoardSizes, type Workload } from './board';

const MIN_DAY_WIDTH = 132;
export const IDLE_WEEKEND_WIDTH = 44;

export const weekOf = (date: CalendarDate) =>
  Array.from({ length: 7 }, (_, index) => addDays(startOfWeek(date), index));

/** A job shows on each day that it touches. A weekend day without jobs is narrow. */
export function layOutWeek(
  workloads: Workload[],
  focus: CalendarDate,
  timeZone: string,
  sizes: BoardSizes,
): BoardLayout {
  const days = weekOf(focus).map((key, index) => {
    const { start, end } = dayWindow(key, timeZone);
    const among = (jobs: BookedJob[]) => jobsBetween(jobs, start, end);
    return {
      key,
      among,
      isIdle: index >= 5 && workloads.every(({ jobs }) => among(jobs).length === 0),
    };
  });
  const idle = days.filter(day => day.isIdle).length;
  const dayWidth = Math.max(
    MIN_DAY_WIDTH,
    (sizes.viewWidth - idle * IDLE_WEEKEND_WIDTH) / (7 - idle),
  );
  let right = 0;
  const columns = days.map(day => {
    const left = right;
    right += day.isIdle ? IDLE_WEEKEND_WIDTH : dayWidth;
    return { ...day, left, width: right - left };
  });
  const spanIn = ({ left, width }: { left: number; width: number }) => ({
    left: left + GAP,
    width: width - 2 * GAP,
  });

  return {
    view: 'week',
    columns,
    rows: stackRows(workloads, sizes, jobs =>
      columns.flatMap(day =>
        day.among(jobs).map((job, lane) => ({ job, lane, date: day.key, ...spanIn(day) })),
      ),
    ),
    focusLeft: columns.find(day => day.key === focus)?.left ?? 0,
    slotFor(visit, row, { x }, from) {
      const day = columns.reduce((found, next) => (next.left <= x ? next : found));
      const top = laneTop(row.top, 0, sizes);
      return {
        start: from
          ? sameTimeAfter(from.job.start, daysBetween(from.date, day.key), timeZone)
          : firstFreeStart(visit, day.key, day.among(row.jobs), new Date().toISOString(), timeZone),
        ...spanIn(day),
        top,
        height: row.top + row.height - GAP - top,
      };
    },
  };
}
