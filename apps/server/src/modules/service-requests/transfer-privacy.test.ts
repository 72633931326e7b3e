import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues } from '@chit/test/factories/payments.ts';
import { createRefund } from '@chit/test/factories/prizes.ts';
import { createPledgedTicket, transferTicket } from '@chit/test/factories/service-requests.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { reversePayment } from '../payments/reverse-payment.ts';
import { releasePledge } from '../prizes/pledges.ts';
import { requestPledgeRelease } from './ticket-requests.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

describe('a ticket whose excess was refunded before its transfer', async () => {
  const { member } = await createGroupWithDues(server, { memberCount: 2, vacantCount: 0 });
  await createConfirmedPayment(server, member.membershipId, { amountPaise: 3_00_000_00 });
  const refund = await createRefund(server, member.membershipId);
  const recipient = await transferTicket(server, member, await createSubscriber(server));

  test('hides the refund and its bank account from the recipient', async () => {
    const { data } = await recipient.api.get(`/refund-sources/${member.membershipId}`);

    expect(data.paidRefunds).toEqual([]);
  });

  test('leaves the voucher with its payee', async () => {
    const path = `/refunds/${refund.id}/voucher`;

    expect((await member.api.get(path)).status).toBe(200);
    expect((await recipient.api.get(path)).status).toBe(404);
  });

  test("keeps the payee's name in the operator's Paid list", async () => {
    const { data } = await operator.api.get('/operator/refunds?state=Paid');

    expect(data.items).toMatchObject([{ userId: member.userId }]);
  });
});

describe('a ticket that was pledged before its transfer', async () => {
  const { member, winner } = await createPledgedTicket(server);
  const { membershipId } = member;
  const request = await requestPledgeRelease(server.context, member, { membershipId });
  await runInTransaction(server.context, (transaction) => releasePledge(transaction, membershipId));
  await createConfirmedPayment(server, membershipId);
  await transferTicket(server, member, await createSubscriber(server));

  test("hides its figures in the previous holder's surety", async () => {
    const { data } = await member.api.get(`/memberships/${winner.membershipId}/prize`);

    expect(data.surety.pledgedTicket).toBeNull();
  });

  test("hides its figures in the previous holder's waiting request", async () => {
    const { data } = await member.api.get(`/service-requests/${request.id}`);

    expect(data.ticket).toBeNull();
  });
});

test("does not tell the recipient why the previous holder's payment was reversed", async () => {
  const { member } = await createGroupWithDues(server);
  const payment = await createConfirmedPayment(server, member.membershipId);
  const recipient = await transferTicket(server, member, await createSubscriber(server));

  await reversePayment(server.context, operator, payment.id, 'Insufficient funds');

  const alert = await getLatestAlert(server, recipient);
  expect(alert.type).toBe('instalmentReopened');
  expect(alert.parameters).not.toHaveProperty('reason');
});
