import type { Transaction } from '../../database/transaction.ts';
import type { Membership } from '../memberships/get-membership.ts';

/** The replacement owes every instalment from month 1, and the removed membership none. */
async function moveInstalments(
  { database }: Transaction,
  membershipId: string,
  replacementId: string,
): Promise<void> {
  const termColumns = ['monthNumber', 'dueDate', 'grossPaise', 'dividendPaise'] as const;
  await database
    .insertInto('instalments')
    .columns(['membershipId', ...termColumns])
    .expression(
      database
        .selectFrom('instalments')
        .select((builder) => [builder.val(replacementId).as('membershipId'), ...termColumns])
        .where('membershipId', '=', membershipId),
    )
    .execute();
  await database
    .updateTable('instalments')
    .set({ isCancelled: true })
    .where('membershipId', '=', membershipId)
    .where('outstandingPaise', '>', 0)
    .execute();
}

/**
 * Replaces a membership with a vacant one of the same ticket number, and returns the new id. The
 * caller holds the group's lock, and posts the removal.
 */
export async function vacateTicket(
  transaction: Transaction,
  { id: membershipId, groupId, ticketNumber }: Membership,
): Promise<string> {
  const { database, clock } = transaction;
  await database
    .updateTable('memberships')
    .set({ removedAt: clock.getTime(), removalNoticeAt: null })
    .where('id', '=', membershipId)
    .execute();
  const { id: replacementId } = await database
    .insertInto('memberships')
    .values({ groupId, ticketNumber })
    .returning('id')
    .executeTakeFirstOrThrow();
  await database
    .insertInto('removals')
    .values({ membershipId, replacementMembershipId: replacementId })
    .execute();
  await moveInstalments(transaction, membershipId, replacementId);

  // A reversed joining payment can leave a defaulter in a group that has not started.
  await database
    .updateTable('groups')
    .set({ status: 'Open' })
    .where('id', '=', groupId)
    .where('status', '=', 'Full')
    .execute();
  return replacementId;
}
