import { useState } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, tones } from '../../../theme';
import { keyframes, Looping } from './Looping';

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
  const across = { inputRange: [0, 1], outputRange: [-width / 2, width] };
  return (
    <View style={styles.sweep} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Looping
        duration={1300}
        css={styles.across}
        animate={progress => ({ transform: [{ translateX: progress.interpolate(across) }] })}
        style={[styles.fill, styles.half, { backgroundColor: color }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { overflow: 'hidden', backgroundColor: colors.bubble, borderRadius: radii.full },
  fill: { height: '100%', borderRadius: radii.full },
  across: keyframes({
    from: { transform: 'translateX(-100%)' },
    to: { transform: 'translateX(200%)' },
  }),
  half: { width: '50%' },
  sweep: { flex: 1, backgroundColor: tones.sky.fill },
});
