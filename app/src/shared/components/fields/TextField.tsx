import type { TextInput, TextInputProps } from 'react-native';
import type { FieldProps } from './field';
import { InputField, type TypingProps } from './InputField';
import { useFocusTarget } from './useFocusTarget';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, autoComplete: 'off' } as const;

const KINDS = {
  text: { autoComplete: 'off' },
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'name' },
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  address: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'street-address' },
  /** An SKU, a tax number, an order reference. */
  code: { ...VERBATIM, autoCapitalize: 'characters' },
  secret: { ...VERBATIM, secureTextEntry: true },
  multiline: { multiline: true, autoComplete: 'off' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps<string>, TypingProps {
  kind?: keyof typeof KINDS;
}

export function TextField({ ref, kind = 'text', value, onChange, ...field }: TextFieldProps) {
  const input = useFocusTarget<TextInput>(ref);
  return (
    <InputField
      {...field}
      input={{ ...KINDS[kind], ref: input, value: value ?? '', onChangeText: onChange }}
    />
  );
}
