import { applyAuctionEvent, type AuctionEvent } from '@chit/domain';

import type { Auction } from '../queries';

export type BidEvent = Extract<AuctionEvent, { type: 'bid' }>;

/** Only the socket or a poll makes a room `current`; a snapshot may come from the cache. */
type Connection = 'connecting' | 'current' | 'reconnecting';

export interface RoomState {
  /** The latest snapshot, with every later event applied. */
  auction: Auction;
  /** Starts at sequence 1 and has no gaps, so its length is the last sequence received. */
  events: readonly AuctionEvent[];
  lastBidsByTicket: Readonly<Partial<Record<number, BidEvent>>>;
  presentCount: number;
  connection: Connection;
}

export function createRoomState(snapshot: Auction): RoomState {
  return {
    auction: snapshot,
    events: [],
    lastBidsByTicket: {},
    presentCount: snapshot.presentCount,
    connection: 'connecting',
  };
}

function applyNewEvent(auction: Auction, event: AuctionEvent): Auction {
  if (event.sequence <= auction.lastSequence) return auction;
  const result = event.type === 'closed' ? event.result : auction.result;
  return { ...applyAuctionEvent(auction, event), result };
}

/** `snapshot` can be older than the events that have arrived. */
export function applySnapshot(room: RoomState, snapshot: Auction): RoomState {
  return { ...room, auction: room.events.reduce(applyNewEvent, snapshot) };
}

/** Drops the events that `room` already has, and a batch that would leave a gap. */
export function appendEvents(room: RoomState, events: readonly AuctionEvent[]): RoomState {
  const newEvents = events.filter(({ sequence }) => sequence > room.events.length);
  if (newEvents[0]?.sequence !== room.events.length + 1) return room;

  const lastBidsByTicket = { ...room.lastBidsByTicket };
  for (const event of newEvents) {
    if (event.type === 'bid') lastBidsByTicket[event.ticketNumber] = event;
  }
  return {
    ...room,
    auction: newEvents.reduce(applyNewEvent, room.auction),
    events: room.events.concat(newEvents),
    lastBidsByTicket,
  };
}

/** Returns `room` itself when nothing differs, so that a heartbeat causes no render. */
export function applyConnection(
  room: RoomState,
  connection: Connection,
  presentCount = room.presentCount,
): RoomState {
  const isUnchanged = connection === room.connection && presentCount === room.presentCount;
  return isUnchanged ? room : { ...room, connection, presentCount };
}

export function hasFinalEvent(room: RoomState): boolean {
  return room.events.at(-1)?.type === 'closed';
}

/** False while the stream is still behind the snapshot. */
export function hasAllEvents({ auction, events }: RoomState): boolean {
  return events.length >= auction.lastSequence;
}
