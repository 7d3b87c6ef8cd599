import { useSuspenseQuery } from '@tanstack/react-query';
import type { CollectionName } from '@vanclerk/core';
import { useCallback } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Entry } from '../sync/entry';
import { useWorkspace } from './context';
import { useStoreInView } from './useStoreInView';

/** Something about the unsent writes. The caller draws again only when that changes. */
export const useQueue = <Selected>(select: (entries: readonly Entry[]) => Selected) =>
  useStore(
    useWorkspace().sync.queue.state,
    useShallow(({ entries }) => select(entries)),
  );

/** All of these records that the member may see. Until the device has loaded them, the screen shows its skeleton. */
export function useCollection<Name extends CollectionName>(name: Name) {
  const { sync } = useWorkspace();
  useSuspenseQuery({ ...sync.stored(name), subscribed: false });
  return useStoreInView(
    useCallback(onChange => sync.watch(name, onChange), [sync, name]),
    () => sync.current(name),
  );
}
