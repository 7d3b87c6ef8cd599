import type { Attachment } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Row, Stack, Touchable } from '../../../shared/components';
import { radii, spacing } from '../../../theme';
import { Thumbnail, UploadBadge } from '../../attachments';

const FEWEST_COLUMNS = 3;
const WIDEST_TILE = 200;

interface PhotoGridProps {
  photos: readonly Attachment[];
  captionOf(photo: Attachment): string;
  onOpen(photo: Attachment): void;
}

export function PhotoGrid({ photos, captionOf, onOpen }: PhotoGridProps) {
  const { t } = useTranslation();
  const [room, setRoom] = useState(0);
  const columns = Math.max(FEWEST_COLUMNS, Math.ceil(room / WIDEST_TILE));
  const width = Math.floor((room - 1 - (columns - 1) * spacing.sm) / columns);
  return (
    <Row
      wrap
      align="start"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout.width || room)}
    >
      {room > 0 &&
        photos.map(photo => (
          <Stack key={photo.id} gap="xs" style={{ width }}>
            <Touchable
              aria-label={t('jobs.files.photoBy', { caption: captionOf(photo) })}
              onPress={() => onOpen(photo)}
              style={styles.photo}
            >
              <Thumbnail attachmentId={photo.id} width={width} icon="image-outline" />
            </Touchable>
            <UploadBadge attachmentId={photo.id} />
          </Stack>
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.input },
});
