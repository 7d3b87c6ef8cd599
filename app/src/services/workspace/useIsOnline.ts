import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const subscribe = (listener: () => void) => onlineManager.subscribe(listener);

/** Whether the server answered when it was last asked. */
export const useIsOnline = () => useSyncExternalStore(subscribe, () => onlineManager.isOnline());
