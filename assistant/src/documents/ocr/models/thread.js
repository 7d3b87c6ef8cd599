// In JavaScript, because on Node 20 a thread doesn't inherit its process's TypeScript loader.
import { getEnvironmentData, setEnvironmentData } from 'node:worker_threads';
import { require } from 'tsx/cjs/api';

const { startModel } = require('./session.ts', import.meta.url);

export const run = await startModel(getEnvironmentData('recogniser'), 1);

// The runtime has its own copy of the model now.
setEnvironmentData('recogniser', undefined);
globalThis.gc?.();
