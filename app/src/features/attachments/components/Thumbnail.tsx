import { Image, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../../shared/components';
import { colors, radii } from '../../../theme';
import { useImage } from '../hooks/useImage';

interface ThumbnailProps {
  attachmentId: string | null | undefined;
  width?: number;
  height?: number;
  /** Shows where there is no picture. */
  icon?: IconName;
}

export function Thumbnail({
  attachmentId,
  width = 40,
  height = width,
  icon = 'document-text-outline',
}: ThumbnailProps) {
  const { data: uri } = useImage(attachmentId, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width, height }]}>
      <Icon name={icon} tone="muted" />
      {uri ? (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radii.input,
    backgroundColor: colors.quiet,
  },
});
