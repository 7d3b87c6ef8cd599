import { sumOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useIdentity, useSession } from '../../../services/api';
import { useDevice } from '../../../services/device';
import {
  forgetRecords,
  memberStorage,
  type MemberStorage,
} from '../../../services/sync/memberStorage';
import { Queue } from '../../../services/sync/queue';
import { useConfirm } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';

async function countUnsent(storage: MemberStorage): Promise<number> {
  const queue = new Queue(storage);
  await queue.load();
  return queue.entries.filter(entry => entry.state !== 'sent').length;
}

/** Signs out and takes every business's records off the device, after a warning about unsent work. */
export function useSignOut() {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const identity = useIdentity();
  const confirm = useConfirm();

  return useAction(async () => {
    const storages = identity?.memberships.map(({ id }) => memberStorage(device, id)) ?? [];
    const count = sumOf(await Promise.all(storages.map(countUnsent)), Number);
    const warning = {
      title: t('accounts.unsent.title', { count }),
      message: t('accounts.unsent.message'),
      confirmLabel: t('accounts.signOut'),
      destructive: true,
    };
    if (count === 0 || (await confirm(warning))) {
      await session.signOut();
      await Promise.all(storages.map(forgetRecords));
    }
  });
}
