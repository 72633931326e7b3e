import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import {
  buildGatewayCallback,
  createClaimedPayment,
  GATEWAY_SECRET,
  importStatement,
  searchCredits,
  sendGatewayCallback,
} from '@chit/test/factories/bank-credits.ts';
import { createBankReference } from '@chit/test/factories/money.ts';
import {
  createGroupWithDues,
  createPendingPayment,
  listPaymentEntries,
} from '@chit/test/factories/payments.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { createTestServer } from '@chit/test/server/test-server.ts';
import { expect, onTestFinished, test } from 'vitest';

import { getPayment } from '../../payments/get-payment.ts';

const server = await setUpTestServer({ gatewaySecret: GATEWAY_SECRET });
const { member } = await createGroupWithDues(server);

async function createCapture() {
  const claim = await createClaimedPayment(server, member, 100_00);
  return { ...claim, callback: buildGatewayCallback(server, claim.line) };
}

async function getPaymentState({ id }) {
  return (await getPayment(server.context, id)).state;
}

test('posts once when two callbacks and an operator confirm at once', async () => {
  const { payment, line, callback } = await createCapture();
  const operator = await getDefaultOperator(server);
  const earlierAlertTypes = await listAlertTypes(server, member);

  const [firstResponse, secondResponse] = await Promise.all([
    sendGatewayCallback(server, callback),
    sendGatewayCallback(server, callback),
    operator.api.post(`/operator/payments/${payment.id}/confirm`, { ...line, method: 'Upi' }),
  ]);

  expect([firstResponse.status, secondResponse.status]).toEqual([200, 200]);
  expect(await listPaymentEntries(server, payment.id)).toMatchObject([
    { accountType: 'Membership', amountPaise: 100_00 },
    { accountType: 'Cash', amountPaise: -100_00 },
  ]);
  expect(await listAlertTypes(server, member)).toEqual([...earlierAlertTypes, 'paymentConfirmed']);
  expect(await searchCredits(server, line.bankReference)).toEqual([]);
});

test.each([
  ['payment.failed', 'payment.captured'],
  ['payment.captured', 'payment.failed'],
])('confirms the payment after %s and then %s', async (...events) => {
  const { payment, callback } = await createCapture();

  for (const event of events) await sendGatewayCallback(server, { ...callback, event });

  expect(await getPaymentState(payment)).toBe('Confirmed');
});

test('acknowledges payment.failed and confirms nothing', async () => {
  const { payment, callback } = await createCapture();

  const response = await sendGatewayCallback(server, { ...callback, event: 'payment.failed' });

  expect(response.status).toBe(200);
  expect(await getPaymentState(payment)).toBe('Pending');
});

test('confirms nothing for another currency', async () => {
  const { payment, callback } = await createCapture();
  callback.payload.payment.entity.currency = 'USD';

  await sendGatewayCallback(server, callback);

  expect(await getPaymentState(payment)).toBe('Pending');
});

test('refuses a wrong signature', async () => {
  const { payment, callback } = await createCapture();

  const response = await sendGatewayCallback(server, callback, 'another-webhook-secret');

  expect(response.status).toBe(401);
  expect(await getPaymentState(payment)).toBe('Pending');
});

test('is disabled without a secret', async () => {
  const serverWithoutSecret = await createTestServer();
  onTestFinished(() => serverWithoutSecret.close());
  const callback = buildGatewayCallback(server, { amountPaise: 100_00 });

  const response = await sendGatewayCallback(serverWithoutSecret, callback, '');

  expect(response.status).toBe(404);
});

test('refuses a signed capture with a negative amount', async () => {
  const response = await sendGatewayCallback(
    server,
    buildGatewayCallback(server, { amountPaise: -1 }),
  );

  expect(response.error.code).toBe('INVALID_REQUEST');
});

test('takes the bank reference from a later event of the same gateway payment', async () => {
  const { payment, line } = await createClaimedPayment(server, member, 123_00);
  const capture = buildGatewayCallback(server, { amountPaise: 123_00 });
  const bankTransfer = { entity: { bank_reference: line.bankReference } };
  await sendGatewayCallback(server, capture);

  await sendGatewayCallback(server, {
    ...capture,
    event: 'virtual_account.credited',
    payload: { ...capture.payload, bank_transfer: bankTransfer },
  });

  expect(await getPaymentState(payment)).toBe('Confirmed');
  expect(await searchCredits(server, '₹123')).toEqual([]);
});

test('recognizes the statement row that the bank posts two days after the callback', async () => {
  const { line, callback } = await createCapture();
  await sendGatewayCallback(server, callback);

  const result = await importStatement(server, [
    { ...line, date: '11/01/2027', balancePaise: 500_00 },
  ]);

  expect(result).toMatchObject({ knownCount: 1, matchedCount: 0, reviewCount: 0 });
});

test('adds its note to the statement row that arrived first', async () => {
  const payment = await createPendingPayment(server, member, { amountPaise: 100_00 });
  const line = { bankReference: createBankReference(), amountPaise: 100_00 };
  await importStatement(server, [line]);

  await sendGatewayCallback(
    server,
    buildGatewayCallback(server, { ...line, text: payment.reference }),
  );

  expect(await getPaymentState(payment)).toBe('Confirmed');
  expect(await searchCredits(server, line.bankReference)).toEqual([]);
});
