import type { Context } from '../../context.ts';

/** The fields of the `MonthResult` schema, for a query that joins the winner's membership. */
export const MONTH_RESULT_COLUMNS = [
  'settlements.method',
  'memberships.ticketNumber as winnerTicketNumber',
  'settlements.discountPaise',
  'settlements.prizePaise',
  'settlements.dividendPaise',
] as const;

/** Returns the group's settled months, latest first. */
export function listMonthResults(context: Context, groupId: string) {
  return context.database
    .selectFrom('settlements')
    .innerJoin('memberships', 'memberships.id', 'settlements.winnerMembershipId')
    .select([...MONTH_RESULT_COLUMNS, 'monthNumber', 'auctionId', 'settledAt'])
    .where('settlements.groupId', '=', groupId)
    .orderBy('monthNumber', 'desc')
    .execute();
}
