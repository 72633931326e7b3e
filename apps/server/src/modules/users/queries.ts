import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';

/** A bank account that an operator has rejected does not count for `hasBankAccount`. */
export async function getUser(context: Context, userId: string) {
  const user = await context.database
    .selectFrom('users')
    .leftJoin('bankAccounts', (join) =>
      join
        .onRef('bankAccounts.userId', '=', 'users.id')
        .on('bankAccounts.rejectionReason', 'is', null),
    )
    .selectAll('users')
    .select('bankAccounts.id as bankAccountId')
    .where('users.id', '=', userId)
    .executeTakeFirst();
  if (user === undefined) throw createNotFoundError('user', userId);
  return { ...user, hasBankAccount: user.bankAccountId !== null };
}

/** Serializes the rules that span a user's groups. Lock a user before any group. */
export async function lockUser(transaction: Transaction, userId: string) {
  await transaction.database
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .execute();
  return getUser(transaction, userId);
}

/** Finds who signs in with `phone`. Imported and deleted users can have the same number. */
export function findUserByPhone(context: Context, phone: string) {
  return context.database
    .selectFrom('users')
    .selectAll()
    .where('phone', '=', phone)
    .where('isImported', '=', false)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
}

export function listOperators(context: Context) {
  return context.database
    .selectFrom('users')
    .select(['id', 'name', 'phone', 'email', 'language'])
    .where('role', '=', sql.lit('operator'))
    .orderBy('name')
    .execute();
}
