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
        { gap: spacing[gap] },
        padding && { padding: spacing[padding] },
        align && { alignItems: ALIGN[align] },
        justify && { justifyContent: JUSTIFY[justify] },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});
