import { joinFilled } from '@vanclerk/core';
import type { ReactNode } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { useEased } from '../../hooks/useMotion';
import { Text, TextSlot } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { CheckMark } from './CheckMark';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { useFocusTarget } from './useFocusTarget';

interface ToggleRowProps extends FieldProps<boolean> {
  role: 'switch' | 'checkbox';
  mark: ReactNode;
}

/** The whole row is the control, and its hint is part of it. */
function ToggleRow({ ref, role, mark, value, onChange, hint, ...props }: ToggleRowProps) {
  const { frame, described, focusEvents } = useField(props);
  const row = useFocusTarget<View>(ref);
  return (
    <FieldFrame {...frame}>
      <Touchable
        {...described}
        {...focusEvents}
        ref={row}
        role={role}
        aria-label={joinFilled([props.label, hint], ', ')}
        aria-checked={Boolean(value)}
        disabled={props.disabled}
        activeColor={colors.transparent}
        onPress={() => onChange(!value)}
        style={[styles.row, props.disabled && styles.disabled]}
      >
        {mark}
        <View style={styles.words}>
          <Text variant="label">{props.label}</Text>
          <TextSlot variant="small" tone="muted">
            {hint}
          </TextSlot>
        </View>
      </Touchable>
    </FieldFrame>
  );
}

export function SwitchRow(field: FieldProps<boolean>) {
  const translateX = useEased(field.value ? 20 : 0);
  const mark = (
    <View style={[styles.track, field.value && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
    </View>
  );
  return <ToggleRow {...field} role="switch" mark={mark} />;
}

export function Checkbox(field: FieldProps<boolean>) {
  return (
    <ToggleRow {...field} role="checkbox" mark={<CheckMark checked={Boolean(field.value)} />} />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.5 },
  words: { flex: 1 },
  track: { width: 51, padding: 2, backgroundColor: colors.inputLine, borderRadius: radii.full },
  trackOn: { backgroundColor: colors.brand },
  thumb: {
    width: 27,
    height: 27,
    backgroundColor: colors.card,
    borderRadius: radii.full,
    ...shadows.medium,
  },
});
