import {
  invalid,
  LIMITS,
  MAX_UPLOAD_BYTES,
  type AttachmentKind,
  type NewAttachment,
} from '@vanclerk/core';
import { v4 as newId } from 'uuid';
import { useDevice, type PickedFile } from '../../../services/device';
import { changing, useWrites } from '../../../services/workspace';

/** Queues one document, a file a page, and resolves with its attachment's id once the device has it safe. */
export function useUpload() {
  const device = useDevice();
  const writes = useWrites();

  return async (
    picked: PickedFile[],
    { id = newId(), ...target }: NewAttachment & { kind: AttachmentKind },
  ): Promise<string> => {
    const files: PickedFile[] = [];
    for (const file of picked) {
      files.push(
        file.mime.startsWith('image/') ? await device.shrinkPhoto(file, MAX_UPLOAD_BYTES) : file,
      );
    }
    const [first] = files;
    if (!first) {
      throw invalid('file', 'attachments.noFile');
    }
    if (files.some(file => file.size > MAX_UPLOAD_BYTES)) {
      throw invalid('file', { key: 'attachments.rejected.too_big', values: LIMITS });
    }

    const input = { name: first.name.slice(-LIMITS.nameLength), ...target, mime: first.mime };
    const { jobId = null, expenseId = null } = target;
    // Only the server knows the pages' sizes, and how many a PDF has.
    const pages = files.map(() => ({ width: 0, height: 0 }));
    return writes.create(
      'attachments',
      { ...input, id, createdAt: new Date().toISOString() },
      {
        files,
        preview: { ...input, jobId, expenseId, pages, storageKey: '', uploadState: 'pending' },
        also: expenseId ? [changing('expenses', expenseId, { attachmentId: id })] : [],
      },
    );
  };
}
