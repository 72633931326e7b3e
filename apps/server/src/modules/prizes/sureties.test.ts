import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import {
  createAcceptedSurety,
  createGroupWithWinner,
  createSubmittedSurety,
  createSuretyInput,
} from '@chit/test/factories/prizes.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getMembership } from '../memberships/get-membership.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

async function postSurety(caller, { membershipId }, overrides = {}) {
  const input = await createSuretyInput(server, caller);
  return caller.api.post(`/memberships/${membershipId}/sureties`, { ...input, ...overrides });
}

async function readPrize(winner) {
  return (await winner.api.get(`/memberships/${winner.membershipId}/prize`)).data;
}

test("normalizes a guarantor's phone number", async () => {
  const { winner } = await createGroupWithWinner(server);

  await postSurety(winner, winner, { guarantors: [{ name: ' Gopal ', phone: '094440 12345' }] });

  expect(await readPrize(winner)).toMatchObject({
    stage: 'SuretyReview',
    surety: { guarantors: [{ name: 'Gopal', phone: '+919444012345' }] },
  });
});

test.each(['Deposit', 'Gold', 'Property'])(
  'stores %s with its description and document',
  async (type) => {
    const { winner } = await createGroupWithWinner(server);

    await postSurety(winner, winner, { type, description: 'Worth ₹6 lakh', guarantors: undefined });

    expect((await readPrize(winner)).surety).toMatchObject({
      type,
      description: 'Worth ₹6 lakh',
      documents: [{ contentType: 'application/pdf' }],
    });
  },
);

test.each([
  ['no document', { documentFileIds: [] }, 'SURETY_DOCUMENT_REQUIRED'],
  ['no guarantor', { guarantors: undefined }, 'INVALID_REQUEST'],
  ["another type's field", { description: 'Gold' }, 'INVALID_REQUEST'],
  [
    'a malformed phone number',
    { guarantors: [{ name: 'Gopal', phone: '123' }] },
    'GUARANTOR_PHONE_INVALID',
  ],
])('refuses guarantors with %s', async (_description, overrides, expectedCode) => {
  const { winner } = await createGroupWithWinner(server);

  const response = await postSurety(winner, winner, overrides);

  expect(response.error.code).toBe(expectedCode);
});

test('refuses the winner as her own guarantor', async () => {
  const { winner } = await createGroupWithWinner(server);

  const response = await postSurety(winner, winner, {
    guarantors: [{ name: winner.name, phone: winner.phone }],
  });

  expect(response.error.code).toBe('GUARANTOR_PHONE_INVALID');
});

test("refuses another user's upload", async () => {
  const { winner } = await createGroupWithWinner(server);

  const response = await postSurety(winner, winner, await createSuretyInput(server, operator));

  expect(response.error.code).toBe('FILE_MISSING');
});

test('refuses a ticket that has not won', async () => {
  const { group } = await createGroupWithWinner(server);

  const response = await postSurety(group.members[1], group.members[1]);

  expect(response.error.code).toBe('SURETY_NOT_NEEDED');
});

test('stores one of two simultaneous submissions', async () => {
  const { winner } = await createGroupWithWinner(server);

  const responses = await Promise.all([postSurety(winner, winner), postSurety(operator, winner)]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test('alerts her when the branch enters her surety', async () => {
  const { winner } = await createGroupWithWinner(server);

  await postSurety(operator, winner);

  expect(await listAlertTypes(server, winner)).toEqual(['suretyEntered']);
});

test('makes the ticket PS on acceptance', async () => {
  const { winner } = await createGroupWithWinner(server);

  await createAcceptedSurety(server, winner);

  expect((await getMembership(server.context, winner.membershipId)).status).toBe('PS');
});

test('shows her the reason for a rejection', async () => {
  const { winner } = await createGroupWithWinner(server);
  const { id } = await createSubmittedSurety(server, winner);

  await operator.api.post(`/operator/sureties/${id}/reject`, { reason: 'Unreadable' });

  expect(await readPrize(winner)).toMatchObject({
    stage: 'SuretyNeeded',
    surety: { rejectionReason: 'Unreadable' },
  });
});

test('refuses to accept a rejected surety', async () => {
  const { winner } = await createGroupWithWinner(server);
  const { id } = await createSubmittedSurety(server, winner);
  await operator.api.post(`/operator/sureties/${id}/reject`, { reason: 'Unreadable' });

  const response = await operator.api.post(`/operator/sureties/${id}/accept`);

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('takes a new surety after a rejection', async () => {
  const { winner } = await createGroupWithWinner(server);
  const { id } = await createSubmittedSurety(server, winner);
  await operator.api.post(`/operator/sureties/${id}/reject`, { reason: 'Unreadable' });

  await postSurety(winner, winner);

  expect((await readPrize(winner)).surety.state).toBe('Submitted');
});

test('applies only one of two simultaneous reviews', async () => {
  const { winner } = await createGroupWithWinner(server);
  const { id } = await createSubmittedSurety(server, winner);

  const responses = await Promise.all([
    operator.api.post(`/operator/sureties/${id}/accept`),
    operator.api.post(`/operator/sureties/${id}/reject`, { reason: 'Unreadable' }),
  ]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test("refuses an operator's own surety", async () => {
  const subscribers = [await createSubscriber(server, { role: 'operator' })];
  const { winner } = await createGroupWithWinner(server, { subscribers });
  const { id } = await createSubmittedSurety(server, winner);

  const response = await winner.api.post(`/operator/sureties/${id}/accept`);

  expect(response.error.code).toBe('SELF_APPROVAL');
});
