import { QueryClientProvider } from '@tanstack/react-query';
import type { Membership } from '@vanclerk/core';
import { Suspense, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { FirstSyncScreen } from '../../features/accounts/screens';
import { useSession } from '../../services/api';
import { useDevice } from '../../services/device';
import { openWorkspace, WorkspaceContext } from '../../services/workspace';
import { MemberProvider } from './MemberProvider';
import { useLoading } from './useLoading';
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
  const canStart = useLoading(workspace);
  useSyncing(workspace);

  const firstSync = <FirstSyncScreen businessName={membership.businessName} />;
  return (
    <WorkspaceContext value={workspace}>
      <QueryClientProvider client={workspace.queryClient}>
        <Suspense>
          {hasRecords && canStart ? (
            <MemberProvider fallback={firstSync}>{children}</MemberProvider>
          ) : (
            hasRecords === false && firstSync
          )}
        </Suspense>
      </QueryClientProvider>
    </WorkspaceContext>
  );
}
