import { randomUUID } from 'node:crypto';

import { S3 } from '@aws-sdk/client-s3';
import { createS3FileStore } from '@chit/server/adapters/s3-file-store.ts';
import { afterAll, beforeAll } from 'vitest';

import { describeFileStoreContract } from '../contracts/file-store-contract.ts';

const endpoint = process.env.S3_ENDPOINT;
const region = process.env.S3_REGION ?? 'us-east-1';
const accessKeyId = process.env.S3_ACCESS_KEY_ID ?? 'test';
const secretAccessKey = process.env.S3_SECRET_ACCESS_KEY ?? 'test';
if (!endpoint) {
  throw new Error(
    'S3_ENDPOINT must be the URL of an S3-compatible server on which to create a bucket',
  );
}

const connection = { endpoint, region, credentials: { accessKeyId, secretAccessKey } };
const client = new S3({ ...connection, forcePathStyle: true });
const bucket = `chit-test-${randomUUID()}`;

beforeAll(async () => {
  await client.createBucket({ Bucket: bucket });
});

afterAll(async () => {
  const { Contents: objects = [] } = await client.listObjectsV2({ Bucket: bucket });
  await Promise.all(objects.map(({ Key }) => client.deleteObject({ Bucket: bucket, Key })));
  await client.deleteBucket({ Bucket: bucket });
});

describeFileStoreContract(() => createS3FileStore({ ...connection, bucket }));
