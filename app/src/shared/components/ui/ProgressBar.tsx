import { useState } from 'react';
import { Animated, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, tones } from '../../../theme';
import { useLoop } from '../../hooks/useMotion';

interface ProgressBarProps {
  /** Names it for screen readers. */
  label: string;
  /** From 0 to 1. Without it the bar sweeps, for work of unknown length. */
  value?: number;
  color?: string;
  height?: number;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ label, value, color, height = 6, style }: ProgressBarProps) {
  const percent =
    value === undefined ? undefined : Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { height }, style]}
    >
      {percent === undefined ? (
        <Sweep color={color ?? tones.sky.dot} />
      ) : (
        <View
          style={[styles.fill, { width: `${percent}%`, backgroundColor: color ?? colors.success }]}
        />
      )}
    </View>
  );
}

function Sweep({ color }: { color: string }) {
  const [width, setWidth] = useState(0);
  const translateX = useLoop(1300).interpolate({
    inputRange: [0, 1],
    outputRange: [-width / 2, width],
  });
  return (
    <View style={styles.sweep} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Animated.View
        style={[styles.fill, styles.half, { backgroundColor: color, transform: [{ translateX }] }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', backgroundColor: colors.bubble, borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
  half: { width: '50%' },
  sweep: { flex: 1, backgroundColor: tones.sky.fill },
});
