import { shift } from '@vanclerk/core';
import { Op } from 'sequelize';
import type { Feature } from '../../records/feature';
import type { Task } from '../../services/tasks';
import { signInCodes, tokenPairs } from '../accounts/model';
import { REFRESH_DAYS } from '../accounts/sessions';
import { businesses } from '../businesses/model';

/** Long enough to notice that an older backup was restored by mistake. */
const ORPHAN_DAYS = 30;

export const removeExpired: Task<unknown> = {
  name: 'remove_expired',
  schedule: '17 * * * *',
  async run({ database, clock }) {
    const olderThan = (days: number) => ({ createdAt: { [Op.lt]: shift(clock(), -days, 'day') } });
    await database.remove(signInCodes, olderThan(1));
    await database.remove(tokenPairs, olderThan(REFRESH_DAYS));
  },
};

/**
 * A server that is killed in mid-upload leaves files that no record names. Only the folders of this
 * database's businesses are looked at, so a wrong DATABASE_URL costs no file.
 */
export const removeOrphanedFiles: Task<unknown> = {
  name: 'remove_orphaned_files',
  schedule: '43 3 * * *',
  async run({ database, files, clock }) {
    const unchangedSince = new Date(shift(clock(), -ORPHAN_DAYS, 'day'));
    for (const { id } of await database.findAll(businesses)) {
      const orphans = await database.query<{ key: string }>(
        `SELECT key FROM unnest($keys::text[]) AS key
         WHERE NOT EXISTS (SELECT 1 FROM attachments WHERE storage_key = key)`,
        { keys: await files.list(id, unchangedSince) },
      );
      for (const { key } of orphans) {
        await files.remove(key);
      }
    }
  },
};

export const housekeepingFeature: Feature = { tasks: [removeExpired, removeOrphanedFiles] };
