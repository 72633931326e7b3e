import { MINUTE_MS } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import { createKycInput, createKycSubmission } from '@chit/test/factories/identity.ts';
import { createOperator, createUser } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { findTablesContaining } from '@chit/test/server/find-tables-containing.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();
const operator = await createOperator(server);
const REJECTION = { reason: 'The ID photo is not clear' };

async function createApplicant(options = {}) {
  const user = await createUser(server, options);
  const submission = await createKycSubmission(server, user);
  return { user, submission, reviewPath: `/operator/kyc/${submission.id}` };
}

describe('submission', () => {
  test('accepts the numbers as typed, and returns only their last four characters', async () => {
    const user = await createUser(server);
    const input = await createKycInput(server, user, {
      idType: 'VoterId',
      idNumber: 'tnx 441-7093',
      pan: ' abcpe 1234f',
    });

    await user.api.post('/me/kyc', input);

    const { data } = await user.api.get('/me/kyc');
    expect(data).toMatchObject({
      kycState: 'Submitted',
      submission: { idNumberLastFour: '7093', panLastFour: '234F' },
    });
  });

  test('stores no plaintext PAN', async () => {
    await createKycSubmission(server, await createUser(server), { pan: 'QWXPK7391L' });

    expect(await findTablesContaining(server, 'QWXPK7391L')).toEqual([]);
  });

  test('stores only the last four characters of the ID number', async () => {
    await createKycSubmission(server, await createUser(server), {
      idType: 'VoterId',
      idNumber: 'KLZ5528104',
    });

    expect(await findTablesContaining(server, 'KLZ552')).toEqual([]);
  });

  test.each([
    ['an Aadhaar number with a wrong checksum', { idNumber: '234567890123' }, 'ID_NUMBER_INVALID'],
    ["a company's PAN", { pan: 'ABCCE1234F' }, 'PAN_INVALID'],
    ['a submission without consent', { hasConsented: false }, 'INVALID_REQUEST'],
  ])('refuses %s', async (_description, change, expectedCode) => {
    const user = await createUser(server);

    const response = await user.api.post('/me/kyc', await createKycInput(server, user, change));

    expect(response.error.code).toBe(expectedCode);
  });

  test("refuses another user's image", async () => {
    const { submission } = await createApplicant();
    const user = await createUser(server);
    const input = await createKycInput(server, user, { selfieFileId: submission.selfieFileId });

    const response = await user.api.post('/me/kyc', input);

    expect(response.error.code).toBe('FILE_MISSING');
  });

  test('refuses a user without a profile', async () => {
    const user = await createUser(server, { name: null });

    const response = await user.api.post('/me/kyc', await createKycInput(server, user));

    expect(response.error.code).toBe('KYC_PROFILE_REQUIRED');
  });

  test('refuses a second submission while the first is waiting', async () => {
    const { user } = await createApplicant();

    const response = await user.api.post('/me/kyc', await createKycInput(server, user));

    expect(response.error.code).toBe('KYC_ALREADY_SUBMITTED');
  });

  test('deletes the rejected images on resubmission', async () => {
    const { user, submission, reviewPath } = await createApplicant();
    await operator.api.post(`${reviewPath}/reject`, REJECTION);

    const resubmission = await createKycSubmission(server, user);
    await server.runDueJobs();

    expect(server.fileStore.files.has(submission.documentFileId)).toBe(false);
    expect(server.fileStore.files.has(resubmission.documentFileId)).toBe(true);
  });
});

describe('review', () => {
  test('an approval makes her Verified', async () => {
    const { user, reviewPath } = await createApplicant();

    await operator.api.post(`${reviewPath}/approve`);

    expect((await user.api.get('/me')).data.kycState).toBe('Verified');
  });

  test('a rejection shows her the reason', async () => {
    const { user, reviewPath } = await createApplicant();

    await operator.api.post(`${reviewPath}/reject`, REJECTION);

    expect((await user.api.get('/me/kyc')).data).toMatchObject({
      kycState: 'Rejected',
      kycReason: REJECTION.reason,
    });
  });

  describe.each([
    ['approve', undefined, 'kycApproved'],
    ['reject', REJECTION, 'kycRejected'],
  ])('%s', (command, body, expectedKey) => {
    test('alerts her', async () => {
      const { user, reviewPath } = await createApplicant();

      await operator.api.post(`${reviewPath}/${command}`, body);

      expect(await listAlerts(server, user)).toMatchObject([{ type: expectedKey, path: '/kyc' }]);
    });

    test('leaves an audit entry', async () => {
      const { user, reviewPath } = await createApplicant();

      await operator.api.post(`${reviewPath}/${command}`, body);

      expect(await listAuditEntries(server, { userId: user.userId })).toMatchObject([
        { action: expectedKey, operatorId: operator.userId },
      ]);
    });
  });

  test('refuses the approval of a submission that she has since replaced', async () => {
    const { user, reviewPath } = await createApplicant();
    await operator.api.post(`${reviewPath}/reject`, REJECTION);
    await createKycSubmission(server, user);

    const response = await operator.api.post(`${reviewPath}/approve`);

    expect(response.error.code).toBe('ALREADY_HANDLED');
  });

  test('applies only one of two simultaneous reviews', async () => {
    const { reviewPath } = await createApplicant();
    const otherOperator = await createOperator(server);

    const responses = await Promise.all([
      operator.api.post(`${reviewPath}/approve`),
      otherOperator.api.post(`${reviewPath}/reject`, REJECTION),
    ]);

    expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
  });

  test("refuses an operator's approval of her own KYC", async () => {
    const { user, reviewPath } = await createApplicant({ role: 'operator' });

    const response = await user.api.post(`${reviewPath}/approve`);

    expect(response.error.code).toBe('SELF_APPROVAL');
  });

  test('lists the waiting submissions that match the search, oldest first', async () => {
    await createApplicant({ name: 'Zubaida Menon' });
    server.clock.advanceTime(MINUTE_MS);
    await createApplicant({ name: 'Asha Menon' });
    const { reviewPath } = await createApplicant({ name: 'Bindu Menon' });
    await operator.api.post(`${reviewPath}/approve`);

    const { data } = await operator.api.get('/operator/kyc?search=menon');

    expect(data.items.map(({ name }) => name)).toEqual(['Zubaida Menon', 'Asha Menon']);
  });
});
