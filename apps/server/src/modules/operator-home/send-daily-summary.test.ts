import { getTranslator } from '@chit/locales';
import { createUnverifiedBankAccount } from '@chit/test/factories/identity.ts';
import { advanceDays } from '@chit/test/factories/prizes.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, expect, test } from 'vitest';

import { sendDailySummary } from './send-daily-summary.ts';

const server = await setUpTestServer();
await createOperator(server, { email: 'ravi@example.com' });
await createOperator(server, { email: 'meena@example.com', language: 'ta' });
await createOperator(server);

beforeEach(async () => {
  await server.database.deleteFrom('bankAccounts').execute();
  await server.database.deleteFrom('operatorMailings').execute();
});

async function runJob() {
  await sendDailySummary(server.context);
  await server.runDueJobs();
  return server.mailSender.messages.splice(0);
}

async function createWaitingItem() {
  await createUnverifiedBankAccount(server, await createUser(server));
}

test('sends nothing when every queue is empty', async () => {
  expect(await runJob()).toEqual([]);
});

test('lists a queue with its count and its oldest item', async () => {
  await createWaitingItem();
  advanceDays(server, 2);

  const messages = await runJob();

  const { text } = messages.find(({ to }) => to === 'ravi@example.com');
  expect(text).toContain('Bank accounts to verify: 1\nOldest waiting 2 days');
});

test("writes in the operator's language", async () => {
  await createWaitingItem();

  const messages = await runJob();

  const { text } = messages.find(({ to }) => to === 'meena@example.com');
  expect(text).toContain(getTranslator('ta')('operatorHome.queues.BankAccounts'));
});

test('mails each address once when the job runs twice in a day', async () => {
  await createWaitingItem();

  const messages = [...(await runJob()), ...(await runJob())];

  expect(messages.map(({ to }) => to).sort()).toEqual(['meena@example.com', 'ravi@example.com']);
});
