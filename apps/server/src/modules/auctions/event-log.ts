import {
  applyAuctionEvent,
  type AuctionChange,
  type AuctionEvent,
  type AuctionProgress,
  type AuctionResult,
  type Bid,
} from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { buildPublishStatement } from '../realtime/publish-event.ts';
import type { Auction } from './get-auction.ts';

export const EVENT_PAGE_SIZE = 1000;
/** Keeps a notification under PostgreSQL's limit of 8,000 bytes. */
const MAXIMUM_EVENTS_PER_NOTIFICATION = 30;

interface AcceptedBid extends Bid {
  membershipId: string;
  userId: string;
  /** Null when the server bids for an advance bid. */
  idempotencyKey: string | null;
}

/** A bid carries its bidder, whom the `bids` table records and the event omits. */
export type NewEvent = Exclude<AuctionChange, { type: 'bid' }> | ({ type: 'bid' } & AcceptedBid);

function omitBidder(event: NewEvent): AuctionChange {
  if (event.type !== 'bid') return event;
  const { type, ticketNumber, discountPaise, idempotencyKey } = event;
  return { type, ticketNumber, discountPaise, isAdvance: idempotencyKey === null };
}

/**
 * The only writer of an auction's state. `auction` is the row as its lock returned it, so call this
 * once for each lock. It is one statement, because round trips are most of a bid's cost.
 */
export async function appendEvents(
  transaction: Transaction,
  auction: Auction,
  newEvents: NewEvent[],
  time = transaction.clock.getTime(),
): Promise<void> {
  const createdAt = time.toISOString();
  const numberedEvents = newEvents.map((event, index) => ({
    ...event,
    sequence: auction.lastSequence + index + 1,
  }));
  const bids = numberedEvents.filter(({ type }) => type === 'bid');
  const events = numberedEvents.map((event): AuctionEvent => ({
    ...omitBidder(event),
    sequence: event.sequence,
    createdAt,
  }));
  const progress = events.reduce<AuctionProgress>(applyAuctionEvent, {
    ...auction,
    startsAt: auction.startsAt.toISOString(),
    endsAt: auction.endsAt.toISOString(),
  });

  await sql`
    with updated_auction as (
      update auctions set
        state = ${progress.state}, suspension_cause = ${progress.suspensionCause},
        starts_at = ${progress.startsAt}, ends_at = ${progress.endsAt},
        reset_count = ${progress.resetCount}, bid_count = ${progress.bidCount},
        top_discount_paise = ${progress.topDiscountPaise},
        top_ticket_numbers = ${progress.topTicketNumbers}, last_sequence = ${progress.lastSequence}
      where id = ${auction.id}
    ),
    inserted_events as (
      insert into auction_events (auction_id, sequence, event)
      select ${auction.id}, (event -> 'sequence')::integer, event
      from jsonb_array_elements(${JSON.stringify(events)}) as event
    ),
    inserted_bids as (
      insert into bids (
        auction_id, created_at, sequence, membership_id, user_id, ticket_number, discount_paise,
        idempotency_key
      )
      select ${auction.id}, ${createdAt}, bid.*
      from jsonb_to_recordset(${JSON.stringify(bids)}) as bid (
        sequence integer, "membershipId" uuid, "userId" uuid, "ticketNumber" integer,
        "discountPaise" bigint, "idempotencyKey" uuid
      )
    )
    ${buildPublishStatement({
      type: 'auctionChanged',
      auctionId: auction.id,
      lastSequence: progress.lastSequence,
      events: events.slice(0, MAXIMUM_EVENTS_PER_NOTIFICATION),
    })}
  `.execute(transaction.database);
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
