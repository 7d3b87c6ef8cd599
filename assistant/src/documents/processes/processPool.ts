import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { pathToFileURL } from 'node:url';
import pLimit from 'p-limit';
import { Tinypool } from 'tinypool';

// By its path, since the parent may have another loader and any working directory.
const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

// Pixels lie outside the JavaScript heap, where neither V8 nor glibc is quick to give them back.
const FRUGAL_HEAP = ['--expose-gc', '--max-semi-space-size=4'];
const FRUGAL_MALLOC = { MALLOC_MMAP_THRESHOLD_: '131072' };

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
}

/** Starting one takes a second, so it stays through the working day. */
const IDLE_MS = 12 * 60 * 60_000;

export class TaskTimedOut extends Error {}

/** Child processes, of which one that crashes or hangs fails only its own task and is replaced. */
export function createProcessPool<T extends Tasks>(options: PoolOptions): ProcessPool<T> {
  const inTurn = pLimit(options.processes);
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    filename: options.tasks.href,
    execArgv: ['--import', TSX, ...FRUGAL_HEAP],
    // They open strangers' files, so they get none of the server's settings.
    env: { TMPDIR: tmpdir(), ...FRUGAL_MALLOC },
    minThreads: options.keepWarm ? options.processes : 0,
    maxThreads: options.processes,
    idleTimeout: IDLE_MS,
  });
  // A process died between tasks. It is replaced, and no caller is waiting to be told.
  pool.on('error', (error: Error) => process.emitWarning(error));
  let isClosed = false;

  async function runNow(name: string, input: unknown) {
    if (isClosed) {
      throw new Error('The pool is closed');
    }
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), options.timeoutMs);
    try {
      return await pool.run(input, { name, signal: timeout.signal });
    } catch (error) {
      throw timeout.signal.aborted ? new TaskTimedOut(`${name} took too long`) : error;
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    run: (name, input) => inTurn(runNow, name, input),
    async close() {
      isClosed = true;
      await pool.destroy();
    },
  };
}
