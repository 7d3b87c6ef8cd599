import { StyleSheet } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../../shared/components';
import { colors, radii, sizes, spacing } from '../../theme';

interface TopBarItemProps {
  label: string;
  isActive: boolean;
  count?: number;
  opensMenu?: boolean;
  onPress(): void;
}

const PADDING = spacing.md + 2;
const LETTER_WIDTH = 8.8;

/** The room that an item takes, reckoned generously so that it is known before it is drawn. */
export const roomForItem = (label: string, fontScale: number) =>
  label.length * LETTER_WIDTH * fontScale + 2 * PADDING + spacing.xs;

export function TopBarItem({ label, isActive, count = 0, opensMenu, onPress }: TopBarItemProps) {
  const tone = isActive ? 'inverse' : 'secondary';
  return (
    <Touchable
      role={opensMenu ? 'button' : 'link'}
      aria-current={isActive && 'page'}
      activeColor={isActive ? colors.brandPressed : undefined}
      style={[styles.item, isActive && styles.active]}
      onPress={onPress}
    >
      <Text variant="label" tone={tone}>
        {label}
      </Text>
      {count > 0 && <CountBadge count={count} variant={isActive ? 'white' : 'tinted'} size={20} />}
      {opensMenu && <Icon name="chevron-down" size={16} tone={tone} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touch,
    paddingHorizontal: PADDING,
    borderRadius: radii.button,
  },
  active: { backgroundColor: colors.brand },
});
