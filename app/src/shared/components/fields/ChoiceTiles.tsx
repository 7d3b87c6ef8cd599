import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import type { Choice } from '../ui/choice';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { FieldRow } from './FieldRow';
import { useFocusTarget } from './useFocusTarget';

export interface ChoiceTilesProps<Value> extends FieldProps<Value> {
  options: readonly Choice<Value>[];
}

const HALF_LINE = 156;
const THIRD_OF_LINE = 92;

/** A few choices side by side. Its label is for screen readers only. */
export function ChoiceTiles<Value>({
  ref,
  options,
  value,
  onChange,
  ...props
}: ChoiceTilesProps<Value>) {
  const { frame, described, focusEvents } = useField(props);
  const firstTile = useFocusTarget<View>(ref);
  return (
    <FieldFrame {...frame}>
      <View role="radiogroup" aria-label={props.label} {...described}>
        <FieldRow minWidth={options.length === 4 ? HALF_LINE : THIRD_OF_LINE}>
          {options.map((option, index) => {
            const isChosen = option.value === value;
            const tone = isChosen ? 'inverse' : 'secondary';
            return (
              <Touchable
                key={String(option.value)}
                {...focusEvents}
                ref={index === 0 ? firstTile : undefined}
                role="radio"
                aria-checked={isChosen}
                disabled={props.disabled}
                activeColor={isChosen ? colors.brandPressed : colors.quiet}
                onPress={() => onChange(option.value)}
                style={[styles.tile, isChosen && styles.chosen, props.disabled && styles.disabled]}
              >
                {option.icon && <Icon name={option.icon} size={22} tone={tone} />}
                <Text variant="smallLabel" tone={tone} align="center">
                  {option.label}
                </Text>
              </Touchable>
            );
          })}
        </FieldRow>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.control,
    padding: spacing.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radii.button,
    outlineOffset: 2,
  },
  chosen: { backgroundColor: colors.brand, borderColor: colors.transparent },
  disabled: { opacity: 0.5 },
});
