import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { reporters: 'verbose', testTimeout: 5 * 60_000, hookTimeout: 20 * 60_000 },
});
