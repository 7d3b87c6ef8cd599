import { QueryClientProvider } from '@tanstack/react-query';
import { COLLECTION_NAMES, type Membership } from '@vanclerk/core';
import { Suspense, useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FirstSyncScreen } from '../../features/accounts/screens';
import { useSession } from '../../services/api';
import { useDevice } from '../../services/device';
import { openWorkspace, preferencesOf, WorkspaceContext } from '../../services/workspace';
import { MemberProvider } from './MemberProvider';
import { useSyncing } from './useSyncing';

interface WorkspaceProviderProps {
  membership: Membership;
  children: ReactNode;
}

export function WorkspaceProvider({ membership, children }: WorkspaceProviderProps) {
  const device = useDevice();
  const session = useSession();
  const [workspace] = useState(() => openWorkspace(device, session, membership));
  const hasRecords = useStore(workspace.sync.state, state => state.hasRecords);
  useSyncing(workspace);

  // Loads what the first screen didn't, so that no later tap waits for the device's storage.
  useEffect(() => {
    const { queryClient, sync } = workspace;
    void queryClient.prefetchQuery(preferencesOf(workspace));
    const timer = setTimeout(async () => {
      for (const name of COLLECTION_NAMES) {
        await queryClient.prefetchQuery(sync.stored(name));
      }
    }, 500);
    return () => clearTimeout(timer);
  }, [workspace]);

  const firstSync = <FirstSyncScreen businessName={membership.businessName} />;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <Suspense>
          {hasRecords ? (
            <MemberProvider fallback={firstSync}>{children}</MemberProvider>
          ) : (
            hasRecords === false && firstSync
          )}
        </Suspense>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
