import { Mutex } from 'async-mutex';
import type { Instances } from '../storage';

/** Locks that hold within one running copy of the app. */
export function createLocalLocks(): Instances['exclusively'] {
  const locks = new Map<string, Mutex>();

  return (name, work) => {
    const lock = locks.get(name) ?? new Mutex();
    locks.set(name, lock);
    return lock.runExclusive(work);
  };
}
