import { queryOptions, useSuspenseQuery } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';
import { attempt } from '../sync/attempt';
import { useWorkspace } from './context';
import type { Workspace } from './workspace';

export const preferencesOf = ({ storage: { preferences } }: Workspace) =>
  queryOptions({
    queryKey: ['preferences'],
    queryFn: async () => preferences.getMany(await preferences.getAllKeys()),
    staleTime: Infinity,
    gcTime: Infinity,
    networkMode: 'always',
  });

/** Something that this device remembers for this member. Setting `undefined` forgets it. */
export function usePreference<Value>(key: string) {
  const workspace = useWorkspace();
  const { data: text } = useSuspenseQuery({
    ...preferencesOf(workspace),
    select: all => all[key] ?? null,
  });
  const value = useMemo(() => attempt<Value>(() => JSON.parse(text ?? '')), [text]);

  const remember = useCallback(
    (next: Value | undefined) => {
      const { queryClient, storage } = workspace;
      const stored = next === undefined ? null : JSON.stringify(next);
      queryClient.setQueryData(preferencesOf(workspace).queryKey, all => ({
        ...all,
        [key]: stored,
      }));
      // On a full device the choice still holds until the app closes.
      (stored
        ? storage.preferences.setItem(key, stored)
        : storage.preferences.removeMany([key])
      ).catch(() => {});
    },
    [workspace, key],
  );
  return [value, remember] as const;
}
