import { IMPORT_KINDS } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { ImportHeader } from '../components/ImportHeader';
import { PreviewStep } from '../components/PreviewStep';
import { ProgressStep } from '../components/ProgressStep';
import { useImport } from '../hooks/useImport';

export function ImportScreen({ route }: ScreenProps<'Import'>) {
  const { kind } = route.params;
  const { t } = useTranslation();
  const importing = useImport(kind);
  if (!IMPORT_KINDS.includes(kind)) {
    return <MissingRecord title={t('imports.menu.import')} />;
  }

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
