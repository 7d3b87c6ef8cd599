import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing, type Space } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { ClearOfToasts } from '../overlays/ClearOfToasts';
import { Stack } from '../ui/Stack';
import { panelLook } from './Columns';
import { FrameContext, useFrameStyle, type ScreenWidth } from './frame';
import { KeyboardSafe } from './KeyboardSafe';

export interface ScreenProps {
  /** Stays in place, and keeps clear of the status bar by itself, as `Header` does. */
  header?: ReactNode;
  /** Stays in view, above the keyboard. */
  footer?: ReactNode;
  /** Off, the children get the bare room: for a `List`, a `Table` or a layout of their own. */
  scroll?: boolean;
  /** On a desktop the ground is always the page, and a narrow white screen is a card on it. */
  ground?: 'page' | 'white';
  width?: ScreenWidth;
  /** No gutters or gaps, for sections that run from edge to edge. */
  flush?: boolean;
  gap?: Space;
  scrollRef?: Ref<ScrollView>;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  ground = 'page',
  width = 'wide',
  flush,
  gap = flush ? 'none' : 'md',
  scrollRef,
  children,
}: ScreenProps) {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  const isWhite = ground === 'white';
  const isNarrow = isWide && width === 'narrow';
  const isCard = isNarrow && isWhite;
  const footerFollowsContent = isNarrow && Boolean(footer);

  return (
    <FrameContext value={width}>
      <View
        style={[
          styles.screen,
          isWhite && !isWide && styles.white,
          { paddingLeft: insets.left, paddingRight: insets.right },
          !header && { paddingTop: insets.top },
        ]}
      >
        <KeyboardSafe>
          {header}
          {scroll ? (
            <ScrollView
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              style={footerFollowsContent && styles.hug}
              contentContainerStyle={styles.body}
            >
              <ScrollingBody isCard={isCard} flush={flush} gap={gap}>
                {children}
              </ScrollingBody>
            </ScrollView>
          ) : (
            <View style={styles.room}>{children}</View>
          )}
          <View
            style={[Boolean(footer) && !isNarrow && styles.white, { paddingBottom: insets.bottom }]}
          >
            {footer ? <ClearOfToasts>{footer}</ClearOfToasts> : null}
          </View>
        </KeyboardSafe>
      </View>
    </FrameContext>
  );
}

type ScrollingBodyProps = Pick<ScreenProps, 'flush' | 'gap' | 'children'> & { isCard: boolean };

/** The same views at every width, so that turning a tablet loses nothing that was typed. */
function ScrollingBody({ isCard, flush, gap, children }: ScrollingBodyProps) {
  const isWide = useIsWide();
  const frame = useFrameStyle();
  const gutters = isCard ? styles.cardGutters : !isWide && styles.gutters;
  return (
    <View style={[styles.body, isWide && [frame, styles.desktop]]}>
      <View style={isCard ? panelLook.card : styles.body}>
        <Stack gap={gap} style={[styles.body, isCard && panelLook.tucked, !flush && gutters]}>
          {children}
        </Stack>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  white: { backgroundColor: colors.card },
  room: { flex: 1 },
  hug: { flexGrow: 0 },
  body: { flexGrow: 1 },
  gutters: { paddingHorizontal: sizes.gutter, paddingTop: spacing.md, paddingBottom: spacing.lg },
  cardGutters: { padding: spacing.xl },
  desktop: { paddingBottom: spacing.md },
});
