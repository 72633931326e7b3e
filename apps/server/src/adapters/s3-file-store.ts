import { S3 } from '@aws-sdk/client-s3';

import { callService } from './call-service.ts';
import type { FileStore } from './file-store.ts';

export interface S3Options {
  endpoint: string;
  region: string;
  /** An existing private bucket. */
  bucket: string;
  /** Always explicit, so that the SDK never queries an instance metadata service. */
  credentials: { accessKeyId: string; secretAccessKey: string };
  /** The limit for one operation, including the SDK's retries. */
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 20_000;

export function createS3FileStore(options: S3Options): FileStore {
  const { endpoint, region, bucket, credentials, timeoutMs = DEFAULT_TIMEOUT_MS } = options;
  const client = new S3({
    endpoint,
    region,
    credentials,
    // Many S3-compatible servers support neither bucket subdomains nor CRC checksum headers.
    // The request signature already covers the SHA-256 hash of an upload.
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
  });
  const createRequestOptions = () => ({ abortSignal: AbortSignal.timeout(timeoutMs) });

  return {
    async writeFile(key, bytes) {
      await callService('S3 PutObject', () =>
        client.putObject({ Bucket: bucket, Key: key, Body: bytes }, createRequestOptions()),
      );
    },

    readFile(key) {
      return callService('S3 GetObject', async () => {
        const { Body } = await client.getObject(
          { Bucket: bucket, Key: key },
          createRequestOptions(),
        );
        if (Body === undefined) throw new TypeError('The GetObject response has no Body');
        return Buffer.from(await Body.transformToByteArray());
      });
    },

    async deleteFile(key) {
      await callService('S3 DeleteObject', () =>
        client.deleteObject({ Bucket: bucket, Key: key }, createRequestOptions()),
      );
    },
  };
}
