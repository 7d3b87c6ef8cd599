import { DRAFT_DEFAULTS, type DocType, type Draft } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useWrites } from '../../../services/workspace';
import { useConfirm, useToast } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useUploadStatus } from '../../attachments';

/** What can be done with a draft, other than confirming it. */
export function useDraftActions(draft: Draft, onDiscarded?: () => void) {
  const { t } = useTranslation();
  const writes = useWrites();
  const toast = useToast();
  const confirm = useConfirm();
  const upload = useUploadStatus(draft.sourceAttachmentId);

  const restore = useAction(() =>
    writes.update(
      'drafts',
      { ...draft, status: 'discarded' },
      { status: draft.status },
      // The feed may have taken it off the device already.
      { also: [{ collection: 'drafts', id: draft.id, kind: 'create', values: draft }] },
    ),
  );

  const discard = useAction(async () => {
    if (!upload.isFailed) {
      await writes.update('drafts', draft, { status: 'discarded' });
      const undo = { label: t('common.undo'), onPress: restore.run };
      toast(t('drafts.discarded'), { tone: 'info', action: undo });
      return onDiscarded?.();
    }
    const isSure = await confirm({
      title: t('drafts.discardUnsent'),
      message: t('sync.attention.dropMessage'),
      confirmLabel: t('common.discard'),
      destructive: true,
    });
    if (isSure) {
      await upload.giveUp();
      onDiscarded?.();
    }
  });

  const readAs = useAction((docType: DocType) =>
    writes.update('drafts', draft, { docType, status: 'processing' }, { preview: DRAFT_DEFAULTS }),
  );

  return {
    upload,
    discard,
    readAs: readAs.run,
    /** The upload if that failed, else the reading. */
    retry: () => (upload.isFailed ? upload.retry() : readAs.run(draft.docType)),
  };
}
