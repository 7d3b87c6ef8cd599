import { Animated, Platform, View, type ViewProps, type ViewStyle } from 'react-native';
import { useLoop, useReducedMotion } from '../../hooks/useMotion';

interface LoopingProps extends ViewProps {
  duration: number;
  /** For a phone: the style as a value runs from 0 to 1. */
  animate(progress: Animated.Value): Animated.WithAnimatedObject<ViewStyle>;
  /** For a browser: the same motion, as a stylesheet's entry made with `keyframes`. */
  css: ViewStyle;
}

export const keyframes = (frames: Record<string, object>): object =>
  Platform.OS === 'web'
    ? {
        animationKeyframes: [frames],
        animationIterationCount: 'infinite',
        animationTimingFunction: 'linear',
      }
    : {};

function NativeLoop({ duration, animate, css, style, ...view }: LoopingProps) {
  return <Animated.View {...view} style={[style, animate(useLoop(duration))]} />;
}

function CssLoop({ duration, animate, css, style, ...view }: LoopingProps) {
  const timing: object = { animationDuration: `${useReducedMotion() ? 0 : duration}ms` };
  return <View {...view} style={[style, css, timing]} />;
}

/**
 * Endless motion. In a browser `Animated` renders on every frame, and each of those renders makes
 * React start the loading screen over, so on a slow device it would never appear.
 */
export const Looping = Platform.OS === 'web' ? CssLoop : NativeLoop;
