import { calculateCommission } from '@chit/domain';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { lockGroup } from '@chit/server/modules/groups/get-group.ts';
import { getDues } from '@chit/server/modules/instalments/queries.ts';
import { lockMembership } from '@chit/server/modules/memberships/get-membership.ts';
import { insertPayment } from '@chit/server/modules/payments/insert-payment.ts';
import { postPayment } from '@chit/server/modules/payments/post-payment.ts';
import { settleMonth, type MonthOutcome } from '@chit/server/modules/settlements/settle-month.ts';

import type { TestServer } from '../server/test-server.ts';
import { getDefaultOperator } from './users.ts';

let bankReferenceCount = 0;

export function createBankReference() {
  bankReferenceCount += 1;
  return `7009${String(bankReferenceCount).padStart(8, '0')}`;
}

/** Posts a UPI payment, of all dues by default. With `joiningUserId` it buys a vacant ticket. */
export async function createConfirmedPayment(
  server: TestServer,
  membershipId: string,
  options: { amountPaise?: number; joiningUserId?: string } = {},
) {
  const operator = await getDefaultOperator(server);
  return runInTransaction(server.context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, operator, membershipId);
    const amountPaise =
      options.amountPaise ?? (await getDues(transaction, membershipId)).outstandingPaise;
    const payment = await insertPayment(transaction, {
      groupId: group.id,
      membershipId,
      userId: options.joiningUserId ?? membership.userId,
      isJoining: options.joiningUserId !== undefined,
      method: 'Upi',
      amountPaise,
    });
    return postPayment(transaction, group, payment, {
      amountPaise,
      bankReference: createBankReference(),
      confirmedBy: operator.userId,
    });
  });
}

/** Settles the next month without an auction room. The discount defaults to the commission. */
export function settleNextMonth(
  server: TestServer,
  groupId: string,
  outcome: Partial<MonthOutcome> & { winnerTicketNumber: number },
) {
  return runInTransaction(server.context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    const discountPaise = calculateCommission(group);
    return settleMonth(transaction, group, { method: 'HighestBid', discountPaise, ...outcome });
  });
}
