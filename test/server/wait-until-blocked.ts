import { sql } from 'kysely';
import { expect } from 'vitest';

import type { TestServer } from './test-server.ts';

async function countLockWaits({ database }: TestServer) {
  const { rows } = await sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'
  `.execute(database);
  return rows.length;
}

/** Resolves once `statementCount` statements in the server's database are waiting for a lock. */
export async function waitUntilBlocked(server: TestServer, statementCount = 1) {
  await expect.poll(() => countLockWaits(server)).toBe(statementCount);
}
