import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, ring, spacing } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { BaseFieldProps, FieldLook } from './field';

/** From a box's border to its words. */
export const FIELD_INSET = 11;

interface FieldFrameProps extends Pick<BaseFieldProps, 'error' | 'hint' | 'aside'> {
  messageId: string;
  children: ReactNode;
}

/** A field's control, with its error or hint underneath. */
export function FieldFrame({ messageId, error, hint, aside, children }: FieldFrameProps) {
  return (
    <View style={styles.frame}>
      {children}
      {error || hint || aside ? (
        <Row>
          {error ? (
            <Text
              key="error"
              id={messageId}
              role="alert"
              variant="small"
              weight="medium"
              tone="danger"
              grow
            >
              {error}
            </Text>
          ) : (
            <Text id={messageId} variant="small" tone="muted" grow>
              {hint}
            </Text>
          )}
          {aside}
        </Row>
      ) : null}
    </View>
  );
}

const LABEL_TONES = {
  rest: 'muted',
  disabled: 'muted',
  focus: 'info',
  doubt: 'warning',
  error: 'danger',
} as const;

interface FieldBoxProps {
  label: string;
  look: FieldLook;
  trailing?: ReactNode;
  children: ReactNode;
}

/** The outlined box with the label inside. The control in or around it carries the name. */
export function FieldBox({ label, look, trailing, children }: FieldBoxProps) {
  const isFlagged = look === 'error' || look === 'doubt';
  return (
    <View style={[styles.box, looks[look]]}>
      <View style={styles.words}>
        <Text aria-hidden variant="caption" tone={LABEL_TONES[look]} style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
      {isFlagged || trailing ? (
        <View style={styles.trailing}>
          {isFlagged && (
            <Icon
              name="alert-circle"
              color={look === 'error' ? colors.danger : colors.doubt.line}
            />
          )}
          {trailing}
        </View>
      ) : null}
    </View>
  );
}

const looks = StyleSheet.create({
  rest: {},
  focus: ring(colors.focus),
  doubt: ring(colors.doubt.line),
  error: ring(colors.danger),
  disabled: { backgroundColor: colors.quiet, borderColor: colors.lineStrong },
});

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  box: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputLine,
    borderRadius: radii.input,
  },
  words: { flex: 1 },
  label: { paddingTop: 7, paddingLeft: FIELD_INSET },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingRight: 10 },
});
