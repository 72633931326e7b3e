import { calculateMinimumBid } from '@chit/domain';

import type { Ticket } from '../queries';
import { hasAllEvents, type BidEvent, type RoomState } from '../room/room-state';
import { canBid, findTicket } from '../tickets';

export type Standing = 'leading' | 'tied' | 'outbid';

/** Returns the latest bid of any of the user's tickets. */
export function findLastOwnBid({ auction, lastBidsByTicket }: RoomState): BidEvent | undefined {
  return auction.tickets
    .flatMap(({ ticketNumber }) => lastBidsByTicket[ticketNumber] ?? [])
    .sort((left, right) => left.sequence - right.sequence)
    .at(-1);
}

/** Returns null until one of the user's tickets has bid. */
export function getStanding(room: RoomState): Standing | null {
  const { tickets, topTicketNumbers } = room.auction;
  if (tickets.some(({ ticketNumber }) => topTicketNumbers.includes(ticketNumber))) {
    return topTicketNumbers.length > 1 ? 'tied' : 'leading';
  }
  return findLastOwnBid(room) === undefined ? null : 'outbid';
}

/** Returns the user's advance bid if it has placed no bid, and neither has she. */
export function findUnplacedAdvanceBid(room: RoomState) {
  const { advanceBid, limits, topDiscountPaise } = room.auction;
  if (advanceBid === null || !hasAllEvents(room) || findLastOwnBid(room)) return undefined;

  const { maximumDiscountPaise } = advanceBid;
  const isOutbid = maximumDiscountPaise < calculateMinimumBid(limits, topDiscountPaise);
  return { maximumDiscountPaise, isOutbid };
}

/** Prefers the eligible ticket that bid last. Returns undefined when no ticket is eligible. */
export function selectDefaultTicket(room: RoomState): Ticket | undefined {
  const eligibleTickets = room.auction.tickets.filter(canBid);
  const lastBid = findLastOwnBid(room);
  return (lastBid && findTicket(eligibleTickets, lastBid.ticketNumber)) ?? eligibleTickets[0];
}
