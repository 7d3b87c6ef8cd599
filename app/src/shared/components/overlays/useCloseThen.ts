import { useRef } from 'react';
import { Platform } from 'react-native';

/** Closes a modal and then acts. iOS presents nothing new until the modal has quite gone. */
export function useCloseThen(close: () => void) {
  const waiting = useRef<() => void>(undefined);
  return {
    closeThen(act: () => void) {
      close();
      if (Platform.OS === 'ios') {
        waiting.current = act;
      } else {
        act();
      }
    },
    onDismiss() {
      waiting.current?.();
      waiting.current = undefined;
    },
  };
}
