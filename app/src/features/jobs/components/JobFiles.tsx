import { useNavigation } from '@react-navigation/native';
import { sortBy, type Attachment } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, ListRow, Row, Stack } from '../../../shared/components';
import { Thumbnail, UploadBadge, useFilePicker, useUpload } from '../../attachments';
import { useTeam } from '../../team';
import { useJobWords } from '../hooks/useJobWords';
import { tryEach } from '../tryEach';
import { PhotoGrid } from './PhotoGrid';

interface JobFilesProps {
  jobId: string;
  kind: 'photo' | 'document';
  files: readonly Attachment[];
}

/** A job's photos or its documents, and the ways to add more. */
export function JobFiles({ jobId, kind, files }: JobFilesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nameOf } = useTeam();
  const { momentOf } = useJobWords();
  const upload = useUpload();
  const picker = useFilePicker({
    multiple: true,
    // One file that is refused doesn't cost the others.
    onPicked: picked => tryEach(picked, file => upload([file], { kind, jobId })),
  });

  const isPhoto = kind === 'photo';
  const inOrder = sortBy(files, file => file.createdAt);
  const captionOf = (file: Attachment) => `${nameOf(file.createdBy)} · ${momentOf(file.createdAt)}`;
  const open = ({ id }: Attachment) => navigation.navigate('File', { id });

  return (
    <Stack padding="lg">
      {files.length === 0 && (
        <EmptyState
          compact
          tone="slate"
          icon={isPhoto ? 'images-outline' : 'documents-outline'}
          title={t(`jobs.files.${kind}.empty`)}
          message={t(`jobs.files.${kind}.hint`)}
        />
      )}
      {isPhoto && files.length > 0 && (
        <PhotoGrid photos={inOrder} captionOf={captionOf} onOpen={open} />
      )}
      {!isPhoto &&
        inOrder.map(file => (
          <ListRow
            key={file.id}
            leading={<Thumbnail attachmentId={file.id} height={48} />}
            title={file.name}
            subtitle={captionOf(file)}
            action={file.uploadState !== 'uploaded' && <UploadBadge attachmentId={file.id} />}
            onPress={() => open(file)}
          />
        ))}
      <Row wrap justify={files.length === 0 ? 'center' : 'start'}>
        <Button
          variant="tinted"
          size="pill"
          icon="camera-outline"
          label={t('jobs.files.takePhoto')}
          onPress={picker.takePhoto}
        />
        <Button
          variant="secondary"
          size="pill"
          icon="add"
          label={t(`jobs.files.${kind}.choose`)}
          onPress={isPhoto ? picker.pickPhotos : picker.pickDocuments}
        />
      </Row>
      {picker.camera}
    </Stack>
  );
}
