import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { Animated, Modal, StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { colors } from '../../../theme';
import { useEased } from '../../hooks/useMotion';
import { FrameContext } from '../layout/frame';
import { KeyboardSafe } from '../layout/KeyboardSafe';
import { ButtonsStretch } from '../ui/Button';

interface LayerProps {
  visible: boolean;
  label: string;
  /** Leaves the app undimmed, as under a menu. */
  clear?: boolean;
  /** Asked for by Escape, Android's Back, or a tap beside the content. */
  onClose(): void;
  /** Called once it has gone, also when it was unmounted while open. */
  onDismiss?(): void;
  children: ReactNode;
}

/** A modal over the dimmed app. It measures its own safe area, as it covers banner and tab bar. */
export function Layer({ visible, label, clear, onClose, onDismiss, children }: LayerProps) {
  // A form has many sheets, and most are never opened.
  const [wasOpened, setWasOpened] = useState(visible);
  if (!wasOpened) {
    if (visible) {
      setWasOpened(true);
    }
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      visible={visible}
      onRequestClose={() => onClose()}
    >
      <SafeAreaProvider>
        <Scrim clear={clear} onGone={onDismiss} />
        <KeyboardSafe>
          <View
            onStartShouldSetResponder={() => true}
            onResponderRelease={event => {
              // Or a browser would send the tap on to what the layer had covered.
              event.preventDefault();
              onClose();
            }}
            style={StyleSheet.absoluteFill}
          />
          <FrameContext value="sheet">
            <ButtonsStretch value={false}>{children}</ButtonsStretch>
          </FrameContext>
        </KeyboardSafe>
      </SafeAreaProvider>
    </Modal>
  );
}

/** A modal keeps its children until it has left the screen, on every platform. */
function Scrim({ clear, onGone }: { clear?: boolean; onGone?(): void }) {
  const reportGone = useEffectEvent(() => onGone?.());
  useEffect(() => () => reportGone(), []);
  const opacity = useEased(clear ? 0 : 1, 0);
  return <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, { opacity }]} />;
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
});
