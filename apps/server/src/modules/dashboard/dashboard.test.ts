import { signAgreement } from '@chit/test/factories/agreements.ts';
import { scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createCancelledChit, createThirdMonthGroup } from '@chit/test/factories/chits.ts';
import { createOpenGroup } from '@chit/test/factories/groups.ts';
import { createConfirmedPayment, settleNextMonth } from '@chit/test/factories/money.ts';
import {
  confirmAsOperator,
  createGroupWithDues,
  createHold,
  createPendingPayment,
} from '@chit/test/factories/payments.ts';
import {
  createGroupWithDefaulter,
  createGroupWithNotice,
  createRemoval,
} from '@chit/test/factories/prizes.ts';
import { addMember } from '@chit/test/factories/running-groups.ts';
import { createSubscriber, createUser } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { describe, expect, test } from 'vitest';

const server = await setUpTestServer();

async function readDashboard(user) {
  return (await user.api.get('/dashboard')).data;
}

describe('totals', () => {
  test('are zero for a new user', async () => {
    const { totals } = await readDashboard(await createUser(server));

    expect(totals).toEqual({ savingsPaise: 0, investedPaise: 0, dividendEarnedPaise: 0 });
  });

  test('credit the past dividends of a vacant ticket once', async () => {
    const { group } = await createThirdMonthGroup(server);

    const { totals } = await readDashboard(await addMember(server, group.id));

    expect(totals).toEqual({
      savingsPaise: 30_000_00,
      investedPaise: 28_200_00,
      dividendEarnedPaise: 1_800_00,
    });
  });

  test('count the dividend but not the savings of a part-paid instalment', async () => {
    const { member } = await createGroupWithDues(server);
    await createConfirmedPayment(server, member.membershipId, { amountPaise: 5_000_00 });

    const { totals } = await readDashboard(member);

    expect(totals).toMatchObject({ savingsPaise: 10_000_00, dividendEarnedPaise: 1_500_00 });
  });

  test('leave out a ticket from which she was removed', async () => {
    const { member } = await createGroupWithDefaulter(server);
    await createRemoval(server, member.membershipId);

    const { totals } = await readDashboard(member);

    expect(totals.savingsPaise).toBe(0);
  });

  test('leave out a cancelled group', async () => {
    const { totals } = await readDashboard(await createCancelledChit(server));

    expect(totals.savingsPaise).toBe(0);
  });
});

describe('payment lists', () => {
  test('have the oldest due instalment first', async () => {
    const { member } = await createGroupWithDues(server);
    await createGroupWithDues(server, { subscribers: [member], startDate: '2026-12-01' });

    const { duePayments } = await readDashboard(member);

    expect(duePayments).toMatchObject([
      { state: 'Overdue', dueDate: '2027-01-01', amountPaise: 8_500_00 },
      { state: 'Due', dueDate: '2027-01-09', amountPaise: 8_500_00 },
    ]);
  });

  test('have an instalment due in 4 days as active', async () => {
    const { member } = await createGroupWithDues(server, { startDate: '2026-12-13' });

    expect(await readDashboard(member)).toMatchObject({
      duePayments: [],
      activePayments: [{ dueDate: '2027-01-13', amountPaise: 8_500_00 }],
    });
  });

  test('have a sent payment as pending only', async () => {
    const { member } = await createGroupWithDues(server);
    const { id } = await createPendingPayment(server, member);

    expect(await readDashboard(member)).toMatchObject({
      duePayments: [],
      pendingPayments: [{ id }],
      activePayments: [],
    });
  });

  test('omit the removal notice from a later instalment once its amount is sent', async () => {
    const { group, member } = await createGroupWithNotice(server, { ageDays: 29 });
    await settleNextMonth(server, group.id, { winnerTicketNumber: 3 });

    await createPendingPayment(server, member, { amountPaise: 8_500_00 });

    const { duePayments } = await readDashboard(member);
    expect(duePayments).toMatchObject([{ firstMonthNumber: 3, removalNoticeAt: null }]);
  });
});

describe('alerts', () => {
  async function createUserWithHold() {
    const user = await createSubscriber(server);
    return { user, hold: await createHold(server, user, (await createOpenGroup(server)).id) };
  }

  test('report a held ticket', async () => {
    const { user } = await createUserWithHold();

    expect(await readDashboard(user)).toMatchObject({
      enrolmentAlerts: [{ type: 'ticketHeld', parameters: { ticketNumber: 1 } }],
      unreadAlertCount: 1,
    });
  });

  test("replace a hold with the ticket's confirmation", async () => {
    const { user, hold } = await createUserWithHold();

    await confirmAsOperator(server, hold);

    const { enrolmentAlerts } = await readDashboard(user);
    expect(enrolmentAlerts).toMatchObject([{ type: 'ticketConfirmed' }]);
  });

  test('replace a released ticket with the refund of its late payment', async () => {
    const { user, hold } = await createUserWithHold();
    await user.api.post(`/payments/${hold.id}/cancel`);
    await addMember(server, hold.groupId);

    await confirmAsOperator(server, hold);

    const { enrolmentAlerts } = await readDashboard(user);
    expect(enrolmentAlerts).toMatchObject([{ type: 'paymentRefundable' }]);
  });

  test('leave out what she has read', async () => {
    const { user } = await createUserWithHold();

    await server.database.updateTable('alerts').set({ readAt: server.clock.getTime() }).execute();

    expect(await readDashboard(user)).toMatchObject({ enrolmentAlerts: [], unreadAlertCount: 0 });
  });

  test('name only the tickets whose agreement is unsigned', async () => {
    const { group, member } = await createGroupWithDues(server);
    const { membershipId } = await addMember(server, group.id, member);

    await signAgreement(server, member);

    expect((await readDashboard(member)).chitsAwaitingAgreement).toMatchObject([{ membershipId }]);
  });
});

test('has her next auction', async () => {
  const { group, member } = await createGroupWithDues(server);
  const { id } = await scheduleAuction(server, group);

  expect((await readDashboard(member)).nextAuction).toMatchObject({ id, state: 'Scheduled' });
});
