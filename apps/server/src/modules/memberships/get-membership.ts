import type { Context } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { isOwnerOrOperator, type Caller } from '../../security/caller.ts';
import { lockGroup } from '../groups/get-group.ts';

export type Membership = Awaited<ReturnType<typeof getMembership>>;

/** Performs no access check. */
export function getMembership(context: Context, membershipId: string) {
  return context.database
    .selectFrom('memberships')
    .selectAll()
    .where('id', '=', membershipId)
    .executeTakeFirstOrThrow(() => createNotFoundError('membership', membershipId));
}

/** Returns the membership if the caller holds it or is an operator. */
export async function getVisibleMembership(context: Context, caller: Caller, membershipId: string) {
  const membership = await getMembership(context, membershipId);
  if (!isOwnerOrOperator(caller, membership.userId)) {
    throw createNotFoundError('membership', membershipId);
  }
  return membership;
}

/** Checks access, locks the membership's group, and returns both as they are under that lock. */
export async function lockMembership(
  transaction: Transaction,
  caller: Caller,
  membershipId: string,
) {
  const { groupId } = await getVisibleMembership(transaction, caller, membershipId);
  const group = await lockGroup(transaction, groupId);
  return { group, membership: await getVisibleMembership(transaction, caller, membershipId) };
}
