import { LIMITS, type DocType } from '@vanclerk/core';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { PickedFile } from '../../../services/device';
import { useCollection, usePreference, useWrites } from '../../../services/workspace';
import { useToast } from '../../../shared/components';
import { useLeaveGuard } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks/useAction';
import { useNewDrafts } from '../../drafts';

/** One document, several documents, or the several pages of one. */
export const CAPTURE_MODES = ['one', 'several', 'pages'] as const;

type CaptureMode = (typeof CAPTURE_MODES)[number];

/**
 * A visit to the camera. Each document is queued as soon as it is whole, so that it is safe, and is
 * read while the next is shot. Only the pages of an unfinished one are held here.
 */
export function useCapture(jobId: string | undefined, review: (draftIds: string[]) => void) {
  const { t } = useTranslation();
  const toast = useToast();
  const writes = useWrites();
  const drafts = useCollection('drafts');
  const addDrafts = useNewDrafts();
  const [docType = 'receipt', setDocType] = usePreference<DocType>('docType');
  const [mode, setMode] = useState<CaptureMode>('one');
  const [pages, setPages] = useState<PickedFile[]>([]);
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const isFinished = useRef(false);
  useLeaveGuard({ isDirty: pages.length > 0, isSaved: () => isFinished.current });

  async function keep(documents: PickedFile[][]) {
    const target = { docType, jobId: docType === 'work_order' ? undefined : jobId };
    const added = await addDrafts(documents.map(files => ({ files, ...target })));
    setDraftIds(ids => [...ids, ...added]);
    return added;
  }

  /** Null if the pages couldn't be kept, and so are still here. */
  async function closeDocument() {
    const added = await keep(pages.length > 0 ? [pages] : []);
    if (pages.length > 0 && added.length === 0) {
      return null;
    }
    setPages([]);
    return added;
  }

  function finish(added: string[] | null) {
    if (added && draftIds.length + added.length > 0) {
      isFinished.current = true;
      review([...draftIds, ...added]);
    }
  }

  function addPages(photos: PickedFile[]) {
    if (pages.length + photos.length > LIMITS.pagesRead) {
      toast(t('attachments.rejected.too_many_files', LIMITS), { tone: 'error' });
    } else {
      setPages(held => [...held, ...photos]);
    }
  }

  /** From the shutter, a picker, a drop or a paste. A PDF is always a document of its own. */
  async function take(files: PickedFile[]) {
    const isPage = (file: PickedFile) => mode === 'pages' && file.mime.startsWith('image/');
    addPages(files.filter(isPage));
    const added = await keep(files.filter(file => !isPage(file)).map(file => [file]));
    if (mode === 'one' && added.length > 0) {
      finish(added);
    }
  }

  const switchMode = useAction(async (next: CaptureMode) => {
    if (next !== mode && (await closeDocument())) {
      setMode(next);
    }
  });
  const removeDocument = useAction(async (id: string) => {
    const draft = drafts.get(id);
    await (draft && writes.update('drafts', draft, { status: 'discarded' }));
    setDraftIds(ids => ids.filter(other => other !== id));
  });

  return {
    docType,
    setDocType,
    mode,
    setMode: switchMode.run,
    pages,
    removePage: (index: number) => setPages(held => held.filter((_page, at) => at !== index)),
    documents: draftIds.flatMap(id => drafts.get(id) ?? []),
    removeDocument: removeDocument.run,
    take,
    done: useAction(async () => finish(await closeDocument())),
  };
}

export type Capture = ReturnType<typeof useCapture>;
