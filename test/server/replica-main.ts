/** Entry point of the process that `startReplica` forks. */
import { once } from 'node:events';

import { createManualClock } from '@chit/dev-server/manual-clock.ts';
import { buildServer } from '@chit/server/build-server.ts';
import { openContext } from '@chit/server/context.ts';
import cors from '@fastify/cors';
import { pino } from 'pino';

import { createFakeServices } from '../fakes/fake-services.ts';

process.on('disconnect', () => process.exit());

const [{ databaseUrl, secrets, startTime }] = await once(process, 'message');
const context = await openContext({
  clock: createManualClock(startTime),
  ...createFakeServices(),
  logger: pino({ level: process.env.TEST_LOG_LEVEL ?? 'silent' }),
  databaseUrl,
  databasePoolSize: 4,
  secrets,
  hasWorkers: false,
});
const app = buildServer(context);
app.register(cors, { methods: '*', exposedHeaders: '*' });
process.send(await app.listen({ host: '127.0.0.1', port: 0 }));
