import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { readLogPage } from '../../http/pagination.ts';
import type { LedgerQuery } from './schemas.ts';

export type OwnEntry = Awaited<ReturnType<typeof listOwnEntries>>['items'][number];

/** The owners of her accounts: her memberships and she herself, or only `membershipId`. */
async function listOwnerIds(context: Context, userId: string, membershipId?: string) {
  const memberships = await context.database
    .selectFrom('memberships')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  const membershipIds = memberships.map(({ id }) => id);
  if (membershipId === undefined) return [userId, ...membershipIds];
  if (!membershipIds.includes(membershipId)) throw createNotFoundError('membership', membershipId);
  return [membershipId];
}

/** Materialized, so that the planner never scans the whole ledger backwards to fill a page. */
function selectEntries(context: Context, ownerIds: string[]) {
  return context.database
    .with(
      (createTable) => createTable('entries').materialized(),
      (database) =>
        database.selectFrom('ledgerEntries').selectAll().where('ownerId', 'in', ownerIds),
    )
    .selectFrom('entries')
    .innerJoin('ledgerTransactions as transactions', 'transactions.id', 'entries.transactionId')
    .innerJoin('groups', 'groups.id', 'transactions.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .leftJoin('memberships', 'memberships.id', 'entries.ownerId')
    .leftJoin('payments', 'payments.id', 'transactions.sourceId')
    .leftJoin('settlements', 'settlements.id', 'transactions.sourceId')
    .select([
      'entries.id',
      'entries.type',
      'entries.amountPaise',
      'entries.balancePaise',
      'transactions.sourceType',
      'transactions.correctedTransactionId',
      'transactions.postedAt',
      'plans.name as planName',
      'groups.code as groupCode',
      'memberships.id as membershipId',
      'memberships.ticketNumber',
      'settlements.monthNumber as settledMonthNumber',
      'payments.id as paymentId',
      'payments.userId as payerId',
      'payments.state as paymentState',
      'payments.firstMonthNumber',
      'payments.lastMonthNumber',
    ]);
}

/** One page of the entries of her own accounts, newest first. */
export async function listOwnEntries(context: Context, userId: string, request: LedgerQuery) {
  let query = selectEntries(context, await listOwnerIds(context, userId, request.membershipId));
  if (request.type !== undefined) query = query.where('entries.type', '=', request.type);
  const { items, nextCursor } = await readLogPage(query, 'entries.id', request);

  return {
    nextCursor,
    items: items.map((entry) => ({
      ...entry,
      isCorrection: entry.correctedTransactionId !== null,
      isReversed: entry.paymentState === 'Reversed' && entry.correctedTransactionId === null,
      // A transferred ticket brings its entries along, but the receipts stay with their payer.
      paymentId: entry.payerId === userId ? entry.paymentId : null,
    })),
  };
}
