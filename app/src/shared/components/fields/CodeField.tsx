import { StyleSheet, TextInput, View } from 'react-native';
import { colors, radii, ring, spacing } from '../../../theme';
import { Text } from '../ui/Text';
import { useField, type FieldProps } from './field';
import { FieldFrame } from './FieldFrame';
import { useFocusTarget } from './useFocusTarget';

export interface CodeFieldProps extends FieldProps<string> {
  length?: number;
  autoFocus?: boolean;
  /** Called when the last digit is typed, pasted or filled in. */
  onComplete?(code: string): void;
  onSubmit?(): void;
}

/** The boxes are a picture. One unseen input lies over them, so that paste and autofill work. */
export function CodeField({
  ref,
  value,
  onChange,
  length = 6,
  autoFocus,
  onComplete,
  onSubmit,
  ...props
}: CodeFieldProps) {
  const { isFocused, frame, described, focusEvents } = useField(props);
  const input = useFocusTarget<TextInput>(ref);
  const code = value ?? '';

  const change = (text: string) => {
    const digits = text.replace(/\D/g, '');
    const isPastedAfterCode = digits.length === code.length + length;
    const next = isPastedAfterCode ? digits.slice(-length) : digits.slice(0, length);
    onChange(next);
    if (next.length === length && next !== code) {
      onComplete?.(next);
    }
  };

  return (
    <FieldFrame {...frame}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length }, (_, index) => {
            const isNext = isFocused && index === Math.min(code.length, length - 1);
            return (
              <View
                key={index}
                style={[styles.box, Boolean(props.error) && styles.wrong, isNext && styles.next]}
              >
                {index < code.length ? (
                  <Text variant="largeTitle" weight="semibold">
                    {code[index]}
                  </Text>
                ) : (
                  isNext && <View style={styles.caret} />
                )}
              </View>
            );
          })}
        </View>
        <TextInput
          {...described}
          {...focusEvents}
          ref={input}
          aria-label={props.label}
          value={code}
          onChangeText={change}
          onSubmitEditing={() => onSubmit?.()}
          readOnly={props.disabled}
          autoFocus={autoFocus}
          autoComplete="one-time-code"
          inputMode="numeric"
          caretHidden
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  boxes: { flexDirection: 'row', gap: spacing.sm },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 56,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radii.input,
  },
  next: ring(colors.focus),
  wrong: { borderColor: colors.danger },
  caret: { width: 2, height: 24, backgroundColor: colors.focus },
  // iOS sends no touches to a view that is wholly transparent.
  input: { opacity: 0.02, color: colors.transparent, fontSize: 17 },
});
