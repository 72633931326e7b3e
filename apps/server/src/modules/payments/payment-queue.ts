import { addDays, toBusinessDate, toInstant, type PaymentState } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { countRowsToRead, readPage } from '../../http/pagination.ts';
import type { BranchFilter } from '../search/schemas.ts';
import { listMatchingUserIds } from '../search/user-search.ts';
import { buildQueueBranchCondition } from '../summaries/queue-filter.ts';
import { BLOCKED_AUCTION_STARTS_AT } from './blocked-auction.ts';
import type { PaymentQueueQuery } from './input-schemas.ts';
import { selectPaymentSummaries } from './list-payments.ts';
import {
  buildPaymentSearchCondition,
  buildUnconfirmedSearchCondition,
} from './search-conditions.ts';

/** Payments that keep a ticket from bidding come first, then the Pending ones, the oldest first. */
const QUEUE_ORDER = sql`blocked_auction_starts_at, is_pending desc, queue.created_at, payment_id desc`;

async function listUnconfirmedPayments(
  context: Context,
  { branchId, search, ...page }: PaymentQueueQuery,
) {
  let queue = context.database
    .selectFrom('storedUnconfirmedPayments as queue')
    .select(['paymentId', 'isPending', 'createdAt'])
    .select(BLOCKED_AUCTION_STARTS_AT.as('blockedAuctionStartsAt'))
    .where(buildQueueBranchCondition(branchId))
    .orderBy(QUEUE_ORDER)
    .limit(sql.lit(countRowsToRead(page)));
  if (search !== undefined) queue = queue.where(buildUnconfirmedSearchCondition(search));
  const payments = selectPaymentSummaries(context)
    .innerJoin(queue.as('queue'), 'queue.paymentId', 'payments.id')
    .select('blockedAuctionStartsAt')
    .orderBy(QUEUE_ORDER);
  return readPage(payments, page);
}

/** The newest come first. */
async function listHandledPayments(
  context: Context,
  state: PaymentState,
  { branchId, search, ...page }: PaymentQueueQuery,
) {
  let query = selectPaymentSummaries(context)
    .select(sql<Date | null>`null`.as('blockedAuctionStartsAt'))
    // A literal, because nearly all payments are Confirmed, so the states must not share one plan.
    .where('payments.state', '=', sql.lit(state))
    .orderBy('payments.createdAt', 'desc')
    .orderBy('payments.id', 'desc');
  if (branchId !== undefined) query = query.where('groups.branchId', '=', branchId);
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    query = query.where(buildPaymentSearchCondition(search, userIds));
  }
  return readPage(query, page);
}

export function listPaymentQueue(context: Context, filter: PaymentQueueQuery) {
  const { state = 'Unconfirmed' } = filter;
  return state === 'Unconfirmed'
    ? listUnconfirmedPayments(context, filter)
    : listHandledPayments(context, state, filter);
}

/** `blockingCount` counts the payments that keep a ticket from bidding in one of today's auctions. */
export function getPaymentQueueSummary(context: Context, filter: BranchFilter) {
  const dayEndsAt = toInstant(addDays(toBusinessDate(context.clock.getTime()), 1), '00:00');
  return context.database
    .selectFrom('storedUnconfirmedPayments as queue')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('createdAt').as('oldestAt'),
      fn
        .countAll<number>()
        .filterWhere(BLOCKED_AUCTION_STARTS_AT, '<', dayEndsAt)
        .as('blockingCount'),
    ])
    .where(buildQueueBranchCondition(filter.branchId))
    .executeTakeFirstOrThrow();
}
