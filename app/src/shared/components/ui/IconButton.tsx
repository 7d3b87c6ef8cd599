import { StyleSheet } from 'react-native';
import { colors, radii, sizes } from '../../../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const LOOKS = {
  plain: { ink: colors.text, fill: colors.transparent, active: colors.wash },
  muted: { ink: colors.textMuted, fill: colors.transparent, active: colors.wash },
  quiet: { ink: colors.text, fill: colors.quiet, active: colors.skeleton },
  tinted: { ink: colors.brand, fill: colors.brandTint, active: colors.brandTintPressed },
  primary: { ink: colors.textInverse, fill: colors.brand, active: colors.brandPressed },
  outlined: { ink: colors.text, fill: colors.card, active: colors.quiet },
  dark: { ink: colors.textInverse, fill: colors.dark.control, active: colors.dark.controlPressed },
  lit: { ink: colors.text, fill: colors.dark.torch, active: colors.dark.torch },
};

interface IconButtonProps extends Omit<TouchableProps, 'onPress' | 'children'> {
  icon: IconName;
  /** Read aloud in place of the icon. */
  label: string;
  variant?: keyof typeof LOOKS;
  iconSize?: number;
  onPress(): void;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  iconSize = 22,
  onPress,
  style,
  ...rest
}: IconButtonProps) {
  const { ink, fill, active } = LOOKS[variant];
  return (
    <Touchable
      aria-label={label}
      activeColor={active}
      {...rest}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: fill },
        variant === 'outlined' && styles.outlined,
        rest.disabled && styles.disabled,
        style,
      ]}
    >
      <Icon name={icon} size={iconSize} color={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
  outlined: {
    width: sizes.control,
    height: sizes.control,
    borderWidth: 1,
    borderColor: colors.lineStrong,
    borderRadius: radii.button,
  },
  disabled: { opacity: 0.4 },
});
