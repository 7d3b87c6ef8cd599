import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shadows } from '../../../theme';
import { Drag, DragContext, type Dragged, type Target } from './drag';

interface DragAreaProps {
  onDrop(dragged: Dragged, target: Target): void;
  renderGhost(dragged: Dragged): ReactNode;
  children: ReactNode;
}

/** Holds all that can be dragged and dropped onto, and draws what is being dragged above it. */
export function DragArea({ onDrop, renderGhost, children }: DragAreaProps) {
  const [drag] = useState(() => new Drag());
  const area = useRef<View>(null);
  const [origin, setOrigin] = useState({ x: 0, y: 0 });
  const dragged = useStore(drag.state, state => state.dragged);

  useEffect(() => {
    drag.onDrop = onDrop;
  }, [drag, onDrop]);

  useEffect(() => area.current?.measureInWindow((x, y) => setOrigin({ x, y })), [dragged]);

  // A browser would take a moving finger for scrolling, and end the drag.
  useEffect(() => {
    const element = Platform.OS === 'web' ? (area.current as unknown as HTMLElement) : null;
    const hold = (event: Event) =>
      drag.state.getState().dragged && event.cancelable && event.preventDefault();
    element?.addEventListener('touchmove', hold, { passive: false });
    return () => element?.removeEventListener('touchmove', hold);
  }, [drag]);

  return (
    <DragContext value={drag}>
      <View ref={area} collapsable={false} style={styles.area}>
        {children}
        {dragged && (
          <Animated.View
            aria-hidden
            style={[
              styles.ghost,
              {
                width: dragged.width,
                left: -origin.x - dragged.grip.x,
                top: -origin.y - dragged.grip.y,
                transform: [...drag.position.getTranslateTransform(), { rotate: '-2deg' }],
              },
            ]}
          >
            {renderGhost(dragged)}
          </Animated.View>
        )}
      </View>
    </DragContext>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, overflow: 'hidden' },
  ghost: { ...shadows.high, position: 'absolute', pointerEvents: 'none', opacity: 0.9 },
});
