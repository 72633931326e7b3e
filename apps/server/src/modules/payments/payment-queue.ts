import { addDays, DAY_MS, toBusinessDate, toInstant, type PaymentState } from '@chit/domain';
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

/** No index holds only the open claims, so this bounds the Failed payments that a request reads. */
const MAXIMUM_CLAIM_AGE_MS = 60 * DAY_MS;

/** Selects the recent payments for which `hasOpenClaim` is true. They sort as Pending ones do. */
function selectOpenClaims(context: Context) {
  const earliestTime = new Date(context.clock.getTime().getTime() - MAXIMUM_CLAIM_AGE_MS);
  // A subquery hides the time from the planner, which would otherwise plan each request again.
  const cutoff = sql<Date>`(select ${earliestTime}::timestamptz)`;
  return context.database
    .selectFrom('payments')
    .innerJoin('groups', 'groups.id', 'payments.groupId')
    .select(['payments.id as paymentId', 'branchId', 'userId', 'reference', 'claimedBankReference'])
    .select(['payments.createdAt', sql<boolean>`true`.as('isPending')])
    .select(sql<Date | null>`null::timestamptz`.as('blockedAuctionStartsAt'))
    .where('payments.state', '=', sql.lit('Failed'))
    .where('payments.createdAt', '>', cutoff)
    .where('claimedBankReference', 'is not', null)
    .where('failureCause', '<>', sql.lit('Rejected'));
}

/** Selects from the unconfirmed payments and the open claims, under the alias `queue`. */
function selectQueue(context: Context, branchId: string | undefined) {
  const waitingPayments = context.database
    .selectFrom('storedUnconfirmedPayments')
    .select(['paymentId', 'branchId', 'userId', 'reference', 'claimedBankReference'])
    .select(['createdAt', 'isPending'])
    .select(BLOCKED_AUCTION_STARTS_AT.as('blockedAuctionStartsAt'))
    .unionAll(selectOpenClaims(context));
  return context.database
    .selectFrom(waitingPayments.as('queue'))
    .where(buildQueueBranchCondition(branchId));
}

async function listUnconfirmedPayments(
  context: Context,
  { branchId, search, ...page }: PaymentQueueQuery,
) {
  let queue = selectQueue(context, branchId)
    .select(['paymentId', 'isPending', 'createdAt', 'blockedAuctionStartsAt'])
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
  return selectQueue(context, filter.branchId)
    .select(({ fn }) => [
      fn.countAll<number>().as('count'),
      fn.min<Date | null>('createdAt').as('oldestAt'),
      fn
        .countAll<number>()
        .filterWhere('blockedAuctionStartsAt', '<', dayEndsAt)
        .as('blockingCount'),
    ])
    .executeTakeFirstOrThrow();
}
