import type { AuctionEvent, AuctionProgress, Bid } from '@chit/domain';
import { CompiledQuery } from 'kysely';

import { batchCalls } from '../../database/batch-calls.ts';
import { EVENT_CHANNEL, type ServerEvent } from '../realtime/publish-event.ts';

export interface AcceptedBid extends Bid {
  membershipId: string;
  userId: string;
  /** Null when the server bids for an advance bid. */
  idempotencyKey: string | null;
}

/** An auction's state after `events`, with its `version` before them. */
interface EventWrite extends AuctionProgress {
  auctionId: string;
  version: string;
  events: AuctionEvent[];
  bids: (AcceptedBid & Pick<AuctionEvent, 'sequence' | 'createdAt'>)[];
  notification: ServerEvent;
}

const STATEMENT = `
  with first_writes as (
    select distinct on ("auctionId") * from jsonb_to_recordset($1) as write (
      index integer, "auctionId" uuid, version xid, events jsonb, bids jsonb, notification text,
      state auction_state, "suspensionCause" suspension_cause, "startsAt" timestamptz,
      "endsAt" timestamptz, "resetCount" integer, "bidCount" integer, "topDiscountPaise" bigint,
      "topTicketNumbers" integer[], "lastSequence" integer
    )
    order by "auctionId", index
  ),
  applied_writes as (
    update auctions set
      state = write.state, suspension_cause = "suspensionCause", starts_at = "startsAt",
      ends_at = "endsAt", reset_count = "resetCount", bid_count = "bidCount",
      top_discount_paise = "topDiscountPaise", top_ticket_numbers = "topTicketNumbers",
      last_sequence = "lastSequence"
    from first_writes as write
    where id = "auctionId" and id = any(array(
      select unchanged.id from first_writes, lateral (
        select id from auctions where id = "auctionId" and xmin = version
        for no key update skip locked
      ) as unchanged
    ))
    returning index, "auctionId", events, bids, notification
  ),
  inserted_events as (
    insert into auction_events (auction_id, sequence, event)
    select "auctionId", (event -> 'sequence')::integer, event
    from applied_writes, jsonb_array_elements(events) as event
  ),
  inserted_bids as (
    insert into bids (
      auction_id, sequence, created_at, membership_id, user_id, ticket_number, discount_paise,
      idempotency_key
    )
    select "auctionId", bid.* from applied_writes, jsonb_to_recordset(bids) as bid (
      sequence integer, "createdAt" timestamptz, "membershipId" uuid, "userId" uuid,
      "ticketNumber" integer, "discountPaise" bigint, "idempotencyKey" uuid
    )
  )
  select index, pg_notify($2, notification) from applied_writes`;

/**
 * Resolves to false, having written nothing, if the auction has another version or another
 * transaction holds its lock. Commits with a NOTIFY flush one at a time, so bids share theirs.
 */
export const writeEvents = batchCalls(async ({ database }, writes: readonly EventWrite[]) => {
  const writesJson = JSON.stringify(writes.map((write, index) => ({ index, ...write })));
  const { rows } = await database.executeQuery<{ index: number }>(
    CompiledQuery.raw(STATEMENT, [writesJson, EVENT_CHANNEL]),
  );
  const appliedIndexes = new Set(rows.map(({ index }) => index));
  return writes.map((_, index) => appliedIndexes.has(index));
});
