import { calculateBidLimits, getBidIneligibility } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage, type PageRequest } from '../../http/pagination.ts';
import type { Caller } from '../../security/caller.ts';
import { listOwnAdvanceBids } from '../bids/advance-bids.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getGroup } from '../groups/get-group.ts';
import { listMonthResults } from '../settlements/queries.ts';
import { findResult, listEvents } from './event-log.ts';
import { buildMemberCondition, getVisibleAuction, type Auction } from './get-auction.ts';
import { listRoomStatuses, recordAttendance, recordPresence } from './presence.ts';
import {
  buildNextAuctionCondition,
  selectFilteredSummaries,
  type AuctionFilter,
} from './summaries.ts';
import { calculateOverdueAmount, selectTicketsWithDues } from './tickets.ts';

const LIVE_OR_SETTLED_MONTH_NUMBER = sql<number>`coalesce(
  (select max(month_number) from auctions where group_id = groups.id and state = 'Live'),
  settled_month_count
)`;

/** Adds the caller's tickets and her advance bid to each auction. */
async function addParticipation<Item extends Pick<Auction, 'id' | 'groupId' | 'startsAt'>>(
  context: Context,
  { userId }: Caller,
  auctions: Item[],
) {
  if (auctions.length === 0) return [];
  const now = context.clock.getTime();
  const groupIds = auctions.map(({ groupId }) => groupId);
  const auctionIds = auctions.map(({ id }) => id);
  const [tickets, advanceBids] = await Promise.all([
    selectTicketsWithDues(context)
      .where('userId', '=', userId)
      .where('groupId', 'in', groupIds)
      .execute(),
    listOwnAdvanceBids(context, userId, auctionIds),
  ]);

  return auctions.map((auction) => ({
    ...auction,
    advanceBid: advanceBids.find(({ auctionId }) => auctionId === auction.id) ?? null,
    tickets: tickets
      .filter(({ groupId }) => groupId === auction.groupId)
      .map((ticket) => ({
        ...ticket,
        ineligibility: getBidIneligibility(ticket),
        overduePaise: calculateOverdueAmount(ticket, now),
        willBeOverdue: ticket.isOverdue || calculateOverdueAmount(ticket, auction.startsAt) > 0,
      })),
  }));
}

async function countPresentMembers(context: Context, auctionId: string): Promise<number> {
  const [status] = await listRoomStatuses(context, [auctionId]);
  return status?.presentCount ?? 0;
}

export async function listOwnAuctions(
  context: Context,
  caller: Caller,
  { filter, ...pageRequest }: PageRequest & { filter: AuctionFilter },
) {
  let query = selectFilteredSummaries(context, filter).where(buildMemberCondition(caller.userId));
  if (filter === 'upcoming') {
    query = query.where(buildNextAuctionCondition(LIVE_OR_SETTLED_MONTH_NUMBER));
  }
  const { items, nextCursor } = await readPage(query, pageRequest);
  return { items: await addParticipation(context, caller, items), nextCursor };
}

export async function getRoom(context: Context, caller: Caller, auctionId: string) {
  const auction = await getVisibleAuction(context, caller, auctionId);
  const [group, company, [participation], presentCount, pastResults, result] = await Promise.all([
    getGroup(context, auction.groupId),
    getCompanySettings(context),
    addParticipation(context, caller, [auction]),
    countPresentMembers(context, auctionId),
    listMonthResults(context, auction.groupId),
    findResult(context, auction),
  ]);
  return {
    ...auction,
    planName: group.planName,
    memberCount: group.memberCount,
    limits: calculateBidLimits(group),
    gstBasisPoints: company.gstBasisPoints,
    tickets: participation?.tickets ?? [],
    advanceBid: participation?.advanceBid ?? null,
    presentCount,
    pastResults: pastResults.filter(({ monthNumber }) => monthNumber < auction.monthNumber),
    result,
    serverTime: context.clock.getTime(),
  };
}

/** Serves a phone without a socket. Polling counts as being in the room. */
export async function pollEvents(
  context: Context,
  caller: Caller,
  auctionId: string,
  afterSequence: number,
) {
  const auction = await getVisibleAuction(context, caller, auctionId);
  if (auction.isMember) {
    const rooms = [{ auctionId, userIds: [caller.userId] }];
    await recordPresence(context, caller.userId, rooms);
    if (auction.state === 'Live') await recordAttendance(context, rooms);
  }
  const [events, presentCount] = await Promise.all([
    listEvents(context, auctionId, { afterSequence }),
    countPresentMembers(context, auctionId),
  ]);
  return {
    events,
    lastSequence: Math.max(auction.lastSequence, events.at(-1)?.sequence ?? 0),
    presentCount,
    serverTime: context.clock.getTime(),
  };
}
