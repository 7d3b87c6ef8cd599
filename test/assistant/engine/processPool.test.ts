import { afterAll, afterEach, expect, it, vi } from 'vitest';
import {
  createProcessPool,
  TaskTimedOut,
} from '../../../assistant/src/documents/processes/processPool';
import { runScript } from './runScript';
import type * as tasks from './unrulyTasks';

const TIMEOUT_MS = 30_000;
const MOST_MEGABYTES = 200;

vi.stubEnv('APP_SECRET', 'not for children');
const onMemory = vi.fn();
const OPTIONS = {
  tasks: new URL('./unrulyTasks.ts', import.meta.url),
  processes: 1,
  keepWarm: true,
  timeoutMs: TIMEOUT_MS,
  mostMegabytes: MOST_MEGABYTES,
};
const pool = createProcessPool<typeof tasks>({ ...OPTIONS, onMemory });
afterEach(() => vi.useRealTimers());
afterAll(() => pool.close());

const expectGone = (pid: number) =>
  vi.waitFor(() => expect(() => process.kill(pid, 0)).toThrow(), { timeout: 10_000 });

/** A process tidies up after it has answered. */
async function idlePid() {
  const pid = await pool.run('pid', undefined);
  onMemory.mockClear();
  await vi.waitFor(() => expect(onMemory).toHaveBeenCalled(), { timeout: 10_000 });
  return pid;
}

it('fails only the task that crashed its process', async () => {
  const [crashed, next] = [pool.run('crash', undefined), pool.run('block', 0)];

  await expect(crashed).rejects.toThrow('exited unexpectedly');
  expect(await next).toBe('done');
});

it('ends a process that hangs, and gives the task behind it its full time', async () => {
  const pid = await idlePid();
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
  const hung = pool.run('block', Infinity).catch(error => error);
  const next = pool.run('block', 0);
  await vi.advanceTimersByTimeAsync(TIMEOUT_MS);

  expect(await hung).toBeInstanceOf(TaskTimedOut);
  expect(await next).toBe('done');
  vi.useRealTimers();
  await expectGone(pid);
});

it('replaces a process that was killed while idle', async () => {
  const warn = vi.spyOn(process, 'emitWarning').mockImplementation(() => {});
  const pid = await idlePid();
  process.kill(pid, 'SIGKILL');
  await vi.waitFor(() => expect(warn).toHaveBeenCalled(), { timeout: 10_000 });

  expect(await pool.run('pid', undefined)).not.toBe(pid);
});

it('replaces a process that has grown past its mark, and loses no task over it', async () => {
  const pid = await pool.run('pid', undefined);
  const [grown, next] = [pool.run('hoard', MOST_MEGABYTES), pool.run('pid', undefined)];

  expect(await grown).toBe(pid);
  expect(await next).not.toBe(pid);
  await expectGone(pid);
});

it('keeps a process whose growth was only garbage', async () => {
  const pid = await pool.run('pid', undefined);
  await pool.run('litter', MOST_MEGABYTES);

  expect(await pool.run('pid', undefined)).toBe(pid);
});

it('starts no second process for tasks that come one after another', async () => {
  const onDemand = createProcessPool<typeof tasks>({ ...OPTIONS, processes: 2, keepWarm: false });
  const [first, second] = [
    await onDemand.run('pid', undefined),
    await onDemand.run('pid', undefined),
  ];
  await onDemand.close();

  expect(second).toBe(first);
});

it("keeps the server's settings from its processes", async () => {
  expect(await pool.run('settings', undefined)).not.toHaveProperty('APP_SECRET');
});

it('neither keeps its parent alive nor outlives it', async () => {
  const stdout = await runScript('forgetfulParent.ts');

  expect(stdout).toMatch(/^\d+$/);
  await expectGone(Number(stdout));
});
