import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type CameraHandle, type CameraState, type PickedFile } from '../../../services/device';
import { Icon, Notice, Row, Stack, Text, Touchable, type Action } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { colors, radii, sizes, spacing } from '../../../theme';
import { CameraFrame } from './CameraFrame';

interface CameraViewProps {
  title: string;
  /** Asks for a document, and frames it. */
  hint?: string;
  active?: boolean;
  /** Either side of the shutter. They work without a camera too. */
  onGallery(): void;
  onFiles(): void;
  onPhoto(photo: PickedFile): unknown;
  onClose(): void;
  /** At the foot of the live picture. */
  overlay?: ReactNode;
  /** Over the shutter. */
  children?: ReactNode;
}

/** The camera, from edge to edge. */
export function CameraView({ onGallery, onFiles, onPhoto, children, ...frame }: CameraViewProps) {
  const { t } = useTranslation();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const [hasMisfired, setHasMisfired] = useState(false);

  const shoot = useAction(async () => {
    const photo = await camera.current?.takePhoto().catch(() => undefined);
    setHasMisfired(!photo);
    return photo && onPhoto(photo);
  });
  const canShoot = state.status === 'ready' && !shoot.busy;

  return (
    <CameraFrame {...frame} ref={camera} isShooting={shoot.busy} onState={setState}>
      {hasMisfired && <Notice tone="red" message={t('attachments.camera.misfired')} />}
      {/* "Done" in mid-shot would leave that photo out. */}
      <Stack gap="lg" style={shoot.busy && styles.held}>
        {children}
      </Stack>
      <Row>
        <SideButton
          icon="images-outline"
          label={t('attachments.camera.gallery')}
          onPress={onGallery}
        />
        <Touchable
          aria-label={t('attachments.add.camera')}
          disabled={!canShoot}
          activeColor={colors.dark.controlPressed}
          style={[styles.shutter, !canShoot && styles.idle]}
          onPress={() => shoot.run()}
        >
          <View style={styles.shutterFace} />
        </Touchable>
        <SideButton icon="document-text-outline" label={t('attachments.pdf')} onPress={onFiles} />
      </Row>
    </CameraFrame>
  );
}

function SideButton({ label, icon, onPress }: Required<Action>) {
  return (
    <Touchable activeColor={colors.dark.track} style={styles.side} onPress={() => onPress()}>
      <View style={styles.sideIcon}>
        <Icon name={icon} size={22} tone="inverse" />
      </View>
      <Text variant="caption" weight="semibold" tone="inverse">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 76,
    height: 76,
    padding: spacing.xs,
    borderWidth: 4,
    borderColor: colors.textInverse,
    borderRadius: radii.full,
    outlineOffset: 2,
  },
  shutterFace: { flex: 1, borderRadius: radii.full, backgroundColor: colors.textInverse },
  held: { pointerEvents: 'none' },
  idle: { opacity: 0.35 },
  side: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xs,
    borderRadius: radii.raised,
  },
  sideIcon: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.dark.control,
  },
});
