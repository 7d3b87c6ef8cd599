import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PickedFile } from '../../../services/device';
import {
  ActionMenu,
  Button,
  EmptyState,
  IconButton,
  IconTile,
  ListRow,
  Row,
  Stack,
  type Action,
} from '../../../shared/components';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import { colors } from '../../../theme';
import { DocumentViewer } from '../../attachments';

/** The top bar, the header and the footer of a desktop's screen. */
const DESKTOP_FRAME = 242;

function useReceiptSize() {
  const { height } = useWindowDimensions();
  return { height: useIsWide() ? Math.max(360, height - DESKTOP_FRAME) : Math.round(height * 0.3) };
}

export function ReceiptViewer({
  attachmentId,
  caption,
}: {
  attachmentId: string;
  caption?: string;
}) {
  const navigation = useNavigation();
  return (
    <DocumentViewer
      key={attachmentId}
      attachmentId={attachmentId}
      toolbar={useIsWide()}
      caption={caption}
      onExpand={() => navigation.navigate('File', { id: attachmentId })}
      style={useReceiptSize()}
    />
  );
}

/** In the receipt's place while there is none: the ways to add one. */
export function ReceiptPrompt({ actions }: { actions: Action[] }) {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const size = useReceiptSize();
  const [title, message] = [t('expenses.receipt.add'), t('expenses.receipt.addHint')];
  if (isWide) {
    return (
      <View style={[styles.empty, size]}>
        <EmptyState icon="receipt-outline" title={title} message={message}>
          <Row wrap justify="center">
            {actions.map(action => (
              <Button key={action.label} {...action} variant="secondary" />
            ))}
          </Row>
        </EmptyState>
      </View>
    );
  }
  const leading = <IconTile icon="camera-outline" tone="brand" size={40} />;
  return (
    <Stack padding="lg">
      <ActionMenu
        title={title}
        actions={actions}
        renderTrigger={open => (
          <ListRow {...{ leading, title }} subtitle={message} onPress={open} />
        )}
      />
    </Stack>
  );
}

/** The file for an expense that isn't saved yet. */
export function PickedReceipt({ file, onRemove }: { file: PickedFile; onRemove(): void }) {
  const { t } = useTranslation();
  const { height } = useReceiptSize();
  const isPhoto = file.mime.startsWith('image/');
  return (
    <View style={isPhoto && { height }}>
      {isPhoto && (
        <Image aria-hidden source={{ uri: file.uri }} resizeMode="contain" style={styles.photo} />
      )}
      <Stack padding="md">
        <ListRow
          position="plain"
          leading={<IconTile icon={isPhoto ? 'image-outline' : 'document-text-outline'} />}
          title={file.name}
          action={
            <IconButton
              icon="trash-outline"
              variant="muted"
              label={t('expenses.receipt.remove')}
              onPress={onRemove}
            />
          }
        />
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { justifyContent: 'center', backgroundColor: colors.band },
  photo: { flex: 1, backgroundColor: colors.dark.viewer },
});
