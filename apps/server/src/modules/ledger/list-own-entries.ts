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
function readEntryIdPage(context: Context, ownerIds: string[], request: LedgerQuery) {
  let query = context.database
    .with(
      (createTable) => createTable('ownEntries').materialized(),
      (database) =>
        database
          .selectFrom('ledgerEntries')
          .select(['id', 'type'])
          .where('ownerId', 'in', ownerIds),
    )
    .selectFrom('ownEntries')
    .select('id');
  if (request.type !== undefined) query = query.where('type', '=', request.type);
  return readLogPage(query, 'id', request);
}

async function listEntries(context: Context, entryIds: number[]) {
  if (entryIds.length === 0) return [];
  return context.database
    .selectFrom('ledgerEntries as entries')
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
    ])
    .where('entries.id', 'in', entryIds)
    .orderBy('entries.id', 'desc')
    .execute();
}

/** One page of the entries of her own accounts, newest first. */
export async function listOwnEntries(context: Context, userId: string, request: LedgerQuery) {
  const ownerIds = await listOwnerIds(context, userId, request.membershipId);
  const { items, nextCursor } = await readEntryIdPage(context, ownerIds, request);
  const entries = await listEntries(
    context,
    items.map(({ id }) => id),
  );

  return {
    nextCursor,
    items: entries.map((entry) => ({
      ...entry,
      isCorrection: entry.correctedTransactionId !== null,
      isReversed: entry.paymentState === 'Reversed' && entry.correctedTransactionId === null,
      // A transferred ticket brings its entries along, but the receipts stay with their payer.
      paymentId: entry.payerId === userId ? entry.paymentId : null,
    })),
  };
}
