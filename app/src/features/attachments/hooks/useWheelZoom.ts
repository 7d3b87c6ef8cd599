import type { Point } from '@vanclerk/core';
import { useEffect, useEffectEvent, useRef } from 'react';
import { Platform, type View } from 'react-native';

/**
 * A ref for the view over which a trackpad's pinch zooms, and with `anyWheel` a mouse's wheel too.
 * React's own wheel events can't keep the browser from zooming the whole page.
 */
export function useWheelZoom(anyWheel: boolean, scale: (factor: number, focus: Point) => void) {
  const ref = useRef<View>(null);
  const onWheel = useEffectEvent((event: WheelEvent, element: HTMLElement) => {
    if (anyWheel || event.ctrlKey) {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      const step = Math.sign(event.deltaY) * Math.min(Math.abs(event.deltaY), 25);
      scale(Math.exp(-step / 100), { x: event.clientX - left, y: event.clientY - top });
    }
  });

  useEffect(() => {
    if (Platform.OS !== 'web') {
      return;
    }
    const element = ref.current as unknown as HTMLElement;
    const listener = (event: WheelEvent) => onWheel(event, element);
    element.addEventListener('wheel', listener, { passive: false });
    return () => element.removeEventListener('wheel', listener);
  }, []);
  return ref;
}
