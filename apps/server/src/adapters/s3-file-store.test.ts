import { inspect } from 'node:util';

import { describeFileStoreContract } from '@chit/test/contracts/file-store-contract.ts';
import { startS3Service } from '@chit/test/local-services/s3-service.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createS3FileStore } from './s3-file-store.ts';

const BYTES = Buffer.from('content');

let service;

beforeEach(async () => {
  vi.stubEnv('AWS_EC2_METADATA_DISABLED', 'true');
  service = await startS3Service();
});

afterEach(() => service.stop());

const createFileStore = (options = {}) =>
  createS3FileStore({ ...service.adapterOptions, ...options });

describeFileStoreContract(createFileStore);

test('retries a write after a temporary error', async () => {
  service.queueResponse({ status: 500, body: '<Error><Code>InternalError</Code></Error>' });

  await createFileStore().writeFile('key', BYTES);

  expect(service.objectsByKey.get('key')).toEqual(BYTES);
});

test.each(['failing', 'disconnecting'])('rejects a write when the server is %s', async (state) => {
  service.setState(state);

  await expect(createFileStore().writeFile('key', BYTES)).rejects.toThrow('S3 PutObject failed');
});

test.each(['writeFile', 'readFile', 'deleteFile'])(
  'aborts %s when the server hangs',
  async (method) => {
    service.setState('hanging');

    await expect(createFileStore({ timeoutMs: 50 })[method]('key', BYTES)).rejects.toThrow(
      'AbortError',
    );
  },
);

test('aborts a read whose body stalls', async () => {
  service.queueResponse({ status: 200, headers: { 'content-length': '100' }, body: 'partial' });

  await expect(createFileStore({ timeoutMs: 200 }).readFile('key')).rejects.toThrow(
    'S3 GetObject failed',
  );
});

test('reports an unknown access key without quoting it', async () => {
  const credentials = { accessKeyId: 'revokedKeyId', secretAccessKey: 'revokedSecret' };

  const error = await createFileStore({ credentials })
    .readFile('key')
    .catch((error) => error);

  expect(error.message).toContain('InvalidAccessKeyId');
  expect(inspect(error)).not.toContain('revoked');
});
