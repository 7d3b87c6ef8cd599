import { useMemo, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../../theme';
import { Icon } from '../ui/Icon';
import { Text, TextSlot } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useFrameStyle } from './frame';
import { drawnOnce, VIRTUALISED, type ListProps } from './List';

export interface Column<Item> {
  title: string;
  /** Words, or elements that are laid out in a row. */
  render(item: Item): ReactNode;
  /** A fixed width. Without one the column takes `flex` shares of what is left. */
  width?: number;
  flex?: number;
  align?: 'left' | 'right';
  strong?: boolean;
}

interface TableProps<Item> extends Pick<
  ListProps<Item>,
  'items' | 'keyOf' | 'header' | 'footer' | 'empty' | 'onEndReached'
> {
  columns: readonly Column<Item>[];
  /** The card's first line, for a search field and filters. */
  toolbar?: ReactNode;
  onPressRow?(item: Item): void;
}

/** The titles are the list's first row, so that they can stick while the header scrolls away. */
const TITLES = Symbol('titles');
const STICKY_ROWS = [1];
const ROWS_UNDER_HEADER = 7;
const CHEVRON_SIZE = 16;

/** A `List` for desktops, with columns. */
export function Table<Item>({
  items,
  keyOf,
  columns,
  header,
  toolbar,
  footer,
  empty,
  onPressRow,
  onEndReached,
}: TableProps<Item>) {
  const frame = useFrameStyle();
  const rows = useMemo<(Item | typeof TITLES)[]>(() => [TITLES, ...items], [items]);

  const cells = (draw: (column: Column<Item>) => ReactNode) =>
    columns.map((column, index) => {
      const { width, flex = 1, align } = column;
      return (
        <View
          key={index}
          style={[styles.cell, width ? { width } : { flex }, align === 'right' && styles.right]}
        >
          {draw(column)}
        </View>
      );
    });

  const titles = (
    <View style={[styles.slice, styles.row, styles.titles, !toolbar && styles.top]}>
      {cells(({ title, align }) => (
        <Text variant="overline" tone="muted" align={align}>
          {title}
        </Text>
      ))}
      {onPressRow && <View style={styles.chevron} />}
    </View>
  );

  const rowOf = (item: Item, isLast: boolean) => {
    const style = [styles.slice, styles.row, isLast && styles.bottom];
    const content = cells(({ render, strong }) => (
      <TextSlot
        variant={strong ? 'label' : 'body'}
        tone={strong ? 'default' : 'secondary'}
        numberOfLines={1}
      >
        {render(item)}
      </TextSlot>
    ));
    return onPressRow ? (
      <Touchable activeColor={colors.quiet} onPress={() => onPressRow(item)} style={style}>
        {content}
        <View style={styles.chevron}>
          <Icon name="chevron-forward" size={CHEVRON_SIZE} color={colors.inputLine} />
        </View>
      </Touchable>
    ) : (
      <View style={style}>{content}</View>
    );
  };

  return (
    <FlatList
      {...VIRTUALISED}
      initialNumToRender={header ? ROWS_UNDER_HEADER : VIRTUALISED.initialNumToRender}
      windowSize={2}
      data={rows}
      keyExtractor={row => (row === TITLES ? 'titles' : keyOf(row))}
      renderItem={drawnOnce((item: Item | typeof TITLES, index) =>
        item === TITLES ? titles : rowOf(item, index === items.length),
      )}
      stickyHeaderIndices={STICKY_ROWS}
      onEndReached={onEndReached}
      ListHeaderComponent={
        <View>
          {header ? <View style={styles.header}>{header}</View> : null}
          {toolbar ? (
            <View style={[styles.slice, styles.top, styles.toolbar]}>{toolbar}</View>
          ) : null}
        </View>
      }
      ListFooterComponent={
        <>
          {items.length === 0 && (
            <View style={[styles.slice, styles.bottom, styles.empty]}>{empty}</View>
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </>
      }
      contentContainerStyle={[frame, styles.content]}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.xxl },
  header: { gap: spacing.lg, paddingBottom: spacing.lg },
  footer: { paddingTop: spacing.lg },
  slice: {
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.card,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  bottom: {
    borderBottomWidth: 1,
    borderBottomColor: colors.line,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: 56,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.lineSoft,
    outlineOffset: -2,
  },
  titles: { minHeight: 37, backgroundColor: colors.band, borderTopWidth: 1 },
  cell: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  right: { justifyContent: 'flex-end' },
  chevron: { width: CHEVRON_SIZE, marginLeft: -spacing.xs },
  empty: { paddingVertical: spacing.xxl },
});
