import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { colors, radii, ring, sizes, spacing } from '../../../theme';
import { Icon } from './Icon';
import { TextSlot } from './Text';
import { Touchable } from './Touchable';

/** A card of its own, a slice of a grouped card, or `plain` with no card around it. */
export type RowPosition = 'only' | 'first' | 'middle' | 'last' | 'plain';

export function positionIn(index: number, count: number): RowPosition {
  if (index === 0) {
    return count === 1 ? 'only' : 'first';
  }
  return index === count - 1 ? 'last' : 'middle';
}

export interface ListRowProps extends AccessibilityProps {
  title: ReactNode;
  subtitle?: ReactNode;
  leading?: ReactNode;
  /** Words are drawn as an amount. */
  trailing?: ReactNode;
  /** Ends the title's line, which leaves the subtitle the row's whole width. */
  titleTrailing?: ReactNode;
  /** A control of its own at the row's end, outside the area that `onPress` answers. */
  action?: ReactNode;
  chevron?: boolean;
  position?: RowPosition;
  selected?: boolean;
  disabled?: boolean;
  onPress?(): void;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  leading,
  trailing,
  titleTrailing,
  action,
  onPress,
  chevron = Boolean(onPress) && !action,
  position = 'only',
  selected,
  disabled,
  children,
  ...rest
}: ListRowProps) {
  const isPlain = position === 'plain';
  const body = [styles.body, corners[position], isPlain && styles.plainBody];
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        <View style={styles.titleLine}>
          <TextSlot variant="label" numberOfLines={2}>
            {title}
          </TextSlot>
          {titleTrailing ? (
            <View style={styles.trailing}>
              <TextSlot variant="amount">{titleTrailing}</TextSlot>
            </View>
          ) : null}
        </View>
        <TextSlot variant="small" tone="muted" numberOfLines={2}>
          {subtitle}
        </TextSlot>
        {children ? <View style={styles.more}>{children}</View> : null}
      </View>
      {trailing ? (
        <View style={styles.trailing}>
          <TextSlot variant="amount">{trailing}</TextSlot>
        </View>
      ) : null}
      {chevron && (
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={18} color={colors.inputLine} />
        </View>
      )}
    </>
  );

  return (
    <View
      style={[
        styles.row,
        !isPlain && styles.card,
        edges[position],
        corners[position],
        selected && styles.selected,
      ]}
    >
      {onPress ? (
        <Touchable
          {...rest}
          disabled={disabled}
          onPress={() => onPress()}
          style={[body, disabled && styles.disabled]}
        >
          {content}
        </Touchable>
      ) : (
        <View {...rest} style={body}>
          {content}
        </View>
      )}
      {action ? <View style={[styles.action, isPlain && styles.plainAction]}>{action}</View> : null}
      {(position === 'first' || position === 'middle') && <View style={styles.separator} />}
    </View>
  );
}

const corners = StyleSheet.create({
  only: { borderRadius: radii.card },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  middle: {},
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  plain: { borderRadius: radii.input },
});

const edges = StyleSheet.create({
  only: {},
  first: { borderBottomWidth: 0 },
  middle: { borderTopWidth: 0, borderBottomWidth: 0 },
  last: { borderTopWidth: 0 },
  plain: {},
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  card: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.line },
  selected: ring(colors.brand),
  disabled: { opacity: 0.5 },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  // Its words line up with their neighbours, while the pressed fill reaches a little past them.
  plainBody: {
    minHeight: sizes.touch,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  titleLine: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  more: { marginTop: spacing.xs, gap: spacing.xs },
  trailing: { alignItems: 'flex-end', gap: 2, maxWidth: '50%' },
  chevron: { marginHorizontal: -spacing.xs },
  action: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingRight: spacing.md },
  plainAction: { paddingLeft: spacing.md, paddingRight: 0 },
  separator: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    bottom: 0,
    height: 1,
    backgroundColor: colors.lineSoft,
  },
});
