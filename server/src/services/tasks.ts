import type { Instant } from '@vanclerk/core';
import type { Services } from '.';
import type { Store } from '../database/store';

/** Slow work, done outside any business's lock. It may run more than once. */
export interface Task<Payload = never> {
  name: string;
  run(services: Services, payload: Payload, attempt: { isLast: boolean }): Promise<void>;
  /** A task that throws is tried again, ever later, up to this many times in all. */
  maxAttempts?: number;
  /** A cron pattern, for a task that runs by itself. */
  schedule?: string;
  /** It keeps the processor busy, so it waits in a line of its own and holds no mail up. */
  isHeavy?: boolean;
}

/** Queues a task in the caller's transaction, so that it exists exactly if the write does. */
export async function enqueue<Payload>(
  store: Pick<Store, 'query'>,
  task: Task<Payload>,
  payload: Payload,
  /** A task that is still waiting under the same `key` is replaced. */
  { runAt, key }: { runAt?: Instant; key?: string } = {},
): Promise<void> {
  await store.query(
    `SELECT 1 FROM graphile_worker.add_job(
       $name, $payload::json, run_at := $runAt, max_attempts := $maxAttempts, job_key := $key)`,
    {
      name: task.name,
      payload: JSON.stringify(payload),
      runAt: runAt ?? null,
      maxAttempts: task.maxAttempts ?? 10,
      key: key ?? null,
    },
  );
}
