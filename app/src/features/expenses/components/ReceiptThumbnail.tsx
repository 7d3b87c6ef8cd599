import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../../theme';
import { Thumbnail } from '../../attachments';

/** On a dark ground, since a white page would vanish on a white row. */
export function ReceiptThumbnail({ attachmentId }: { attachmentId: string | null }) {
  return (
    <View style={[styles.ground, attachmentId !== null && styles.dark]}>
      <Thumbnail attachmentId={attachmentId} width={36} height={42} icon="receipt-outline" />
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { padding: 2, borderRadius: radii.card, backgroundColor: colors.quiet },
  dark: { backgroundColor: colors.dark.viewer },
});
