import { useMutation, useQuery } from '@tanstack/react-query';
import type { Import, ImportKind, ImportPatch, ImportPreview } from '@vanclerk/core';
import { useState } from 'react';
import type { PickedFile } from '../../../services/device';
import { useSend, useSendFile } from '../../../services/workspace';
import { useAction } from '../../../shared/hooks/useAction';

export const IMPORT_STEPS = ['file', 'columns', 'preview', 'import'] as const;

const PROGRESS_EVERY_MS = 400;

type Stage =
  | { step: 'file' }
  | { step: 'columns' | 'preview'; fileName: string; preview: ImportPreview }
  | { step: 'import'; fileName: string; preview: ImportPreview; started: Import };

/** One file's way from being picked to being confirmed. */
export function useImport(kind: ImportKind) {
  const send = useSend();
  const sendFile = useSendFile();
  const [stage, setStage] = useState<Stage>({ step: 'file' });
  const [isCorrected, setIsCorrected] = useState(false);

  const upload = useMutation({
    networkMode: 'always',
    mutationFn: (file: PickedFile) => sendFile<ImportPreview>(`/imports?kind=${kind}`, file),
    onSuccess(preview, file) {
      setStage({ step: 'columns', fileName: file.name, preview });
      setIsCorrected(false);
    },
  });

  /** Stays on the device until the member goes on, since the server reads the whole file for it. */
  function correct(patch: ImportPatch) {
    if (stage.step === 'columns') {
      setStage({ ...stage, preview: { ...stage.preview, ...patch } });
      setIsCorrected(true);
    }
  }

  const next = useAction(async () => {
    if (stage.step === 'file') {
      return;
    }
    const { id, hasHeadings, columns } = stage.preview;
    const path = `/imports/${id}`;
    if (stage.step === 'columns') {
      const preview = isCorrected
        ? await send<ImportPreview>({ method: 'PATCH', path, body: { hasHeadings, columns } })
        : stage.preview;
      setStage({ ...stage, step: 'preview', preview });
      setIsCorrected(false);
    } else {
      const started = await send<Import>({ method: 'POST', path: `${path}/confirm`, body: {} });
      setStage({ ...stage, step: 'import', started });
    }
  });

  return {
    stage,
    upload,
    correct,
    next,
    back: () =>
      setStage(stage.step === 'preview' ? { ...stage, step: 'columns' } : { step: 'file' }),
  };
}

/** Follows a confirmed import until it ends. */
export function useImportProgress(started: Import) {
  const send = useSend();
  return useQuery({
    queryKey: ['import', started.id],
    queryFn: () => send<Import>({ path: `/imports/${started.id}` }),
    initialData: started,
    refetchInterval: ({ state }) => state.data?.status === 'running' && PROGRESS_EVERY_MS,
  });
}

export type Importing = ReturnType<typeof useImport>;
