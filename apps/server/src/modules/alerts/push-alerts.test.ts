import { MINUTE_MS } from '@chit/domain';
import { getTranslator } from '@chit/locales';
import { createAlert, createPushToken } from '@chit/test/factories/alerts.ts';
import { createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { createSession } from '../auth/sessions.ts';
import { createAlerts } from './create-alerts.ts';

const FAILURE = { status: 'failed', reason: 'MessageRateExceeded' };
const ALERT = { kind: 'Account', type: 'kycApproved', parameters: {}, path: '/kyc' };

const server = await setUpTestServer();
const { pushSender } = server;

afterEach(async () => {
  vi.restoreAllMocks();
  pushSender.isDown = false;
  await server.context.jobQueue.deleteAllJobs();
});

async function createUserWithPushToken(options = {}) {
  const user = await createUser(server, options);
  return { ...user, token: await createPushToken(server, user) };
}

function listMessages({ token }) {
  return pushSender.messages.filter((message) => message.token === token);
}

async function runJobsAfter(delayMs) {
  server.clock.advanceTime(delayMs);
  await server.runDueJobs();
}

async function pushAlert(user, alert = {}) {
  const { id } = await createAlert(server, user, alert);
  await server.runDueJobs();
  return { id, receiptId: String(pushSender.messages.length - 1) };
}

function getRowById(table, id) {
  return server.database.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
}

describe('delivery', () => {
  test('sends an alert in her language, with its id and its route', async () => {
    const user = await createUserWithPushToken({ language: 'ta' });

    const { id } = await pushAlert(user);

    expect(listMessages(user)).toEqual([
      {
        token: user.token,
        title: getTranslator('ta')('alertMessages.kycApproved.title'),
        body: getTranslator('ta')('alertMessages.kycApproved.body'),
        channelId: 'account',
        data: { alertId: String(id), path: '/kyc' },
      },
    ]);
  });

  test('records the time of the push', async () => {
    const { id } = await pushAlert(await createUserWithPushToken());

    expect((await getRowById('alerts', id)).pushedAt).toEqual(server.clock.getTime());
  });

  test('sends to each of her phones', async () => {
    const user = await createUserWithPushToken();
    const token = await createPushToken(server, await createSession(server.context, user));

    await pushAlert(user);

    expect([listMessages(user).length, listMessages({ token }).length]).toEqual([1, 1]);
  });

  test('sends once when the job runs twice', async () => {
    const user = await createUserWithPushToken();
    const { id } = await pushAlert(user);

    await server.context.jobQueue.send('push-alerts', { alertIds: [id], attemptNumber: 1 });
    await server.runDueJobs();

    expect(listMessages(user)).toHaveLength(1);
  });

  test('keeps a muted kind in the inbox without pushing it', async () => {
    const user = await createUserWithPushToken();
    await server.database
      .updateTable('users')
      .set({ mutedAlertKinds: ['Due'] })
      .where('id', '=', user.userId)
      .execute();

    await pushAlert(user, { kind: 'Due' });

    expect(listMessages(user)).toEqual([]);
    expect((await user.api.get('/alerts')).data.items).toHaveLength(1);
  });

  test('queues nothing when the transaction rolls back', async () => {
    const { userId } = await createUserWithPushToken();

    const command = runInTransaction(server.context, async (transaction) => {
      await createAlerts(transaction, [{ ...ALERT, userId }]);
      throw new Error('rollback');
    });

    await expect(command).rejects.toThrow('rollback');
    expect(await server.context.jobQueue.findJobs('push-alerts')).toEqual([]);
  });

  test('sends 120 alerts in requests of at most 50', async () => {
    const { userId } = await createUserWithPushToken();
    const sendMessages = vi.spyOn(pushSender, 'sendMessages');

    await runInTransaction(server.context, (transaction) =>
      createAlerts(transaction, Array(120).fill({ ...ALERT, userId })),
    );
    await server.runDueJobs();

    const messageCounts = sendMessages.mock.calls.map(([messages]) => messages.length);
    expect(messageCounts.toSorted()).toEqual([20, 50, 50]);
  });
});

describe('failures', () => {
  test('sends after an outage of the push service', async () => {
    const user = await createUserWithPushToken();
    pushSender.isDown = true;
    await expect(pushAlert(user)).rejects.toThrow('isDown');

    pushSender.isDown = false;
    await server.runDueJobs();

    expect(listMessages(user)).toHaveLength(1);
  });

  test('retries a message that the push service refused', async () => {
    const user = await createUserWithPushToken();
    vi.spyOn(pushSender, 'sendMessages').mockResolvedValueOnce([FAILURE]);
    await pushAlert(user);

    await runJobsAfter(MINUTE_MS);

    expect(listMessages(user)).toHaveLength(1);
  });

  test('stops after five refusals', async () => {
    const sendMessages = vi.spyOn(pushSender, 'sendMessages').mockResolvedValue([FAILURE]);
    await pushAlert(await createUserWithPushToken());

    for (let runCount = 0; runCount < 6; runCount += 1) await runJobsAfter(10 * MINUTE_MS);

    expect(sendMessages).toHaveBeenCalledTimes(5);
  });

  test('does not repeat an alert that one of her two phones received', async () => {
    const user = await createUserWithPushToken();
    await createPushToken(server, await createSession(server.context, user));
    const sendMessages = vi
      .spyOn(pushSender, 'sendMessages')
      .mockResolvedValue([FAILURE, { status: 'accepted', receiptId: 'second-phone' }]);
    await pushAlert(user);

    await runJobsAfter(MINUTE_MS);

    expect(sendMessages).toHaveBeenCalledTimes(1);
  });

  test('removes a token that the response reports as unregistered', async () => {
    const user = await createUserWithPushToken();
    pushSender.unregisteredTokens.add(user.token);

    await pushAlert(user);

    expect((await getRowById('sessions', user.sessionId)).pushToken).toBeNull();
  });
});

describe('receipts', () => {
  test('reads none before 15 minutes', async () => {
    const getReceipts = vi.spyOn(pushSender, 'getReceipts');
    await pushAlert(await createUserWithPushToken());

    await runJobsAfter(15 * MINUTE_MS - 1);

    expect(getReceipts).not.toHaveBeenCalled();
  });

  test('removes a token that a receipt reports as unregistered', async () => {
    const user = await createUserWithPushToken();
    const { receiptId } = await pushAlert(user);
    pushSender.receipts.set(receiptId, { status: 'unregistered' });

    await runJobsAfter(15 * MINUTE_MS);

    expect((await getRowById('sessions', user.sessionId)).pushToken).toBeNull();
  });

  test('sends again when a receipt reports a failure', async () => {
    const user = await createUserWithPushToken();
    const { receiptId } = await pushAlert(user);
    pushSender.receipts.set(receiptId, FAILURE);

    await runJobsAfter(15 * MINUTE_MS);
    await runJobsAfter(MINUTE_MS);

    expect(listMessages(user)).toHaveLength(2);
  });

  test('asks again for a receipt that was not ready', async () => {
    const getReceipts = vi.spyOn(pushSender, 'getReceipts').mockResolvedValueOnce(new Map());
    const { receiptId } = await pushAlert(await createUserWithPushToken());

    await runJobsAfter(15 * MINUTE_MS);
    await runJobsAfter(15 * MINUTE_MS);

    expect(getReceipts.mock.calls).toEqual([[[receiptId]], [[receiptId]]]);
  });
});

describe('tokens', () => {
  test('pushes only to the latest user of a shared phone', async () => {
    const firstUser = await createUserWithPushToken();
    const secondUser = await createUser(server);

    await secondUser.api.put('/me/push-token', { token: firstUser.token });
    await pushAlert(firstUser);
    const { id } = await pushAlert(secondUser);

    expect(listMessages(firstUser).map(({ data }) => data.alertId)).toEqual([String(id)]);
  });

  test('does not push a queued alert after she signs out', async () => {
    const user = await createUserWithPushToken();
    await createAlert(server, user);

    await user.api.delete('/auth/session');
    await server.runDueJobs();

    expect(listMessages(user)).toEqual([]);
  });

  test('accepts concurrent registrations of one token', async () => {
    const users = await Promise.all([createUser(server), createUser(server), createUser(server)]);

    const responses = await Promise.all(
      users.map(({ api }) => api.put('/me/push-token', { token: 'ExponentPushToken[shared]' })),
    );

    expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
  });

  test('refuses a token that is not in the format of Expo', async () => {
    const user = await createUser(server);

    const response = await user.api.put('/me/push-token', { token: 'fcm:123' });

    expect(response.error.code).toBe('INVALID_REQUEST');
  });
});
