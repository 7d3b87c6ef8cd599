import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { ButtonsStretch } from '../ui/Button';
import { FrameContext, useFrameStyle } from './frame';

interface ButtonRowProps {
  /** One button a line. Without it they stack only when they don't fit. */
  stacked?: boolean;
  /** Whether the buttons share the whole width, or keep their own at the line's end. */
  stretch?: boolean;
  children: ReactNode;
}

export function ButtonRow({ stacked, stretch = true, children }: ButtonRowProps) {
  return (
    <ButtonsStretch value={stretch && !stacked}>
      <View style={[styles.buttons, !stacked && styles.line]}>{children}</View>
    </ButtonsStretch>
  );
}

/** The buttons at the foot of a screen or a sheet, the main one last. `above` goes over them. */
export function Footer({ above, stretch, ...buttons }: ButtonRowProps & { above?: ReactNode }) {
  const isWide = useIsWide();
  const frame = useContext(FrameContext);
  const frameStyle = useFrameStyle();
  const isInSheet = frame === 'sheet';
  const isBar = !isInSheet && !(isWide && frame === 'narrow');
  return (
    <View style={isBar && styles.bar}>
      <View style={[frameStyle, styles.content]}>
        {above}
        <ButtonRow {...buttons} stretch={stretch ?? (!isWide || isInSheet)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  bar: { backgroundColor: colors.card, borderTopWidth: 1, borderColor: colors.line },
  content: { gap: spacing.sm, paddingVertical: spacing.md },
});
