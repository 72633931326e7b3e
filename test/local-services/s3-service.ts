import { startHttpService } from './http-service.ts';

const REGION = 'ap-south-1';
const BUCKET = 'chit-files';
const CREDENTIALS = { accessKeyId: 'localAccessKeyId', secretAccessKey: 'localSecretAccessKey' };

const createErrorResponse = (status: number, code: string, message = code) => ({
  status,
  headers: { 'content-type': 'application/xml' },
  body: `<Error><Code>${code}</Code><Message>${message}</Message></Error>`,
});

/**
 * Serves the object operations of one S3 bucket from memory. It checks the access key id but not
 * the signature; `npm run test:s3` covers that against a real server.
 */
export async function startS3Service() {
  const objectsByKey = new Map<string, Buffer>();

  const service = await startHttpService(({ method, path, headers, body }) => {
    const accessKeyId = headers.authorization?.match(/Credential=(\w+)/)?.[1];
    if (accessKeyId !== CREDENTIALS.accessKeyId) {
      return createErrorResponse(403, 'InvalidAccessKeyId', `Unknown key ${accessKeyId}`);
    }
    const [, bucket, ...keySegments] = decodeURIComponent(path).split('/');
    if (bucket !== BUCKET) return createErrorResponse(404, 'NoSuchBucket');

    const key = keySegments.join('/');
    switch (method) {
      case 'PUT':
        objectsByKey.set(key, body);
        return { status: 200 };
      case 'GET':
        if (!objectsByKey.has(key)) return createErrorResponse(404, 'NoSuchKey');
        return { status: 200, body: objectsByKey.get(key) };
      case 'DELETE':
        objectsByKey.delete(key);
        return { status: 204 };
      default:
        return createErrorResponse(405, 'MethodNotAllowed');
    }
  });

  return {
    ...service,
    objectsByKey,
    adapterOptions: {
      endpoint: service.url,
      region: REGION,
      bucket: BUCKET,
      credentials: CREDENTIALS,
    },
    environment: {
      FILE_STORAGE: 's3',
      S3_ENDPOINT: service.url,
      S3_REGION: REGION,
      S3_BUCKET: BUCKET,
      S3_ACCESS_KEY_ID: CREDENTIALS.accessKeyId,
      S3_SECRET_ACCESS_KEY: CREDENTIALS.secretAccessKey,
      AWS_EC2_METADATA_DISABLED: 'true',
    },
  };
}
