import { sumOf } from '@vanclerk/core';
import { useTranslation } from 'react-i18next';
import { useIdentity, useSession, type Session } from '../../../services/api';
import { useDevice } from '../../../services/device';
import {
  forgetRecords,
  memberStorage,
  type MemberStorage,
} from '../../../services/sync/memberStorage';
import { Queue } from '../../../services/sync/queue';
import { useConfirm } from '../../../shared/components';
import { useAction } from '../../../shared/hooks/useAction';
import { useDestructiveAction } from '../../../shared/hooks/useDestructiveAction';

async function countUnsent(storage: MemberStorage): Promise<number> {
  const queue = new Queue(storage);
  await queue.load();
  return queue.entries.filter(entry => entry.state !== 'sent').length;
}

function useStorages(): () => MemberStorage[] {
  const device = useDevice();
  const identity = useIdentity();
  return () => identity?.memberships.map(({ id }) => memberStorage(device, id)) ?? [];
}

async function leaveDevice(session: Session, storages: MemberStorage[]): Promise<void> {
  await session.signOut();
  await Promise.all(storages.map(forgetRecords));
}

/** Signs out and takes every business's records off the device, after a warning about unsent work. */
export function useSignOut() {
  const { t } = useTranslation();
  const session = useSession();
  const storages = useStorages();
  const confirm = useConfirm();

  return useAction(async () => {
    const count = sumOf(await Promise.all(storages().map(countUnsent)), Number);
    const warning = {
      title: t('accounts.unsent.title', { count }),
      message: t('accounts.unsent.message'),
      confirmLabel: t('accounts.signOut'),
      destructive: true,
    };
    if (count === 0 || (await confirm(warning))) {
      await leaveDevice(session, storages());
    }
  });
}

export function useDeleteAccount() {
  const { t } = useTranslation();
  const session = useSession();
  const storages = useStorages();

  return useDestructiveAction(
    {
      title: t('accounts.deletion.title'),
      message: t('accounts.deletion.message'),
      confirmLabel: t('accounts.deletion.confirm'),
    },
    async () => {
      await session.send({ method: 'DELETE', path: '/account' });
      await leaveDevice(session, storages());
    },
  );
}
