import { LIMITS } from '@vanclerk/core';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useIsOnline } from '../../../services/workspace';
import { IconButton, Row, Stack, Text } from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors, radii, ring, sizes, spacing, typography } from '../../../theme';

interface ComposerProps {
  ref: Ref<TextInput>;
  value: string;
  onChange(value: string): void;
  /** Absent while nothing can be sent. */
  onSend?(text: string): void;
  /** Goes above the field. */
  children?: ReactNode;
}

export function Composer({ ref, value, onChange, onSend, children }: ComposerProps) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const isWide = useIsWide();
  const [isFocused, setIsFocused] = useState(false);
  const text = value.trim();
  const isTooLong = text.length > LIMITS.chatLength;
  const canSend = Boolean(onSend && text) && !isTooLong;
  const send = () => canSend && onSend?.(text);

  return (
    <Stack style={[styles.bar, isWide && styles.roomy]}>
      {children}
      {isTooLong && (
        <Text role="alert" variant="small" tone="danger">
          {t('chat.tooLong', { max: LIMITS.chatLength })}
        </Text>
      )}
      <Row align="end">
        <TextInput
          ref={ref}
          multiline
          autoFocus={isWide}
          readOnly={!isOnline}
          aria-label={t('chat.message')}
          placeholder={t(isOnline ? 'chat.placeholder' : 'chat.offline.placeholder')}
          placeholderTextColor={colors.textMuted}
          value={value}
          onChangeText={onChange}
          enterKeyHint="send"
          submitBehavior="submit"
          onSubmitEditing={send}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, isOnline ? isFocused && styles.focused : styles.offline]}
        />
        <IconButton
          variant="primary"
          icon="arrow-up"
          label={t('chat.send')}
          disabled={!canSend}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </Stack>
  );
}

// A phone's field grows with its text by itself.
const growsWithText: object | undefined = Platform.select({ web: { fieldSizing: 'content' } });

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: sizes.gutter,
    paddingVertical: spacing.md,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  roomy: { paddingHorizontal: sizes.wideGutter, paddingVertical: spacing.lg },
  input: {
    ...typography.body,
    ...growsWithText,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control,
    maxHeight: 132,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    color: colors.text,
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radii.sheet,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: ring(colors.focus),
  offline: { backgroundColor: colors.quiet, borderColor: colors.line },
  send: { width: sizes.control, height: sizes.control },
});
