import {
  applyAuctionEvent,
  type AuctionChange,
  type AuctionEvent,
  type AuctionProgress,
  type AuctionResult,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Auction } from './get-auction.ts';
import { writeEvents, type AcceptedBid } from './write-events.ts';

export const EVENT_PAGE_SIZE = 1000;
/** Keeps a notification under PostgreSQL's limit of 8,000 bytes. */
const MAXIMUM_EVENTS_PER_NOTIFICATION = 30;

/** A bid carries its bidder, whom the `bids` table records and the event omits. */
export type NewEvent = Exclude<AuctionChange, { type: 'bid' }> | ({ type: 'bid' } & AcceptedBid);

function omitBidder(event: NewEvent): AuctionChange {
  if (event.type !== 'bid') return event;
  const { type, ticketNumber, discountPaise, idempotencyKey } = event;
  return { type, ticketNumber, discountPaise, isAdvance: idempotencyKey === null };
}

function getProgress(auction: Auction): AuctionProgress {
  return {
    state: auction.state,
    suspensionCause: auction.suspensionCause,
    startsAt: auction.startsAt.toISOString(),
    endsAt: auction.endsAt.toISOString(),
    resetCount: auction.resetCount,
    bidCount: auction.bidCount,
    topDiscountPaise: auction.topDiscountPaise,
    topTicketNumbers: auction.topTicketNumbers,
    lastSequence: auction.lastSequence,
  };
}

/** Nothing was written. The caller must lock the auction, and read it again. */
export class LockRequiredError extends Error {}

/**
 * The only writer of an auction's state. It never waits for the row's lock: unless the caller holds
 * that lock since reading `auction`, it may write nothing and throw `LockRequiredError`.
 */
export async function appendEvents(
  context: Context,
  auction: Auction,
  newEvents: NewEvent[],
  time = context.clock.getTime(),
): Promise<void> {
  const createdAt = time.toISOString();
  const numberedEvents = newEvents.map((event, index) => ({
    sequence: auction.lastSequence + index + 1,
    createdAt,
    ...event,
  }));
  const events = numberedEvents.map((event): AuctionEvent => ({
    sequence: event.sequence,
    createdAt,
    ...omitBidder(event),
  }));
  const progress = events.reduce(applyAuctionEvent, getProgress(auction));
  const { id: auctionId, version } = auction;

  const isWritten = await writeEvents(context, {
    auctionId,
    version,
    events,
    bids: numberedEvents.filter((event) => event.type === 'bid'),
    notification: {
      type: 'auctionChanged',
      auctionId,
      lastSequence: progress.lastSequence,
      events: events.slice(0, MAXIMUM_EVENTS_PER_NOTIFICATION),
    },
    ...progress,
  });
  if (!isWritten) {
    throw new LockRequiredError(`auction ${auctionId} is locked, or not at version ${version}`);
  }
}

/** Serves both polling and a socket's replay. A `limit` of null returns every event. */
export async function listEvents(
  context: Context,
  auctionId: string,
  { afterSequence = 0, limit = EVENT_PAGE_SIZE }: { afterSequence?: number; limit?: number | null },
): Promise<AuctionEvent[]> {
  const rows = await context.database
    .selectFrom('auctionEvents')
    .select('event')
    .where('auctionId', '=', auctionId)
    .where('sequence', '>', afterSequence)
    .orderBy('sequence')
    .limit(limit)
    .execute();
  return rows.map(({ event }) => event);
}

/** Also true for an auction that is Scheduled again after an interruption. */
export async function hasAuctionOpened(context: Context, auctionId: string): Promise<boolean> {
  const openingEvent = await context.database
    .selectFrom('auctionEvents')
    .select('sequence')
    .where('auctionId', '=', auctionId)
    .where(sql<boolean>`event ->> 'type' = 'opened'`)
    .limit(1)
    .executeTakeFirst();
  return openingEvent !== undefined;
}

export async function findResult(
  context: Context,
  auction: Auction,
): Promise<AuctionResult | null> {
  if (auction.state !== 'Closed') return null;
  const [event] = await listEvents(context, auction.id, {
    afterSequence: auction.lastSequence - 1,
  });
  return event?.type === 'closed' ? event.result : null;
}
