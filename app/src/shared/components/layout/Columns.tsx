import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';

/** Sections that form a card on a desktop, and run from edge to edge on a phone. */
export function Panel({ children }: { children: ReactNode }) {
  const isWide = useIsWide();
  return (
    <View style={[styles.panel, isWide && panelLook.card]}>
      <View style={isWide && panelLook.tucked}>{children}</View>
    </View>
  );
}

interface ColumnsProps {
  left: ReactNode;
  right: ReactNode;
  /** The columns' shares of the width. */
  weights?: [number, number];
  /** Each column is one `Panel`, unless this leaves it to bring its own. */
  bare?: boolean;
}

/** Side by side on a desktop; on a phone, left above right. For a `flush` screen. */
export function Columns({ left, right, weights = [1, 1], bare }: ColumnsProps) {
  const isWide = useIsWide();
  const column = (content: ReactNode, flex: number) =>
    content ? (
      <View style={isWide && [styles.column, { flex }]}>
        {bare ? content : <Panel>{content}</Panel>}
      </View>
    ) : null;
  return (
    <View style={isWide ? styles.columns : bare && styles.column}>
      {column(left, weights[0])}
      {column(right, weights[1])}
    </View>
  );
}

export const panelLook = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.raised,
    ...shadows.low,
  },
  // Hides the top line of a band that opens the card.
  tucked: { marginTop: -1 },
});

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.card },
  columns: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.lg },
  column: { gap: spacing.lg },
});
