import { useLayoutEffect, useState } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';
import { useFormat } from '../../hooks/useFormat';
import type { FieldProps } from './field';
import { InputField, type TypingProps } from './InputField';
import { useFocusTarget } from './useFocusTarget';

/** Emits null when empty, and NaN for text that is no number, which a schema then refuses. */
export interface NumberFieldProps extends FieldProps<number, number | null>, TypingProps {
  /** Brings up a keypad that has a minus sign. */
  signed?: boolean;
}

interface Notation {
  atRest(value: number): string;
  forEditing(value: number): string;
  parse(text: string): number | null;
}

const UNSIGNED_KEYPAD: TextInputProps = { inputMode: 'decimal' };
const SIGNED_KEYPAD = Platform.select<TextInputProps>({
  ios: { keyboardType: 'numbers-and-punctuation' },
  android: { keyboardType: 'numeric' },
});

function NumberField({
  ref,
  value = null,
  onChange,
  onFocus,
  onBlur,
  signed,
  atRest,
  forEditing,
  parse,
  ...field
}: NumberFieldProps & Notation) {
  const input = useFocusTarget<TextInput & { select?(): void }>(ref);
  const [isEditing, setIsEditing] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  const [lastValue, setLastValue] = useState(value);
  const read = (text: string) => (text.trim() === '' ? null : (parse(text) ?? NaN));

  // Text that is no number, or that would be shown rounded, stays as typed beside its error.
  const canRewrite = (number: number | null) =>
    number === null || (Number.isFinite(number) && parse(forEditing(number)) === number);

  // A value that was set from outside replaces what was typed.
  if (!Object.is(value, lastValue)) {
    setLastValue(value);
    if (typed !== null && (!isEditing || (read(typed) || 0) !== (value || 0))) {
      setTyped(null);
    }
  }

  // A browser drops the selection when the text changes to its plain form.
  useLayoutEffect(() => {
    if (isEditing) {
      input.current?.select?.();
    }
  }, [isEditing, input]);

  const write = isEditing ? forEditing : atRest;
  return (
    <InputField
      {...field}
      onFocus={() => {
        setIsEditing(!field.disabled);
        onFocus?.();
      }}
      onBlur={() => {
        setIsEditing(false);
        setTyped(text => (text !== null && !canRewrite(read(text)) ? text : null));
        onBlur?.();
      }}
      input={{
        ...(signed ? SIGNED_KEYPAD : UNSIGNED_KEYPAD),
        ref: input,
        autoComplete: 'off',
        autoCorrect: false,
        // In a browser this selects on a timer, which would swallow the first keys typed.
        selectTextOnFocus: Platform.OS !== 'web',
        value: typed ?? (value === null || Number.isNaN(value) ? '' : write(value)),
        onChangeText(text) {
          setTyped(text);
          onChange(read(text));
        },
      }}
    />
  );
}

/** Money in minor units, of the business's currency unless another is given. */
export function AmountField({ currency, ...field }: NumberFieldProps & { currency?: string }) {
  const format = useFormat();
  return (
    <NumberField
      {...field}
      atRest={minor => format.money(minor, currency)}
      forEditing={minor => format.plainAmount(minor, currency)}
      parse={text => format.parseAmount(text, currency)}
    />
  );
}

export function QuantityField(field: NumberFieldProps) {
  const { quantity, parseQuantity } = useFormat();
  return <NumberField {...field} atRest={quantity} forEditing={quantity} parse={parseQuantity} />;
}

/** Its value is a rate: 0.2 shows, and is typed, as 20%. */
export function PercentField(field: NumberFieldProps) {
  const { percent, plainPercent, parsePercent } = useFormat();
  return <NumberField {...field} atRest={percent} forEditing={plainPercent} parse={parsePercent} />;
}
