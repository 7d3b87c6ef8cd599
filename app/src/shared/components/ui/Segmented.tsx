import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import type { ChoiceProps } from './choice';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LIGHT = { track: colors.bubble, ink: colors.textSecondary, active: colors.wash };
const DARK = { track: colors.dark.track, ink: colors.textInverse, active: colors.dark.control };

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
  dark,
}: ChoiceProps<Value> & { dark?: boolean }) {
  const { track, ink, active } = dark ? DARK : LIGHT;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: track }]}>
      {options.map(option => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isChosen}
            activeColor={isChosen ? colors.card : active}
            onPress={() => onChange(option.value)}
            style={styles.segment}
            faceStyle={[styles.face, isChosen && styles.chosen]}
          >
            <Text variant="smallLabel" align="center" color={isChosen ? colors.text : ink}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
  },
  segment: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  face: {
    justifyContent: 'center',
    minHeight: sizes.pill,
    paddingHorizontal: 14,
    borderRadius: radii.full,
  },
  chosen: { backgroundColor: colors.card, ...shadows.medium },
});
