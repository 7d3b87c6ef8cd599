import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { Icon } from '../ui/Icon';

/** Only the picture of a checkbox or, round, of a radio button. The row around it is the control. */
export function CheckMark({ checked, round }: { checked: boolean; round?: boolean }) {
  return (
    <View style={[styles.mark, round && styles.round, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={16} tone="inverse" />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.card,
    borderWidth: 1.5,
    borderColor: colors.inputLine,
    borderRadius: 6,
  },
  round: { borderRadius: radii.full },
  checked: { backgroundColor: colors.brand, borderColor: colors.brand },
});
