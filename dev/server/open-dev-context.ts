import { createDiskFileStore } from '@chit/server/adapters/disk-file-store.ts';
import { openContext, type Context, type ContextOptions } from '@chit/server/context.ts';

import { createLoggingSenders } from './logging-senders.ts';
import { SECRETS, STORAGE_DIRECTORY } from './settings.ts';

const DATABASE_POOL_SIZE = 10;

export function openDevContext(
  options: Pick<ContextOptions, 'databaseUrl' | 'clock' | 'logger' | 'hasWorkers'>,
): Promise<Context> {
  return openContext({
    ...options,
    ...createLoggingSenders(options.logger),
    fileStore: createDiskFileStore(STORAGE_DIRECTORY),
    databasePoolSize: DATABASE_POOL_SIZE,
    secrets: SECRETS,
  });
}
