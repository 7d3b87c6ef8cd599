import { invalid, LIMITS, type DocType } from '@vanclerk/core';
import { useRef, useState } from 'react';
import type { PickedFile } from '../../../services/device';
import { useCollection, usePreference, useWrites } from '../../../services/workspace';
import { useLeaveGuard } from '../../../shared/forms';
import { useAction } from '../../../shared/hooks/useAction';
import { useShowError } from '../../../shared/hooks/useShowError';
import { useHeldPages, useNewDrafts } from '../../drafts';

/** One document, several documents, or the several pages of one. */
export const CAPTURE_MODES = ['one', 'several', 'pages'] as const;

type CaptureMode = (typeof CAPTURE_MODES)[number];

/**
 * A visit to the camera. Each document is queued as soon as it is whole, so that it is safe, and is
 * read while the next is shot. The pages of an unfinished one are held on the device.
 */
export function useCapture(jobId: string | undefined, review: (draftIds: string[]) => void) {
  const showError = useShowError();
  const writes = useWrites();
  const drafts = useCollection('drafts');
  const addDrafts = useNewDrafts();
  const [docType = 'receipt', setDocType] = usePreference<DocType>('docType');
  const { pages, hold, release } = useHeldPages();
  const [chosenMode, setMode] = useState<CaptureMode>('one');
  const mode = pages.length > 0 ? 'pages' : chosenMode;
  const [draftIds, setDraftIds] = useState<string[]>([]);
  const isFinished = useRef(false);
  useLeaveGuard({ isDirty: pages.length > 0, isSaved: () => isFinished.current }, () =>
    release(pages).catch(showError),
  );

  async function keep(documents: PickedFile[][], forJob = jobId) {
    const target = { docType, jobId: docType === 'work_order' ? undefined : forJob };
    const added = await addDrafts(documents.map(files => ({ files, ...target })));
    setDraftIds(ids => [...ids, ...added]);
    return added;
  }

  /** Null if the pages couldn't be kept, and so are still here. */
  async function closeDocument() {
    const [first] = pages;
    if (!first) {
      return [];
    }
    const added = await keep([pages.map(page => page.file)], first.jobId);
    if (added.length === 0) {
      return null;
    }
    await release(pages);
    return added;
  }

  function finish(added: string[] | null) {
    if (added && draftIds.length + added.length > 0) {
      isFinished.current = true;
      review([...draftIds, ...added]);
    }
  }

  async function addPages(photos: PickedFile[]) {
    if (pages.length + photos.length > LIMITS.pagesRead) {
      throw invalid('file', { key: 'attachments.rejected.too_many_files', values: LIMITS });
    }
    await hold(photos, jobId);
  }

  /** From the shutter, a picker, a drop or a paste. A PDF is always a document of its own. */
  async function take(files: PickedFile[]) {
    const isPage = (file: PickedFile) => mode === 'pages' && file.mime.startsWith('image/');
    if (files.some(isPage)) {
      await addPages(files.filter(isPage)).catch(showError);
    }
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
    pages: pages.map(page => page.file),
    removePage: (index: number) => release(pages.slice(index, index + 1)).catch(showError),
    documents: draftIds.flatMap(id => drafts.get(id) ?? []),
    removeDocument: removeDocument.run,
    take,
    done: useAction(async () => finish(await closeDocument())),
  };
}

export type Capture = ReturnType<typeof useCapture>;
