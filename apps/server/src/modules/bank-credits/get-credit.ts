import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { StatementCredit } from './statement/parse-statement-table.ts';

/** What a statement row or a gateway callback reports about money that arrived. */
export type Transfer = Omit<StatementCredit, 'rowNumber'>;

export type BankCredit = Awaited<ReturnType<typeof getCredit>>;

export function selectCredits(context: Context) {
  return context.database.selectFrom('bankCredits').selectAll('bankCredits');
}

/** A condition on `bank_credits`, which is false for a null `bankReference`. */
export function buildBankReferenceCondition(bankReference: string | null) {
  return sql<boolean>`bank_references @> ${[bankReference]}`;
}

export function getCredit(context: Context, creditId: string) {
  return selectCredits(context)
    .where('id', '=', creditId)
    .executeTakeFirstOrThrow(() => createNotFoundError('bank credit', creditId));
}

/**
 * Serializes storing and matching credits; a row lock cannot cover a credit that is not stored yet.
 * Lock order: after the group, before ledger accounts and the receipt counter.
 */
export async function lockBankCredits(transaction: Transaction): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('bank_credits'))`.execute(transaction.database);
}

export async function lockCredit(transaction: Transaction, creditId: string): Promise<BankCredit> {
  await lockBankCredits(transaction);
  return getCredit(transaction, creditId);
}

export function requireCreditState(credit: BankCredit, expectedState: BankCredit['state']): void {
  if (credit.state !== expectedState) {
    throw new ApiError('ALREADY_HANDLED', `bank credit ${credit.id} is ${credit.state}`);
  }
}
