import type { Context } from '../../context.ts';
import type { Group } from '../groups/get-group.ts';
import { getMembership, type Membership } from '../memberships/get-membership.ts';
import { getUser } from '../users/queries.ts';
import type { Payment } from './get-payment.ts';

/** After a hold has lapsed: someone holds the ticket now, or she has joined the group again. */
async function isSuperseded(context: Context, payment: Payment): Promise<boolean> {
  const otherJoins = await context.database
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
async function canTakeTicket(
  context: Context,
  group: Group,
  payment: Payment,
  amountPaise: number,
): Promise<boolean> {
  if (amountPaise < payment.quotedPaise) return false;
  if (group.status !== 'Open' && group.status !== 'Running') return false;
  const { isVacant } = await getMembership(context, payment.membershipId);
  if (!isVacant || payment.userId === null) return false;
  const { deletedAt } = await getUser(context, payment.userId);
  if (deletedAt !== null) return false;
  return payment.state !== 'Failed' || !(await isSuperseded(context, payment));
}

export function isTicketPayable(group: Group, membership: Membership): boolean {
  return group.endedAt === null && membership.removedAt === null && !membership.isVacant;
}

/** Whether confirming `payment` now, as `amountPaise`, credits its ticket. If not, it is refundable. */
export async function canCreditTicket(
  context: Context,
  group: Group,
  payment: Payment,
  amountPaise: number,
): Promise<boolean> {
  if (payment.isJoining) return canTakeTicket(context, group, payment, amountPaise);
  const membership = await getMembership(context, payment.membershipId);
  return isTicketPayable(group, membership) && membership.userId === payment.userId;
}
