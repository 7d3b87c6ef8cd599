import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../../services/device';
import type { Workspace } from '../../services/workspace';

const POLL_MS = 3000;

/** Keeps a workspace in step with the server: on focus, on reconnect, and every few seconds while open. */
export function useSyncing({ sync }: Workspace): void {
  const { serverUrl } = useDevice();

  useEffect(() => {
    const catchUpIf = (isTime: boolean) => isTime && void sync.catchUp();
    // The app's own requests tell whether the server answers, so NetInfo needs to call no one.
    NetInfo.configure({
      reachabilityUrl: `${serverUrl}/health`,
      reachabilityShouldRun: () => false,
    });

    const appState = AppState.addEventListener('change', state =>
      focusManager.setFocused(state === 'active'),
    );
    const poll = setInterval(() => focusManager.isFocused() && sync.feed.pull(), POLL_MS);
    const stops = [
      sync.start(),
      focusManager.subscribe(catchUpIf),
      onlineManager.subscribe(catchUpIf),
      NetInfo.addEventListener(() => void sync.feed.pull()),
      () => appState.remove(),
      () => clearInterval(poll),
    ];
    return () => stops.forEach(stop => stop());
  }, [sync, serverUrl]);
}
