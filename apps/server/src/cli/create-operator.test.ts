import { runEntryPoint } from '@chit/test/production/server-process.ts';
import { createTestDatabase } from '@chit/test/server/test-database.ts';
import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';

async function listAuditedUsers(databaseUrl) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  const { rows } = await client.query(
    'select phone, role, action from users join audit_entries on user_id = users.id',
  );
  await client.end();
  return rows;
}

test('creates an audited operator in an unmigrated database, with only DATABASE_URL', async () => {
  const { url, drop } = await createTestDatabase({ isEmpty: true });
  onTestFinished(drop);

  const result = await runEntryPoint('cli/create-operator.ts', { DATABASE_URL: url }, [
    '98765',
    '43210',
  ]);

  expect(result).toMatchObject({ exitCode: 0, stderr: '' });
  expect(await listAuditedUsers(url)).toEqual([
    { phone: '+919876543210', role: 'operator', action: 'operatorAdded' },
  ]);
});
