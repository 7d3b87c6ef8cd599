import { useRef, type ReactNode } from 'react';
import { Platform, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  GestureDetector,
  PointerType,
  usePanGesture,
  useSimultaneousGestures,
  type PanGestureConfig,
} from 'react-native-gesture-handler';
import type { Spot } from '../layout/board';
import { useDrag, type Dragged } from './drag';

const HOLD_MS = 250;

interface DraggableProps {
  /** What lies at that spot of this view, if it can be dragged. */
  pick(spot: Spot): Dragged | undefined;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A mouse drags at once. A finger holds first, so that a swipe still scrolls. */
export function Draggable({ pick, style, children }: DraggableProps) {
  const drag = useDrag();
  const pressedAt = useRef<Spot>({ x: 0, y: 0 });

  function handlers(byMouse: boolean): PanGestureConfig {
    const isOwn = (event: { pointerType: PointerType }) =>
      byMouse === (Platform.OS === 'web' && event.pointerType === PointerType.MOUSE);
    return {
      onBegin({ x, y }) {
        pressedAt.current = { x, y };
      },
      onActivate(event) {
        const dragged = isOwn(event) && pick(pressedAt.current);
        if (dragged) {
          drag.begin(dragged, { x: event.absoluteX, y: event.absoluteY });
        }
      },
      onUpdate: event => isOwn(event) && drag.move({ x: event.absoluteX, y: event.absoluteY }),
      onDeactivate: event => isOwn(event) && drag.end(event.canceled),
    };
  }

  const gesture = useSimultaneousGestures(
    usePanGesture({ ...handlers(true), minDistance: 4, enabled: Platform.OS === 'web' }),
    usePanGesture({ ...handlers(false), activateAfterLongPress: HOLD_MS }),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="manipulation">
      <View collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}
