import { COLLECTION_NAMES } from '@vanclerk/core';
import { useEffect, useState } from 'react';
import { DEFINED_INDEXES } from '../../services/sync/indexes';
import { preferencesOf, type Workspace } from '../../services/workspace';
import { mapInSlices } from '../../shared/mapInSlices';

const FOR_TODAY = ['businesses', 'members', 'jobs', 'clients', 'sites', 'drafts'] as const;

/**
 * Reads and indexes the device's records, so that no tap waits for them. True once Today has its
 * own: left to Suspense, they would load one after another, and show 300 ms later at the soonest.
 */
export function useLoading(workspace: Workspace): boolean {
  const [canStart, setCanStart] = useState(false);

  useEffect(() => {
    const { queryClient, sync } = workspace;
    async function load() {
      await Promise.all([
        queryClient.prefetchQuery(preferencesOf(workspace)),
        ...FOR_TODAY.map(name => queryClient.prefetchQuery(sync.stored(name))),
      ]);
      setCanStart(true);
      for (const name of COLLECTION_NAMES) {
        await queryClient.prefetchQuery(sync.stored(name));
      }
      await mapInSlices(DEFINED_INDEXES, ({ collection, index }) =>
        sync.current(collection).listed(index),
      );
    }
    void load();
  }, [workspace]);

  return canStart;
}
