import { createHttpClient, REQUEST_TIMEOUT_MS } from './http-client';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

function requestUser(handleRequest: (request: Request) => Promise<Response>) {
  jest.spyOn(globalThis, 'fetch').mockImplementation(handleRequest);
  return createHttpClient('http://api.test')('get', '/me', {});
}

test("rejects with the server's code and details", async () => {
  const body = { code: 'CODE_INCORRECT', message: 'wrong', details: { remainingAttemptCount: 4 } };

  const request = requestUser(async () => Response.json(body, { status: 409 }));

  await expect(request).rejects.toMatchObject(body);
});

test("converts a proxy's error page to SERVICE_UNAVAILABLE", async () => {
  const request = requestUser(async () => new Response('<html>', { status: 502 }));

  await expect(request).rejects.toMatchObject({ code: 'SERVICE_UNAVAILABLE' });
});

test('aborts a request with NETWORK_ERROR after its timeout', async () => {
  jest.useFakeTimers();
  const request = requestUser(
    ({ signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
  );

  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);

  await expect(request).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});
