import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,packages,demo}/**/__tests__/**/*.test.ts'],
    // No test replaces a module, so the files can share the cost of loading the server.
    isolate: false,
    // Generous, since other test suites share the processor.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
