import type { AuctionEvent } from '@chit/domain';

import type { Context } from '../../context.ts';
import { EVENT_PAGE_SIZE, listEvents } from '../auctions/event-log.ts';
import { broadcastMessage } from './connection.ts';
import type { Room } from './room-registry.ts';

/**
 * Sends each subscriber the part of `events` that continues from her last event, if any. So
 * notifications and replays can overlap in any order without causing a gap or a duplicate.
 */
export function deliverEvents({ status, subscriptions }: Room, events: AuctionEvent[]): void {
  const lastSequence = events.at(-1)?.sequence ?? 0;
  status.lastSequence = Math.max(status.lastSequence, lastSequence);

  const groups = Map.groupBy(subscriptions, ({ deliveredSequence }) => deliveredSequence);
  for (const [deliveredSequence, recipients] of groups) {
    const startIndex = events.findIndex(({ sequence }) => sequence === deliveredSequence + 1);
    if (startIndex === -1) continue;
    broadcastMessage(
      recipients.map(({ connection }) => connection),
      { type: 'roomEvents', auctionId: status.auctionId, events: events.slice(startIndex) },
    );
    for (const recipient of recipients) recipient.deliveredSequence = lastSequence;
  }
}

/** Delivers every stored event after `afterSequence`. */
async function replayEvents(context: Context, room: Room, afterSequence: number): Promise<void> {
  const events = await listEvents(context, room.status.auctionId, { afterSequence });
  deliverEvents(room, events);
  if (events.length === EVENT_PAGE_SIZE) {
    await replayEvents(context, room, afterSequence + EVENT_PAGE_SIZE);
  }
}

/** Reads the database only if some subscriber lacks an event up to `lastSequence`. */
export async function replayMissedEvents(
  context: Context,
  room: Room,
  lastSequence: number,
): Promise<void> {
  const sequences = [...room.subscriptions].map(({ deliveredSequence }) => deliveredSequence);
  const oldestSequence = Math.min(...sequences);
  if (oldestSequence < lastSequence) await replayEvents(context, room, oldestSequence);
}
