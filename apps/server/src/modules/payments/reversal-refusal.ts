import type { Context } from '../../context.ts';
import type { Group } from '../groups/get-group.ts';
import { sumMembershipEntries } from '../ledger/balances.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { isTicketPayable } from './can-credit-ticket.ts';
import type { Payment } from './get-payment.ts';

export const REVERSAL_REFUSALS = [
  'REVERSAL_OF_SET_OFF',
  'REVERSAL_AFTER_REFUND',
  'REVERSAL_AFTER_CLOSURE',
] as const;

/** Whether the money has gone back to her, and no instalment could be reopened to recover it. */
async function isRefunded(context: Context, group: Group, payment: Payment): Promise<boolean> {
  if (payment.isRefundable) {
    const refund = await context.database
      .selectFrom('refunds')
      .select('id')
      .where('paymentId', '=', payment.id)
      .executeTakeFirst();
    return refund !== undefined;
  }
  const membership = await getMembership(context, payment.membershipId);
  if (!isTicketPayable(group, membership)) {
    return (await sumMembershipEntries(context, membership.id, ['Refund'])) !== 0;
  }
  const fundsPaise = await sumMembershipEntries(context, membership.id, ['Instalment', 'Refund']);
  return fundsPaise < payment.amountPaise;
}

/** Why a Confirmed payment cannot be reversed: each case would leave a balance that nothing clears. */
export async function getReversalRefusal(
  context: Context,
  group: Group,
  payment: Payment,
): Promise<(typeof REVERSAL_REFUSALS)[number] | null> {
  if (payment.method === 'SetOff') return 'REVERSAL_OF_SET_OFF';
  if (group.status === 'Closed' && !payment.isRefundable) return 'REVERSAL_AFTER_CLOSURE';
  return (await isRefunded(context, group, payment)) ? 'REVERSAL_AFTER_REFUND' : null;
}
