import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { isOwnerOrOperator, type Caller } from '../../security/caller.ts';
import { sumMembershipEntries } from '../ledger/balances.ts';
import { TICKET_IDENTITY_COLUMNS } from '../memberships/ticket-identity.ts';
import { getPayee } from '../payees/get-payee.ts';
import { UNPAID_REFUNDS } from './unpaid-refunds.ts';

interface SourceRow {
  sourceId: string;
  membershipId: string;
  userId: string | null;
  isRemoval: boolean;
}

/** A payment's refund goes to its payer, who need not hold the ticket that it was meant for. */
const SOURCES = sql<SourceRow>`(
  select id as source_id, membership_id, user_id, false as is_removal from payments
  union all select id, id, user_id, removed_at is not null from memberships
)`;

/** The ticket, the owner and any removal fee of `sourceId`. Performs no access check. */
export async function getSourceTicket(context: Context, sourceId: string) {
  const source = await context.database
    .selectFrom(SOURCES.as('sources'))
    .innerJoin('memberships', 'memberships.id', 'sources.membershipId')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .leftJoin('users', 'users.id', 'sources.userId')
    .select([...TICKET_IDENTITY_COLUMNS, 'sourceId', 'isRemoval'])
    .where('sourceId', '=', sourceId)
    .executeTakeFirstOrThrow(() => createNotFoundError('refund source', sourceId));
  const feePaise = source.isRemoval
    ? Math.abs(await sumMembershipEntries(context, sourceId, ['Fee']))
    : 0;
  return { ...source, feePaise };
}

/** What is refundable, and what was refunded, on the payment or the membership `sourceId`. */
export async function getRefundSource(context: Context, caller: Caller, sourceId: string) {
  const source = await getSourceTicket(context, sourceId);
  if (!isOwnerOrOperator(caller, source.userId)) {
    throw createNotFoundError('refund source', sourceId);
  }

  const unpaidRefund = await context.database
    .selectFrom(UNPAID_REFUNDS.as('unpaid'))
    .selectAll()
    .where('sourceId', '=', sourceId)
    .executeTakeFirst();
  const paidRefunds = await context.database
    .selectFrom('refunds')
    .selectAll()
    .where('sourceId', '=', sourceId)
    .orderBy('voucherNumber', 'desc')
    .execute();
  return {
    ...source,
    payee: await getPayee(context, source.userId),
    unpaidRefund: unpaidRefund ?? null,
    paidRefunds: paidRefunds.filter(({ userId }) => isOwnerOrOperator(caller, userId)),
  };
}
