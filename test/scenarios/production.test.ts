import { randomBytes } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { addDays, toBusinessDate } from '@chit/domain';
import pg from 'pg';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { COMPANY_SETTINGS } from '../factories/company.ts';
import { PLAN_INPUT } from '../factories/draft-groups.ts';
import { BANK_ACCOUNT } from '../factories/identity.ts';
import { startProductionServices } from '../production/production-services.ts';
import { sendHttpRequest } from '../production/send-http-request.ts';
import { runEntryPoint, startServerProcess } from '../production/server-process.ts';
import { createTestDatabase } from '../server/test-database.ts';
import { readPdfText } from '../support/read-pdf-text.ts';
import { waitUntil } from '../support/wait-until.ts';

const OPERATOR_PHONE = '+919876500001';
const SUBSCRIBER_PHONE = '+919876500002';
const PAN = 'ABCPE1234F';

const database = await createTestDatabase({ isEmpty: true });
const services = await startProductionServices();
const environment = { ...services.environment, DATABASE_URL: database.url };
// Both migrate the empty database at once.
const [firstProcess, secondProcess] = await Promise.all(
  [1, 2].map(() => startServerProcess(environment)),
);
afterAll(async () => {
  await Promise.all([firstProcess.stop(), secondProcess.stop(), services.stop()]);
  await database.drop();
});

function createClient(url: string, accessToken?: string) {
  return async (method: string, path: string, body?: object) => {
    const { data, error } = await sendHttpRequest(url, { method, path, body, accessToken });
    if (error !== undefined) throw new Error(`${method} ${path}: ${error.code}: ${error.message}`);
    return data;
  };
}

async function isReady({ url }) {
  const response = await fetch(`${url}/ready`).catch(() => null);
  return response?.ok ?? false;
}

/** One process sends the code and the other accepts it. */
async function signIn(phone: string) {
  await createClient(firstProcess.url)('POST', '/auth/codes', { phone });
  const { code } = services.sms.messages.at(-1);
  return createClient(secondProcess.url)('POST', '/auth/sessions', { phone, code, language: 'en' });
}

async function openFirstGroup(sendAsOperator) {
  await sendAsOperator('PUT', '/operator/company', { ...COMPANY_SETTINGS, upiMerchantCode: null });
  const branch = await sendAsOperator('POST', '/operator/branches', {
    name: 'Adyar',
    city: 'Chennai',
    address: '8, Main Road',
    hours: '10 to 6',
    latitude: 13,
    longitude: 80,
  });
  const plan = await sendAsOperator('POST', '/operator/plans', PLAN_INPUT);
  const group = await sendAsOperator('POST', '/operator/groups', {
    planId: plan.id,
    branchId: branch.id,
    code: 'SV-1',
    registrationNumber: 'TN/1',
    startDate: addDays(toBusinessDate(new Date()), 30),
    capBasisPoints: 4000,
    foremanMonthNumber: null,
  });
  const file = await sendAsOperator('POST', '/files?purpose=Certificate', Buffer.from('%PDF-1.7'));
  await sendAsOperator('POST', `/operator/groups/${group.id}/certificates`, {
    type: 'PSO',
    fileId: file.id,
  });
  await sendAsOperator('POST', `/operator/groups/${group.id}/open`);
  return group;
}

async function completeOnboarding(sendAsSubscriber) {
  await sendAsSubscriber('PATCH', '/me', {
    name: 'Lakshmi Raman',
    dateOfBirth: '1972-03-14',
    email: 'lakshmi@example.com',
  });
  await sendAsSubscriber('PUT', '/me/push-token', { token: 'ExponentPushToken[lakshmi]' });
  await sendAsSubscriber('POST', '/me/bank-account', BANK_ACCOUNT);
  const image = await readFile(new URL('../fixtures/kyc/selfie.jpg', import.meta.url));
  return sendAsSubscriber('POST', '/me/kyc', {
    idType: 'Aadhaar',
    idNumber: 'XXXX XXXX 0000',
    pan: PAN,
    documentFileId: (await sendAsSubscriber('POST', '/files?purpose=KycImage', image)).id,
    selfieFileId: (await sendAsSubscriber('POST', '/files?purpose=KycImage', image)).id,
    hasConsented: true,
  });
}

let subscriberTokens;

// From an empty database to a confirmed payment. It precedes the test that stops `secondProcess`.
beforeAll(async () => {
  await runEntryPoint('cli/create-operator.ts', { DATABASE_URL: database.url }, [OPERATOR_PHONE]);
  const sendAsOperator = createClient(firstProcess.url, (await signIn(OPERATOR_PHONE)).accessToken);
  subscriberTokens = await signIn(SUBSCRIBER_PHONE);
  const sendAsSubscriber = createClient(secondProcess.url, subscriberTokens.accessToken);

  const group = await openFirstGroup(sendAsOperator);
  const kycSubmission = await completeOnboarding(sendAsSubscriber);
  await sendAsOperator('GET', `/operator/subscribers?search=${SUBSCRIBER_PHONE.slice(3)}`);
  await sendAsOperator('POST', `/operator/kyc/${kycSubmission.id}/approve`);
  const transfer = { method: 'Upi', amountPaise: 1_00_000_00 };
  const payment = await sendAsSubscriber('POST', `/groups/${group.id}/join`, transfer);
  await sendAsOperator('POST', `/operator/payments/${payment.id}/confirm`, {
    ...transfer,
    bankReference: '700912345678',
  });
});

test('emails her the receipt', async () => {
  const mail = await waitUntil(() => services.mail.messages[0]);

  expect(mail.recipients).toEqual(['lakshmi@example.com']);
  expect(await readPdfText(mail.attachments[0].content)).toContain('1,00,000');
});

test('pushes her alerts', async () => {
  const message = await waitUntil(() => services.push.messages[0]);

  expect(message.to).toBe('ExponentPushToken[lakshmi]');
});

test('logs no code, token, PAN, account number or phone number', () => {
  const log = [...firstProcess.logLines, ...secondProcess.logLines].join('\n');
  const secrets = [
    ...services.sms.messages.map(({ code }) => `"${code}"`),
    subscriberTokens.accessToken,
    subscriberTokens.refreshToken,
    PAN,
    BANK_ACCOUNT.accountNumber,
    SUBSCRIBER_PHONE.slice(3),
  ];

  expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
});

test('logs a request under the id that its response carries', async () => {
  const { headers } = await sendHttpRequest(firstProcess.url, { method: 'GET', path: '/me' });

  const line = await waitUntil(() =>
    firstProcess.logLines.find((text) => text.includes(headers.get('x-request-id'))),
  );

  expect(JSON.parse(line)).toMatchObject({ method: 'GET', route: '/me', status: 401 });
});

test('serves metrics on their own port only', async () => {
  const request = { method: 'GET', path: '/metrics' };

  expect((await sendHttpRequest(firstProcess.url, request)).status).toBe(404);
  expect(String((await sendHttpRequest(firstProcess.metricsUrl, request)).data)).toContain(
    'http_request_duration_seconds_count',
  );
});

test('refuses to start without configuration, naming what is missing', async () => {
  const result = await runEntryPoint('main.ts', {});

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('TOKEN_SECRET is missing'),
  });
});

test("refuses to start with another encryption key than the database's", async () => {
  const result = await runEntryPoint('main.ts', {
    ...environment,
    ENCRYPTION_KEY: randomBytes(32).toString('hex'),
  });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('ENCRYPTION_KEY is not the key'),
  });
});

test('completes a request in progress before it exits on SIGTERM', async () => {
  const client = new pg.Client(database.url);
  await client.connect();
  await client.query('begin; lock table code_attempts');
  const response = createClient(secondProcess.url)('POST', '/auth/codes', {
    phone: '+919876500003',
  });
  const blockedLockQuery =
    "select from pg_locks where relation = 'code_attempts'::regclass and not granted";
  await expect.poll(() => client.query(blockedLockQuery)).toMatchObject({ rowCount: 1 });

  const exitCode = secondProcess.stop('SIGTERM');
  await expect.poll(() => isReady(secondProcess)).toBe(false);
  await client.end();

  expect(await response).toEqual({ resendAfterSeconds: 30 });
  expect(await exitCode).toBe(0);
});
