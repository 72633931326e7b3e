import { ApiError, createNetworkError, createResponseError } from './api-error';
import { createIdempotentRunner } from './idempotency';

const INPUT = { amountPaise: 9_000_00 };

/** Returns the keys of two calls. The first fails with `firstError`, unless that is null. */
async function collectKeys(firstError: ApiError | null, secondInput = { ...INPUT }) {
  let keyCount = 0;
  const runIdempotently = createIdempotentRunner(() => `key-${++keyCount}`);
  const send = jest.fn();
  if (firstError) send.mockRejectedValueOnce(firstError);

  await runIdempotently(INPUT, send).catch(() => undefined);
  await runIdempotently(secondInput, send);
  return send.mock.calls.flat();
}

test.each([
  ['a lost response', createNetworkError('timeout')],
  ['a gateway timeout', createResponseError(504, '<html>')],
  ['a rate limit', new ApiError(429, { code: 'RATE_LIMITED', message: '' })],
])('reuses the key after %s', async (_description, error) => {
  expect(await collectKeys(error)).toEqual(['key-1', 'key-1']);
});

test('uses a new key after a success', async () => {
  expect(await collectKeys(null)).toEqual(['key-1', 'key-2']);
});

test('uses a new key after a rejection', async () => {
  const error = new ApiError(409, { code: 'ALREADY_HANDLED', message: '' });

  expect(await collectKeys(error)).toEqual(['key-1', 'key-2']);
});

test('uses a new key for changed input', async () => {
  const keys = await collectKeys(createNetworkError('timeout'), { amountPaise: 5_000_00 });

  expect(keys).toEqual(['key-1', 'key-2']);
});
