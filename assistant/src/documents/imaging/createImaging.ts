import { createProcessPool } from '../processes/processPool';
import type { Imaging } from '../reader';
import type * as tasks from './tasks';

const PROCESSES = 2;
const TIMEOUT_MS = 30_000;
/** WebAssembly never gives back what a huge picture once took. */
const MOST_MEGABYTES_AT_REST = 400;

/** On first use, so that a server starts without the image libraries. */
const loadUploads = () => import('./uploads');

export function createImaging(): Imaging {
  const decoders = createProcessPool<typeof tasks>({
    tasks: new URL('./tasks.ts', import.meta.url),
    processes: PROCESSES,
    keepWarm: false,
    timeoutMs: TIMEOUT_MS,
    mostMegabytes: MOST_MEGABYTES_AT_REST,
  });

  return {
    prepare: async bytes => (await loadUploads()).prepare(decoders, bytes),
    render: async (bytes, page, longSide) =>
      (await loadUploads()).render(decoders, { bytes, page, longSide }),
    close: () => decoders.close(),
  };
}
