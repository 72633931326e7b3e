import { addDays, toBusinessDate, toInstant } from '@chit/domain';
import { describeAlert, getTranslator } from '@chit/locales';
import { listAlerts } from '@chit/test/factories/alerts.ts';
import { createConfirmedPayment } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import { createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { expect, test } from 'vitest';

import { sendDueAlerts } from './send-due-alerts.ts';

/** The due date of the ₹8,500 that the member of `createGroupWithDues` owes. */
const DUE_DATE = '2027-01-09';

const server = await setUpTestServer();

async function runJobOnDay(daysAfterDueDate) {
  server.clock.setTime(toInstant(addDays(DUE_DATE, daysAfterDueDate), '09:00'));
  await sendDueAlerts(server.context);
}

async function listDueAlerts(member) {
  return (await listAlerts(server, member)).filter(({ kind }) => kind === 'Due');
}

test('alerts 3 days before, on the due date, and daily from the sixth day after', async () => {
  const { member } = await createGroupWithDues(server);

  for (let dayOffset = -4; dayOffset <= 7; dayOffset += 1) await runJobOnDay(dayOffset);

  const alerts = await listDueAlerts(member);
  expect(alerts.map(({ createdAt, type }) => [toBusinessDate(createdAt), type])).toEqual([
    ['2027-01-06', 'instalmentDueSoon'],
    ['2027-01-09', 'instalmentDueToday'],
    ['2027-01-15', 'instalmentOverdue'],
    ['2027-01-16', 'instalmentOverdue'],
  ]);
});

test('states the amount and the ticket, and opens the payment screen', async () => {
  const { member } = await createGroupWithDues(server);

  await runJobOnDay(-3);

  const [alert] = await listDueAlerts(member);
  expect({ ...describeAlert(getTranslator('en'), alert), path: alert.path }).toEqual({
    title: expect.stringMatching(/^₹8,500 is due on 9\sJan$/),
    body: 'You can pay now for Suvarna, ticket 1.',
    path: `/chits/${member.membershipId}/pay`,
  });
});

test('alerts once when the job runs twice on a day', async () => {
  const { member } = await createGroupWithDues(server);

  await runJobOnDay(6);
  await runJobOnDay(6);

  expect(await listDueAlerts(member)).toHaveLength(1);
});

test('sends the notice a day later when the first run missed the instalment', async () => {
  const { member } = await createGroupWithDues(server);

  await runJobOnDay(-2);

  expect(await listDueAlerts(member)).toMatchObject([{ type: 'instalmentDueSoon' }]);
});

test('does not alert for a paid instalment', async () => {
  const { member } = await createGroupWithDues(server);
  await createConfirmedPayment(server, member.membershipId);

  await runJobOnDay(0);

  expect(await listDueAlerts(member)).toEqual([]);
});

test('does not alert for an instalment that a pending payment covers', async () => {
  const { member } = await createGroupWithDues(server);
  await createPendingPayment(server, member);

  await runJobOnDay(0);

  expect(await listDueAlerts(member)).toEqual([]);
});

test('asks only for the part that a pending payment leaves', async () => {
  const { member } = await createGroupWithDues(server);
  await createPendingPayment(server, member, { amountPaise: 5_000_00 });

  await runJobOnDay(0);

  expect(await listDueAlerts(member)).toMatchObject([{ parameters: { amountPaise: 3_500_00 } }]);
});

test('reaches every group when there are more than one batch holds', async () => {
  const subscriber = await createSubscriber(server);
  const options = { memberCount: 2, vacantCount: 1, subscribers: [subscriber] };
  for (let groupCount = 0; groupCount < 11; groupCount += 1) {
    await createGroupWithDues(server, options);
  }

  await runJobOnDay(0);

  expect(await listDueAlerts(subscriber)).toHaveLength(11);
});
