import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing, tones, type Tone } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  /** Takes the dot's place. */
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { fill, text, dot, border } = tones[tone];
  return (
    <View style={styles.hug}>
      <View
        style={[
          styles.badge,
          { backgroundColor: fill, borderColor: tone === 'neutral' ? border : fill },
        ]}
      >
        {icon ? <Icon name={icon} size={12} color={text} /> : <Dot color={dot} size={6} />}
        <Text variant="caption" weight="semibold" color={text}>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function Dot({ color, size = 8 }: { color: string; size?: number }) {
  return <View style={[styles.dot, { width: size, height: size, backgroundColor: color }]} />;
}

const COUNT_LOOKS = {
  solid: { fill: colors.brand, ink: colors.textInverse },
  tinted: { fill: colors.brandTint, ink: colors.brand },
  white: { fill: colors.card, ink: colors.brand },
};

interface CountBadgeProps {
  count: number;
  variant?: keyof typeof COUNT_LOOKS;
  size?: number;
}

/** Draws nothing for zero. */
export function CountBadge({ count, variant = 'solid', size = 24 }: CountBadgeProps) {
  if (count === 0) {
    return null;
  }
  const { fill, ink } = COUNT_LOOKS[variant];
  return (
    <View style={[styles.count, { minWidth: size, minHeight: size, backgroundColor: fill }]}>
      <Text variant={size < 24 ? 'caption' : 'small'} weight="bold" color={ink}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its own width in a column, and centred in a row.
  hug: { flexDirection: 'row', maxWidth: '100%' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 7,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.full,
  },
  dot: { borderRadius: radii.full },
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
});
