import { isUnconfirmed, type OnlinePaymentMethod } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import type { Caller } from '../../security/caller.ts';
import { matchClaimedCredit } from '../bank-credits/payment-hooks.ts';
import { publishDataChange } from '../realtime/publish-event.ts';
import { requireBankReference } from './bank-reference.ts';
import { createAlreadyHandledError, lockOwnPayment } from './get-payment.ts';
import { enforceUpiLimit } from './initiate-payment.ts';

/**
 * Records that the payer opened her UPI app or made a transfer, which is no proof of payment. A
 * retry repeats this, by either method, and keeps the payment's reference and expiry.
 */
export function reportPaymentAttempt(
  context: Context,
  caller: Caller,
  paymentId: string,
  method: OnlinePaymentMethod,
) {
  return runInTransaction(context, async (transaction) => {
    const { payment } = await lockOwnPayment(transaction, caller, paymentId);
    if (!isUnconfirmed(payment)) throw createAlreadyHandledError(payment);
    await enforceUpiLimit(transaction, { method, amountPaise: payment.amountPaise });
    await transaction.database
      .updateTable('payments')
      .set({ state: 'Pending', method })
      .where('id', '=', paymentId)
      .execute();
    await publishDataChange(transaction, [caller.userId]);
    return { id: paymentId };
  });
}

/** Stores or corrects the payer's UTR. A Failed payment takes one too, so that its money is found. */
export function claimBankReference(
  context: Context,
  caller: Caller,
  paymentId: string,
  typedBankReference: string,
) {
  return runInTransaction(context, async (transaction) => {
    const { payment } = await lockOwnPayment(transaction, caller, paymentId);
    if (payment.confirmedAt !== null) throw createAlreadyHandledError(payment);
    const claimedBankReference = requireBankReference(typedBankReference);
    // A rejection applies to the UTR that the operator saw, so a different one opens a new claim.
    const supersedesRejection =
      payment.failureCause === 'Rejected' && claimedBankReference !== payment.claimedBankReference;
    await transaction.database
      .updateTable('payments')
      .set({
        claimedBankReference,
        state: payment.state === 'Failed' ? 'Failed' : 'Pending',
        ...(supersedesRejection && { failureCause: 'Expired', reason: null }),
      })
      .where('id', '=', paymentId)
      .execute();
    await matchClaimedCredit(transaction, payment, claimedBankReference);
    await publishDataChange(transaction, [caller.userId]);
    return { id: paymentId };
  });
}
