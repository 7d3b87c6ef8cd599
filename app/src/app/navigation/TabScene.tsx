import { useNavigationState } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** A phone detaches the tabs behind the chosen one. A browser would go on laying them out. */
export function TabScene({ name, children }: { name: string; children: ReactNode }) {
  const isChosen = useNavigationState(({ routes, index }) => routes[index]?.name === name);
  return <View style={[styles.scene, !isChosen && styles.behind]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  behind: Platform.select<object>({ web: { contentVisibility: 'hidden' }, default: {} }),
});
