/** Rewrites the server's database types from a freshly migrated database. */
import { execSync } from 'node:child_process';

import { createTestDatabase } from './test-database.ts';

const database = await createTestDatabase();
try {
  execSync('kysely-codegen --config-file apps/server/kysely-codegen.json', {
    env: { ...process.env, DATABASE_URL: database.url },
    stdio: 'inherit',
  });
} finally {
  await database.drop();
}
