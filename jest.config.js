import { availableParallelism } from 'node:os';

import { createJestProject } from './test/native/create-jest-project.js';

/** Each worker's server opens up to 13 of PostgreSQL's default 100 connections. */
const MAXIMUM_WORKER_COUNT = 4;

export default {
  projects: [
    createJestProject('android', ['apps/mobile', 'test/acceptance']),
    // Screens share their code between platforms, so only these directories also run on iOS.
    createJestProject('ios', ['apps/mobile/src/device', 'test/acceptance']),
  ],
  // A worker often waits for a timer or PostgreSQL, so one more than the cores keeps them busy.
  maxWorkers: Math.min(availableParallelism() + 1, MAXIMUM_WORKER_COUNT),
  testTimeout: 180_000,
  // On a busy machine, a worker with no open handle can exceed the default of 500 ms.
  workerGracefulExitTimeout: 10_000,
};
