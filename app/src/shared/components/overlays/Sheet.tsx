import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { useEased } from '../../hooks/useMotion';
import { useFrameStyle } from '../layout/frame';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Text, TextSlot } from '../ui/Text';
import { Layer } from './Layer';
import { ModalOutlet } from './OverlayOutlet';
import { usePullDown } from './usePullDown';

export interface SheetProps {
  /** The children are mounted only while it is visible. */
  visible?: boolean;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Off, the children get the bare room, for a `List`. */
  scroll?: boolean;
  /** Keeps a fixed, full height, so that a list that is being searched doesn't jump. */
  tall?: boolean;
  /** Of the dialog on a desktop. */
  width?: number;
  onClose(): void;
  onDismiss?(): void;
  children?: ReactNode;
}

/** The tallest sheet leaves the header of the screen under it in view. */
const HEADER_ROOM = 56;

/** A bottom sheet on a phone, a dialog on a desktop. A sheet that it opens goes in its children. */
export function Sheet({ visible = true, onDismiss, ...panel }: SheetProps) {
  return (
    <Layer visible={visible} label={panel.title} onClose={panel.onClose} onDismiss={onDismiss}>
      <SheetPanel {...panel} />
    </Layer>
  );
}

function SheetPanel({
  title,
  subtitle,
  footer,
  scroll = true,
  tall,
  width = 520,
  onClose,
  children,
}: SheetProps) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const frame = useFrameStyle();
  const rise = useEased(0, isWide ? spacing.md : 160);
  const pull = usePullDown(onClose);

  return (
    <>
      <View
        style={[
          styles.room,
          isWide && styles.centred,
          { paddingTop: insets.top + (isWide ? spacing.xxl : HEADER_ROOM) },
        ]}
      >
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide ? [styles.dialog, { width }] : [styles.sheet, { paddingBottom: insets.bottom }],
            tall && (isWide ? styles.tallDialog : styles.tallSheet),
            { transform: [{ translateY: rise }, { translateY: pull.distance }] },
          ]}
        >
          <View {...(!isWide && pull.handlers)} style={frame}>
            {!isWide && <View style={styles.grip} />}
            <Row gap="md" style={styles.heading}>
              <Stack gap="none" grow>
                <Text variant="title" heading={2} selectable={isWide}>
                  {title}
                </Text>
                <TextSlot variant="small" tone="muted">
                  {subtitle}
                </TextSlot>
              </Stack>
              <IconButton
                icon="close"
                variant="quiet"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
          </View>
          {scroll ? (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[frame, styles.content, !footer && styles.lastContent]}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer}
        </Animated.View>
      </View>
      <ModalOutlet />
    </>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  centred: { alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  panel: { flexShrink: 1, backgroundColor: colors.card, ...shadows.high },
  sheet: { borderTopLeftRadius: radii.sheet, borderTopRightRadius: radii.sheet },
  dialog: { maxWidth: '100%', paddingVertical: spacing.md, borderRadius: radii.dialog },
  tallSheet: { flex: 1 },
  tallDialog: { height: 640 },
  grip: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: spacing.sm,
    backgroundColor: colors.lineStrong,
    borderRadius: radii.full,
  },
  heading: { paddingTop: spacing.md, paddingBottom: spacing.sm },
  content: { gap: spacing.md, paddingVertical: spacing.xs },
  lastContent: { paddingBottom: spacing.lg },
});
