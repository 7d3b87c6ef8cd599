import { availableParallelism } from 'node:os';

/** How many cores one document is spread over. Each further one costs memory and gains little. */
export const THREADS = Math.min(4, availableParallelism());
