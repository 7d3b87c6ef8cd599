import { useNavigation } from '@react-navigation/native';
import { mayRemoveAttachment, type Attachment } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useMember, useWrites } from '../../../services/workspace';
import { HeaderAction } from '../../../shared/components';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';
import { useUploadStatus } from '../hooks/useUploadStatus';

/** For a job's photo or document. A receipt is removed on its expense. */
export function DeleteFileAction({ attachment }: { attachment: Attachment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useMember();
  const writes = useWrites();
  const upload = useUploadStatus(attachment.id);
  const label = t('common.delete');

  const remove = useDestructiveAction(
    { title: t('attachments.deleteTitle'), confirmLabel: label },
    async () => {
      navigation.goBack();
      await (upload.isFailed ? upload.giveUp() : writes.remove('attachments', attachment));
    },
  );

  return attachment.jobId && mayRemoveAttachment(member, attachment) ? (
    <HeaderAction icon="trash-outline" label={label} onPress={remove.run} />
  ) : null;
}
