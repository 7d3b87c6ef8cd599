import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice, type CameraState } from '../../../services/device';
import { Button, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { colors, radii, spacing } from '../../../theme';
import { DarkNotice } from './DarkNotice';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

interface ViewfinderProps {
  status: CameraState['status'];
  hint?: string;
  isForCodes?: boolean;
}

/** Lies over the live picture: a frame for a document or a barcode, or why there is no picture. */
export function Viewfinder({ status, hint, isForCodes }: ViewfinderProps) {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const settings = useAction(async () => openSettings?.());

  if (status === 'missing' || status === 'denied') {
    const advice = status === 'missing' ? 'missing' : openSettings ? 'denied' : 'blocked';
    return (
      <View role="alert" style={styles.fill}>
        <DarkNotice
          icon="videocam-off-outline"
          title={t(`attachments.camera.${status}.title`)}
          message={t(
            isForCodes && advice === 'missing'
              ? 'parts.scan.withoutCamera'
              : `attachments.camera.${advice}.message`,
          )}
        >
          {advice === 'denied' && (
            <Button
              variant="dark"
              label={t('attachments.camera.settings')}
              onPress={settings.run}
            />
          )}
        </DarkNotice>
      </View>
    );
  }
  return (
    <View style={[styles.fill, styles.guide, isForCodes && styles.centred]}>
      {hint ? (
        <>
          <View style={styles.hint}>
            <Text variant="small" tone="inverse" align="center">
              {hint}
            </Text>
          </View>
          <View style={isForCodes ? styles.codeFrame : styles.frame}>
            {isForCodes && <View style={styles.beam} />}
            {CORNERS.map((corner, turns) => (
              <View
                key={corner}
                style={[
                  styles.corner,
                  styles[corner],
                  { transform: [{ rotate: `${turns * 90}deg` }] },
                ]}
              />
            ))}
          </View>
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  guide: {
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.xxxl,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.dialog,
    backgroundColor: colors.dark.veil,
  },
  frame: { flex: 1, width: '100%', maxWidth: 480 },
  centred: { justifyContent: 'center' },
  codeFrame: {
    flexShrink: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 420,
    height: 220,
    marginBottom: 48,
  },
  beam: { height: 2, marginHorizontal: spacing.lg, backgroundColor: colors.danger },
  corner: {
    position: 'absolute',
    width: 36,
    height: 36,
    borderTopWidth: 3,
    borderLeftWidth: 3,
    borderTopLeftRadius: radii.raised,
    borderColor: colors.textInverse,
  },
  topLeft: { top: 0, left: 0 },
  topRight: { top: 0, right: 0 },
  bottomRight: { bottom: 0, right: 0 },
  bottomLeft: { bottom: 0, left: 0 },
});
