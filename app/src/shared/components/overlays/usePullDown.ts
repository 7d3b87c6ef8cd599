import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useNativeDriver } from '../../hooks/useMotion';

const CLOSING_DISTANCE = 80;

/** Lets a sheet follow the finger that pulls its top down, and close when pulled far enough. */
export function usePullDown(onClose: () => void) {
  const [distance] = useState(() => new Animated.Value(0));
  const start = useRef(0);
  const pulled = (event: GestureResponderEvent) =>
    Math.max(0, event.nativeEvent.pageY - start.current);
  const settle = () =>
    Animated.timing(distance, { toValue: 0, duration: 150, useNativeDriver }).start();

  const handlers: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant(event) {
      start.current = event.nativeEvent.pageY;
    },
    onResponderMove: event => distance.setValue(pulled(event)),
    onResponderTerminate: settle,
    onResponderRelease(event) {
      settle();
      if (pulled(event) > CLOSING_DISTANCE) {
        onClose();
      }
    },
  };
  return { distance, handlers };
}
