import type { RefundCause } from '@chit/domain';
import { sql } from 'kysely';

export interface UnpaidRefund {
  sourceId: string;
  membershipId: string;
  userId: string | null;
  cause: RefundCause;
  amountPaise: number;
  /** Null while a removed subscriber's ticket is still vacant. */
  dueAt: Date | null;
}

const UNAPPLIED_PAYMENTS = sql`
  select id as source_id, membership_id, user_id, 'UnappliedPayment'::refund_cause as cause,
    amount_paise, confirmed_at as due_at
  from payments
  where is_refundable and state = 'Confirmed'
    and not exists (select from refunds where refunds.payment_id = payments.id)`;

const CANCELLED_TICKETS = sql`
  select memberships.id, memberships.id, memberships.user_id, 'CancelledGroup'::refund_cause,
    balance_paise, groups.ended_at
  from groups
  join memberships on memberships.group_id = groups.id
  join ledger_accounts on owner_id = memberships.id
  where groups.status = 'Cancelled' and removed_at is null and balance_paise > 0`;

/** A ticket that nobody joins wins by the last month, and so becomes the foreman's. */
const REMOVED_TICKETS = sql`
  select removed.id, removed.id, removed.user_id, 'Removal'::refund_cause,
    balance_paise, coalesce(replacement.joined_at, settlements.settled_at, groups.ended_at)
  from removals
  join ledger_accounts on owner_id = removals.membership_id
  join memberships as removed on removed.id = removals.membership_id
  join memberships as replacement on replacement.id = removals.replacement_membership_id
  join groups on groups.id = removed.group_id
  left join settlements on settlements.winner_membership_id = replacement.id
  where balance_paise > 0`;

/** Settling the last month but one creates the last instalment, so nothing can absorb an excess. */
const EXCESSES = sql`
  select memberships.id, memberships.id, memberships.user_id, 'Excess'::refund_cause,
    excess_paise, greatest(
      settlements.settled_at,
      (select max(confirmed_at) from payments where membership_id = memberships.id)
    )
  from memberships
  join groups on groups.id = memberships.group_id
  join settlements on settlements.group_id = groups.id
    and settlements.month_number = groups.member_count - 1
  where excess_paise > 0 and removed_at is null`;

/** A subquery of all that the company must pay back. A source appears at most once. */
export const UNPAID_REFUNDS = sql<UnpaidRefund>`(
  ${UNAPPLIED_PAYMENTS}
  union all ${CANCELLED_TICKETS}
  union all ${REMOVED_TICKETS}
  union all ${EXCESSES}
)`;
