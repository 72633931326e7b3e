import { allocatePayments, isOverdue, sumPaise, toBusinessDate } from '@chit/domain';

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
    .select(['monthNumber', 'dueDate', 'netPaise', 'paidPaise'])
    .where('membershipId', '=', membershipId)
    .orderBy('monthNumber')
    .execute();
  const allocationsPaise = allocatePayments(
    fundsPaise,
    instalments.map(({ netPaise }) => netPaise),
  );

  const today = toBusinessDate(transaction.clock.getTime());
  let hasOverdueInstalment = false;
  for (const [index, instalment] of instalments.entries()) {
    const paidPaise = allocationsPaise[index] ?? 0;
    hasOverdueInstalment ||=
      paidPaise < instalment.netPaise && isOverdue(instalment.dueDate, today);
    if (paidPaise === instalment.paidPaise) continue;
    await transaction.database
      .updateTable('instalments')
      .set({ paidPaise })
      .where('membershipId', '=', membershipId)
      .where('monthNumber', '=', instalment.monthNumber)
      .execute();
  }

  await transaction.database
    .updateTable('memberships')
    .set({
      excessPaise: fundsPaise - sumPaise(allocationsPaise),
      // Clearing the arrears withdraws a removal notice.
      ...(!hasOverdueInstalment && { removalNoticeAt: null }),
    })
    .where('id', '=', membershipId)
    .execute();
}
