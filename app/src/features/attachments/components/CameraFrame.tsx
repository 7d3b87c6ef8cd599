import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDevice, type CameraProps, type CameraState } from '../../../services/device';
import { ClearOfToasts, IconButton, Row, Stack, Text } from '../../../shared/components';
import { colors, sizes, spacing } from '../../../theme';
import { Viewfinder } from './Viewfinder';

interface CameraFrameProps extends Partial<Omit<CameraProps, 'torch'>> {
  title: string;
  /** Asks for a document, or with `onCode` for a barcode, and frames it. */
  hint?: string;
  /** Darkens the picture while a photo is taken. */
  isShooting?: boolean;
  onClose(): void;
  /** At the foot of the live picture. */
  overlay?: ReactNode;
  /** The controls under it. */
  children?: ReactNode;
}

/** The live picture from edge to edge, with its torch, or the reason why there is none. */
export function CameraFrame({
  title,
  hint,
  active = true,
  isShooting = false,
  onState,
  onClose,
  overlay,
  children,
  ...camera
}: CameraFrameProps) {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const { top, bottom } = useSafeAreaInsets();
  const [state, setState] = useState<CameraState>({ status: 'starting' });
  const [torch, setTorch] = useState(false);
  const noteState = useCallback(
    (next: CameraState) => {
      setState(next);
      onState?.(next);
    },
    [onState],
  );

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
        <Camera {...camera} active={active || isShooting} torch={torch} onState={noteState} />
        {isShooting && <View style={[StyleSheet.absoluteFill, styles.blink]} />}
        <Viewfinder status={state.status} hint={hint} isForCodes={Boolean(camera.onCode)} />
        {overlay}
      </View>

      <ClearOfToasts>
        <Stack gap="lg" padding="lg" style={styles.controls}>
          {children}
        </Stack>
      </ClearOfToasts>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.dark.camera },
  header: { paddingHorizontal: sizes.gutter, paddingVertical: spacing.sm },
  torch: { width: sizes.touch },
  picture: { flex: 1, overflow: 'hidden', backgroundColor: colors.dark.viewer },
  blink: { backgroundColor: colors.dark.veil },
  controls: { width: '100%', maxWidth: 480, alignSelf: 'center' },
});
