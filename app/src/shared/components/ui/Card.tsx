import type { ReactNode } from 'react';
import {
  StyleSheet,
  View,
  type AccessibilityProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, ring, shadows, spacing, type Space } from '../../../theme';
import { Touchable } from './Touchable';

interface CardProps extends AccessibilityProps {
  raised?: boolean;
  selected?: boolean;
  padding?: Space;
  gap?: Space;
  onPress?(): void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({
  raised,
  selected,
  padding = 'lg',
  gap = 'none',
  onPress,
  style,
  ...rest
}: CardProps) {
  const look = [
    styles.card,
    { padding: spacing[padding], gap: spacing[gap] },
    padding === 'none' && styles.clipped,
    raised && styles.raised,
    selected && styles.selected,
    style,
  ];
  return onPress ? (
    <Touchable {...rest} activeColor={colors.quiet} onPress={() => onPress()} style={look} />
  ) : (
    <View {...rest} style={look} />
  );
}

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.card,
  },
  clipped: { overflow: 'hidden' },
  raised: { borderRadius: radii.raised, ...shadows.low },
  selected: ring(colors.brand),
});
