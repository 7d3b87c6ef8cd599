import { availableParallelism } from 'node:os';
import { READING_FAILURES } from '@vanclerk/core';
import { createProcessPool, TaskTimedOut } from './processes/processPool';
import { reasonOf } from './processes/reasonOf';
import type { ProcessMemory } from './processes/tidyUp';
import { UnreadableDocument, type DocumentReader } from './reader';
import type * as tasks from './readerTasks';

export interface ReaderOptions {
  /** How many documents are read at once. Others wait their turn. */
  processes?: number;
  /** Off, they start only when a document comes. */
  keepWarm?: boolean;
  /** For one document, from when its turn comes. */
  timeoutMs?: number;
  /** Told what a process holds after each document. */
  onMemory?: (memory: ProcessMemory) => void;
}

export const READING_TIMEOUT_MS = 90_000;
/** Of the 800 that a process may take, this leaves enough for the next document. */
const MOST_MEGABYTES_AT_REST = 700;

export function createReader({
  processes = availableParallelism() >= 4 ? 2 : 1,
  keepWarm = true,
  timeoutMs = READING_TIMEOUT_MS,
  onMemory,
}: ReaderOptions = {}): DocumentReader {
  const readers = createProcessPool<typeof tasks>({
    tasks: new URL('./readerTasks.ts', import.meta.url),
    processes,
    keepWarm,
    timeoutMs,
    mostMegabytes: MOST_MEGABYTES_AT_REST,
    onMemory,
  });

  return {
    read: (files, context) =>
      readers.run('read', { files, context }).catch((cause: unknown) => {
        const reason =
          cause instanceof TaskTimedOut ? 'timed_out' : reasonOf(cause, READING_FAILURES);
        throw new UnreadableDocument(reason ?? 'reader_error', { cause });
      }),
    close: () => readers.close(),
  };
}
