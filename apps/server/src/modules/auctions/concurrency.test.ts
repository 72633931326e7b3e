import {
  createLiveAuction,
  readEvents,
  readRoom,
  submitBid,
} from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { waitUntilBlocked } from '@chit/test/server/wait-until-blocked.ts';
import { expect, test } from 'vitest';

import { runInTransaction } from '../../database/transaction.ts';
import { placeBid } from '../bids/place-bid.ts';
import { lockAuction } from './get-auction.ts';
import { recordHeartbeat } from './heartbeats.ts';
import { transitionAuction } from './transition-auction.ts';

const server = await setUpTestServer();

async function createRoomInLastSecond() {
  const group = await createRunningGroup(server, { vacantCount: 3 });
  const auction = await createLiveAuction(server, group);
  server.clock.setTime(new Date(auction.endsAt.getTime() - 1000));
  await recordHeartbeat(server.context);
  return { auction, members: group.members };
}

test('accepts 50 simultaneous bids at the cap, numbered without a gap', async () => {
  const group = await createRunningGroup(server, { memberCount: 50 });
  const auction = await createLiveAuction(server, group);

  const responses = await Promise.all(
    group.members.map((member) => submitBid(member, auction, 2_00_000_00)),
  );

  const sequences = responses.map(({ data }) => data.sequence).sort((left, right) => left - right);
  expect(sequences).toEqual(Array.from({ length: 50 }, (_, index) => index + 2));
  expect((await readRoom(group.members[0], auction)).topTicketNumbers).toHaveLength(50);
});

test('accepts one of several simultaneous equal bids below the cap', async () => {
  const group = await createRunningGroup(server);
  const auction = await createLiveAuction(server, group);

  const responses = await Promise.all(
    group.members.map((member) => submitBid(member, auction, 40_000_00)),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409, 409, 409, 409]);
});

test('settles once when two closers run together', async () => {
  const { auction, members } = await createRoomInLastSecond();
  server.clock.setTime(auction.endsAt);

  await Promise.all([1, 2].map(() => transitionAuction(server.context, { auctionId: auction.id })));

  const settlements = await server.database
    .selectFrom('settlements')
    .select('monthNumber')
    .where('groupId', '=', auction.groupId)
    .execute();
  expect(settlements).toEqual([{ monthNumber: 1 }]);
  expect(await readEvents(members[0], auction)).toMatchObject([
    { type: 'opened' },
    { type: 'closed' },
  ]);
});

test('refuses a bid that waited for the lock until after the end', async () => {
  const { auction, members } = await createRoomInLastSecond();

  const { response } = await runInTransaction(server.context, async (transaction) => {
    await lockAuction(transaction, auction.id);
    const response = submitBid(members[0], auction, 40_000_00);
    await waitUntilBlocked(server);
    server.clock.setTime(auction.endsAt);
    return { response };
  });

  expect((await response).error.code).toBe('AUCTION_ENDED');
});

test('counts a bid that was accepted but not yet committed when the closer started', async () => {
  const { auction, members } = await createRoomInLastSecond();
  const { membershipId } = members[0];
  const bid = { membershipId, discountPaise: 40_000_00, idempotencyKey: crypto.randomUUID() };

  const { closing } = await runInTransaction(server.context, async (transaction) => {
    await placeBid(transaction, members[0], auction.id, bid);
    server.clock.setTime(auction.endsAt);
    const closing = transitionAuction(server.context, { auctionId: auction.id });
    await waitUntilBlocked(server);
    return { closing };
  });
  await closing;

  const room = await readRoom(members[0], auction);
  expect(room).toMatchObject({ state: 'Live', topDiscountPaise: 40_000_00, resetCount: 1 });
});
