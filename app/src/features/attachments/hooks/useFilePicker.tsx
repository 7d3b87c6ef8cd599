import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice, type PickedFile } from '../../../services/device';
import { Button, Row, Text, type Action } from '../../../shared/components';
import { useShowError } from '../../../shared/hooks/useShowError';
import { CameraModal } from '../components/CameraModal';
import { CameraView } from '../components/CameraView';

interface FilePickerOptions {
  /** Never called without files. What it throws is shown. */
  onPicked(files: PickedFile[]): unknown;
  /** Pickers take several files, and the camera stays open and reports each photo as it is taken. */
  multiple?: boolean;
}

/** Camera, gallery and documents, without leaving the screen. Render `camera` once. */
export function useFilePicker({ onPicked, multiple = false }: FilePickerOptions) {
  const { t } = useTranslation();
  const device = useDevice();
  const showError = useShowError();
  const [shooting, setShooting] = useState<{ count: number }>();
  const close = () => setShooting(undefined);

  async function pickWith(picking: Promise<PickedFile[]>) {
    try {
      const files = await picking;
      if (files.length > 0) {
        close();
        await onPicked(files);
      }
    } catch (error) {
      showError(error);
    }
  }

  async function keep(photo: PickedFile) {
    await onPicked([photo]);
    setShooting(open => (open && multiple ? { count: open.count + 1 } : undefined));
  }

  const takePhoto = () => setShooting({ count: 0 });
  const pickPhotos = () => pickWith(device.pickPhotos({ multiple }));
  const pickDocuments = () => pickWith(device.pickDocuments({ multiple }));
  const actions: Required<Action>[] = [
    { label: t('attachments.add.camera'), icon: 'camera-outline', onPress: takePhoto },
    { label: t('attachments.add.gallery'), icon: 'images-outline', onPress: pickPhotos },
    { label: t('attachments.add.document'), icon: 'document-text-outline', onPress: pickDocuments },
  ];

  const camera = shooting ? (
    <CameraModal label={t('attachments.camera.title')} onClose={close}>
      <CameraView
        title={t('attachments.camera.title')}
        onGallery={pickPhotos}
        onFiles={pickDocuments}
        onPhoto={keep}
        onClose={close}
      >
        {shooting.count > 0 && (
          <Row>
            <Text role="status" variant="label" tone="inverse" grow>
              {t('attachments.camera.added', { count: shooting.count })}
            </Text>
            <Button icon="checkmark" label={t('common.done')} onPress={close} />
          </Row>
        )}
      </CameraView>
    </CameraModal>
  ) : null;

  return { takePhoto, pickPhotos, pickDocuments, actions, camera };
}
