import { randomUUID } from 'node:crypto';

import { MINUTE_MS } from '@chit/domain';
import { listAuditEntries } from '@chit/test/factories/audit.ts';
import {
  createNumberChange,
  createTransferableTicket,
  createTransferRequest,
} from '@chit/test/factories/service-requests.ts';
import { createOperator, createPhoneNumber, createUser } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, expect, test } from 'vitest';

import { getRequestQueueSummary } from './request-queue.ts';

const QUEUE_PATH = '/operator/service-requests';

const server = await setUpTestServer();
const operator = await createOperator(server);
const { group, member } = await createTransferableTicket(server);

beforeEach(() => server.database.deleteFrom('serviceRequests').execute());

/** Opens a transfer, and a minute later a number change of another user. */
async function setUpQueue() {
  const transfer = await createTransferRequest(server, member, { phone: createPhoneNumber() });
  server.clock.advanceTime(MINUTE_MS);
  const user = await createUser(server, { name: 'Zubeida Begum' });
  return { transfer, user, numberChange: await createNumberChange(server, user) };
}

async function listQueueIds(query = {}) {
  const { data } = await operator.api.get(`${QUEUE_PATH}?${new URLSearchParams(query)}`);
  return data.items.map(({ id }) => id);
}

test('lists waiting requests, oldest first', async () => {
  const { transfer, numberChange } = await setUpQueue();

  expect(await listQueueIds()).toEqual([transfer.id, numberChange.id]);
});

test('searches by name', async () => {
  const { numberChange } = await setUpQueue();

  expect(await listQueueIds({ search: 'zubeida' })).toEqual([numberChange.id]);
});

test('searches by ticket', async () => {
  const { transfer } = await setUpQueue();

  expect(await listQueueIds({ search: `${group.code} 1` })).toEqual([transfer.id]);
});

test("lists a transfer in its group's branch, and a number change in every branch", async () => {
  const { transfer, numberChange } = await setUpQueue();

  expect(await listQueueIds({ branchId: group.branchId })).toEqual([transfer.id, numberChange.id]);
  expect(await listQueueIds({ branchId: randomUUID() })).toEqual([numberChange.id]);
});

test('moves a completed request from Waiting to Done', async () => {
  const { transfer, numberChange } = await setUpQueue();

  await operator.api.post(`${QUEUE_PATH}/${numberChange.id}/complete`);

  expect(await listQueueIds()).toEqual([transfer.id]);
  expect(await listQueueIds({ filter: 'Done' })).toEqual([numberChange.id]);
});

test('summarizes the count and the oldest request', async () => {
  const oldestAt = server.clock.getTime();
  await setUpQueue();

  expect(await getRequestQueueSummary(server.context)).toEqual({
    count: 2,
    oldestAt,
    countsByRequestType: { Transfer: 1, PledgeRelease: 0, NumberChange: 1 },
  });
});

test('shows her that the review has started', async () => {
  const { user, numberChange } = await setUpQueue();

  await operator.api.post(`${QUEUE_PATH}/${numberChange.id}/review`);

  expect((await user.api.get('/service-requests')).data.items[0].state).toBe('InReview');
});

test('alerts her to a rejection, with its reason', async () => {
  const { user, numberChange } = await setUpQueue();

  await operator.api.post(`${QUEUE_PATH}/${numberChange.id}/reject`, { reason: 'Bring your ID' });

  expect((await user.api.get('/alerts')).data.items[0]).toMatchObject({
    type: 'serviceRequestRejected',
    parameters: { reason: 'Bring your ID' },
  });
});

test('applies only one of two simultaneous completions', async () => {
  const { numberChange } = await setUpQueue();
  const otherOperator = await createOperator(server);

  const responses = await Promise.all([
    operator.api.post(`${QUEUE_PATH}/${numberChange.id}/complete`),
    otherOperator.api.post(`${QUEUE_PATH}/${numberChange.id}/complete`),
  ]);

  expect(listErrorCodes(responses)).toEqual(['ALREADY_HANDLED']);
});

test.each([
  ['review', undefined, 'serviceRequestReviewStarted'],
  ['complete', undefined, 'numberChanged'],
  ['reject', { reason: 'Bring your ID' }, 'serviceRequestRejected'],
])('audits the command %s', async (command, body, action) => {
  const { user, numberChange } = await setUpQueue();

  await operator.api.post(`${QUEUE_PATH}/${numberChange.id}/${command}`, body);

  const entries = await listAuditEntries(server, { userId: user.userId });
  expect(entries).toMatchObject([{ operatorId: operator.userId, action }]);
});
