import type { ReactNode, Ref } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radii, sizes } from '../../../theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
  /** Draws a control that is smaller than a thumb, inside a touch area of full size. */
  faceStyle?: StyleProp<ViewStyle>;
  /** The fill while hovered or pressed. */
  activeColor?: string;
  children?: ReactNode;
}

/** Only a browser reports `hovered`. */
interface Interaction {
  pressed: boolean;
  hovered?: boolean;
}

/** The base of everything that can be pressed. A button, unless `role` says otherwise. */
export function Touchable({
  style,
  faceStyle,
  activeColor = colors.wash,
  children,
  ...rest
}: TouchableProps) {
  const feedback = ({ pressed, hovered }: Interaction) =>
    !rest.disabled && [
      (pressed || hovered) && { backgroundColor: activeColor },
      pressed && styles.pressed,
    ];

  return faceStyle ? (
    <Pressable role="button" {...rest} style={[styles.focusRing, styles.touchArea, style]}>
      {state => <View style={[faceStyle, feedback(state)]}>{children}</View>}
    </Pressable>
  ) : (
    <Pressable role="button" {...rest} style={state => [styles.focusRing, style, feedback(state)]}>
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The browser draws the ring, and only when focus came by keyboard.
  focusRing: { outlineColor: colors.focus },
  touchArea: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  pressed: { opacity: 0.8 },
});
