import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';
import type { ProcessMemory } from './tidyUp';

// By its path, since the parent may have another loader and any working directory.
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

// Pixels lie outside the JavaScript heap, where neither V8 nor glibc is quick to give them back.
const FRUGAL_HEAP = [
  '--expose-gc',
  '--max-semi-space-size=4',
  '--no-concurrent-array-buffer-sweeping',
];
const FRUGAL_MALLOC = { MALLOC_MMAP_THRESHOLD_: '131072' };
// Garbage is collected after each task, so V8 need neither start on it midway nor drop idle code.
const UNDISTURBED = ['--no-incremental-marking', '--no-flush-bytecode'];

const TIDY_UP = { filename: new URL('./tidyUp.ts', import.meta.url).href, name: 'tidyUp' };

type Tasks = Record<string, (input: never) => unknown>;

export interface ProcessPool<T extends Tasks> {
  /** Waits for a free process, then runs one of the module's exports there. */
  run<Name extends keyof T & string>(
    name: Name,
    input: Parameters<T[Name]>[0],
  ): Promise<Awaited<ReturnType<T[Name]>>>;
  close(): Promise<void>;
}

interface PoolOptions {
  /** The module whose exports the processes run. */
  tasks: URL;
  processes: number;
  /** Whether they start at once and stay, or start on demand and leave when idle. */
  keepWarm: boolean;
  /** Counted from a task's start, so that waiting in line costs it nothing. */
  timeoutMs: number;
  /** A process that holds more than this after a task is replaced. */
  mostMegabytes: number;
  /** Told what a process holds after each of its tasks. */
  onMemory?: (memory: ProcessMemory) => void;
}

/** Starting one takes a second, so it stays through the working day. */
const IDLE_MS = 12 * 60 * 60_000;

export class TaskTimedOut extends Error {}

/** A pool of one, since only so can a certain process be asked or replaced. */
function startChild({ tasks, keepWarm }: PoolOptions): Tinypool {
  const child = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    filename: tasks.href,
    execArgv: ['--import', TSX, ...FRUGAL_HEAP, ...UNDISTURBED],
    // They open strangers' files, so they get none of the server's settings.
    env: { TMPDIR: tmpdir(), ...FRUGAL_MALLOC },
    minThreads: keepWarm ? 1 : 0,
    maxThreads: 1,
    idleTimeout: IDLE_MS,
  });
  // The process died between tasks. It is replaced, and no caller is waiting to be told.
  return child.on('error', (error: Error) => process.emitWarning(error));
}

/** Child processes, of which one that crashes, hangs or grows is replaced at no other task's cost. */
export function createProcessPool<T extends Tasks>(options: PoolOptions): ProcessPool<T> {
  const inTurn = pLimit(options.processes);
  /** The one to use next comes last: it worked last, and so is the warmest. */
  const idle = Array.from({ length: options.processes }, () => startChild(options));
  const busy = new Set<Tinypool>();
  let lastRelease = Promise.resolve();
  let isClosed = false;

  async function runOn(child: Tinypool, task: { name: string }, input?: unknown) {
    if (isClosed) {
      throw new Error('The pool is closed');
    }
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs);
    try {
      return await child.run(input, { ...task, signal: timeout.signal });
    } catch (error) {
      throw timeout.signal.aborted ? new TaskTimedOut(`${task.name} took too long`) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  async function acquire() {
    // One that is tidying up is free long before another has started.
    if (idle.at(-1)?.threads.length === 0) {
      await Promise.allSettled([lastRelease]);
    }
    const child = idle.pop() as Tinypool;
    busy.add(child);
    return child;
  }

  async function release(child: Tinypool) {
    const memory: ProcessMemory | null = await runOn(child, TIDY_UP).catch(() => null);
    if (memory) {
      options.onMemory?.(memory);
    }
    busy.delete(child);
    if (isClosed || (memory && memory.residentMegabytes <= options.mostMegabytes)) {
      idle.push(child);
    } else {
      idle.unshift(startChild(options));
      await child.destroy();
    }
  }

  return {
    run: (name, input) =>
      // The caller has its answer at once, while the turn lasts until the process is fit again.
      new Promise((resolve, reject) => {
        inTurn(async () => {
          const child = await acquire();
          await runOn(child, { name }, input).then(resolve, reject);
          await (lastRelease = release(child));
        }).catch(reject);
      }),
    async close() {
      isClosed = true;
      await Promise.all([...idle, ...busy].map(child => child.destroy()));
    },
  };
}
