import { availableParallelism } from 'node:os';
import { Logger, parseCronItems, run, type TaskList } from 'graphile-worker';
import { tasks } from './features';
import type { Services } from './services';
import type { Task } from './services/tasks';

function runTasks(services: Services, line: Task[], concurrency: number) {
  const taskList: TaskList = {};
  for (const task of line) {
    taskList[task.name] = (payload, { job }) =>
      task.run(services, payload as never, { isLast: job.attempts >= job.max_attempts });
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
    logger: new Logger(() => (level, message) => {
      if (level === 'error') {
        services.log.error(message);
      }
    }),
  });
}

/** Starts working through the queued tasks. Returns what stops it, after those under way. */
export async function startWorker(services: Services): Promise<() => Promise<void>> {
  const heavy = tasks.filter(task => task.isHeavy);
  const light = tasks.filter(task => !task.isHeavy);
  const runners = await Promise.all([
    runTasks(services, heavy, Math.min(4, availableParallelism())),
    runTasks(services, light, 4),
  ]);
  return async () => {
    await Promise.all(runners.map(runner => runner.stop()));
  };
}
