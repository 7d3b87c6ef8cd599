import { useEffect, useRef, useState, type RefObject } from 'react';
import {
  Animated,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useDrag, useDragState } from '../drag/drag';
import { contains, type Rect } from '../layout/board';

/** Rows are drawn around the scroll position, which is told in steps of this size. */
export const SCROLL_STEP = 100;
const EDGE = 36;

type Scrolled = NativeSyntheticEvent<NativeScrollEvent>;

const pushAt = (position: number, length: number) =>
  position < EDGE ? -10 : position > length - EDGE ? 10 : 0;

/** The board's two scroll views, which also scroll by themselves while a drag rests near an edge. */
export function useBoardScroll(frame: RefObject<Rect>) {
  const drag = useDrag();
  const isDragging = useDragState(state => Boolean(state.target));
  const across = useRef<ScrollView>(null);
  const down = useRef<ScrollView>(null);
  const offset = useRef({ x: 0, y: 0 });
  const [headShift] = useState(() => new Animated.Value(0));
  const [top, setTop] = useState(0);

  useEffect(() => {
    function push() {
      const { pointer } = drag;
      const x = pushAt(pointer.x - frame.current.left, frame.current.width);
      const y = pushAt(pointer.y - frame.current.top, frame.current.height);
      if ((x || y) && contains(frame.current, pointer)) {
        across.current?.scrollTo({ x: Math.max(0, offset.current.x + x), animated: false });
        down.current?.scrollTo({ y: Math.max(0, offset.current.y + y), animated: false });
        drag.move();
      }
    }
    const timer = isDragging ? setInterval(push, 20) : undefined;
    return () => clearInterval(timer);
  }, [drag, frame, isDragging]);

  return {
    offset,
    headShift,
    top,
    across: {
      ref: across,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset } }: Scrolled) {
        offset.current.x = contentOffset.x;
        headShift.setValue(-contentOffset.x);
      },
    },
    down: {
      ref: down,
      scrollEventThrottle: 16,
      onScroll({ nativeEvent: { contentOffset } }: Scrolled) {
        offset.current.y = contentOffset.y;
        setTop(Math.floor(contentOffset.y / SCROLL_STEP) * SCROLL_STEP);
      },
    },
  };
}
