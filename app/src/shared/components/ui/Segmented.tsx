import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import type { ChoiceProps } from './choice';
import { SideScroller } from './SideScroller';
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
    <SideScroller inset={spacing.xs} style={[styles.track, { backgroundColor: track }]}>
      <View role="radiogroup" aria-label={label} style={styles.segments}>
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
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  track: { maxWidth: '100%', borderRadius: radii.full },
  segments: { flexDirection: 'row', flexGrow: 1 },
  segment: { flexGrow: 1, paddingVertical: spacing.xs, outlineOffset: -2 },
  face: {
    justifyContent: 'center',
    minHeight: sizes.pill,
    minWidth: 58,
    paddingHorizontal: 10,
    borderRadius: radii.full,
  },
  chosen: { backgroundColor: colors.card, ...shadows.medium },
});
