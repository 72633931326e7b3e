import type { Context } from '../../context.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';

/**
 * No operator approves their own KYC, payment, bank account, surety, payout or request. Phones are
 * compared, not ids, because her imported tickets and a deleted account belong to other user rows.
 */
export async function refuseSelfApproval(
  context: Context,
  operator: Caller,
  ownerId: string | null,
): Promise<void> {
  if (ownerId === null) return;

  const ownerWithSamePhone = await context.database
    .selectFrom('users as owners')
    .innerJoin('users as operators', 'operators.phone', 'owners.phone')
    .select('owners.id')
    .where('owners.id', '=', ownerId)
    .where('operators.id', '=', operator.userId)
    .executeTakeFirst();
  if (ownerWithSamePhone !== undefined) {
    throw new ApiError(
      'SELF_APPROVAL',
      `operator ${operator.userId} has the phone of owner ${ownerId}`,
    );
  }
}
