import { memo, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet, View, type FlatListProps, type ListRenderItem } from 'react-native';
import { shallow } from 'zustand/vanilla/shallow';
import { spacing } from '../../../theme';
import { useIsWide } from '../../hooks/useIsWide';
import { positionIn, type RowPosition } from '../ui/ListRow';
import { useFrameStyle } from './frame';

/** Keeps a few screenfuls of rows mounted, however long the list is. */
export const VIRTUALISED = {
  initialNumToRender: 12,
  maxToRenderPerBatch: 8,
  windowSize: 3,
  keyboardShouldPersistTaps: 'handled',
} as const;

const Drawn = memo(
  ({ children }: { inputs: unknown[]; children(): ReactNode }) => children(),
  (before, now) => shallow(before.inputs, now.inputs),
);

/** A `renderItem` whose rows rest while the list scrolls. A browser's list would draw them all again. */
export const drawnOnce =
  <Item,>(draw: (item: Item, index: number) => ReactNode): ListRenderItem<Item> =>
  ({ item, index }) => <Drawn inputs={[draw, item, index]}>{() => draw(item, index)}</Drawn>;

export interface ListProps<Item> extends Pick<
  FlatListProps<Item>,
  'onEndReached' | 'onScrollToIndexFailed' | 'onRefresh' | 'refreshing'
> {
  ref?: Ref<FlatList<Item>>;
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, position: RowPosition, index: number): ReactElement | null;
  /** The rows touch, and `position` makes them one card. Otherwise each is a card of its own. */
  grouped?: boolean;
  /** Scrolls with the rows. */
  header?: ReactNode;
  footer?: ReactNode;
  empty?: ReactNode;
}

/** The body of a screen that doesn't scroll by itself. It brings its own gutters. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  grouped,
  header,
  footer,
  empty,
  ...rest
}: ListProps<Item>) {
  const isWide = useIsWide();
  const frame = useFrameStyle();
  return (
    <FlatList
      {...VIRTUALISED}
      {...rest}
      data={items}
      keyExtractor={keyOf}
      renderItem={drawnOnce((item: Item, index) =>
        renderItem(item, grouped ? positionIn(index, items.length) : 'only', index),
      )}
      ItemSeparatorComponent={grouped ? undefined : Gap}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : undefined}
      ListFooterComponent={footer ? <View style={styles.footer}>{footer}</View> : undefined}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      contentContainerStyle={[frame, styles.content, !isWide && styles.underBar]}
    />
  );
}

function Gap() {
  return <View style={styles.gap} />;
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.lg },
  underBar: { paddingTop: spacing.md },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  empty: { flexGrow: 1 },
  gap: { height: spacing.sm },
});
