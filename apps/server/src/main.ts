/** Production entry point. It can construct only the real adapters. */
import closeWithGrace from 'close-with-grace';

import { createProductionAdapters } from './adapters/create-production-adapters.ts';
import { buildServer } from './build-server.ts';
import { runProgram } from './cli/run-program.ts';
import { parseConfiguration } from './configuration.ts';
import { closeContext, openContext } from './context.ts';
import { migrateDatabase } from './database/migrate-database.ts';
import { startWorkers } from './jobs/start-workers.ts';
import { buildMetricsServer } from './observability/metrics.ts';
import { verifyEncryptionKey } from './security/verify-encryption-key.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

async function main(): Promise<void> {
  const configuration = parseConfiguration(process.env);
  const { databaseUrl, databasePoolSize, secrets, host, port } = configuration;
  const adapters = await createProductionAdapters(configuration);
  const { logger } = adapters;

  await migrateDatabase(databaseUrl, logger);
  const context = await openContext({
    ...adapters,
    databaseUrl,
    databasePoolSize,
    secrets,
    hasWorkers: true,
  });
  await verifyEncryptionKey(context);

  const app = buildServer(context, configuration);
  const metricsServer = buildMetricsServer(app, context);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger }, async ({ err: error }) => {
    if (error !== undefined) logger.fatal(error, 'uncaught error');
    await app.close();
    await metricsServer.close();
    await closeContext(context);
  });

  const metricsUrl = await metricsServer.listen(configuration.metrics);
  const url = await app.listen({ host, port });
  await startWorkers(context);
  logger.info({ url, metricsUrl }, 'server started');
}

await runProgram(main);
