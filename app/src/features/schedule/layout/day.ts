import {
  dayWindow,
  fromWallClock,
  minutesBetween,
  shift,
  visitFrom,
  type BookedJob,
  type CalendarDate,
  type Instant,
  type TimeWindow,
} from '@vanclerk/core';
import { laneTop, stackRows, type BoardLayout, type BoardSizes, type Workload } from './board';

const MIN_HOUR_WIDTH = 56;
const HOURS_IN_VIEW = 12;
const MIN_BLOCK_WIDTH = 44;
const STEP_MINUTES = 15;

/** Laid out by the time that passes, so a day with a clock change has 23 or 25 hours. */
export function layOutDay(
  workloads: Workload[],
  date: CalendarDate,
  timeZone: string,
  sizes: BoardSizes,
): BoardLayout {
  const day = dayWindow(date, timeZone);
  const minutes = minutesBetween(day.start, day.end);
  const hourWidth = Math.max(MIN_HOUR_WIDTH, Math.floor(sizes.viewWidth / HOURS_IN_VIEW));
  const leftOf = (instant: Instant) => (minutesBetween(day.start, instant) / 60) * hourWidth;

  function spanOf({ start, end }: TimeWindow) {
    const left = Math.min(Math.max(0, leftOf(start)), leftOf(day.end) - MIN_BLOCK_WIDTH);
    return {
      left,
      width: Math.max(MIN_BLOCK_WIDTH, Math.min(leftOf(end), leftOf(day.end)) - left - 2),
    };
  }

  function place(jobs: BookedJob[]) {
    const laneEnds: number[] = [];
    return jobs.map(job => {
      const span = spanOf(job);
      const free = laneEnds.findIndex(end => end <= span.left);
      const lane = free < 0 ? laneEnds.length : free;
      laneEnds[lane] = span.left + span.width;
      return { job, date, lane, ...span };
    });
  }

  const starts = workloads.flatMap(({ jobs }) =>
    jobs.map(job => leftOf(job.start)).filter(left => left >= 0),
  );
  return {
    view: 'day',
    columns: Array.from({ length: Math.ceil(minutes / 60) }, (_, hour) => ({
      key: shift(day.start, hour, 'hour'),
      left: hour * hourWidth,
      width: hourWidth,
    })),
    rows: stackRows(workloads, sizes, place),
    focusLeft: Math.min(leftOf(fromWallClock({ date, time: '07:00' }, timeZone)), ...starts) - 16,
    leftOf,
    slotFor(visit, row, { left }, from) {
      const minute = Math.round(((left / hourWidth) * 60) / STEP_MINUTES) * STEP_MINUTES;
      // A job that began on an earlier day is drawn from midnight, and moves by as much as its block.
      const origin = from && from.job.start < day.start ? from.job.start : day.start;
      const start = shift(origin, Math.min(Math.max(0, minute), minutes - STEP_MINUTES), 'minute');
      return {
        start,
        ...spanOf(visitFrom(start, visit)),
        top: laneTop(row.top, 0, sizes),
        height: sizes.blockHeight,
      };
    },
  };
}
