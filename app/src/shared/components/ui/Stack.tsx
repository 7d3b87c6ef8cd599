import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, type Space } from '../../../theme';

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
        // Apart, so that a style can override one of the two in a browser as well.
        { rowGap: spacing[gap], columnGap: spacing[gap] },
        padding && { padding: spacing[padding] },
        align && { alignItems: ALIGN[align] },
        justify && { justifyContent: JUSTIFY[justify] },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ wrap, align = 'center', style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
