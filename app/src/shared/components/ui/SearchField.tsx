import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, radii, ring, sizes, spacing, typography } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  ref?: Ref<TextInput>;
  value: string;
  onChange(value: string): void;
  /** Also its name for screen readers. */
  placeholder?: string;
  autoFocus?: boolean;
  onSubmit?(): void;
  style?: StyleProp<ViewStyle>;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  onSubmit,
  style,
  ...rest
}: SearchFieldProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const isWide = useIsWide();
  const label = placeholder ?? t('common.search');
  return (
    <View style={[styles.box, isWide && styles.roomy, isFocused && styles.focused, style]}>
      <View style={styles.icon}>
        <Icon name="search-outline" tone="muted" />
      </View>
      <TextInput
        {...rest}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textMuted}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={() => onSubmit?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          iconSize={18}
          variant="muted"
          label={t('kit.clear')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radii.input,
  },
  roomy: { minWidth: 304 },
  focused: ring(colors.focus),
  icon: { position: 'absolute', left: 11, pointerEvents: 'none' },
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingLeft: 38,
    paddingRight: spacing.sm,
    paddingVertical: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
