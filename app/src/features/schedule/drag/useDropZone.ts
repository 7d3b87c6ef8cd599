import { useEffect, useRef } from 'react';
import type { View } from 'react-native';
import { contains, type Rect, type Spot } from '../layout/board';
import { useDrag, type Dragged, type DropZone, type Target } from './drag';

/** Makes a view take drops. `targetAt` gets the pointer from the view's own top left corner. */
export function useDropZone(targetAt?: (pointer: Spot, dragged: Dragged) => Target | undefined) {
  const { zones } = useDrag();
  const view = useRef<View>(null);
  const frame = useRef<Rect>({ left: 0, top: 0, width: 0, height: 0 });

  useEffect(() => {
    const zone: DropZone = {
      measure: () =>
        view.current?.measureInWindow(
          (left, top, width, height) => (frame.current = { left, top, width, height }),
        ),
      targetAt: ({ x, y }, dragged) =>
        contains(frame.current, { x, y })
          ? targetAt?.({ x: x - frame.current.left, y: y - frame.current.top }, dragged)
          : undefined,
    };
    zones.add(zone);
    return () => void zones.delete(zone);
  }, [zones, targetAt]);

  return { view, frame };
}
