import { DAY_MS } from '@chit/domain';
import { listAlertTypes } from '@chit/test/factories/alerts.ts';
import { getMembershipBalance, getUserBalance } from '@chit/test/factories/balances.ts';
import { createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { confirmAsOperator, createHold } from '@chit/test/factories/payments.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, createUser, markUserDeleted } from '@chit/test/factories/users.ts';
import { listErrorCodes } from '@chit/test/server/api-client.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { afterEach, describe, expect, test } from 'vitest';

import { sumMembershipEntries } from '../ledger/balances.ts';
import { verifyLedger } from '../ledger/verify-ledger.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { getPayment } from './get-payment.ts';

const server = await setUpTestServer();
afterEach(async () => expect(await verifyLedger(server.context)).toEqual([]));

const FIRST_INSTALMENT = { method: 'Upi', amountPaise: 1_00_000_00 };

async function setUpHold() {
  const group = await createOpenGroup(server);
  const user = await createSubscriber(server);
  return { group, user, hold: await createHold(server, user, group.id) };
}

test('quotes ₹28,200 for a vacant ticket with nets of ₹10,000, ₹9,000 and ₹9,200', async () => {
  const { group } = await createThirdMonthGroup(server);
  const user = await createSubscriber(server);

  const { data: quote } = await user.api.get(`/groups/${group.id}/join-quote`);

  expect(quote.instalments.map(({ netPaise }) => netPaise)).toEqual([
    10_000_00, 9_000_00, 9_200_00,
  ]);
  expect(quote.payablePaise).toBe(28_200_00);
});

test('gives savings of ₹30,000 and dividends of ₹1,800 for that ₹28,200', async () => {
  const { group } = await createThirdMonthGroup(server);
  const hold = await createHold(server, await createSubscriber(server), group.id);

  await confirmAsOperator(server, hold);

  expect(await getMembershipBalance(server, hold.membershipId)).toBe(30_000_00);
  expect(await sumMembershipEntries(server.context, hold.membershipId, ['Dividend'])).toBe(
    1_800_00,
  );
});

test('alerts her of the hold, the ticket and the unsigned agreement', async () => {
  const { user, hold } = await setUpHold();

  await confirmAsOperator(server, hold);

  expect(await listAlertTypes(server, user)).toEqual([
    'ticketHeld',
    'ticketConfirmed',
    'joiningAgreementDue',
  ]);
});

test('gives her the held ticket when she pays cash at the counter', async () => {
  const { user, hold } = await setUpHold();

  const payment = await confirmAsOperator(server, hold, { method: 'Cash' });

  expect(payment).toMatchObject({ method: 'Cash', bankReference: null });
  expect((await getMembership(server.context, hold.membershipId)).userId).toBe(user.userId);
});

test('gives the last ticket to one of two simultaneous buyers', async () => {
  const group = await createOpenGroup(server, { chitValuePaise: 2_00_000_00, memberCount: 2 });
  await addMember(server, group.id);
  const buyers = [await createSubscriber(server), await createSubscriber(server)];

  const responses = await Promise.all(
    buyers.map(({ api }) => api.post(`/groups/${group.id}/join`, FIRST_INSTALMENT)),
  );

  expect(listErrorCodes(responses)).toEqual(['JOIN_NO_TICKET_LEFT']);
});

test('allows two of three simultaneous holds in different groups', async () => {
  const groups = [
    await createOpenGroup(server),
    await createOpenGroup(server),
    await createOpenGroup(server),
  ];
  const user = await createSubscriber(server);

  const responses = await Promise.all(
    groups.map(({ id }) => user.api.post(`/groups/${id}/join`, FIRST_INSTALMENT)),
  );

  expect(listErrorCodes(responses)).toEqual(['JOIN_HOLD_LIMIT_REACHED']);
});

test.each([
  ['JOIN_KYC_REQUIRED', 'Submitted'],
  ['JOIN_BANK_ACCOUNT_REQUIRED', 'Verified'],
] as const)(
  'refuses with %s when KYC is %s and there is no bank account',
  async (code, kycState) => {
    const group = await createOpenGroup(server);
    const user = await createUser(server, { kycState });

    const response = await user.api.post(`/groups/${group.id}/join`, FIRST_INSTALMENT);

    expect(response.error.code).toBe(code);
  },
);

test('refuses an amount other than the current quote', async () => {
  const group = await createOpenGroup(server);
  const user = await createSubscriber(server);

  const response = await user.api.post(`/groups/${group.id}/join`, {
    method: 'Upi',
    amountPaise: 99_000_00,
  });

  expect(response.error).toMatchObject({
    code: 'JOIN_QUOTE_CHANGED',
    details: { payablePaise: 1_00_000_00 },
  });
});

test('refuses a deleted user', async () => {
  const group = await createOpenGroup(server);
  const user = await createSubscriber(server);
  await markUserDeleted(server, user.userId);

  await expect(createHold(server, user, group.id)).rejects.toMatchObject({
    code: 'UNAUTHENTICATED',
  });
});

test('keeps a hold until its 24 hours are over', async () => {
  const { hold } = await setUpHold();

  server.clock.advanceTime(DAY_MS - 1);
  await server.runDueJobs();

  expect((await getPayment(server.context, hold.id)).state).toBe('Initiated');
});

describe('after a hold expires', () => {
  async function setUpExpiredHold() {
    const held = await setUpHold();
    server.clock.advanceTime(DAY_MS);
    await server.runDueJobs();
    return held;
  }

  test('alerts her that the ticket was released', async () => {
    const { user } = await setUpExpiredHold();

    expect(await listAlertTypes(server, user)).toEqual(['ticketHeld', 'ticketReleased']);
  });

  test('offers the ticket to the next buyer', async () => {
    const { group, hold } = await setUpExpiredHold();

    const nextHold = await createHold(server, await createSubscriber(server), group.id);

    expect(nextHold.membershipId).toBe(hold.membershipId);
  });

  test('still gives her the ticket when the money is found', async () => {
    const { user, hold } = await setUpExpiredHold();

    await confirmAsOperator(server, hold);

    expect((await getMembership(server.context, hold.membershipId)).userId).toBe(user.userId);
  });

  test.each([
    ['another buyer has the ticket', ({ group }) => addMember(server, group.id)],
    [
      'another buyer holds the ticket',
      async ({ group }) => createHold(server, await createSubscriber(server), group.id),
    ],
    ['she has deleted her account', ({ user }) => markUserDeleted(server, user.userId)],
  ])('makes the money refundable when %s', async (_description, applyChange) => {
    const { group, user, hold } = await setUpExpiredHold();
    await applyChange({ group, user });

    await confirmAsOperator(server, hold);

    expect(await getUserBalance(server, user.userId)).toBe(1_00_000_00);
  });

  test('makes the money refundable when she has joined the group again on another ticket', async () => {
    const { group, user, hold } = await setUpExpiredHold();
    const otherUser = await createSubscriber(server);
    const otherHold = await createHold(server, otherUser, group.id);
    await confirmAsOperator(server, await createHold(server, user, group.id));
    await otherUser.api.post(`/payments/${otherHold.id}/cancel`);

    const payment = await confirmAsOperator(server, hold);

    expect(payment.isRefundable).toBe(true);
  });
});

test('makes an amount short of the quote refundable, and leaves the ticket vacant', async () => {
  const { hold } = await setUpHold();

  const payment = await confirmAsOperator(server, hold, { amountPaise: hold.quotedPaise - 1 });

  expect(payment.isRefundable).toBe(true);
  expect((await getMembership(server.context, hold.membershipId)).isVacant).toBe(true);
});
