import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { createPdfFile } from '@chit/test/factories/files.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';

const server = await setUpTestServer();

const PDF_BYTES = Buffer.from('%PDF-1.7 a guarantor letter');
const IMAGE_BYTES = await sharp({
  create: { width: 8, height: 8, channels: 3, background: 'white' },
})
  .png()
  .toBuffer();

test('returns an upload to its owner', async () => {
  const user = await createUser(server);
  const { data: file } = await user.api.post('/files?purpose=SuretyDocument', PDF_BYTES);

  const response = await user.api.get(`/files/${file.id}`);

  expect(response.data).toEqual(PDF_BYTES);
});

test('stores no plaintext', async () => {
  const user = await createUser(server);

  const { data: file } = await user.api.post('/files?purpose=SuretyDocument', PDF_BYTES);

  expect(server.fileStore.files.get(file.id).includes('guarantor')).toBe(false);
});

test("records an operator's view of a KYC image in the audit log", async () => {
  const user = await createUser(server);
  const operator = await createOperator(server);
  const { data: file } = await user.api.post('/files?purpose=KycImage', IMAGE_BYTES);

  await operator.api.get(`/files/${file.id}`);

  const entries = await listAuditEntries(server, { operatorId: operator.userId });
  expect(entries).toMatchObject([{ action: 'kycImageViewed', userId: user.userId }]);
});

test('serves no certificate to a subscriber by its file id', async () => {
  const user = await createUser(server);
  const fileId = await createPdfFile(server, user, 'Certificate');

  const response = await user.api.get(`/files/${fileId}`);

  expect(response.error.code).toBe('NOT_FOUND');
});

test('refuses a certificate from a subscriber', async () => {
  const user = await createUser(server);

  const response = await user.api.post('/files?purpose=Certificate', PDF_BYTES);

  expect(response.error.code).toBe('FORBIDDEN');
});

test.each([
  ['PDF_REQUIRED', 'Certificate', IMAGE_BYTES],
  ['FILE_TYPE_UNSUPPORTED', 'KycImage', PDF_BYTES],
  ['FILE_UNREADABLE', 'Spreadsheet', Buffer.alloc(0)],
  ['FILE_TOO_LARGE', 'Spreadsheet', Buffer.alloc(10 * 1024 * 1024 + 1)],
])('returns %s for an unsuitable %s', async (expectedCode, purpose, bytes) => {
  const operator = await createOperator(server);

  const response = await operator.api.post(`/files?purpose=${purpose}`, bytes);

  expect(response.error.code).toBe(expectedCode);
});

test("refuses a subscriber's 61st upload of a day", async () => {
  const user = await createUser(server);
  const uploadDocument = () => user.api.post('/files?purpose=SuretyDocument', PDF_BYTES);
  await Promise.all(Array.from({ length: 60 }, uploadDocument));

  const response = await uploadDocument();

  expect(response.error.code).toBe('RATE_LIMITED');
});

test('reports a storage outage as temporary', async () => {
  const user = await createUser(server);
  server.fileStore.isDown = true;

  const response = await user.api.post('/files?purpose=SuretyDocument', PDF_BYTES);

  expect(response.error.code).toBe('SERVICE_UNAVAILABLE');
});
