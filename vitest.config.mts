import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{apps/api,packages,demo}/**/__tests__/**/*.test.ts'],
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
