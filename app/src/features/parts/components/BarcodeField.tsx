import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../../shared/components';
import { CameraFrame, CameraModal } from '../../attachments';
import type { PartForm } from '../hooks/usePartForm';

/** Typed, or scanned without leaving the form. */
export function BarcodeField({ form }: { form: PartForm }) {
  const { t } = useTranslation();
  const [isScanning, setIsScanning] = useState(false);
  const close = () => setIsScanning(false);
  const title = t('parts.scan.title');

  return (
    <>
      <TextField
        {...form.field('barcode')}
        kind="code"
        label={t('parts.fields.barcode')}
        trailing={
          <IconButton icon="barcode-outline" label={title} onPress={() => setIsScanning(true)} />
        }
      />
      {isScanning && (
        <CameraModal label={title} onClose={close}>
          <CameraFrame
            title={title}
            hint={t('parts.scan.hint')}
            onClose={close}
            onCode={code => {
              form.set('barcode', code);
              close();
            }}
          />
        </CameraModal>
      )}
    </>
  );
}
