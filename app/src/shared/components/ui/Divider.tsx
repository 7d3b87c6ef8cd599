import { StyleSheet, View } from 'react-native';
import { colors } from '../../../theme';

export function Divider({ vertical }: { vertical?: boolean }) {
  return <View style={[styles.line, vertical ? styles.vertical : styles.horizontal]} />;
}

const styles = StyleSheet.create({
  line: { alignSelf: 'stretch', backgroundColor: colors.line },
  horizontal: { height: 1 },
  vertical: { width: 1 },
});
