import { setTimeout as sleep } from 'node:timers/promises';
import type { Job } from 'graphile-worker';
import type { Store } from './database/store';
import type { Services } from './services';

const BEAT_SECONDS = 2;
const SILENCE_SECONDS = 12;

const beatFor = (database: Store, jobs: Job[]) =>
  database.query(
    `INSERT INTO heartbeats SELECT DISTINCT unnest($workerIds::text[]), now()
     ON CONFLICT (worker_id) DO UPDATE SET beat_at = excluded.beat_at`,
    { workerIds: jobs.map(job => job.locked_by) },
  );

const releaseAbandoned = (database: Store) =>
  database.query(
    `WITH forgotten AS (DELETE FROM heartbeats WHERE beat_at < now() - $silence::interval)
     SELECT graphile_worker.force_unlock_workers(ARRAY[locked_by])
     FROM graphile_worker.jobs LEFT JOIN heartbeats ON worker_id = locked_by
     WHERE locked_by IS NOT NULL
     GROUP BY locked_by
     HAVING greatest(max(locked_at), max(beat_at)) < now() - $silence::interval`,
    { silence: `${SILENCE_SECONDS} seconds` },
  );

/**
 * By itself the queue keeps a killed worker's tasks locked for four hours. So each worker says that
 * it is still at its tasks, and hands back those of any worker that has gone silent.
 */
export function startHeartbeat({ database, log }: Services) {
  const running = new Set<Job>();
  const stopping = new AbortController();

  async function keepBeating() {
    const { signal } = stopping;
    let connectedSeconds = 0;
    while (await sleep(BEAT_SECONDS * 1000, true, { signal }).catch(() => false)) {
      try {
        await beatFor(database, [...running]);
        connectedSeconds += BEAT_SECONDS;
        // After an outage every worker has been silent, and gets the time to speak up.
        if (connectedSeconds >= SILENCE_SECONDS && (await releaseAbandoned(database)).length > 0) {
          log.warn('A worker went silent. Its tasks are run again.');
        }
      } catch (error) {
        connectedSeconds = 0;
        log.warn(`A heartbeat failed: ${String(error)}`);
      }
    }
  }
  const beating = keepBeating();

  return {
    async during(job: Job, work: () => Promise<void>): Promise<void> {
      running.add(job);
      try {
        await work();
      } finally {
        running.delete(job);
      }
    },
    stop(): Promise<void> {
      stopping.abort();
      return beating;
    },
  };
}

export type Heartbeat = ReturnType<typeof startHeartbeat>;
