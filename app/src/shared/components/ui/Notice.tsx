import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing, tones } from '../../../theme';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { TextSlot } from './Text';

const LOOKS = {
  sky: { ...tones.sky, icon: 'information-circle' },
  slate: { ...tones.slate, border: tones.slate.fill, icon: 'information-circle-outline' },
  green: {
    ...tones.green,
    fill: colors.successTint,
    border: colors.successTint,
    icon: 'checkmark-circle',
  },
  amber: { ...colors.doubt, icon: 'alert-circle' },
  orange: { ...tones.orange, ...colors.caution, icon: 'alert-circle-outline' },
  red: { ...tones.red, icon: 'warning' },
} as const;

interface NoticeProps {
  tone?: keyof typeof LOOKS;
  /** Each tone has its own; null leaves it out. */
  icon?: IconName | null;
  title?: string;
  message?: ReactNode;
  trailing?: ReactNode;
  action?: Action;
  /** A strip from edge to edge, in place of a rounded box. */
  banner?: boolean;
  children?: ReactNode;
}

export function Notice({
  tone = 'sky',
  icon = LOOKS[tone].icon,
  title,
  message,
  trailing,
  action,
  banner,
  children,
}: NoticeProps) {
  const { fill, text, border } = LOOKS[tone];
  const isAlert = tone === 'red';
  return (
    <View
      role={isAlert ? 'alert' : undefined}
      style={[
        styles.notice,
        banner ? styles.banner : styles.box,
        { backgroundColor: fill, borderColor: border },
      ]}
    >
      <Row wrap justify="end">
        <Row style={styles.words}>
          {icon && <Icon name={icon} size={18} color={isAlert ? colors.danger : text} />}
          <View style={styles.lines}>
            <TextSlot variant="smallLabel" color={text}>
              {title}
            </TextSlot>
            <TextSlot variant="small" color={text}>
              {message}
            </TextSlot>
          </View>
        </Row>
        <TextSlot variant="small" color={text}>
          {trailing}
        </TextSlot>
        {action && (
          <Button
            {...action}
            variant={isAlert ? 'link' : 'secondary'}
            size="pill"
            style={styles.action}
          />
        )}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.sm, paddingVertical: spacing.sm },
  box: { paddingHorizontal: spacing.md, borderWidth: 1, borderRadius: radii.card },
  banner: { paddingHorizontal: sizes.gutter, borderBottomWidth: 1 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 128 },
  lines: { flexShrink: 1 },
  action: { marginVertical: -spacing.xs },
});
