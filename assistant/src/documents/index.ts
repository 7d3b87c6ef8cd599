export * from './reader';
export { createImaging } from './imaging/createImaging';
export { createReader, READING_TIMEOUT_MS, type ReaderOptions } from './createReader';
export type { ProcessMemory } from './processes/tidyUp';
