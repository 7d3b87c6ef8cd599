import { unreadDraft, type DocType } from '@vanclerk/core';
import type { PickedFile } from '../../../services/device';
import { useWrites } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useErrorText } from '../../../shared/hooks/useErrorText';
import { useUpload } from '../../attachments';

export interface NewDocument {
  /** One PDF, or a photo a page. */
  files: PickedFile[];
  docType: DocType;
  jobId?: string;
}

/**
 * Makes a draft of each document, and resolves with their ids once the device has them safe. One
 * that can't be kept is named, and doesn't stop the others.
 */
export function useNewDrafts() {
  const writes = useWrites();
  const upload = useUpload();
  const toast = useToast();
  const textOf = useErrorText();

  async function add({ files, docType, jobId }: NewDocument) {
    const source = { docType, sourceAttachmentId: await upload(files, { kind: 'capture' }) };
    const preview = { ...unreadDraft(jobId), ...source };
    return writes.create('drafts', { ...source, jobId }, { preview });
  }

  return async (documents: NewDocument[]): Promise<string[]> => {
    const ids: string[] = [];
    const refused: string[] = [];
    for (const document of documents) {
      try {
        ids.push(await add(document));
      } catch (error) {
        const name = documents.length > 1 ? `${document.files[0]?.name}: ` : '';
        refused.push(name + textOf(error).message);
      }
    }
    if (refused.length > 0) {
      toast(refused.join('\n'), { tone: 'error' });
    }
    return ids;
  };
}
