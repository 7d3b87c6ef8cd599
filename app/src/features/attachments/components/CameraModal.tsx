import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ModalOutlet } from '../../../shared/components';

interface CameraModalProps {
  label: string;
  onClose(): void;
  children: ReactNode;
}

/** Lays a camera over a screen, which keeps what was entered on it. */
export function CameraModal({ label, onClose, children }: CameraModalProps) {
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <SafeAreaProvider>
        {children}
        <ModalOutlet />
      </SafeAreaProvider>
    </Modal>
  );
}
