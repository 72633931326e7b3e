import { toInstant } from '@chit/domain';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { scheduleAuction } from '@chit/test/factories/auctions.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createPendingPayment } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, expect, test } from 'vitest';

import { sendAuctionReminders } from './send-reminders.ts';

/** The first day on which the instalment that is due today, 9 January, is Overdue. */
const STARTS_AT = toInstant('2027-01-15', '18:00');
const server = await setUpTestServer();
let auction, member;

beforeEach(async () => {
  const group = await createRunningGroup(server, { vacantCount: 3, pastMonths: [{}] });
  auction = await scheduleAuction(server, group, { startsAt: STARTS_AT });
  [member] = group.members;
  server.clock.setTime(toInstant('2027-01-14', '18:00'));
});

async function listReminderTypes() {
  const alerts = await listAlerts(server, member);
  return alerts
    .filter(({ kind, type }) => kind === 'Auction' && type !== 'auctionScheduled')
    .map(({ type }) => type);
}

function runReminderJob(startsAt) {
  const reminder = {
    auctionId: auction.id,
    startsAt: startsAt.toISOString(),
    isWarningOnly: false,
  };
  return sendAuctionReminders(server.context, reminder);
}

test('reminds a member who can bid, the day before', async () => {
  await createConfirmedPayment(server, member.membershipId);

  await server.runDueJobs();

  expect(await listReminderTypes()).toEqual(['auctionReminder']);
});

test('warns a member whose ticket will be Overdue at the start', async () => {
  await server.runDueJobs();

  expect(await listReminderTypes()).toEqual(['auctionTicketOverdue']);
});

test('warns that a Pending payment does not clear Overdue', async () => {
  await createPendingPayment(server, member);

  await server.runDueJobs();

  expect(await listReminderTypes()).toEqual(['auctionPaymentPending']);
});

test('alerts once when the job runs twice', async () => {
  await runReminderJob(STARTS_AT);
  await runReminderJob(STARTS_AT);

  expect(await listReminderTypes()).toHaveLength(1);
});

test('sends nothing for a start time that has since changed', async () => {
  await runReminderJob(toInstant('2027-01-15', '11:00'));

  expect(await listReminderTypes()).toEqual([]);
});
