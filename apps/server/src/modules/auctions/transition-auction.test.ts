import { toInstant } from '@chit/domain';
import { getLatestAlert } from '@chit/test/factories/alerts.ts';
import {
  closeAuction,
  createLiveAuction,
  openAuction,
  readRoom,
  scheduleAuction,
  submitBid,
  transitionAuctionAt,
} from '@chit/test/factories/auctions.ts';
import { createRunningGroup } from '@chit/test/factories/running-groups.ts';
import { getDefaultOperator } from '@chit/test/factories/users.ts';
import { setUpTestServer } from '@chit/test/server/set-up-test-server.ts';
import { beforeEach, describe, expect, test } from 'vitest';

import { getAuction } from './get-auction.ts';
import { deleteExpiredHeartbeats, recordHeartbeat } from './heartbeats.ts';
import { TRANSITION_QUEUE } from './queues.ts';
import { enqueueStalledAuctions } from './watchdog.ts';

const server = await setUpTestServer();
const operator = await getDefaultOperator(server);
let group;

beforeEach(async () => {
  await server.database.deleteFrom('serverHeartbeats').execute();
  await server.context.jobQueue.deleteAllJobs(TRANSITION_QUEUE.name);
  group = await createRunningGroup(server, { vacantCount: 3 });
});

function addSeconds(time, secondCount) {
  return new Date(time.getTime() + secondCount * 1000);
}

async function recordHeartbeatAt(time) {
  server.clock.setTime(time);
  await recordHeartbeat(server.context);
}

async function runJobsAt(time, auction) {
  await recordHeartbeatAt(time);
  await server.runDueJobs();
  return getAuction(server.context, auction.id);
}

describe('queued jobs', () => {
  test('open the room at its start', async () => {
    const auction = await scheduleAuction(server, group);

    const { state } = await runJobsAt(auction.startsAt, auction);

    expect(state).toBe('Live');
  });

  test('alert the members when the room opens', async () => {
    const auction = await scheduleAuction(server, group);

    await runJobsAt(auction.startsAt, auction);

    expect((await getLatestAlert(server, group.members[0])).type).toBe('auctionStarted');
  });

  test('close the room at the end that a timer reset has moved', async () => {
    const auction = await createLiveAuction(server, group);
    server.clock.setTime(addSeconds(auction.endsAt, -10));
    await submitBid(group.members[0], auction, 40_000_00);

    const atOriginalEnd = await runJobsAt(auction.endsAt, auction);
    const atMovedEnd = await runJobsAt(addSeconds(auction.endsAt, 20), auction);

    expect([atOriginalEnd.state, atMovedEnd.state]).toEqual(['Live', 'Closed']);
  });

  test("open a later month of the calendar after the earlier month's settlement", async () => {
    const firstAuction = await createLiveAuction(server, group);
    const secondAuction = await scheduleAuction(server, group, { monthNumber: 2 });
    await closeAuction(server, firstAuction);

    const { state } = await runJobsAt(secondAuction.startsAt, secondAuction);

    expect(state).toBe('Live');
  });

  test('are replaced by the sweep when their process has exited', async () => {
    const auction = await scheduleAuction(server, group);
    await server.context.jobQueue.deleteAllJobs(TRANSITION_QUEUE.name);
    server.clock.setTime(addSeconds(auction.startsAt, 6));

    await enqueueStalledAuctions(server.context);

    expect((await runJobsAt(server.clock.getTime(), auction)).state).toBe('Live');
  });
});

describe('opening', () => {
  test('does nothing before the start', async () => {
    const auction = await scheduleAuction(server, group);

    const { state } = await transitionAuctionAt(server, auction, addSeconds(auction.startsAt, -1));

    expect(state).toBe('Scheduled');
  });

  test('gives the full duration to a room that opens 60 s late', async () => {
    const auction = await scheduleAuction(server, group);

    const openedAuction = await transitionAuctionAt(
      server,
      auction,
      addSeconds(auction.startsAt, 60),
    );

    expect(openedAuction).toMatchObject({ state: 'Live', endsAt: addSeconds(auction.endsAt, 60) });
  });

  test('reschedules a room that is over 60 s late to the next day', async () => {
    const auction = await scheduleAuction(server, group);

    const movedAuction = await transitionAuctionAt(
      server,
      auction,
      addSeconds(auction.startsAt, 61),
    );

    expect(movedAuction).toMatchObject({
      state: 'Scheduled',
      startsAt: toInstant('2027-01-11', '18:00'),
    });
  });

  test('suspends a month whose predecessor is not settled', async () => {
    await createLiveAuction(server, group);
    const secondAuction = await scheduleAuction(server, group, { monthNumber: 2 });

    const { suspensionCause } = await openAuction(server, secondAuction);

    expect(suspensionCause).toBe('EarlierMonthUnsettled');
  });
});

describe('an outage across the end', () => {
  async function interruptAuction() {
    const auction = await createLiveAuction(server, group);
    await submitBid(group.members[1], auction, 40_000_00);
    await recordHeartbeatAt(addSeconds(auction.endsAt, -16));
    await recordHeartbeatAt(addSeconds(auction.endsAt, 1));
    return transitionAuctionAt(server, auction, server.clock.getTime());
  }

  test('reschedules the auction to the same time on the next day', async () => {
    const auction = await interruptAuction();

    expect(auction).toMatchObject({
      state: 'Scheduled',
      startsAt: toInstant('2027-01-10', '10:00'),
    });
  });

  test('alerts the members and the operators', async () => {
    await interruptAuction();

    for (const user of [...group.members, operator]) {
      expect((await getLatestAlert(server, user)).type).toBe('auctionInterrupted');
    }
  });

  test('keeps the bids', async () => {
    const auction = await interruptAuction();

    await openAuction(server, auction);
    await closeAuction(server, auction);

    const { result } = await readRoom(operator, auction);
    expect(result).toMatchObject({ winnerTicketNumber: 2, discountPaise: 40_000_00 });
  });
});

test('settles when the closing job is a day late but a process was up in the last 15 s', async () => {
  const auction = await createLiveAuction(server, group);
  await recordHeartbeatAt(addSeconds(auction.endsAt, -14));
  server.clock.setTime(addSeconds(auction.endsAt, 86_400));
  await deleteExpiredHeartbeats(server.context);

  const { state } = await transitionAuctionAt(server, auction, server.clock.getTime());

  expect(state).toBe('Closed');
});
