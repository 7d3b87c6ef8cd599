import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  useDevice,
  type CameraHandle,
  type CameraState,
  type PickedFile,
} from '../../../services/device';
import {
  ClearOfToasts,
  Icon,
  IconButton,
  Notice,
  Row,
  Stack,
  Text,
  Touchable,
  type Action,
} from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { colors, radii, sizes, spacing } from '../../../theme';
import { Viewfinder } from './Viewfinder';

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
export function CameraView({
  title,
  hint,
  active = true,
  onGallery,
  onFiles,
  onPhoto,
  onClose,
  overlay,
  children,
}: CameraViewProps) {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const [torch, setTorch] = useState(false);
  const [hasMisfired, setHasMisfired] = useState(false);

  const shoot = useAction(async () => {
    const photo = await camera.current?.takePhoto().catch(() => undefined);
    setHasMisfired(!photo);
    return photo && onPhoto(photo);
  });
  const canShoot = state.status === 'ready' && !shoot.busy;

  return (
    <View style={[styles.screen, { paddingTop: top, paddingBottom: bottom }]}>
      {active && <StatusBar barStyle="light-content" />}
      <Row style={styles.header}>
        <IconButton variant="dark" icon="close" label={t('common.close')} onPress={onClose} />
        <Text variant="heading" tone="inverse" align="center" heading={1} grow>
          {title}
        </Text>
        <View style={styles.torch}>
          {state.status === 'ready' && state.hasTorch && (
            <IconButton
              role="switch"
              aria-checked={torch}
              variant={torch ? 'lit' : 'dark'}
              icon="flashlight"
              label={t('attachments.camera.torch')}
              onPress={() => setTorch(!torch)}
            />
          )}
        </View>
      </Row>

      <View style={styles.picture}>
        <Camera ref={camera} active={active || shoot.busy} torch={torch} onState={setState} />
        {shoot.busy && <View style={[StyleSheet.absoluteFill, styles.blink]} />}
        <Viewfinder status={state.status} hint={hint} />
        {overlay}
      </View>

      <ClearOfToasts>
        <Stack gap="lg" padding="lg" style={styles.controls}>
          {hasMisfired && <Notice tone="red" message={t('attachments.camera.misfired')} />}
          {children}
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
            <SideButton
              icon="document-text-outline"
              label={t('attachments.pdf')}
              onPress={onFiles}
            />
          </Row>
        </Stack>
      </ClearOfToasts>
    </View>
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
  screen: { flex: 1, backgroundColor: colors.dark.camera },
  header: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  torch: { width: sizes.touch },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark.viewer },
  blink: { backgroundColor: colors.dark.veil },
  controls: { width: '100%', maxWidth: 480, alignSelf: 'center' },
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
