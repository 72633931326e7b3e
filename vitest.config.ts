import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/**/*.test.ts'] } },
      { test: { name: 'server', include: ['apps/server/**/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
});
