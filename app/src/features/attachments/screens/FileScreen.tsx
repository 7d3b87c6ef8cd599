import { PDF } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCollection } from '../../../services/workspace';
import { Header, Notice, Screen } from '../../../shared/components';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { DeleteFileAction } from '../components/DeleteFileAction';
import { DocumentViewer } from '../components/DocumentViewer';
import { UploadBadge } from '../components/UploadBadge';
import { useOrigin } from '../hooks/useOrigin';
import { useUploadStatus } from '../hooks/useUploadStatus';

export function FileScreen({ navigation, route: { params } }: ScreenProps<'File'>) {
  const { t } = useTranslation();
  const attachment = useCollection('attachments').get(params.id);
  const [draft] = useCollection('drafts').where('sourceAttachmentId', params.id);
  const origin = useOrigin(attachment);
  const upload = useUploadStatus(params.id);

  if (!attachment) {
    return <MissingRecord title={t('attachments.kinds.document')} />;
  }
  // A camera's file names say nothing.
  const title =
    attachment.mime === PDF ? attachment.name : t(`attachments.kinds.${attachment.kind}`);
  const actions = (
    <>
      <UploadBadge attachmentId={attachment.id} />
      <DeleteFileAction attachment={attachment} />
    </>
  );

  return (
    <Screen
      scroll={false}
      width="full"
      header={<Header title={title} onBack={navigation.goBack} actions={actions} />}
    >
      {upload.isFailed && <Notice banner tone="red" message={upload.reason} />}
      <DocumentViewer
        toolbar
        attachmentId={attachment.id}
        pageTurns={draft?.pageTurns}
        caption={origin}
        style={styles.viewer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
