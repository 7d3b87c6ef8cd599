import { MAX_UPLOAD_BYTES } from '@vanclerk/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../services/device';
import { useCollection, useSendFile } from '../../../services/workspace';
import { Button, ButtonRow, Stack, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { MissingRecord, type ScreenProps } from '../../../shared/navigation';
import { CameraFrame } from '../../attachments';
import { useJobWords } from '../../jobs';
import { ScannedLines } from '../components/ScannedLines';
import { TypedCodeSheet } from '../components/TypedCodeSheet';
import { useScanning } from '../hooks/useScanning';

export function ScanScreen({ navigation, route }: ScreenProps<'Scan'>) {
  const jobId = route.params?.jobId;
  const { t } = useTranslation();
  const device = useDevice();
  const sendFile = useSendFile();
  const { labelOf } = useJobWords();
  const job = useCollection('jobs').get(jobId);
  const { lines, step, isFocused, take, takeFromCamera } = useScanning(jobId);
  const [isTyping, setIsTyping] = useState(false);
  const hasLines = lines.length > 0;

  // The phones' scanner reads only the live picture, so the server reads a photo.
  const fromPhoto = useAction(async () => {
    const [photo] = await device.pickPhotos({ multiple: false });
    if (photo) {
      const file = await device.shrinkPhoto(photo, MAX_UPLOAD_BYTES);
      take((await sendFile<{ code: string }>('/barcodes/read', file)).code);
    }
  });

  const title = t(jobId ? 'parts.scan.forJob' : 'parts.scan.title');
  if (jobId && !job) {
    return <MissingRecord title={title} />;
  }
  return (
    <CameraFrame
      title={title}
      hint={t(hasLines ? 'parts.scan.next' : 'parts.scan.hint')}
      active={isFocused}
      onCode={code => isTyping || takeFromCamera(code)}
      onClose={navigation.goBack}
    >
      <Stack gap="md">
        {job && (
          <Text variant="small" tone="inverseMuted" align={hasLines ? 'left' : 'center'}>
            {t(hasLines ? 'parts.scan.addedTo' : 'parts.scan.goesTo', { job: labelOf(job) })}
          </Text>
        )}
        {hasLines && <ScannedLines lines={lines} onStep={step} />}
        <ButtonRow>
          <Button
            variant="dark"
            icon="keypad-outline"
            label={t('parts.scan.type')}
            onPress={() => setIsTyping(true)}
          />
          <Button
            variant="dark"
            icon="images-outline"
            label={t('parts.scan.photo')}
            busy={fromPhoto.busy}
            onPress={fromPhoto.run}
          />
        </ButtonRow>
        {hasLines && (
          <Button icon="checkmark" label={t('common.done')} onPress={navigation.goBack} />
        )}
        <TypedCodeSheet visible={isTyping} onCode={take} onClose={() => setIsTyping(false)} />
      </Stack>
    </CameraFrame>
  );
}
