import type { AuctionEvent } from '@chit/domain';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';

export const EVENT_CHANNEL = 'server_events';
/** Keeps a payload under PostgreSQL's limit of 8,000 bytes. */
const MAXIMUM_USER_IDS_PER_EVENT = 150;

/** What one process tells all processes, itself included, when a transaction commits. */
export type ServerEvent =
  | { type: 'dataChanged'; userIds: string[] }
  | { type: 'sessionsChanged'; userId: string }
  | { type: 'ticketChanged'; userId: string }
  /** `events` may stop short of `lastSequence`; the receiver then reads the rest. */
  | { type: 'auctionChanged'; auctionId: string; lastSequence: number; events: AuctionEvent[] };

export async function publishEvent(
  transaction: Pick<Transaction, 'database'>,
  event: ServerEvent,
): Promise<void> {
  await sql`select pg_notify(${EVENT_CHANNEL}, ${JSON.stringify(event)})`.execute(
    transaction.database,
  );
}

/**
 * Makes the phones of `userIds`, and of every operator, refetch what they show. A null stands for
 * a vacant ticket or the foreman, and is skipped.
 */
export async function publishDataChange(
  transaction: Pick<Transaction, 'database'>,
  userIds: (string | null)[] = [],
): Promise<void> {
  const remainingIds = [...new Set(userIds)].filter((userId) => userId !== null);
  do {
    const batch = remainingIds.splice(0, MAXIMUM_USER_IDS_PER_EVENT);
    await publishEvent(transaction, { type: 'dataChanged', userIds: batch });
  } while (remainingIds.length > 0);
}
