import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, expect, test } from 'vitest';

import { checkLedger } from './check-ledger.ts';

const server = await setUpTestServer();

beforeEach(async () => {
  await server.database.deleteFrom('ledgerAccounts').execute();
  await server.database.deleteFrom('operatorMailings').execute();
});

function createBalanceWithoutEntries({ userId }) {
  return server.database
    .insertInto('ledgerAccounts')
    .values({ ownerId: userId, accountType: 'User', balancePaise: 1 })
    .execute();
}

test('stores a passed check without an alert', async () => {
  const operator = await createOperator(server);

  await checkLedger(server.context);

  const { data } = await operator.api.get('/operator/ledger-check');
  expect(data.latestCheck.violationCount).toBe(0);
  expect(await listAlerts(server, operator)).toEqual([]);
});

test('emails the violated invariant with its ids', async () => {
  const operator = await createOperator(server, { email: 'ravi@example.com' });
  await createBalanceWithoutEntries(operator);

  await checkLedger(server.context);
  await server.runDueJobs();

  expect(server.mailSender.messages.at(-1).text).toContain(
    `each account's balance equals the sum of its entries: ${operator.userId}`,
  );
});

test('alerts once when a failing check runs twice in a day', async () => {
  const operator = await createOperator(server);
  await createBalanceWithoutEntries(operator);

  await checkLedger(server.context);
  await checkLedger(server.context);

  expect(await listAlerts(server, operator)).toMatchObject([{ type: 'ledgerCheckFailed' }]);
});
