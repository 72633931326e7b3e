import { calculateGrossInstalment } from '@chit/domain';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import type { Group } from '../groups/get-group.ts';
import { allocateFunds } from './allocate-funds.ts';

interface InstalmentMonth {
  monthNumber: number;
  dueDate: string;
  /** The previous month's dividend, which reduces this instalment. */
  dividendPaise: number;
}

/** Gives every ticket the month's instalment, and pays it from any money paid ahead. */
export async function createInstalments(
  transaction: Transaction,
  group: Group,
  month: InstalmentMonth,
): Promise<void> {
  const tickets = transaction.database
    .selectFrom('memberships')
    .select('id')
    .where('groupId', '=', group.id)
    .where('removedAt', 'is', null);

  await transaction.database
    .insertInto('instalments')
    .columns(['membershipId', 'monthNumber', 'dueDate', 'grossPaise', 'dividendPaise'])
    .expression(
      tickets.select((builder) => [
        builder.val(month.monthNumber).as('monthNumber'),
        builder.val(month.dueDate).as('dueDate'),
        builder.val(calculateGrossInstalment(group)).as('grossPaise'),
        builder.val(month.dividendPaise).as('dividendPaise'),
      ]),
    )
    .execute();

  for (const { id } of await tickets.where('excessPaise', '>', sql.lit(0)).execute()) {
    await allocateFunds(transaction, id);
  }
}
