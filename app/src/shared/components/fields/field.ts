import { useId, useState, type ReactNode, type Ref } from 'react';

export interface FieldHandle {
  focus(): void;
}

/** What every field takes, whatever its value. */
export interface BaseFieldProps {
  ref?: Ref<FieldHandle>;
  label: string;
  error?: string;
  hint?: string;
  /** The amber look of a value that needs checking. */
  doubt?: boolean;
  disabled?: boolean;
  /** Goes beside the error or hint, such as a button that puts the value right. */
  aside?: ReactNode;
  onFocus?(): void;
  onBlur?(): void;
}

export interface FieldProps<Value, Changed = Value> extends BaseFieldProps {
  value: Value | null | undefined;
  onChange(value: Changed): void;
}

export type FieldLook = 'rest' | 'focus' | 'doubt' | 'error' | 'disabled';

function lookOf({ disabled, error, doubt }: BaseFieldProps, isFocused: boolean): FieldLook {
  if (error) {
    return 'error';
  }
  if (disabled) {
    return 'disabled';
  }
  if (isFocused) {
    return 'focus';
  }
  return doubt ? 'doubt' : 'rest';
}

/** A field's look, and the props that tie its control to the message under it. */
export function useField(props: BaseFieldProps) {
  const { error, hint, aside, onFocus, onBlur } = props;
  const [isFocused, setIsFocused] = useState(false);
  const messageId = useId();
  const message = error || hint;
  return {
    isFocused,
    look: lookOf(props, isFocused),
    frame: { messageId, error, hint, aside },
    // Browsers read the first two, phones the hint.
    described: {
      'aria-invalid': Boolean(error),
      'aria-describedby': message ? messageId : undefined,
      accessibilityHint: message,
    },
    focusEvents: {
      onFocus() {
        setIsFocused(true);
        onFocus?.();
      },
      onBlur() {
        setIsFocused(false);
        onBlur?.();
      },
    },
  };
}
