import type { RefundState } from '@chit/domain';
import { sql, type RawBuilder } from 'kysely';

import type { Context } from '../../context.ts';
import type { StoredUnpaidRefunds } from '../../database/schema.generated.ts';
import { readPage } from '../../http/pagination.ts';
import { TICKET_IDENTITY_COLUMNS } from '../memberships/ticket-identity.ts';
import type { QueueFilter } from '../search/schemas.ts';
import { buildQueueBranchCondition, buildQueueSearchCondition } from '../summaries/queue-filter.ts';
import type { RefundQueueQuery } from './schemas.ts';

type QueueRow = StoredUnpaidRefunds & { refundId: string | null; paidAt: Date | null };

const UNPAID_ROWS = sql`select *, null as refund_id, null as paid_at from stored_unpaid_refunds`;

const ROWS_BY_STATE: Record<RefundState, RawBuilder<QueueRow>> = {
  Due: sql`(${UNPAID_ROWS} where due_at is not null)`,
  Deferred: sql`(${UNPAID_ROWS} where due_at is null)`,
  Paid: sql`(
    select refunds.group_id, branch_id, source_id,
      coalesce(refunds.membership_id, payments.membership_id) as membership_id,
      refunds.user_id, cause, refunds.amount_paise, null as due_at, refunds.id as refund_id, paid_at
    from refunds
    join groups on groups.id = refunds.group_id
    left join payments on payments.id = refunds.payment_id
  )`,
};

function selectRefunds(context: Context, state: RefundState, filter: QueueFilter) {
  return context.database
    .selectFrom(ROWS_BY_STATE[state].as('queue'))
    .where(buildQueueBranchCondition(filter.branchId))
    .where(buildQueueSearchCondition('queue', filter.search));
}

/** Due refunds come oldest first, and Paid ones newest first. */
export function listRefundQueue(context: Context, { state = 'Due', ...query }: RefundQueueQuery) {
  const refunds = selectRefunds(context, state, query)
    .innerJoin('memberships', 'memberships.id', 'queue.membershipId')
    .innerJoin('groups', 'groups.id', 'queue.groupId')
    .leftJoin('users', 'users.id', 'queue.userId')
    .select(TICKET_IDENTITY_COLUMNS)
    .select(['sourceId', 'refundId', 'cause', 'amountPaise', 'dueAt', 'paidAt'])
    .orderBy('paidAt', 'desc')
    .orderBy('dueAt')
    .orderBy('sourceId')
    .orderBy('refundId');
  return readPage(refunds, query);
}

export function getRefundQueueSummary(context: Context, filter: QueueFilter = {}) {
  return selectRefunds(context, 'Due', filter)
    .select(({ fn }) => [fn.countAll<number>().as('count'), fn.min('dueAt').as('oldestAt')])
    .executeTakeFirstOrThrow();
}
