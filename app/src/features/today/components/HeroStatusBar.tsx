import { useIsFocused } from '@react-navigation/native';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../../theme';

/** The hero's colour behind the status bar. Under a banner there is no inset, and nothing to do. */
export function HeroStatusBar() {
  const { top } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View style={[styles.ground, { height: top }]}>
      {isFocused && top > 0 && <StatusBar barStyle="light-content" />}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.hero.ground },
});
