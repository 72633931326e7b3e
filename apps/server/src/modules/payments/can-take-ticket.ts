import type { Transaction } from '../../database/transaction.ts';
import type { Group } from '../groups/get-group.ts';
import { getMembership } from '../memberships/get-membership.ts';
import type { Payment } from './get-payment.ts';

/** After a hold has lapsed: someone holds the ticket now, or she has joined the group again. */
async function isSuperseded(transaction: Transaction, payment: Payment): Promise<boolean> {
  const otherJoins = await transaction.database
    .selectFrom('payments')
    .select(['membershipId', 'userId', 'state', 'createdAt'])
    .where('groupId', '=', payment.groupId)
    .where('isJoining', '=', true)
    .where('isRefundable', '=', false)
    .where('state', 'in', ['Initiated', 'Pending', 'Confirmed'])
    .where((builder) => builder.or({ membershipId: payment.membershipId, userId: payment.userId }))
    .execute();
  return otherJoins.some((other) => {
    const isHoldingTicket =
      other.membershipId === payment.membershipId && other.state !== 'Confirmed';
    const isLaterJoin = other.userId === payment.userId && other.createdAt >= payment.createdAt;
    return isHoldingTicket || isLaterJoin;
  });
}

/** Whether a joining payment that arrived as `amountPaise` still buys its ticket. */
export async function canTakeTicket(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  amountPaise: number,
): Promise<boolean> {
  if (amountPaise < payment.quotedPaise) return false;
  if (group.status !== 'Open' && group.status !== 'Running') return false;
  const { isVacant } = await getMembership(transaction, payment.membershipId);
  if (!isVacant) return false;
  return payment.state !== 'Failed' || !(await isSuperseded(transaction, payment));
}
