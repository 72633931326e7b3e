import { addDays, toBusinessDate, toInstant, type PaymentState } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage } from '../../http/pagination.ts';
import { listMatchingUserIds } from '../search/user-search.ts';
import { buildQueueBranchCondition } from '../summaries/queue-filter.ts';
import type { PaymentQueueQuery } from './input-schemas.ts';
import { selectPaymentSummaries } from './list-payments.ts';
import {
  buildPaymentSearchCondition,
  buildUnconfirmedSearchCondition,
} from './search-conditions.ts';

/** Payments that keep a ticket from bidding come first, then the Pending ones, the oldest first. */
async function listUnconfirmedPayments(
  context: Context,
  { branchId, search, ...page }: PaymentQueueQuery,
) {
  let query = selectPaymentSummaries(context)
    .innerJoin('storedUnconfirmedPayments as queue', 'queue.paymentId', 'payments.id')
    .select('blockedAuctionStartsAt')
    .where(buildQueueBranchCondition(branchId))
    .orderBy('blockedAuctionStartsAt', (order) => order.asc().nullsLast())
    .orderBy('queue.isPending', 'desc')
    .orderBy('queue.createdAt')
    .orderBy('queue.paymentId', 'desc');
  if (search !== undefined) {
    const userIds = await listMatchingUserIds(context, search);
    query = query.where(buildUnconfirmedSearchCondition(search, userIds));
  }
  return readPage(query, page);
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
export function getPaymentQueueSummary(context: Context, filter: { branchId?: string }) {
  const dayEndsAt = toInstant(addDays(toBusinessDate(context.clock.getTime()), 1), '00:00');
  return context.database
    .selectFrom('storedUnconfirmedPayments as queue')
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('createdAt').as('oldestAt'),
      fn
        .countAll<number>()
        .filterWhere('blockedAuctionStartsAt', '<', dayEndsAt)
        .as('blockingCount'),
    ])
    .where(buildQueueBranchCondition(filter.branchId))
    .executeTakeFirstOrThrow();
}
