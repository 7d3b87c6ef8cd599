import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,assistant,server,sync}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // Each file has a database of its own, and loading the server anew would cost each seconds.
    isolate: false,
    // Many tests wait on other processes. More than four would use up PostgreSQL's connections.
    maxWorkers: Math.min(4, availableParallelism()),
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
