import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { SkeletonRows } from '../ui/Skeleton';
import { Stack, type StackProps } from '../ui/Stack';
import { useFrameStyle } from './frame';

/** Puts its children inside the screen's gutters, where the screen doesn't do so itself. */
export function Content({ style, ...rest }: StackProps) {
  return <Stack gap="md" {...rest} style={[useFrameStyle(), style]} />;
}

/** Stands in for a screen's whole body while it loads. */
export function ScreenSkeleton({ rows }: { rows?: number }) {
  return (
    <Content style={styles.skeleton}>
      <SkeletonRows rows={rows} />
    </Content>
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingVertical: spacing.md },
});
