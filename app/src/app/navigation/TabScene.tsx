import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A phone detaches the tabs behind the chosen one. A browser would go on laying them out. */
export function TabScene({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: { display: Platform.OS === 'web' ? 'none' : 'flex' },
});
