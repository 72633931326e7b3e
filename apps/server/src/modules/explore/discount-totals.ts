import { getQuarterIndex, type DiscountTotal } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import type { Group } from '../groups/get-group.ts';

/** Adds a settled month to the totals, unless it had no auction: the foreman's and the last. */
export async function recordDiscount(
  transaction: Transaction,
  group: Group,
  { monthNumber, discountPaise }: { monthNumber: number; discountPaise: number },
): Promise<void> {
  if (monthNumber === group.foremanMonthNumber || monthNumber === group.memberCount) return;
  await transaction.database
    .insertInto('discountTotals')
    .values({
      chitValuePaise: group.chitValuePaise,
      quarterIndex: getQuarterIndex(monthNumber, group.memberCount),
      auctionCount: 1,
      discountPaise,
    })
    .onConflict((conflict) =>
      conflict.columns(['chitValuePaise', 'quarterIndex']).doUpdateSet((builder) => ({
        auctionCount: builder('discountTotals.auctionCount', '+', 1),
        discountPaise: builder('discountTotals.discountPaise', '+', discountPaise),
      })),
    )
    .execute();
}

/** Returns at most four rows for each distinct chit value, whatever the number of auctions. */
export function listDiscountTotals(context: Context): Promise<DiscountTotal[]> {
  return context.database.selectFrom('discountTotals').selectAll().execute();
}
