import type { Kysely } from 'kysely';
import type { PgBoss } from 'pg-boss';
import type { Logger } from 'pino';

import type { Clock } from './adapters/clock.ts';
import type { CodeSender } from './adapters/code-sender.ts';
import type { FileStore } from './adapters/file-store.ts';
import type { MailSender } from './adapters/mail-sender.ts';
import type { PushSender } from './adapters/push-sender.ts';
import { connectDatabase } from './database/connect-database.ts';
import type { DB } from './database/schema.generated.ts';
import { startJobQueue } from './jobs/job-queue.ts';
import { createAccessTokenCodec, type AccessTokenCodec } from './security/access-tokens.ts';

export interface Adapters {
  clock: Clock;
  codeSender: CodeSender;
  pushSender: PushSender;
  mailSender: MailSender;
  fileStore: FileStore;
  logger: Logger;
}

export interface Secrets {
  /** Keys access tokens, refresh tokens and the HMACs of one-time codes. */
  tokenSecret: Buffer;
  /** The 32-byte AES key of everything that is encrypted at rest. */
  encryptionKey: Buffer;
  /** The gateway callback is off when this is undefined. */
  gatewaySecret?: string;
}

export interface ContextOptions extends Adapters {
  databaseUrl: string;
  databasePoolSize: number;
  secrets: Secrets;
  /** False for a process that only enqueues jobs, such as a command line tool. */
  hasWorkers: boolean;
}

/** Everything that a command, query or job may depend on. It is the first parameter of each. */
export interface Context extends Adapters {
  databaseUrl: string;
  database: Kysely<DB>;
  jobQueue: PgBoss;
  secrets: Secrets;
  accessTokens: AccessTokenCodec;
}

/** Connects to a database that `migrateDatabase` has brought up to date. */
export async function openContext(options: ContextOptions): Promise<Context> {
  return {
    ...options,
    jobQueue: await startJobQueue(options),
    database: connectDatabase(options),
    accessTokens: createAccessTokenCodec(options.secrets.tokenSecret, options.clock),
  };
}

/** Waits for running jobs, then closes every database connection. */
export async function closeContext(context: Context): Promise<void> {
  await context.jobQueue.stop();
  await context.database.destroy();
}
