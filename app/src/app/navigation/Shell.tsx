import { Suspense, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AttentionBanner, OfflineBanner, useRefusedCount } from '../../features/attention';
import { KeptJobFiles } from '../../features/jobs';
import { useIsOnline } from '../../services/workspace';
import { useIsWide } from '../../shared/hooks/useIsWide';
import { colors } from '../../theme';
import { CoveredEdge } from './CoveredEdge';
import { TopBar } from './TopBar';

/** What stays above every screen: the banners, and on a desktop the top bar. */
export function Shell({ current, children }: { current: string | undefined; children: ReactNode }) {
  const isWide = useIsWide();
  const isOnline = useIsOnline();
  const { top } = useSafeAreaInsets();
  const needsAttention = useRefusedCount() > 0 && current !== 'NeedsAttention';
  const hasBars = isWide || !isOnline || needsAttention;

  return (
    <View style={styles.fill}>
      <View style={[isOnline ? styles.bars : styles.offline, hasBars && { paddingTop: top }]}>
        {!isOnline && <OfflineBanner />}
        <Suspense>{isWide && <TopBar current={current} />}</Suspense>
        {needsAttention && <AttentionBanner />}
      </View>
      <Suspense>
        <KeptJobFiles />
      </Suspense>
      <View role="main" style={styles.fill}>
        <CoveredEdge edge={hasBars ? 'top' : undefined}>{children}</CoveredEdge>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  bars: { backgroundColor: colors.card },
  offline: { backgroundColor: colors.offline.ground },
});
