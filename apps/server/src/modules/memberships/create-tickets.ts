import { FOREMAN_TICKET_NUMBER } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import type { Group } from '../groups/get-group.ts';
import { createInstalments } from '../instalments/create-instalments.ts';

/** Creates every ticket with its first instalment. All but the foreman's start vacant. */
export async function createTickets(transaction: Transaction, group: Group): Promise<void> {
  const ticketNumbers = Array.from({ length: group.memberCount }, (_, index) => index + 1);
  await transaction.database
    .insertInto('memberships')
    .values(
      ticketNumbers.map((ticketNumber) => ({
        groupId: group.id,
        ticketNumber,
        isForeman: ticketNumber === FOREMAN_TICKET_NUMBER && group.foremanMonthNumber !== null,
      })),
    )
    .execute();
  await createInstalments(transaction, group, {
    monthNumber: 1,
    dueDate: group.startDate,
    dividendPaise: 0,
  });
}
