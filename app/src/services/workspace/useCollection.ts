import { useSuspenseQuery } from '@tanstack/react-query';
import type { CollectionName } from '@vanclerk/core';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { effectsOn } from '../sync/collection';
import type { Entry } from '../sync/entry';
import { useWorkspace } from './context';

/** Something about the unsent writes. The caller draws again only when that changes. */
export const useQueue = <Selected>(select: (entries: readonly Entry[]) => Selected) =>
  useStore(
    useWorkspace().sync.queue.state,
    useShallow(({ entries }) => select(entries)),
  );

/** All of these records that the member may see. Until the device has loaded them, the screen shows its skeleton. */
export function useCollection<Name extends CollectionName>(name: Name) {
  const { sync } = useWorkspace();
  const effects = useQueue(entries => effectsOn(name, entries));
  return sync.view(name, useSuspenseQuery(sync.stored(name)).data, effects);
}
