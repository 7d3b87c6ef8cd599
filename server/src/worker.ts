import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { setTimeout as sleep } from 'node:timers/promises';
import { Logger, parseCronItems, run, type Runner, type TaskList } from 'graphile-worker';
import { tasks } from './features';
import { startHeartbeat, type Heartbeat } from './heartbeat';
import type { Services } from './services';
import type { Task } from './services/tasks';

const RESTART_MS = 1000;

function runTasks(services: Services, heartbeat: Heartbeat, line: Task[], concurrency: number) {
  const taskList: TaskList = {};
  for (const task of line) {
    taskList[task.name] = (payload, { job }) =>
      heartbeat.during(job, () =>
        task.run(services, payload as never, { isLast: job.attempts >= job.max_attempts }),
      );
  }
  return run({
    connectionString: services.settings.databaseUrl,
    concurrency,
    maxPoolSize: concurrency + 1,
    taskList,
    parsedCronItems: parseCronItems(
      line.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
    noHandleSignals: true,
    // Without batches, a task's end that can't be stored is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        services.log.error(message);
      }
    }),
  });
}

/** A runner gives up when the database is away at a task's end. Another then takes its place. */
async function keepRunning({ log }: Services, start: () => Promise<Runner>) {
  const stopping = new AbortController();
  const { signal } = stopping;
  const stopped = once(signal, 'abort');
  const report = (error: unknown) => void log.error(`The task queue broke off: ${String(error)}`);

  async function watch(runner: Runner | undefined) {
    for (;;) {
      if (runner) {
        await Promise.race([runner.promise, stopped]).catch(report);
        // It objects if it has stopped already.
        await runner.stop().catch(() => {});
      }
      if (!(await sleep(RESTART_MS, true, { signal }).catch(() => false))) {
        return;
      }
      runner = await start().catch(report);
    }
  }
  const watching = watch(await start());

  return () => {
    stopping.abort();
    return watching;
  };
}

/** Starts working through the queued tasks. Returns what stops it, after those under way. */
export async function startWorker(services: Services): Promise<() => Promise<void>> {
  const heartbeat = startHeartbeat(services);
  const work = (line: Task[], concurrency: number) =>
    keepRunning(services, () => runTasks(services, heartbeat, line, concurrency));
  const heavy = tasks.filter(task => task.isHeavy);
  const light = tasks.filter(task => !task.isHeavy);
  const stops = await Promise.all([
    work(heavy, Math.min(4, availableParallelism())),
    work(light, 4),
  ]);
  return async () => {
    await Promise.all(stops.map(stop => stop()));
    await heartbeat.stop();
  };
}
