import { calculateCoverage } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { initiatePayment } from './initiate-payment.ts';
import type { PaymentInput } from './input-schemas.ts';
import { getInstalmentQuote } from './instalment-quote.ts';
import { enforceMaximumAmount, requirePayableTicket } from './payment-refusals.ts';

const MAXIMUM_UNCONFIRMED_PAYMENT_COUNT = 10;

/** Starts a payment of all or part of what the caller's ticket owes. */
export function startPayment(
  context: Context,
  caller: Caller,
  membershipId: string,
  input: PaymentInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, caller, membershipId);
    if (membership.userId !== caller.userId) throw createNotFoundError('membership', membershipId);
    requirePayableTicket(group, membership);

    const quote = await getInstalmentQuote(transaction, caller, membershipId);
    enforceMaximumAmount(input.amountPaise, quote.payablePaise);
    if (quote.unconfirmedPayments.length >= MAXIMUM_UNCONFIRMED_PAYMENT_COUNT) {
      throw new ApiError(
        'TOO_MANY_UNCONFIRMED_PAYMENTS',
        `membership ${membershipId} has ${MAXIMUM_UNCONFIRMED_PAYMENT_COUNT} unconfirmed payments`,
      );
    }

    const payment = await initiatePayment(transaction, {
      ...input,
      ...calculateCoverage(quote.instalments, input.amountPaise, quote.unconfirmedPaise),
      groupId: group.id,
      membershipId,
      userId: caller.userId,
    });
    await publishDataChange(transaction, [caller.userId]);
    return { id: payment.id };
  });
}
