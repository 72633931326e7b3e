import { getCurrentMonthNumber } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import type { Group } from '../groups/get-group.ts';

/** Gives a vacant membership to a user. An Open group becomes Full with its last ticket. */
export async function assignTicket(
  transaction: Transaction,
  group: Group,
  { membershipId, userId }: { membershipId: string; userId: string },
): Promise<void> {
  await transaction.database
    .updateTable('memberships')
    .set({
      userId,
      joinedMonthNumber: getCurrentMonthNumber(group),
      joinedAt: transaction.clock.getTime(),
    })
    .where('id', '=', membershipId)
    .where('isVacant', '=', true)
    .returning('id')
    .executeTakeFirstOrThrow();

  const vacantTicket = await transaction.database
    .selectFrom('memberships')
    .select('id')
    .where('groupId', '=', group.id)
    .where('isVacant', '=', true)
    .limit(1)
    .executeTakeFirst();
  if (group.status === 'Open' && vacantTicket === undefined) {
    await transaction.database
      .updateTable('groups')
      .set({ status: 'Full' })
      .where('id', '=', group.id)
      .execute();
  }
}
