import { availableParallelism } from 'node:os';

import { defineConfig } from 'vitest/config';

/** A worker holds about 15 connections, and PostgreSQL allows 100 by default. */
const MAXIMUM_WORKER_COUNT = 4;

export default defineConfig({
  test: {
    include: ['{packages,apps/server,dev/server,test/scenarios}/**/*.test.ts'],
    globalSetup: 'test/server/global-setup.ts',
    // A worker's files share loaded modules, which take seconds to import, and connections.
    isolate: false,
    // Node itself loads the code, as in production. No test mocks a module.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    // A worker often waits for PostgreSQL, so one more than the cores keeps them busy.
    maxWorkers: Math.min(availableParallelism() + 1, MAXIMUM_WORKER_COUNT),
    env: { NODE_EXTRA_CA_CERTS: `${import.meta.dirname}/test/fixtures/tls/certificate.pem` },
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
