import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

interface FieldRowProps {
  /** Each child's share of the line. Equal by default. */
  weights?: readonly number[];
  /** The width that the average child needs at the usual text size. */
  minWidth?: number;
  children: ReactNode;
}

/** By default two fields fit a small phone's line, and three a usual phone's. */
const SMALL_LINE = 280;
const NARROWEST_FIELD = 108;

/** Its children share a line, and stack where it is too narrow or the text is large. */
export function FieldRow({ weights = [], minWidth, children }: FieldRowProps) {
  const { fontScale } = useWindowDimensions();
  const fields = Children.toArray(children).filter(isValidElement);
  const weightOf = (index: number) => weights[index] ?? 1;
  const meanWeight = fields.reduce((sum, _, index) => sum + weightOf(index), 0) / fields.length;
  const needed = (minWidth ?? Math.max(NARROWEST_FIELD, SMALL_LINE / fields.length)) * fontScale;

  return (
    <View style={styles.row}>
      {fields.map((field, index) => (
        <View
          key={field.key}
          style={[
            styles.field,
            { flexGrow: weightOf(index), flexBasis: (needed * weightOf(index)) / meanWeight },
          ]}
        >
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm, rowGap: spacing.md },
  field: { flexShrink: 1 },
});
