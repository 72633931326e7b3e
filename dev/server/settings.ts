import { hash } from 'node:crypto';
import path from 'node:path';

import type { Secrets } from '@chit/server/context.ts';

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/chit_dev';
export const HOST = process.env.HOST ?? 'localhost';
export const PORT = Number(process.env.PORT ?? 3000);
export const PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8081);
export const STORAGE_DIRECTORY = path.join(import.meta.dirname, 'storage');

/** Constant, so that sessions and encrypted demo data survive a restart. */
export const SECRETS: Secrets = {
  tokenSecret: hash('sha256', 'development token secret', 'buffer'),
  encryptionKey: hash('sha256', 'development encryption key', 'buffer'),
};
