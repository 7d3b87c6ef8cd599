import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

export const useNativeDriver = Platform.OS !== 'web';

export function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(isOn => isOn && setIsReduced(true));
  }, []);
  return isReduced;
}

/** A value that eases to `target` whenever that changes. */
export function useEased(target: number, from = target) {
  const [value] = useState(() => new Animated.Value(from));
  const duration = useReducedMotion() ? 0 : 180;
  useEffect(() => {
    const easing = Easing.out(Easing.cubic);
    const motion = Animated.timing(value, { toValue: target, duration, easing, useNativeDriver });
    motion.start();
    return () => motion.stop();
  }, [value, target, duration]);
  return value;
}

/** A value that runs from 0 to 1 over and over, or rests halfway for those who want no motion. */
export function useLoop(duration: number) {
  const [value] = useState(() => new Animated.Value(0));
  const isReduced = useReducedMotion();
  useEffect(() => {
    if (isReduced) {
      value.setValue(0.5);
      return;
    }
    const motion = Animated.loop(
      Animated.timing(value, { toValue: 1, duration, useNativeDriver, isInteraction: false }),
    );
    motion.start();
    return () => motion.stop();
  }, [value, duration, isReduced]);
  return value;
}
