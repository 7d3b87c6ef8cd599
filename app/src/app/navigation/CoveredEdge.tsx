import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Tells the screens inside that a bar already keeps that edge of the display clear. */
export function CoveredEdge({ edge, children }: { edge?: 'top' | 'bottom'; children: ReactNode }) {
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (edge ? { ...insets, [edge]: 0 } : insets), [insets, edge]);
  return <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>;
}
