import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockGroup } from '../groups/get-group.ts';
import { lockUser } from '../users/queries.ts';
import { initiatePayment } from './initiate-payment.ts';
import type { PaymentInput } from './input-schemas.ts';
import { getJoinQuote } from './join-quote.ts';
import { createPaymentAlerts } from './payment-alerts.ts';

/** Holds a vacant ticket for the caller, and returns the id of the payment that buys it. */
export function joinGroup(context: Context, caller: Caller, groupId: string, input: PaymentInput) {
  return runInTransaction(context, async (transaction) => {
    const user = await lockUser(transaction, caller.userId);
    if (user.deletedAt !== null) {
      throw new ApiError('UNAUTHENTICATED', `user ${user.id} is deleted`);
    }
    const group = await lockGroup(transaction, groupId);

    const { refusal, membershipId, payablePaise } = await getJoinQuote(
      transaction,
      caller,
      groupId,
    );
    if (membershipId === null) {
      throw new ApiError('JOIN_NO_TICKET_LEFT', `group ${groupId} has no available ticket`);
    }
    if (refusal !== null) throw new ApiError(refusal, `user ${user.id} cannot join a group`);
    if (input.amountPaise !== payablePaise) {
      throw new ApiError(
        'JOIN_QUOTE_CHANGED',
        `amountPaise (${input.amountPaise}) must equal payablePaise (${payablePaise})`,
        { payablePaise },
      );
    }

    const payment = await initiatePayment(transaction, {
      ...input,
      groupId,
      membershipId,
      userId: user.id,
      isJoining: true,
      firstMonthNumber: 1,
      lastMonthNumber: group.settledMonthCount + 1,
    });
    await createPaymentAlerts(transaction, group, payment, ['ticketHeld']);
    return { id: payment.id };
  });
}
