import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { Button, type Action } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text, TextSlot } from '../ui/Text';
import { useFrameStyle } from './frame';

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Shows the back arrow. */
  onBack?(): void;
  /** The title of a tab, and the default where there is no way back. */
  large?: boolean;
  /** Controls right after the title, such as a month's arrows. */
  beside?: ReactNode;
  actions?: ReactNode;
  /** More of the header, under the title's line. */
  children?: ReactNode;
}

export function Header({
  title,
  subtitle,
  onBack,
  large = !onBack,
  beside,
  actions,
  children,
}: HeaderProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const frame = useFrameStyle();
  const { top } = useSafeAreaInsets();

  return (
    <View style={[frame, !isWide && styles.bar, { paddingTop: top }]}>
      <Row gap={isWide ? 'lg' : 'xs'} style={isWide ? styles.desktopLine : styles.phoneLine}>
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            variant={isWide ? 'outlined' : 'plain'}
            onPress={onBack}
            style={!isWide && styles.back}
          />
        )}
        <View style={styles.titles}>
          <Text variant={large || isWide ? 'largeTitle' : 'heading'} heading={1} numberOfLines={2}>
            {title}
          </Text>
          <TextSlot variant="small" tone="muted" numberOfLines={2}>
            {subtitle}
          </TextSlot>
        </View>
        {beside ? <Row>{beside}</Row> : null}
        <Row gap={isWide ? 'sm' : 'xs'} style={styles.actions}>
          {actions}
        </Row>
      </Row>
      {children ? <View style={styles.more}>{children}</View> : null}
    </View>
  );
}

interface HeaderActionProps extends Required<Action> {
  /** The screen's main action, such as adding a record. */
  primary?: boolean;
  disabled?: boolean;
}

/** An icon on a phone, and a button with its label on a desktop. */
export function HeaderAction({ primary, ...action }: HeaderActionProps) {
  return useIsWide() ? (
    <Button {...action} variant={primary ? 'primary' : 'secondary'} />
  ) : (
    <IconButton
      {...action}
      variant={primary ? 'tinted' : 'plain'}
      style={primary && styles.filled}
    />
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.line },
  // A bare icon lines up with the gutter when its touch area reaches into it.
  phoneLine: { minHeight: 56, paddingVertical: spacing.xs, marginRight: -spacing.sm },
  back: { marginLeft: -spacing.md },
  filled: { marginRight: spacing.sm },
  desktopLine: { minHeight: sizes.control + 2 * spacing.lg, paddingVertical: spacing.lg },
  titles: { flexShrink: 1 },
  actions: { marginLeft: 'auto' },
  more: { gap: spacing.sm, paddingBottom: spacing.sm },
});
