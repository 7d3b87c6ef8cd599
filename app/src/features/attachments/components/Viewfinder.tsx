import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDevice, type CameraState } from '../../../services/device';
import { Button, Text } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { colors, radii, spacing } from '../../../theme';
import { DarkNotice } from './DarkNotice';

const CORNERS = ['topLeft', 'topRight', 'bottomRight', 'bottomLeft'] as const;

/** Lies over the live picture: a frame for a document, or why there is no picture. */
export function Viewfinder({ status, hint }: { status: CameraState['status']; hint?: string }) {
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
          message={t(`attachments.camera.${advice}.message`)}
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
    <View style={[styles.fill, styles.guide]}>
      {hint ? (
        <>
          <View style={styles.hint}>
            <Text variant="small" tone="inverse" align="center">
              {hint}
            </Text>
          </View>
          <View style={styles.frame}>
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
