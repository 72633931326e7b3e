import { canCancelGroup, UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { createAlerts } from '../alerts/create-alerts.ts';
import { changeGroupStatus } from './change-status.ts';
import { lockGroup } from './get-group.ts';
import { listSubscriberTickets } from './roster.ts';

/** Releases every hold, and returns the payers' ids. Money that arrives later is refundable. */
async function failUnconfirmedPayments(transaction: Transaction, groupId: string) {
  const payments = await transaction.database
    .updateTable('payments')
    .set({ state: 'Failed', failureCause: 'Cancelled' })
    .where('groupId', '=', groupId)
    .where('state', 'in', UNCONFIRMED_PAYMENT_STATES)
    .returning('userId')
    .execute();
  return payments.flatMap(({ userId }) => userId ?? []);
}

async function cancelInstalments({ database }: Transaction, groupId: string): Promise<void> {
  const membershipIds = database
    .selectFrom('memberships')
    .select('id')
    .where('groupId', '=', groupId);
  await database
    .updateTable('instalments')
    .set({ isCancelled: true })
    .where('membershipId', 'in', membershipIds)
    .execute();
}

/** Cancels a group that never started. It posts nothing: each membership's balance is its refund. */
export function cancelGroup(
  context: Context,
  operator: Caller,
  groupId: string,
  { reason }: { reason: string },
) {
  return runInTransaction(context, async (transaction) => {
    const group = await lockGroup(transaction, groupId);
    if (!canCancelGroup(group.status)) {
      const code = group.status === 'Cancelled' ? 'ALREADY_HANDLED' : 'GROUP_ALREADY_STARTED';
      throw new ApiError(code, `group ${groupId} is ${group.status}`);
    }
    await changeGroupStatus(transaction, operator, group, { status: 'Cancelled', reason });
    await cancelInstalments(transaction, groupId);
    const payerIds = await failUnconfirmedPayments(transaction, groupId);

    const tickets = await listSubscriberTickets(transaction, groupId);
    const userIds = new Set([...tickets.map(({ userId }) => userId), ...payerIds]);
    await createAlerts(
      transaction,
      [...userIds].map((userId) => ({
        userId,
        kind: 'Enrolment',
        type: 'groupCancelled',
        parameters: { planName: group.planName, groupCode: group.code, reason },
        path: '/chits',
      })),
    );
    return { id: groupId };
  });
}
