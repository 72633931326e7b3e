import { allocatePayments, isDemandedByNotice, sumPaise } from '@chit/domain';
import { sql } from 'kysely';

import type { Transaction } from '../../database/transaction.ts';
import { sumMembershipEntries } from '../ledger/balances.ts';

/**
 * Spreads all that a membership has paid, less refunds, over its instalments, oldest first. It
 * starts from the ledger each time, so a payment, a reversal and a refund all end by calling it.
 * The caller holds the group's lock.
 */
export async function allocateFunds(transaction: Transaction, membershipId: string): Promise<void> {
  const fundsPaise = await sumMembershipEntries(transaction, membershipId, [
    'Instalment',
    'Refund',
  ]);
  const instalments = await transaction.database
    .selectFrom('instalments')
    .innerJoin('memberships', 'memberships.id', 'instalments.membershipId')
    .select(['monthNumber', 'dueDate', 'netPaise', 'removalNoticeAt'])
    .where('membershipId', '=', membershipId)
    .orderBy('monthNumber')
    .execute();
  const allocationsPaise = allocatePayments(
    fundsPaise,
    instalments.map(({ netPaise }) => netPaise),
  );

  // One statement, as one payment can settle every month of a ticket.
  await sql`
    update instalments set paid_paise = allocation.paid_paise
    from unnest(
      ${instalments.map(({ monthNumber }) => monthNumber)}::int[], ${allocationsPaise}::int8[]
    ) as allocation (month_number, paid_paise)
    where membership_id = ${membershipId}
      and instalments.month_number = allocation.month_number
      and instalments.paid_paise <> allocation.paid_paise
  `.execute(transaction.database);

  const isNoticeUnpaid = instalments.some(
    ({ netPaise, dueDate, removalNoticeAt }, index) =>
      allocationsPaise[index] !== netPaise && isDemandedByNotice(dueDate, removalNoticeAt),
  );
  await transaction.database
    .updateTable('memberships')
    .set({
      excessPaise: fundsPaise - sumPaise(allocationsPaise),
      ...(!isNoticeUnpaid && { removalNoticeAt: null }),
    })
    .where('id', '=', membershipId)
    .execute();
}
