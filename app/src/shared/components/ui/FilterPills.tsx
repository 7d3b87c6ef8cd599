import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, sizes, spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import type { Choice, ChoiceProps } from './choice';
import { Icon, type IconName } from './Icon';
import { SideScroller } from './SideScroller';
import { Row } from './Stack';
import { Text, TextSlot } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface PillProps extends Omit<Choice<unknown>, 'value'>, Omit<TouchableProps, 'children'> {
  selected?: boolean;
  trailingIcon?: IconName;
}

export function Pill({ label, count, icon, trailingIcon, selected, ...rest }: PillProps) {
  const tone = selected ? 'inverse' : 'secondary';
  return (
    <Touchable
      {...rest}
      activeColor={selected ? colors.brandPressed : colors.quiet}
      faceStyle={[styles.pill, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text variant="smallLabel" tone={tone}>
        {label}
      </Text>
      <TextSlot variant="small" weight="medium" tone={tone}>
        {count}
      </TextSlot>
      {trailingIcon && <Icon name={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}

/**
 * Goes inside the gutters. On a phone the pills scroll out over them; on a desktop they wrap.
 * `children` are further pills on the same line.
 */
export function FilterPills<Value>({
  label,
  options,
  value,
  onChange,
  children,
}: ChoiceProps<Value> & { children?: ReactNode }) {
  const isWide = useIsWide();
  const pills = (
    <Row wrap={isWide} style={isWide && styles.wrapped}>
      <Row role="radiogroup" aria-label={label} wrap={isWide} style={isWide && styles.wrapped}>
        {options.map(option => (
          <Pill
            key={String(option.value)}
            role="radio"
            aria-checked={option.value === value}
            selected={option.value === value}
            label={option.label}
            icon={option.icon}
            count={option.count}
            onPress={() => onChange(option.value)}
          />
        ))}
      </Row>
      {children}
    </Row>
  );
  return isWide ? (
    pills
  ) : (
    <SideScroller inset={sizes.gutter} style={styles.bleed}>
      {pills}
    </SideScroller>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.pill,
    paddingHorizontal: 13,
    paddingVertical: 6,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.dialog,
  },
  selected: { backgroundColor: colors.brand, borderColor: colors.transparent },
  wrapped: { flexShrink: 1, rowGap: 0 },
  bleed: { marginHorizontal: -sizes.gutter, marginVertical: -spacing.xs },
});
