import type { ImportKind } from '@vanclerk/core';
import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { ImportHeader } from '../components/ImportHeader';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { useImport } from '../hooks/useImport';

function ImportScreen({ kind }: { kind: ImportKind }) {
  const importing = useImport(kind);
  const { stage } = importing;
  const header = <ImportHeader kind={kind} stage={stage} />;
  switch (stage.step) {
    case 'file':
      return <FileStep header={header} kind={kind} upload={importing.upload} />;
    case 'columns':
      return <ColumnsStep header={header} preview={stage.preview} importing={importing} />;
    case 'preview':
      return <PreviewStep header={header} preview={stage.preview} importing={importing} />;
    case 'import':
      return <ProgressStep header={header} started={stage.started} importing={importing} />;
  }
}

export const ImportClientsScreen = () => <ImportScreen kind="clients" />;
export const ImportPartsScreen = () => <ImportScreen kind="parts" />;
