import { addDays, listAuctionMonths, toBusinessDate, toInstant } from '@chit/domain';
import { getAuction } from '@chit/server/modules/auctions/get-auction.ts';
import { recordHeartbeat } from '@chit/server/modules/auctions/heartbeats.ts';
import { scheduleAuctions } from '@chit/server/modules/auctions/schedule-auctions.ts';
import { transitionAuction } from '@chit/server/modules/auctions/transition-auction.ts';
import { getGroup } from '@chit/server/modules/groups/get-group.ts';

import type { TestServer } from '../server/test-server.ts';
import type { TestMember } from './running-groups.ts';
import { getDefaultOperator } from './users.ts';

type Identified = { id: string };

interface AuctionOptions {
  /** Defaults to the group's next month that has an auction. */
  monthNumber?: number;
  /** Defaults to 6 pm tomorrow. */
  startsAt?: Date;
  durationSeconds?: number;
}

export async function scheduleAuction(
  server: TestServer,
  group: Identified,
  options: AuctionOptions = {},
) {
  const {
    monthNumber = listAuctionMonths(await getGroup(server.context, group.id))[0],
    startsAt = toInstant(addDays(toBusinessDate(server.clock.getTime()), 1), '18:00'),
    durationSeconds,
  } = options;
  const operator = await getDefaultOperator(server);
  const schedule = { auctions: [{ monthNumber, startsAt }], durationSeconds };
  const { id } = await scheduleAuctions(server.context, operator, group.id, schedule);
  return getAuction(server.context, id);
}

/** Runs the auction's opening or closing job with the clock at `time`. */
export async function transitionAuctionAt(server: TestServer, { id }: Identified, time: Date) {
  server.clock.setTime(time);
  await transitionAuction(server.context, { auctionId: id });
  return getAuction(server.context, id);
}

/** Moves the clock to the auction's start, and opens it. */
export async function openAuction(server: TestServer, auction: Identified) {
  const { startsAt } = await getAuction(server.context, auction.id);
  return transitionAuctionAt(server, auction, startsAt);
}

/** Opens the auction of the group's current month now. */
export async function createLiveAuction(
  server: TestServer,
  group: Identified,
  options: AuctionOptions = {},
) {
  const startsAt = server.clock.getTime();
  // A start time must not have passed, and the clock may be running.
  server.clock.advanceTime(-60_000);
  return openAuction(server, await scheduleAuction(server, group, { startsAt, ...options }));
}

/** Moves the clock to the auction's end, and closes it as a server that stayed up would. */
export async function closeAuction(server: TestServer, auction: Identified) {
  const { endsAt } = await getAuction(server.context, auction.id);
  server.clock.setTime(endsAt);
  // The clock may be running, and a heartbeat after the end would not count.
  await recordHeartbeat({ ...server.context, clock: { getTime: () => endsAt } });
  return transitionAuctionAt(server, auction, endsAt);
}

export function submitBid(
  { api, membershipId }: TestMember,
  auction: Identified,
  discountPaise: number,
  idempotencyKey?: string,
) {
  const headers = idempotencyKey && { 'idempotency-key': idempotencyKey };
  return api.post(`/auctions/${auction.id}/bids`, { membershipId, discountPaise }, headers);
}

export function submitAdvanceBid(
  { api, membershipId }: TestMember,
  auction: Identified,
  maximumDiscountPaise: number,
) {
  return api.put(`/auctions/${auction.id}/advance-bid`, { membershipId, maximumDiscountPaise });
}

export async function readRoom(user: Pick<TestMember, 'api'>, auction: Identified) {
  return (await user.api.get(`/auctions/${auction.id}`)).data;
}

export async function readEvents(user: Pick<TestMember, 'api'>, auction: Identified) {
  return (await user.api.get(`/auctions/${auction.id}/events?afterSequence=0`)).data.events;
}
