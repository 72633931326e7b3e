import { closeAuction, createLiveAuction } from '@chit/test/factories/auctions.ts';
import { createOpenGroup, updateMembership } from '@chit/test/factories/groups.ts';
import { settleNextMonth } from '@chit/test/factories/money.ts';
import { createGroupWithDues, createPendingPayment } from '@chit/test/factories/payments.ts';
import {
  buildPledgeInput,
  createAcceptedSurety,
  createGroupWithWinner,
  createSubmittedSurety,
} from '@chit/test/factories/prizes.ts';
import { addMember, createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { createPledgedTicket } from '@chit/test/factories/service-requests.ts';
import { createOperator, createSubscriber } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { START_TIME } from '@chit/test/server/test-server.ts';
import { expect, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { releasePledge } from './pledges.ts';
import { acceptSurety, rejectSurety } from './review-surety.ts';
import { submitSurety } from './submit-surety.ts';

const server = await setUpTestServer();
const operator = await createOperator(server);

/** `winner` has won month 1 of a two-month group, and holds `otherTicket` in another group. */
async function setUpTickets() {
  const { group, winner } = await createGroupWithWinner(server, { memberCount: 2, vacantCount: 0 });
  const { member: otherTicket } = await createGroupWithDues(server, { subscribers: [winner] });
  return { group, winner, otherTicket, pledge: buildPledgeInput(otherTicket) };
}

async function isPledged({ membershipId }) {
  return (await getMembership(server.context, membershipId)).isPledged;
}

function releaseTicket({ membershipId }) {
  return runInTransaction(server.context, (transaction) =>
    releasePledge(transaction, membershipId),
  );
}

test('pledges the ticket on submission', async () => {
  const { winner, otherTicket, pledge } = await setUpTickets();

  await createSubmittedSurety(server, winner, pledge);

  expect(await isPledged(otherTicket)).toBe(true);
});

test("refuses another subscriber's ticket, also from an operator", async () => {
  const { group, winner } = await createGroupWithWinner(server);

  const submission = submitSurety(
    server.context,
    operator,
    winner.membershipId,
    buildPledgeInput(group.members[1]),
  );

  await expect(submission).rejects.toMatchObject({ code: 'TICKET_NOT_PLEDGEABLE' });
});

test.each([
  ['that has won', { status: 'SB' }],
  ['with a removal notice', { removalNoticeAt: START_TIME }],
  ['from which she was removed', { removedAt: START_TIME }],
])('refuses a ticket %s', async (_description, columns) => {
  const { winner, otherTicket, pledge } = await setUpTickets();
  await updateMembership(server, otherTicket.membershipId, columns);

  const submission = createSubmittedSurety(server, winner, pledge);

  await expect(submission).rejects.toMatchObject({ code: 'TICKET_NOT_PLEDGEABLE' });
});

test('refuses a ticket of a group that has not started', async () => {
  const { winner } = await createGroupWithWinner(server);
  const otherTicket = await addMember(server, (await createOpenGroup(server)).id, winner);

  const submission = createSubmittedSurety(server, winner, buildPledgeInput(otherTicket));

  await expect(submission).rejects.toMatchObject({ code: 'TICKET_NOT_PLEDGEABLE' });
});

test('refuses a ticket with a Pending payment', async () => {
  const { winner, otherTicket, pledge } = await setUpTickets();
  await createPendingPayment(server, otherTicket);

  const submission = createSubmittedSurety(server, winner, pledge);

  await expect(submission).rejects.toMatchObject({ code: 'TICKET_HAS_PENDING_PAYMENT' });
});

test('pledges a ticket for only one of two simultaneous sureties', async () => {
  const { winner, pledge } = await setUpTickets();
  const { winner: secondWin } = await createGroupWithWinner(server, { subscribers: [winner] });

  const results = await Promise.allSettled(
    [winner, secondWin].map((ticket) => createSubmittedSurety(server, ticket, pledge)),
  );

  expect(results.flatMap(({ reason }) => reason?.code ?? [])).toEqual(['TICKET_NOT_PLEDGEABLE']);
});

test('releases a rejected pledge', async () => {
  const { winner, otherTicket, pledge } = await setUpTickets();
  const { id } = await createSubmittedSurety(server, winner, pledge);

  await rejectSurety(server.context, operator, id, 'Too little is paid');

  expect(await isPledged(otherTicket)).toBe(false);
});

test('refuses to accept a pledge that was released during its review', async () => {
  const { winner, otherTicket, pledge } = await setUpTickets();
  const { id } = await createSubmittedSurety(server, winner, pledge);
  await releaseTicket(otherTicket);

  const acceptance = acceptSurety(server.context, operator, id);

  await expect(acceptance).rejects.toMatchObject({ code: 'SURETY_PLEDGE_ENDED' });
});

test("ends a pledge when the secured group's last month is settled", async () => {
  const { group, winner, otherTicket, pledge } = await setUpTickets();
  await createAcceptedSurety(server, winner, pledge);

  await settleNextMonth(server, group.id, { method: 'LastMonth', winnerTicketNumber: 2 });

  expect(await isPledged(otherTicket)).toBe(false);
});

test('keeps a later pledge of the ticket when the first secured group ends', async () => {
  const { group, winner, otherTicket, pledge } = await setUpTickets();
  await createAcceptedSurety(server, winner, pledge);
  await releaseTicket(otherTicket);
  const { winner: secondWin } = await createGroupWithWinner(server, { subscribers: [winner] });
  await createAcceptedSurety(server, secondWin, pledge);

  await settleNextMonth(server, group.id, { method: 'LastMonth', winnerTicketNumber: 2 });

  expect(await isPledged(otherTicket)).toBe(true);
});

test('lets the only remaining ticket win once an operator has released its pledge', async () => {
  const user = await createSubscriber(server);
  const group = await createRunningGroup(server, {
    chitValuePaise: 3_00_000_00,
    memberCount: 3,
    foremanMonthNumber: 3,
    subscribers: [user, user],
    pastMonths: [{}],
  });
  const [pledgedTicket, winner] = group.members;
  await createAcceptedSurety(server, winner, buildPledgeInput(pledgedTicket));

  await operator.api.post(`/operator/memberships/${pledgedTicket.membershipId}/release-pledge`);

  expect((await closeAuction(server, await createLiveAuction(server, group))).state).toBe('Closed');
});

test("refuses an operator's release of her own pledge", async () => {
  const user = await createSubscriber(server, { role: 'operator' });
  const { member } = await createPledgedTicket(server, { subscribers: [user] });

  const response = await user.api.post(
    `/operator/memberships/${member.membershipId}/release-pledge`,
  );

  expect(response.error.code).toBe('SELF_APPROVAL');
});
