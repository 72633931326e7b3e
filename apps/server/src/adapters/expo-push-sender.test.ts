import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';

import { startExpoPushService } from '@chit/test/local-services/expo-push-service.ts';
import { createJsonResponse } from '@chit/test/local-services/http-service.ts';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';

const service = await startExpoPushService();
// expo-server-sdk reads EXPO_BASE_URL when it is imported.
vi.stubEnv('EXPO_BASE_URL', service.url);
const { createExpoPushSender } = await import('./expo-push-sender.ts');

afterEach(() => {
  service.setState('available');
  // A request that times out before it arrives does not consume its queued response.
  service.clearQueuedResponses();
});
afterAll(() => service.stop());

const createSender = (options = {}) =>
  createExpoPushSender({ ...service.adapterOptions, ...options });

const createMessage = () => ({
  token: `ExponentPushToken[${randomUUID()}]`,
  title: 'ஏலம் தொடங்கியது',
  body: '₹5,00,000',
  channelId: 'auctions' as const,
  data: { alertId: randomUUID(), path: '/auctions' },
});

async function sendAndGetReceiptIds(messages) {
  const results = await createSender().sendMessages(messages);
  return results.map(({ receiptId }) => receiptId);
}

describe('sendMessages', () => {
  test('sends the text, channel and data at high priority', async () => {
    const { token, ...content } = createMessage();

    await createSender().sendMessages([{ token, ...content }]);

    expect(service.messages.at(-1)).toMatchObject({ to: token, priority: 'high', ...content });
  });

  test('returns the result of each message in order', async () => {
    const messages = [createMessage(), createMessage(), createMessage()];
    service.ticketErrorsByToken.set(messages[0].token, 'DeviceNotRegistered');
    service.ticketErrorsByToken.set(messages[2].token, 'MessageTooBig');

    const results = await createSender().sendMessages(messages);

    expect(results).toEqual([
      { status: 'unregistered' },
      { status: 'accepted', receiptId: expect.any(String) },
      { status: 'failed', reason: 'MessageTooBig' },
    ]);
  });

  test('splits a batch that exceeds the limit of one request', async () => {
    const results = await createSender().sendMessages(Array.from({ length: 250 }, createMessage));

    expect(results.filter(({ status }) => status === 'accepted')).toHaveLength(250);
  });

  test('fails only the message whose token belongs to another Expo project', async () => {
    const messages = [createMessage(), createMessage(), createMessage()];
    service.foreignTokens.add(messages[1].token);

    const results = await createSender().sendMessages(messages);

    expect(results.map(({ status }) => status)).toEqual(['accepted', 'failed', 'accepted']);
  });

  test('retries after HTTP 429', async () => {
    service.queueResponse({ status: 429 });

    const results = await createSender().sendMessages([createMessage()]);

    expect(results).toMatchObject([{ status: 'accepted' }]);
  });

  test.each(['failing', 'disconnecting'])('rejects when the service is %s', async (state) => {
    service.setState(state);

    await expect(createSender().sendMessages([createMessage()])).rejects.toThrow(
      'Expo push request failed',
    );
  });

  test('times out when the service hangs', async () => {
    service.setState('hanging');

    await expect(createSender({ timeoutMs: 50 }).sendMessages([createMessage()])).rejects.toThrow(
      'TIMEOUT',
    );
  });

  test('reports a rejected request without quoting its push token', async () => {
    const message = createMessage();
    const errors = [{ code: 'VALIDATION_ERROR', message: `Invalid ${message.token}` }];
    service.queueResponse(createJsonResponse(400, { errors }));

    const error = await createSender()
      .sendMessages([message])
      .catch((error) => error);

    expect(error.message).toContain('code=VALIDATION_ERROR, statusCode=400');
    expect(inspect(error)).not.toContain(message.token);
  });
});

describe('getReceipts', () => {
  test('returns the outcome of each delivery', async () => {
    const messages = [createMessage(), createMessage(), createMessage()];
    service.receiptErrorsByToken.set(messages[1].token, 'DeviceNotRegistered');
    service.receiptErrorsByToken.set(messages[2].token, 'InvalidCredentials');
    const receiptIds = await sendAndGetReceiptIds(messages);

    const receipts = await createSender().getReceipts(receiptIds);

    expect(receiptIds.map((receiptId) => receipts.get(receiptId))).toEqual([
      { status: 'delivered' },
      { status: 'unregistered' },
      { status: 'failed', reason: 'InvalidCredentials' },
    ]);
  });

  test('omits a receipt that is not ready', async () => {
    expect(await createSender().getReceipts([randomUUID()])).toEqual(new Map());
  });

  test('splits a list that exceeds the limit of one request', async () => {
    const receiptIds = await sendAndGetReceiptIds(Array.from({ length: 1001 }, createMessage));

    const receipts = await createSender().getReceipts(receiptIds);

    expect(receipts.size).toBe(1001);
  });

  test('times out when the response body stalls', async () => {
    service.queueResponse({ status: 200, headers: { 'content-length': '100' }, body: '{' });

    await expect(createSender({ timeoutMs: 50 }).getReceipts([randomUUID()])).rejects.toThrow(
      'TIMEOUT',
    );
  });
});
