import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Space } from '../../../theme';
import { sheetOf } from './sheetOf';

const ALIGN = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  stretch: 'stretch',
  baseline: 'baseline',
} as const;
const JUSTIFY = {
  start: 'flex-start',
  center: 'center',
  end: 'flex-end',
  between: 'space-between',
} as const;

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: keyof typeof ALIGN;
  justify?: keyof typeof JUSTIFY;
  /** Takes the room that is left in its parent. */
  grow?: boolean;
}

export function Stack({ gap = 'sm', padding, align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      {...rest}
      style={[
        gaps[gap],
        padding && paddings[padding],
        align && aligned[align],
        justify && justified[justify],
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

// Apart, so that a style can override one of the two in a browser as well.
const gaps = sheetOf(spacing, gap => ({ rowGap: gap, columnGap: gap }));
const paddings = sheetOf(spacing, padding => ({ padding }));
const aligned = sheetOf(ALIGN, alignItems => ({ alignItems }));
const justified = sheetOf(JUSTIFY, justifyContent => ({ justifyContent }));

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
