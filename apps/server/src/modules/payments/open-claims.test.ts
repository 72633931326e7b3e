import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createBankReference } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createOpenClaim,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import { advanceDays } from '@chit/test/factories/prizes.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { getPaymentQueueSummary } from './payment-queue.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

async function setUpClaim() {
  const { member } = await createGroupWithDues(server);
  const payment = await createOpenClaim(server, member, await createPendingPayment(server, member));
  return { member, payment };
}

async function isQueued({ reference }) {
  const { data } = await operator.api.get(`/operator/payments?search=${reference}`);
  return data.items.some((payment) => payment.reference === reference);
}

function submitRejection({ id }) {
  return operator.api.post(`/operator/payments/${id}/reject`, { reason: 'Not received' });
}

function submitReference(payer, { id }, bankReference) {
  return payer.api.put(`/payments/${id}/bank-reference`, { bankReference });
}

test('queues a Failed payment once its payer gives a UTR', async () => {
  const { payment } = await setUpClaim();

  expect(await isQueued(payment)).toBe(true);
});

test('does not queue a Failed payment without a UTR', async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createPendingPayment(server, member);

  await member.api.post(`/payments/${payment.id}/cancel`);

  expect(await isQueued(payment)).toBe(false);
});

test("counts a claim in the queue's summary", async () => {
  const { count } = await getPaymentQueueSummary(server.context, {});

  await setUpClaim();

  expect((await getPaymentQueueSummary(server.context, {})).count).toBe(count + 1);
});

test('removes a confirmed claim from the queue', async () => {
  const { payment } = await setUpClaim();

  await confirmAsOperator(server, payment);

  expect(await isQueued(payment)).toBe(false);
});

test('removes a rejected claim from the queue', async () => {
  const { payment } = await setUpClaim();

  await submitRejection(payment);

  expect(await isQueued(payment)).toBe(false);
});

test('removes a claim from the queue when its payment is 60 days old', async () => {
  const { payment } = await setUpClaim();

  advanceDays(server, 60);

  expect(await isQueued(payment)).toBe(false);
});

test("alerts the payer to the rejection of a joining payment's claim", async () => {
  const user = await createSubscriber(server);
  const hold = await createHold(server, user, (await createOpenGroup(server)).id);
  const payment = await createOpenClaim(server, user, hold);

  await submitRejection(payment);

  expect(await listAlertTypes(server, user)).toEqual([
    'ticketHeld',
    'ticketReleased',
    'paymentRejected',
  ]);
});

test('refuses to reject a claim twice', async () => {
  const { payment } = await setUpClaim();
  await submitRejection(payment);

  const response = await submitRejection(payment);

  expect(response.error.code).toBe('ALREADY_HANDLED');
});

test('queues a rejected payment again for a different UTR', async () => {
  const { member, payment } = await setUpClaim();
  await submitRejection(payment);

  await submitReference(member, payment, createBankReference());

  expect(await isQueued(payment)).toBe(true);
});

test('does not queue a rejected payment again for the same UTR', async () => {
  const { member, payment } = await setUpClaim();
  await submitRejection(payment);

  await submitReference(member, payment, payment.claimedBankReference);

  expect(await isQueued(payment)).toBe(false);
});
