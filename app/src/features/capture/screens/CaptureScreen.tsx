import { useIsFocused } from '@react-navigation/native';
import { DOC_TYPES } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../../services/device';
import { Segmented, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDroppedFiles } from '../../../shared/hooks/useDroppedFiles';
import { useIsWide } from '../../../shared/hooks/useIsWide';
import type { ScreenProps } from '../../../shared/navigation';
import { colors, sizes, spacing } from '../../../theme';
import { CameraView, DarkNotice } from '../../attachments';
import { Tray } from '../components/Tray';
import { CAPTURE_MODES, useCapture } from '../hooks/useCapture';

export function CaptureScreen({ navigation, route: { params } }: ScreenProps<'Capture'>) {
  const { t } = useTranslation();
  const device = useDevice();
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const capture = useCapture(params?.jobId, ids =>
    navigation.replace('Review', { id: ids[0] ?? '', pile: ids.join('_') }),
  );
  const { docType, mode, pages, take } = capture;
  const isDropping = useDroppedFiles(take);
  const pick = useAction(async (picker: 'pickPhotos' | 'pickDocuments') =>
    take(await device[picker]({ multiple: true })),
  );

  const overlay = isDropping ? (
    <View style={[StyleSheet.absoluteFill, styles.dropping]}>
      <DarkNotice icon="cloud-upload-outline" title={t('drafts.drop.title')} />
    </View>
  ) : (
    <View style={styles.modes}>
      <Segmented
        dark
        label={t('capture.modes.label')}
        options={CAPTURE_MODES.map(value => ({ value, label: t(`capture.modes.${value}`) }))}
        value={mode}
        onChange={capture.setMode}
      />
    </View>
  );

  return (
    <CameraView
      title={t('navigation.capture')}
      hint={
        mode === 'pages'
          ? t('capture.hints.page', { number: pages.length + 1 })
          : t(`capture.hints.${docType}`)
      }
      active={isFocused}
      overlay={overlay}
      onPhoto={photo => take([photo])}
      onGallery={() => pick.run('pickPhotos')}
      onFiles={() => pick.run('pickDocuments')}
      onClose={navigation.goBack}
    >
      {isWide && (
        <Text variant="small" tone="inverseMuted" align="center">
          {t('capture.dropOrPaste')}
        </Text>
      )}
      <Tray capture={capture} />
      <Segmented
        dark
        label={t('capture.type')}
        options={DOC_TYPES.map(value => ({ value, label: t(`drafts.types.${value}`) }))}
        value={docType}
        onChange={capture.setDocType}
      />
    </CameraView>
  );
}

const styles = StyleSheet.create({
  modes: { alignItems: 'center', paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
  dropping: { backgroundColor: colors.dark.viewer },
});
