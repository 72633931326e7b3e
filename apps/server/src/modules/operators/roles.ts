import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { recordAuditEntry } from '../audit/record-audit-entry.ts';
import { publishDataChange, publishEvent } from '../realtime/publish-event.ts';

/** The part of a transaction that a command line tool can supply from DATABASE_URL alone. */
type DatabaseTransaction = Pick<Transaction, 'database' | 'clock'>;

async function reportRoleChange(
  transaction: DatabaseTransaction,
  operator: Caller | null,
  { action, userId }: { action: 'operatorAdded' | 'operatorRemoved'; userId: string },
): Promise<void> {
  await recordAuditEntry(transaction, operator, { action, userId });
  await publishDataChange(transaction, [userId]);
  await publishEvent(transaction, { type: 'sessionsChanged', userId });
}

/**
 * Makes the user of `phone` an operator, and registers the number first if it is new. Returns the
 * user's id, or null if she already has the role. `operator` is null for a server command.
 */
export async function grantOperatorRole(
  transaction: DatabaseTransaction,
  operator: Caller | null,
  phone: string,
): Promise<string | null> {
  const user = await transaction.database
    .insertInto('users')
    .values({ phone, role: 'operator', createdAt: transaction.clock.getTime() })
    .onConflict((conflict) =>
      conflict
        .column('phone')
        .where(sql<boolean>`not is_imported and deleted_at is null`)
        .doUpdateSet({ role: 'operator' })
        .where('users.role', '<>', 'operator'),
    )
    .returning('id')
    .executeTakeFirst();
  if (user === undefined) return null;
  await reportRoleChange(transaction, operator, { action: 'operatorAdded', userId: user.id });
  return user.id;
}

export async function revokeOperatorRole(
  transaction: Transaction,
  operator: Caller,
  userId: string,
): Promise<void> {
  await transaction.database
    .updateTable('users')
    .set({ role: 'subscriber' })
    .where('id', '=', userId)
    .execute();
  await reportRoleChange(transaction, operator, { action: 'operatorRemoved', userId });
}
