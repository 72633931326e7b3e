import { MAXIMUM_AUCTION_DELAY_DAYS, validateAuctionStart, type AuctionStart } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Group } from '../groups/get-group.ts';

export function calculateEndTime(startsAt: Date, durationSeconds: number): Date {
  return new Date(startsAt.getTime() + durationSeconds * 1000);
}

/** Refuses `newStarts` unless the group's calendar, with them in it, is in the order of months. */
export async function requireValidStarts(
  transaction: Transaction,
  group: Group,
  newStarts: AuctionStart[],
): Promise<void> {
  const monthNumbers = newStarts.map(({ monthNumber }) => monthNumber);
  const otherStarts = await transaction.database
    .selectFrom('auctions')
    .select(['monthNumber', 'startsAt'])
    .where('groupId', '=', group.id)
    .where('monthNumber', 'not in', monthNumbers)
    .where('state', '<>', 'Closed')
    .where('suspensionCause', 'is', null)
    .execute();

  const calendar = [...otherStarts, ...newStarts];
  for (const start of newStarts) {
    const refusal = validateAuctionStart(group, calendar, start, transaction.clock.getTime());
    if (refusal === null) continue;
    const { monthNumber, startsAt } = start;
    throw new ApiError(
      refusal,
      `startsAt (${startsAt.toISOString()}) is not valid for monthNumber ${monthNumber}`,
      { monthNumber, dayCount: MAXIMUM_AUCTION_DELAY_DAYS },
    );
  }
}
