import type { PageSize, Point } from '@vanclerk/core';

/** How a page lies in its frame: 1 fits it, and the offset is that of its centre from the frame's. */
export interface Zoom extends Point {
  scale: number;
}

export const FITTED: Zoom = { scale: 1, x: 0, y: 0 };
export const MAX_SCALE = 12;

const MARGIN = 12;
/** A printed line of this height can be read at a glance. */
const READABLE_LINE = 12;
/** The share of the frame's width that no button lies over. */
const CLEAR = 0.68;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

const spanOf = (values: number[]) => {
  const [from, to] = [Math.min(...values), Math.max(...values)];
  return { length: to - from, middle: (from + to) / 2 };
};

const turned = ({ x, y }: Point, turns: number): Point =>
  turns === 0 ? { x, y } : turned({ x: -y, y: x }, turns - 1);

/** The geometry of one page, turned clockwise by quarters, inside a frame. */
export function viewportOf(page: PageSize, turns: number, frame: PageSize) {
  const upright = turns % 2 === 0 ? page : { width: page.height, height: page.width };
  const fit = Math.min(
    (frame.width - 2 * MARGIN) / upright.width,
    (frame.height - 2 * MARGIN) / upright.height,
  );
  const size = { width: page.width * fit, height: page.height * fit };

  function held({ scale, x, y }: Zoom): Zoom {
    const slack = (side: keyof PageSize) =>
      Math.max(0, (upright[side] * fit * scale - frame[side]) / 2 + MARGIN);
    return {
      scale,
      x: clamp(x, -slack('width'), slack('width')),
      y: clamp(y, -slack('height'), slack('height')),
    };
  }

  return {
    /** Of the fitted page, before it is turned. */
    size,

    panned: (zoom: Zoom, by: Point) => held({ ...zoom, x: zoom.x + by.x, y: zoom.y + by.y }),

    /** What lies under `focus`, a point of the frame, stays where it is. */
    scaled(zoom: Zoom, factor: number, focus?: Point): Zoom {
      const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
      const growth = scale / zoom.scale;
      const x = focus ? focus.x - frame.width / 2 : 0;
      const y = focus ? focus.y - frame.height / 2 : 0;
      return held({ scale, x: x + (zoom.x - x) * growth, y: y + (zoom.y - y) * growth });
    },

    /** The least zoom at which a box of the page can be read. */
    showing(box: Point[]): Zoom {
      const corners = box.map(({ x, y }) =>
        turned({ x: (x - 0.5) * size.width, y: (y - 0.5) * size.height }, turns),
      );
      const across = spanOf(corners.map(({ x }) => x));
      const down = spanOf(corners.map(({ y }) => y));
      const wanted = Math.min(READABLE_LINE / down.length, (CLEAR * frame.width) / across.length);
      const scale = clamp(wanted, 1, MAX_SCALE);
      // Sideways only as far as needed, so that an amount's label stays in view.
      const room = Math.max(0, (CLEAR * frame.width - across.length * scale) / 2);
      const middle = across.middle * scale;
      return held({ scale, x: clamp(middle, -room, room) - middle, y: -down.middle * scale });
    },
  };
}

export type Viewport = ReturnType<typeof viewportOf>;
