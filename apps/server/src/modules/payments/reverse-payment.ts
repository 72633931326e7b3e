import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { releaseCredit } from '../bank-credits/payment-hooks.ts';
import type { Group } from '../groups/get-group.ts';
import { allocateFunds } from '../instalments/allocate-funds.ts';
import { getBalance } from '../ledger/balances.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import { reverseLedgerTransaction } from '../ledger/reverse-ledger-transaction.ts';
import { getMembership, type Membership } from '../memberships/get-membership.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { auditPayment } from './audit-payment.ts';
import { isTicketPayable } from './can-credit-ticket.ts';
import { createAlreadyHandledError, lockPayment, type Payment } from './get-payment.ts';
import { createPaymentAlerts } from './payment-alerts.ts';
import { getReversalRefusal } from './reversal-refusal.ts';

/** A removal fee never exceeds the cash paid; a negative balance would keep the group from closing. */
async function capRemovalFee(transaction: Transaction, membership: Membership): Promise<void> {
  const account = { accountType: 'Membership', ownerId: membership.id } as const;
  const shortfallPaise = -(await getBalance(transaction, account));
  if (shortfallPaise <= 0) return;
  const source = { sourceType: 'Removal', sourceId: membership.id } as const;
  const removal = await transaction.database
    .selectFrom('ledgerTransactions')
    .select('id')
    .where((builder) => builder.and(source))
    .where('correctedTransactionId', 'is', null)
    .executeTakeFirstOrThrow();
  await postLedgerTransaction(transaction, {
    ...source,
    groupId: membership.groupId,
    correctedTransactionId: removal.id,
    entries: [
      { ...account, type: 'Fee', amountPaise: shortfallPaise },
      {
        accountType: 'Commission',
        ownerId: membership.groupId,
        type: 'Fee',
        amountPaise: -shortfallPaise,
      },
    ],
  });
}

async function reopenInstalments(transaction: Transaction, group: Group, payment: Payment) {
  const membership = await getMembership(transaction, payment.membershipId);
  await allocateFunds(transaction, membership.id);

  if (membership.removedAt !== null) await capRemovalFee(transaction, membership);
  if (!isTicketPayable(group, membership)) {
    // A removed ticket, or one of a Cancelled group, owes nothing: only its refund shrinks.
    await transaction.database
      .updateTable('instalments')
      .set({ isCancelled: true })
      .where('membershipId', '=', membership.id)
      .where('outstandingPaise', '>', 0)
      .execute();
  } else if (membership.userId !== payment.userId) {
    // The ticket was transferred with its ledger, so its new holder owes the amount.
    const redactedPayment = { ...payment, userId: membership.userId, reason: null };
    await createPaymentAlerts(transaction, group, redactedPayment, ['instalmentReopened']);
  }
}

/**
 * Undoes a wrong confirmation or a bounced cheque. A reversed joining payment leaves the ticket with
 * its holder, in arrears: she may have bid or won since, and removal needs a notice.
 */
export function reversePayment(
  context: Context,
  operator: Caller,
  paymentId: string,
  reason: string,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, payment } = await lockPayment(transaction, paymentId);
    await refuseSelfApproval(transaction, operator, payment.userId);
    if (payment.state !== 'Confirmed') throw createAlreadyHandledError(payment);
    const refusal = await getReversalRefusal(transaction, group, payment);
    if (refusal !== null) throw new ApiError(refusal, `payment ${paymentId} cannot be reversed`);

    await releaseCredit(transaction, paymentId);
    const reversedPayment = await transaction.database
      .updateTable('payments')
      .set({ state: 'Reversed', reason, reversedAt: transaction.clock.getTime() })
      .where('id', '=', paymentId)
      .returningAll()
      .executeTakeFirstOrThrow();
    await reverseLedgerTransaction(transaction, { sourceType: 'Payment', sourceId: paymentId });
    if (!payment.isRefundable) await reopenInstalments(transaction, group, reversedPayment);

    await auditPayment(transaction, operator, 'paymentReversed', reversedPayment);
    await createPaymentAlerts(transaction, group, reversedPayment, ['paymentReversed']);
    return { id: paymentId };
  });
}
