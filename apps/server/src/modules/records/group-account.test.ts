import { createCompletedGroup } from '@chit/test/factories/completed-groups.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createUnappliedPayment } from '@chit/test/factories/payments.ts';
import {
  advanceDays,
  createAcceptedSurety,
  createGroupWithDefaulter,
  createGroupWithWinner,
  createPayout,
  createRefund,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { reversePayment } from '../payments/reverse-payment.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);

async function expectBalancedAccount(groupId, expectedAmounts) {
  const { data: account } = await operator.api.get(`/operator/groups/${groupId}/account`);
  expect(account).toMatchObject({ ...expectedAmounts, totalClaimsPaise: account.cashHeldPaise });
}

test('balances with the rounding of a dividend', async () => {
  const { group } = await createGroupWithDues(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 30,
    vacantCount: 28,
    pastMonths: [{ discountPaise: 75_500_00 }],
  });

  await expectBalancedAccount(group.id, {
    collectedPaise: 20_000_00,
    commissionPaise: 15_000_00,
    roundingPaise: 20,
    unpaidPrizesPaise: 2_24_500_00,
  });
});

test('counts a set-off neither as a collection nor as a prize paid', async () => {
  const { group, winner } = await createGroupWithWinner(server);
  await createAcceptedSurety(server, winner);
  advanceDays(server, 40);

  await createPayout(server, winner.membershipId);

  await expectBalancedAccount(group.id, {
    collectedPaise: 20_000_00,
    prizesPaidPaise: 4_11_500_00,
    setOffPaise: 9_000_00,
    gstPaise: 4_500_00,
  });
});

test('leaves out a reversed payment', async () => {
  const { group, member } = await createGroupWithDues(server);
  const payment = await createConfirmedPayment(server, member.membershipId);

  await reversePayment(server.context, operator, payment.id, 'Wrong ticket');

  await expectBalancedAccount(group.id, { collectedPaise: 20_000_00 });
});

test('adds a removal fee to the commission', async () => {
  const { group, member } = await createGroupWithDefaulter(server);

  await createRemoval(server, member.membershipId, { feePaise: 1_000_00 });

  await expectBalancedAccount(group.id, { commissionPaise: 26_000_00 });
});

test('holds a payment that bought no ticket', async () => {
  const payment = await createUnappliedPayment(server);

  await expectBalancedAccount(payment.groupId, { cashHeldPaise: 500_00, unappliedPaise: 500_00 });
});

test('subtracts a paid refund', async () => {
  const payment = await createUnappliedPayment(server);

  await createRefund(server, payment.id);

  await expectBalancedAccount(payment.groupId, { refundsPaidPaise: 500_00, cashHeldPaise: 0 });
});

test('holds nothing for subscribers at the end of the term', async () => {
  const group = await createCompletedGroup(server);

  await expectBalancedAccount(group.id, { membershipBalancePaise: 0, unpaidPrizesPaise: 0 });
});
