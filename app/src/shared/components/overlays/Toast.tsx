import { Animated, StyleSheet } from 'react-native';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import { useEased } from '../../hooks/useMotion';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import type { ToastMessage } from './OverlayContext';

const ICONS = {
  success: { name: 'checkmark-circle', color: colors.hero.green },
  info: { name: 'information-circle', color: colors.hero.sky },
  error: { name: 'warning', color: colors.hero.amber },
} as const;

export function Toast({ message, tone = 'success', action, dismiss }: ToastMessage) {
  const opacity = useEased(1, 0);
  return (
    <Animated.View style={[styles.toast, { opacity }]}>
      <Row role="status" style={styles.words}>
        <Icon {...ICONS[tone]} />
        <Text tone="inverse" weight="medium">
          {message}
        </Text>
      </Row>
      {action && (
        <Touchable
          activeColor={colors.dark.control}
          onPress={() => {
            dismiss();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="label" color={colors.hero.amber}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  // Taps pass through all of it but its action.
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.text,
    borderRadius: radii.raised,
    pointerEvents: 'box-none',
    ...shadows.high,
  },
  words: {
    flexShrink: 1,
    minHeight: sizes.control + spacing.xs,
    maxWidth: 480,
    padding: spacing.md,
    pointerEvents: 'none',
  },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
});
