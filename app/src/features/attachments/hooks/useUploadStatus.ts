import { useWorkspace } from '../../../services/workspace';
import { useAction } from '../../../shared/hooks/useAction';
import { useQueuedUpload } from './useImage';

/** Where an upload stands, why it failed, and what can be done about that. */
export function useUploadStatus(attachmentId: string | null | undefined) {
  const { sync } = useWorkspace();
  const upload = useQueuedUpload(attachmentId);
  const retry = useAction(async () => upload && sync.retry(upload));
  return {
    isPending: upload?.state === 'waiting',
    isFailed: upload?.state === 'refused',
    reason: upload?.refusal?.fields?.file ?? upload?.refusal?.message,
    retry: retry.run,
    /** Deletes the only copy, with the writes that wait for it. */
    giveUp: async () => upload && sync.drop(upload),
  };
}
