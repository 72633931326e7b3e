import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';

export type Group = Awaited<ReturnType<typeof getGroup>>;

function selectGroup(context: Context, groupId: string) {
  return context.database
    .selectFrom('groups')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .selectAll('groups')
    .select('plans.name as planName')
    .where('groups.id', '=', groupId);
}

export function getGroup(context: Context, groupId: string) {
  return selectGroup(context, groupId).executeTakeFirstOrThrow(() =>
    createNotFoundError('group', groupId),
  );
}

/**
 * The one lock for a group's tickets, instalments, payments and prizes: every command that changes
 * them takes it first, and reads them afterwards. The lock order is user, group, auction.
 */
export function lockGroup(transaction: Transaction, groupId: string): Promise<Group> {
  return selectGroup(transaction, groupId)
    .forNoKeyUpdate('groups')
    .executeTakeFirstOrThrow(() => createNotFoundError('group', groupId));
}
