import { sql } from 'kysely';

import type { Transaction } from '../../../database/transaction.ts';
import { findBankAccount } from '../../bank-accounts/queries.ts';

interface Match {
  holderId: string;
  userId: string;
}

/** The tables whose rows move unchanged but for `user_id`. */
const PLAIN_TABLES = [
  'memberships',
  'refunds',
  'certificates',
  'agreements',
  'serviceRequests',
  'auctionAttendance',
] as const;

/** A user has one advance bid in an auction. The one that she set herself stays. */
async function withdrawDuplicateAdvanceBids(
  { database }: Transaction,
  { holderId, userId }: Match,
) {
  const bids = database
    .selectFrom('advanceBids')
    .innerJoin('memberships', 'memberships.id', 'advanceBids.membershipId')
    .innerJoin('auctions', 'auctions.id', 'advanceBids.auctionId')
    .where('auctions.state', '=', 'Scheduled');
  await database
    .deleteFrom('advanceBids')
    .where('id', 'in', bids.select('advanceBids.id').where('userId', '=', holderId))
    .where('auctionId', 'in', bids.select('auctionId').where('userId', '=', userId))
    .execute();
}

/**
 * A payer cannot be her payment's confirmer, which an operator becomes if she recorded it before
 * the match. The audit log still names her.
 */
async function movePayments({ database }: Transaction, { holderId, userId }: Match) {
  await database
    .updateTable('payments')
    .set({ userId, confirmedBy: sql`nullif(confirmed_by, ${userId})` })
    .where('userId', '=', holderId)
    .execute();
}

/** An account that she entered herself wins. One that she verified as an operator is unverified. */
async function moveBankAccount(transaction: Transaction, { holderId, userId }: Match) {
  const { database } = transaction;
  if ((await findBankAccount(transaction, userId)) !== null) {
    await database.deleteFrom('bankAccounts').where('userId', '=', holderId).execute();
    return;
  }
  const account = database.updateTable('bankAccounts').where('userId', '=', holderId);
  await account
    .set({ verifiedBy: null, verifiedAt: null })
    .where('verifiedBy', '=', userId)
    .execute();
  await account.set({ userId }).execute();
}

/** Past alerts arrive as read. One that both received, such as a group's reminder, is dropped. */
async function moveAlerts({ database, clock }: Transaction, { holderId, userId }: Match) {
  const ownKeys = database
    .selectFrom('alerts')
    .select('deduplicationKey')
    .where('userId', '=', userId);
  await database
    .deleteFrom('alerts')
    .where('userId', '=', holderId)
    .where('deduplicationKey', 'in', ownKeys)
    .execute();
  await database
    .updateTable('alerts')
    .set({ userId, readAt: clock.getTime() })
    .where('userId', '=', holderId)
    .execute();
}

/**
 * Moves all that an imported holder owns to a user. Ledger accounts, sureties and payouts follow
 * their membership; bids and audit entries are append-only, and stay. The caller holds the locks
 * of both users and of the holder's groups.
 */
export async function moveHolderRecords(transaction: Transaction, match: Match): Promise<void> {
  await withdrawDuplicateAdvanceBids(transaction, match);
  for (const table of PLAIN_TABLES) {
    await transaction.database
      .updateTable(table)
      .set({ userId: match.userId })
      .where('userId', '=', match.holderId)
      .execute();
  }
  await movePayments(transaction, match);
  await moveBankAccount(transaction, match);
  await moveAlerts(transaction, match);
}
