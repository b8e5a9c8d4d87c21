import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,packages,demo}/**/__tests__/**/*.test.ts'],
    // Generous, since other test suites share the processor.
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
