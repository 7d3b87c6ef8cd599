import { createContext, useContext } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const look = (ink: string, fill: string, active: string, border: string = colors.transparent) => ({
  ink,
  fill,
  active,
  border,
});

const LOOKS = {
  primary: look(colors.textInverse, colors.brand, colors.brandPressed),
  secondary: look(colors.text, colors.card, colors.quiet, colors.lineStrong),
  tinted: look(colors.brand, colors.brandTint, colors.brandTintPressed, colors.brandTintBorder),
  danger: look(colors.danger, colors.card, colors.page, colors.lineStrong),
  destructive: look(colors.textInverse, colors.danger, colors.dangerPressed),
  dark: look(colors.textInverse, colors.dark.control, colors.dark.controlPressed),
  link: look(colors.brand, colors.transparent, colors.wash),
};
const DISABLED = look(colors.textMuted, colors.skeleton, colors.skeleton);
const DISABLED_LINK = look(colors.textMuted, colors.transparent, colors.transparent);

/** What a part needs to draw a button of its own. */
export interface Action {
  label: string;
  icon?: IconName;
  onPress(): void;
}

export interface ButtonProps extends Action, Omit<TouchableProps, 'onPress' | 'children'> {
  variant?: keyof typeof LOOKS;
  size?: 'regular' | 'pill';
  trailingIcon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

/** True where buttons share a line's whole width, of which the primary one takes most. */
export const ButtonsStretch = createContext(false);

export function Button({
  label,
  icon,
  trailingIcon,
  variant = 'primary',
  size = 'regular',
  busy,
  onPress,
  style,
  ...rest
}: ButtonProps) {
  const stretches = useContext(ButtonsStretch);
  const isLink = variant === 'link';
  const isPill = size === 'pill';
  const disabledLook = isLink ? DISABLED_LINK : DISABLED;
  const { ink, fill, active, border } = rest.disabled && !busy ? disabledLook : LOOKS[variant];
  const iconSize = isPill ? 16 : 20;
  const face = [
    styles.face,
    isPill && styles.pill,
    isLink && styles.link,
    { backgroundColor: fill, borderColor: border },
  ];

  return (
    <Touchable
      aria-busy={busy}
      activeColor={active}
      {...rest}
      onPress={busy ? undefined : () => onPress()}
      faceStyle={isPill && face}
      style={[
        styles.button,
        !isPill && face,
        stretches && (variant === 'primary' ? styles.major : styles.minor),
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={ink} />
      ) : (
        icon && <Icon name={icon} size={iconSize} color={ink} />
      )}
      <Text variant={isPill ? 'smallLabel' : 'label'} color={ink} align="center">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={iconSize} color={ink} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%', outlineOffset: 2 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  pill: { minHeight: sizes.pill, gap: 6, paddingHorizontal: 13, borderRadius: radii.full },
  link: { gap: spacing.xs, paddingHorizontal: spacing.sm, borderWidth: 0 },
  major: { flexGrow: 3 },
  minor: { flexGrow: 1 },
});
