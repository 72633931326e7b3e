import { downloadFile } from '../device/download-file';
import { createApiClient, isApiRelativePath } from './api-client';

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each(['/files/4f1c-9a', '/ledger/statement.pdf?from=2027-01-09&type=Dividend'])(
  'accepts %s as an API path',
  (path) => expect(isApiRelativePath(path)).toBe(true),
);

test.each([
  'https://other.test/a',
  '//other.test/a',
  '.other.test/a',
  '@other.test/a',
  '/../a',
  '/%2e%2e/a',
  '',
])('rejects "%s" as an API path', (path) => expect(isApiRelativePath(path)).toBe(false));

test('aborts a download with NETWORK_ERROR after its timeout', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(
      (_url, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  const api = createApiClient({
    apiUrl: 'http://api.test',
    authenticator: { runAuthenticated: (send) => send({}) },
    transfers: { downloadFile },
  });
  const download = api.downloadFile('/files/1', 'receipt');

  jest.runAllTimers();

  await expect(download).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
});
