import { randomUUID } from 'node:crypto';

import {
  closeAuction,
  createLiveAuction,
  readRoom,
  scheduleAuction,
  submitAdvanceBid,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createPendingPayment } from '@chit/test/factories/payments.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { waitUntilBlocked } from '@chit/test/server/wait-until-blocked.ts';
import { beforeEach, expect, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { placeBid } from '../bids/place-bid.ts';
import { lockMembership } from './get-membership.ts';
import { prepareTicketChange } from './prepare-ticket-change.ts';

const server = await setUpTestServer();
let group, member;

beforeEach(async () => {
  group = await createRunningGroup(server, { vacantCount: 2, pastMonths: [{}] });
  [member] = group.members;
});

function prepareMemberTicket() {
  return runInTransaction(server.context, async (transaction) => {
    const { membership } = await lockMembership(transaction, member, member.membershipId);
    await prepareTicketChange(transaction, membership);
  });
}

test('refuses a ticket with a Pending payment', async () => {
  await createPendingPayment(server, member);

  await expect(prepareMemberTicket()).rejects.toMatchObject({ code: 'TICKET_HAS_PENDING_PAYMENT' });
});

test('refuses a ticket with a bid in an unsettled auction', async () => {
  await submitBid(member, await createLiveAuction(server, group), 40_000_00);

  await expect(prepareMemberTicket()).rejects.toMatchObject({ code: 'TICKET_HAS_UNSETTLED_BID' });
});

test('refuses a ticket whose bid commits while the change waits', async () => {
  const auction = await createLiveAuction(server, group);
  const bid = {
    membershipId: member.membershipId,
    discountPaise: 40_000_00,
    idempotencyKey: randomUUID(),
  };

  const { change } = await runInTransaction(server.context, async (transaction) => {
    await placeBid(transaction, member, auction.id, bid);
    const change = prepareMemberTicket().catch((error) => error);
    await waitUntilBlocked(server);
    return { change };
  });

  expect(await change).toMatchObject({ code: 'TICKET_HAS_UNSETTLED_BID' });
});

test('allows a ticket whose bid lost a settled auction', async () => {
  const auction = await createLiveAuction(server, group);
  await submitBid(member, auction, 40_000_00);
  await submitBid(group.members[1], auction, 50_000_00);
  await closeAuction(server, auction);

  await expect(prepareMemberTicket()).resolves.toBeUndefined();
});

test("withdraws the ticket's advance bid", async () => {
  const auction = await scheduleAuction(server, group);
  await submitAdvanceBid(member, auction, 60_000_00);

  await prepareMemberTicket();

  expect((await readRoom(member, auction)).advanceBid).toBeNull();
});
