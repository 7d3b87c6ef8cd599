import { LIMITS } from '@vanclerk/core';
import { useState, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, View } from 'react-native';
import { Icon, Row, Text, type IconName } from '../../../shared/components';
import { colors, fontWeights, sizes, spacing, typography } from '../../../theme';

interface DescriptionInputProps {
  ref: Ref<TextInput>;
  icon: IconName;
  value: string;
  onChange(value: string): void;
  error?: string;
  hint?: string;
  autoFocus: boolean;
}

/** A line's title, which is typed into where it stands. */
export function DescriptionInput({ icon, onChange, error, hint, ...input }: DescriptionInputProps) {
  const { t } = useTranslation();
  const [isFocused, setIsFocused] = useState(false);
  const message = error ?? hint;
  return (
    <Row align="start">
      <View style={styles.icon}>
        <Icon name={icon} size={18} tone={isFocused ? 'info' : 'muted'} />
      </View>
      <View style={styles.words}>
        <TextInput
          {...input}
          multiline
          aria-label={t('lines.fields.description')}
          aria-invalid={Boolean(error)}
          placeholder={t('lines.fields.describe')}
          placeholderTextColor={colors.textMuted}
          maxLength={LIMITS.descriptionLength}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, !input.value && styles.empty]}
        />
        <View
          style={[styles.rule, isFocused && styles.focused, Boolean(error) && styles.refused]}
        />
        {message ? (
          <Text
            role={error ? 'alert' : undefined}
            variant="small"
            tone={error ? 'danger' : 'muted'}
            style={styles.message}
          >
            {message}
          </Text>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  icon: { height: sizes.touch, justifyContent: 'center' },
  words: { flex: 1, paddingBottom: 6 },
  input: {
    ...typography.label,
    minHeight: sizes.touch,
    paddingHorizontal: 0,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
    // Phones grow with the text by themselves.
    ...Platform.select<object>({ web: { fieldSizing: 'content' } }),
  },
  empty: { fontWeight: fontWeights.regular },
  rule: { height: 2, marginTop: -10, pointerEvents: 'none' },
  focused: { backgroundColor: colors.focus },
  refused: { backgroundColor: colors.danger },
  message: { paddingBottom: 2 },
});
