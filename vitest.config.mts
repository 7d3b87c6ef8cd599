import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/{core,assistant,server,sync}/**/*.test.ts'],
    setupFiles: ['test/support/seedProperties.ts'],
    // Each file has a database of its own, and loading the server anew would cost each seconds.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
