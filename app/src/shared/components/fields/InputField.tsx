import type { ReactNode, Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { colors, fontWeights, sizes, typography } from '../../../theme';
import { useField, type BaseFieldProps } from './field';
import { FIELD_INSET, FieldBox, FieldFrame } from './FieldFrame';

/** What the fields that are typed into have in common. */
export interface TypingProps {
  placeholder?: string;
  autoFocus?: boolean;
  maxLength?: number;
  /** Inside the box, at its end: a unit, or an icon button. */
  trailing?: ReactNode;
  /** Enter, or the keyboard's own key. */
  onSubmit?(): void;
}

interface InputFieldProps extends Omit<BaseFieldProps, 'ref'>, TypingProps {
  input: TextInputProps & { ref: Ref<TextInput> };
}

export function InputField({
  input,
  placeholder,
  autoFocus,
  maxLength,
  trailing,
  onSubmit,
  ...props
}: InputFieldProps) {
  const { look, frame, described, focusEvents } = useField(props);
  return (
    <FieldFrame {...frame}>
      <FieldBox label={props.label} look={look} trailing={trailing}>
        <TextInput
          {...input}
          {...described}
          {...focusEvents}
          aria-label={props.label}
          readOnly={props.disabled}
          placeholder={placeholder}
          placeholderTextColor={colors.textMuted}
          autoFocus={autoFocus}
          maxLength={maxLength}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          style={[
            styles.input,
            input.multiline ? styles.lines : styles.line,
            !input.value && styles.empty,
          ]}
        />
      </FieldBox>
    </FieldFrame>
  );
}

const LABEL_ROOM = 21;

const styles = StyleSheet.create({
  input: {
    ...typography.label,
    width: '100%',
    paddingLeft: FIELD_INSET,
    paddingRight: 4,
    paddingBottom: 7,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // It reaches up over the label, so that a tap anywhere in the box lands on it.
  line: { minHeight: sizes.control, marginTop: -LABEL_ROOM, paddingTop: LABEL_ROOM },
  lines: {
    minHeight: 72,
    maxHeight: 240,
    paddingTop: 2,
    fontWeight: fontWeights.regular,
    verticalAlign: 'top',
    // Phones grow with the text by themselves.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  empty: { fontWeight: fontWeights.regular },
});
