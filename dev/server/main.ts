/** Development entry point: the real server with demo data, and senders that only log. */
import { systemClock } from '@chit/server/adapters/clock.ts';
import { buildServer } from '@chit/server/build-server.ts';
import { closeContext } from '@chit/server/context.ts';
import { startWorkers } from '@chit/server/jobs/start-workers.ts';
import cors from '@fastify/cors';
import closeWithGrace from 'close-with-grace';
import { pino } from 'pino';
import createPrettyStream from 'pino-pretty';

import { DatabaseUrlError } from './database-server.ts';
import { openDevContext } from './open-dev-context.ts';
import { prepareDatabase } from './prepare-database.ts';
import { DEMO_USERS } from './seed/demo-users.ts';
import { DATABASE_URL, HOST, PORT, PREVIEW_PORT } from './settings.ts';
import { simulateMembers } from './simulator/simulate-members.ts';

const logger = pino(createPrettyStream({ ignore: 'pid,hostname', sync: true }));

try {
  await prepareDatabase(logger);
} catch (error) {
  if (!(error instanceof DatabaseUrlError)) throw error;
  logger.fatal(error.message);
  process.exit(1);
}

const context = await openDevContext({
  databaseUrl: DATABASE_URL,
  clock: systemClock,
  logger,
  hasWorkers: true,
});
// A line for each request would bury the one-time codes.
const app = buildServer({ ...context, logger: logger.child({}, { level: 'warn' }) });
// Only the browser preview needs CORS. It authenticates by header, so any origin may be allowed.
app.register(cors, { methods: '*', exposedHeaders: '*' });

await app.listen({ host: HOST, port: PORT });
await startWorkers(context);
const simulation = new AbortController();
void simulateMembers(context, simulation.signal);
closeWithGrace(async ({ err: error }) => {
  if (error !== undefined) logger.fatal(error);
  simulation.abort();
  await app.close();
  await closeContext(context);
});

console.info(`
App: http://localhost:${PREVIEW_PORT}
API: http://${HOST}:${PORT}

Sign in with a demo number or a new one. The one-time code appears in this log.
${DEMO_USERS.map(({ phone, name, description }) => `  ${phone}  ${name}, ${description}`).join('\n')}
`);
