import { inspect } from 'node:util';

import { createJsonResponse } from '@chit/test/local-services/http-service.ts';
import { startMsg91Service } from '@chit/test/local-services/msg91-service.ts';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createMsg91CodeSender } from './msg91-code-sender.ts';

const MESSAGE = { phone: '+919876543210', code: '048213' };

let service;

beforeEach(async () => {
  service = await startMsg91Service();
});

afterEach(() => service.stop());

const sendCode = (options = {}) =>
  createMsg91CodeSender({ ...service.adapterOptions, ...options }).sendCode(MESSAGE);

test('sends the code to the phone number through the template', async () => {
  await sendCode();

  expect(service.messages).toEqual([MESSAGE]);
});

test('rejects with the reason of an error that arrives as HTTP 200', async () => {
  await expect(sendCode({ templateId: 'unknown' })).rejects.toThrow('Invalid template');
});

test('rejects an HTTP 200 response that is not JSON', async () => {
  service.queueResponse({ status: 200, body: '<h1>Maintenance</h1>' });

  await expect(sendCode()).rejects.toThrow('MSG91 rejected the message (HTTP 200)');
});

test('rejects with the status of a server error', async () => {
  service.setState('failing');

  await expect(sendCode()).rejects.toThrow('HTTP 503');
});

test('rejects when the connection is reset', async () => {
  service.setState('disconnecting');

  await expect(sendCode()).rejects.toThrow('MSG91 request failed');
});

test('times out when the gateway hangs', async () => {
  service.setState('hanging');

  await expect(sendCode({ timeoutMs: 50 })).rejects.toThrow('TimeoutError');
});

test('does not follow a redirect', async () => {
  service.queueResponse({ status: 307, headers: { location: `${service.url}/api/v5/flow` } });

  await expect(sendCode()).rejects.toThrow('MSG91 request failed');
  expect(service.messages).toEqual([]);
});

test('redacts the key, code and phone number that an error response quotes', async () => {
  const { authKey } = service.adapterOptions;
  const message = `${authKey} cannot send 048213 to 919876543210`;
  service.queueResponse(createJsonResponse(200, { type: 'error', message }));

  const error = await sendCode().catch((error) => error);

  expect(error.message).toContain('[redacted] cannot send [redacted] to [redacted]');
  expect(inspect(error)).not.toMatch(new RegExp(`${authKey}|048213|9876543210`));
});
