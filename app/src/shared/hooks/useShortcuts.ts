import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useDevice, type Shortcuts } from '../../services/device';
import { OverlayStateContext } from '../components/overlays/OverlayContext';
import { useProvided } from './useProvided';

/** Keys that work while the screen is in view and no sheet or question lies over it. */
export function useShortcuts(shortcuts: Partial<Shortcuts>): void {
  const { listenForKeys } = useDevice();
  const { topSheet, question } = useProvided(OverlayStateContext);
  const isActive = useIsFocused() && !topSheet && !question;
  const run = useEffectEvent((key: string) => shortcuts[key]?.());
  const keys = Object.keys(shortcuts).join(' ');

  useEffect(() => {
    if (isActive) {
      return listenForKeys(Object.fromEntries(keys.split(' ').map(key => [key, () => run(key)])));
    }
  }, [listenForKeys, isActive, keys]);
}
