import { onlineManager, QueryClient } from '@tanstack/react-query';
import type { Membership } from '@vanclerk/core';
import { ApiError } from '../api/errors';
import type { ApiRequest } from '../api/http';
import type { Session } from '../api/session';
import type { DeviceStorage } from '../device/storage';
import { forgetRecords, memberStorage } from '../sync/memberStorage';
import { Sync, type SyncOptions } from '../sync/sync';
import { createWrites } from '../sync/writes';

/** All that one member of one business works with. Nothing in it is shared with the next. */
export function openWorkspace(
  device: DeviceStorage & { serverUrl: string },
  session: Session,
  { id: memberId, businessId }: Membership,
  connection: Pick<SyncOptions, 'isOnline' | 'pace'> = { isOnline: () => onlineManager.isOnline() },
) {
  const email = session.state.getState().identity?.email;
  const storage = memberStorage(device, memberId);
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        retry: (failures, error) =>
          failures < 3 && !(error instanceof ApiError && error.status < 500),
      },
    },
  });

  async function send<Result>(request: ApiRequest): Promise<Result> {
    try {
      const headers = { ...request.headers, 'X-Business-Id': businessId };
      return await session.send<Result>({ ...request, headers }, email);
    } catch (error) {
      if (error instanceof ApiError && error.body.code === 'not_a_member') {
        await forgetRecords(storage);
        await session.refreshAccount();
      }
      throw error;
    }
  }

  const sync = new Sync({
    storage,
    send,
    serverUrl: device.serverUrl,
    queryClient,
    ...connection,
  });
  const writes = createWrites(write => sync.save(write), memberId);
  return { memberId, businessId, storage, queryClient, send, sync, writes };
}

export type Workspace = ReturnType<typeof openWorkspace>;
