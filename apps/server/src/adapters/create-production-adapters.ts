import type { Configuration } from '../configuration.ts';
import type { Adapters } from '../context.ts';
import { createBufferedOutput, createLogger } from '../observability/logger.ts';
import { systemClock } from './clock.ts';
import { createDiskFileStore } from './disk-file-store.ts';
import { createExpoPushSender } from './expo-push-sender.ts';
import type { FileStore } from './file-store.ts';
import { createMsg91CodeSender } from './msg91-code-sender.ts';
import { createSmtpMailSender } from './smtp-mail-sender.ts';

async function createFileStore(options: Configuration['fileStorage']): Promise<FileStore> {
  if (options.type === 'disk') return createDiskFileStore(options.directory);
  // Imported only when configured, because the AWS SDK is large.
  const { createS3FileStore } = await import('./s3-file-store.ts');
  return createS3FileStore(options);
}

export async function createProductionAdapters(configuration: Configuration): Promise<Adapters> {
  const logger = createLogger(configuration.logLevel, createBufferedOutput());
  return {
    clock: systemClock,
    logger,
    codeSender: createMsg91CodeSender(configuration.msg91),
    pushSender: createExpoPushSender(configuration.expoPush),
    mailSender: createSmtpMailSender(configuration.smtp, logger),
    fileStore: await createFileStore(configuration.fileStorage),
  };
}
