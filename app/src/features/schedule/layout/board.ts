import { sumOf, type BookedJob, type CalendarDate, type Instant, type Job } from '@vanclerk/core';

export interface Rect {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Spot {
  x: number;
  y: number;
}

/** One member's jobs, in time order. Those that nobody is assigned to have no member. */
export interface Workload {
  memberId: string | null;
  jobs: BookedJob[];
}

/** A job as it is drawn in one row, on one day. */
export interface Block extends Rect {
  job: BookedJob;
  memberId: string | null;
  date: CalendarDate;
}

export interface BoardRow extends Workload {
  top: number;
  height: number;
  blocks: Block[];
}

export interface Column {
  left: number;
  width: number;
  /** An hour's instant, or a day's date. */
  key: string;
}

export type Visit = Pick<Job, 'start' | 'end' | 'plannedMinutes'>;

/** Where everything is, worked out once, so that dragging measures nothing. */
export interface BoardLayout {
  view: 'day' | 'week';
  columns: Column[];
  rows: BoardRow[];
  /** Where the board is scrolled to at first. */
  focusLeft: number;
  leftOf?(instant: Instant): number;
  /** When a visit would start if dropped in that row, with the pointer at `x` and its own left edge at `left`. */
  slotFor(
    visit: Visit,
    row: BoardRow,
    at: { x: number; left: number },
    from?: Block,
  ): Rect & { start: Instant };
}

export interface BoardSizes {
  viewWidth: number;
  blockHeight: number;
  minRowHeight: number;
  /** Above a row's blocks, where a phone has the member's name. */
  rowHead: number;
}

export const GAP = 6;

export const contains = ({ left, top, width, height }: Rect, { x, y }: Spot) =>
  x >= left && x < left + width && y >= top && y < top + height;

export const sizeOf = ({ columns, rows }: BoardLayout) => ({
  width: sumOf(columns, column => column.width),
  height: sumOf(rows, row => row.height),
});

export const rowAt = ({ rows }: BoardLayout, y: number) =>
  rows.find(row => y >= row.top && y < row.top + row.height);

export const laneTop = (rowTop: number, lane: number, sizes: BoardSizes) =>
  rowTop + sizes.rowHead + lane * (sizes.blockHeight + GAP);

type Placed = Pick<Block, 'job' | 'date' | 'left' | 'width'> & { lane: number };

/** Stacks the rows, each as high as its lanes need. */
export function stackRows(
  workloads: Workload[],
  sizes: BoardSizes,
  place: (jobs: BookedJob[]) => Placed[],
): BoardRow[] {
  let bottom = 0;
  return workloads.map(({ memberId, jobs }) => {
    const top = bottom;
    const placed = place(jobs);
    const lanes = Math.max(1, ...placed.map(({ lane }) => lane + 1));
    bottom = Math.max(laneTop(top, lanes, sizes), top + sizes.minRowHeight);
    const blocks = placed.map(({ lane, ...block }) => ({
      ...block,
      memberId,
      top: laneTop(top, lane, sizes),
      height: sizes.blockHeight,
    }));
    return { memberId, jobs, top, height: bottom - top, blocks };
  });
}
