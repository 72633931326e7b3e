import { createCancelledChit, createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  createGroupWithDues,
  createHold,
  createInitiatedPayment,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import {
  createGroupWithDefaulter,
  createGroupWithNotice,
  createRefund,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createTransferableTicket, transferTicket } from '@chit/test/factories/service-requests.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();

async function readChit({ api, membershipId }) {
  return (await api.get(`/chits/${membershipId}`)).data;
}

test('lists a held ticket apart from her chits', async () => {
  const user = await createSubscriber(server);
  const { id } = await createHold(server, user, (await createOpenGroup(server)).id);

  const response = await user.api.get('/chits');

  expect(response.data).toMatchObject({ heldTickets: [{ id, ticketNumber: 1 }], chits: [] });
});

test('lists ended chits last', async () => {
  const member = await createCancelledChit(server);
  await addMember(server, (await createOpenGroup(server)).id, member);

  const { chits } = (await member.api.get('/chits')).data;

  expect(chits.map(({ phase }) => phase)).toEqual(['NotStarted', 'Cancelled']);
});

test('shows the refund of a cancelled chit, with nothing to pay or sign', async () => {
  const chit = await readChit(await createCancelledChit(server));

  expect(chit).toMatchObject({
    balancePaise: 1_00_000_00,
    nextInstalment: null,
    isAgreementDue: false,
  });
});

test('keeps what she paid into a cancelled chit after its refund', async () => {
  const member = await createCancelledChit(server);

  await createRefund(server, member.membershipId);

  expect(await readChit(member)).toMatchObject({
    paidCount: 1,
    totalPaidPaise: 1_00_000_00,
    refundedPaise: 1_00_000_00,
  });
});

test('keeps what she paid into a removed ticket after its refund', async () => {
  const { group, member } = await createGroupWithDefaulter(server);
  await createRemoval(server, member.membershipId, { feePaise: 2_000_00 });
  await addMember(server, group.id);

  await createRefund(server, member.membershipId);

  expect(await readChit(member)).toMatchObject({
    totalPaidPaise: 10_000_00,
    refundedPaise: 8_000_00,
  });
});

describe("a removal notice's payment", () => {
  test('is pending once she has sent the whole amount', async () => {
    const { member } = await createGroupWithNotice(server);

    await createPendingPayment(server, member);

    expect((await readChit(member)).isNoticePaymentPending).toBe(true);
  });

  test('is not pending when she has sent only a part', async () => {
    const { member } = await createGroupWithNotice(server);

    await createPendingPayment(server, member, { amountPaise: 8_000_00 });

    expect((await readChit(member)).isNoticePaymentPending).toBe(false);
  });

  test('is not pending while it is only Initiated', async () => {
    const { member } = await createGroupWithNotice(server);

    await createInitiatedPayment(server, member);

    expect((await readChit(member)).isNoticePaymentPending).toBe(false);
  });
});

test('has the progress, totals and results of a running chit', async () => {
  const { member } = await createThirdMonthGroup(server);

  expect(await readChit(member)).toMatchObject({
    currentMonthNumber: 3,
    paidCount: 2,
    totalPaidPaise: 19_000_00,
    dividendEarnedPaise: 1_800_00,
    monthResults: [{ dividendPaise: 800_00 }, { dividendPaise: 1_000_00 }],
  });
});

test('counts money paid ahead in the total paid', async () => {
  const { member } = await createGroupWithDues(server);

  await createConfirmedPayment(server, member.membershipId, { amountPaise: 10_000_00 });

  expect(await readChit(member)).toMatchObject({
    totalPaidPaise: 20_000_00,
    excessPaise: 1_500_00,
  });
});

test('shows as Pending only the instalments that the payment reaches', async () => {
  const { group, member } = await createGroupWithDues(server);
  await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });

  await createPendingPayment(server, member, { amountPaise: 8_500_00 });

  const { instalments } = await readChit(member);
  expect(instalments.map(({ state }) => state)).toEqual(['Paid', 'Pending', 'Due']);
});

test("shows a new holder none of the previous holder's payments", async () => {
  const { member } = await createTransferableTicket(server);

  const newHolder = await transferTicket(server, member, await createSubscriber(server));

  expect(await readChit(newHolder)).toMatchObject({ paidCount: 2, payments: [] });
});

test('shows the refund of a removed ticket, without its notice or dues', async () => {
  const { member } = await createGroupWithDefaulter(server);

  await createRemoval(server, member.membershipId, { feePaise: 1_000_00 });

  expect(await readChit(member)).toMatchObject({
    phase: 'Removed',
    balancePaise: 9_000_00,
    removalNoticeAt: null,
    overdueCount: 0,
    nextInstalment: null,
  });
});
