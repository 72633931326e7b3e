import { GRACE_PERIOD_DAYS, UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import type { PaymentQueueQuery } from './input-schemas.ts';
import { selectPaymentSummaries } from './list-payments.ts';
import { buildPaymentSearchCondition, listMatchingUserIds } from './search-conditions.ts';

/**
 * For a query that joins `payments` and `memberships`: the start of the auction in which the ticket
 * will be Overdue, and so unable to bid, while the payment is unconfirmed. Null if there is none.
 */
export const BLOCKED_AUCTION_START = sql<Date | null>`(
  select min(auctions.starts_at) from auctions
  join instalments on instalments.membership_id = payments.membership_id
  where payments.state in ('Initiated', 'Pending') and not payments.is_joining
    and memberships.status = 'NPS' and not memberships.is_pledged
    and auctions.group_id = payments.group_id and auctions.state in ('Scheduled', 'Live')
    and instalments.outstanding_paise > 0
    and instalments.due_date + ${sql.lit(GRACE_PERIOD_DAYS)}
      < (auctions.starts_at at time zone interval '05:30')::date
)`;

/** Unconfirmed payments come in the order in which to handle them; all others come newest first. */
export async function listPaymentQueue(context: Context, filter: PaymentQueueQuery) {
  const { state = 'Unconfirmed', branchId, search } = filter;
  let query = selectPaymentSummaries(context).select(
    BLOCKED_AUCTION_START.as('blockedAuctionStartsAt'),
  );
  if (branchId !== undefined) query = query.where('groups.branchId', '=', branchId);
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    query = query.where(buildPaymentSearchCondition(search, userIds));
  }

  query =
    state === 'Unconfirmed'
      ? query
          .where('payments.state', 'in', UNCONFIRMED_PAYMENT_STATES)
          .orderBy('blockedAuctionStartsAt', (order) => order.asc().nullsLast())
          .orderBy(sql`payments.state = 'Pending'`, 'desc')
          .orderBy('payments.createdAt')
      : query.where('payments.state', '=', state).orderBy('payments.createdAt', 'desc');
  return readPage(query.orderBy('payments.id', 'desc'), filter);
}
