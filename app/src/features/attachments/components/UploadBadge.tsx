import { useTranslation } from 'react-i18next';
import { Badge, Button, Row } from '../../../shared/components';
import { useUploadStatus } from '../hooks/useUploadStatus';

/** Pending, or failed with a button to try again. Nothing once the server has the file. */
export function UploadBadge({ attachmentId }: { attachmentId: string | null | undefined }) {
  const { t } = useTranslation();
  const { isPending, isFailed, retry } = useUploadStatus(attachmentId);
  if (isFailed) {
    return (
      <Row wrap gap="xs">
        <Badge tone="red" label={t('attachments.upload.failed')} />
        <Button
          variant="secondary"
          size="pill"
          label={t('attachments.upload.retry')}
          onPress={retry}
        />
      </Row>
    );
  }
  return isPending ? <Badge tone="amber" label={t('common.pending')} /> : null;
}
