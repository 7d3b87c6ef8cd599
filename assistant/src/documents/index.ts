export * from './reader';
export { createImaging } from './imaging/createImaging';
export { createReader, READING_TIMEOUT_MS, type ReaderOptions } from './createReader';
