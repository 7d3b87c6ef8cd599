import { useEffect, useRef, useState, type RefObject } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import { useDevice } from '../../../services/device';
import { colors, radii, shadows, sizes, spacing } from '../../../theme';
import type { Action } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Text, TextSlot } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ModalOutlet } from './OverlayOutlet';

export interface MenuAction extends Action {
  subtitle?: string;
  destructive?: boolean;
  disabled?: boolean;
}

interface AnchoredMenuProps {
  anchor: RefObject<View | null>;
  actions: readonly MenuAction[];
  onChoose(act: () => void): void;
}

const MAX_WIDTH = 340;
const ENOUGH_HEIGHT = 280;

/** Under the anchor, or over it near the window's foot. */
function usePlaceBeside(anchor: AnchoredMenuProps['anchor']) {
  const screen = useWindowDimensions();
  const [place, setPlace] = useState<ViewStyle>({ opacity: 0 });
  useEffect(() => {
    anchor.current?.measureInWindow((x, y, width, height) => {
      const below = screen.height - y - height;
      const isBelow = below >= Math.min(y, ENOUGH_HEIGHT);
      setPlace({
        ...(x + MAX_WIDTH < screen.width ? { left: x } : { right: screen.width - x - width }),
        ...(isBelow ? { top: y + height } : { bottom: screen.height - y }),
        maxHeight: (isBelow ? below : y) - spacing.lg,
      });
    });
  }, [anchor, screen]);
  return place;
}

/** The up and down keys move the focus round the rows. Gives the props for the row at a place. */
function useArrowKeys() {
  const { listenForKeys } = useDevice();
  const rows = useRef<(View | null)[]>([]);
  const focused = useRef<View | null>(null);
  useEffect(() => {
    const move = (by: number) => () => {
      const usable = rows.current.filter(Boolean);
      usable.at((usable.indexOf(focused.current) + by) % usable.length)?.focus();
    };
    return listenForKeys({ ArrowDown: move(1), ArrowUp: move(-1) });
  }, [listenForKeys]);
  return (index: number) => ({
    ref: (row: View | null) => void (rows.current[index] = row),
    onFocus: () => void (focused.current = rows.current[index] ?? null),
  });
}

/** A desktop's menu, beside the control that opened it. It goes inside a `Layer`. */
export function AnchoredMenu({ anchor, actions, onChoose }: AnchoredMenuProps) {
  const place = usePlaceBeside(anchor);
  const rowAt = useArrowKeys();
  return (
    <>
      <View style={[styles.menu, place]}>
        <ScrollView contentContainerStyle={styles.rows}>
          {actions.map(({ label, icon, subtitle, destructive, disabled, onPress }, index) => (
            <Touchable
              key={label}
              {...(!disabled && rowAt(index))}
              disabled={disabled}
              style={[styles.row, disabled && styles.disabled]}
              onPress={() => onChoose(onPress)}
            >
              {icon && <Icon name={icon} size={20} tone={destructive ? 'brand' : 'secondary'} />}
              <View style={styles.words}>
                <Text variant="label" tone={destructive ? 'brand' : 'default'}>
                  {label}
                </Text>
                <TextSlot variant="small" tone="muted">
                  {subtitle}
                </TextSlot>
              </View>
            </Touchable>
          ))}
        </ScrollView>
      </View>
      <ModalOutlet />
    </>
  );
}

const styles = StyleSheet.create({
  menu: {
    ...shadows.high,
    position: 'absolute',
    minWidth: 200,
    maxWidth: MAX_WIDTH,
    marginVertical: spacing.xs,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.raised,
  },
  rows: { padding: spacing.xs },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touch,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
  },
  words: { flexShrink: 1 },
  disabled: { opacity: 0.5 },
});
