import { calculateCoverage, type Coverage } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Group } from '../groups/get-group.ts';
import { allocateFunds } from '../instalments/allocate-funds.ts';
import { getDues } from '../instalments/queries.ts';
import { postLedgerTransaction, type LedgerAccount } from '../ledger/post-ledger-transaction.ts';
import { assignTicket } from '../memberships/assign-ticket.ts';
import { canCreditTicket } from './can-credit-ticket.ts';
import { createAlreadyHandledError, type Payment } from './get-payment.ts';
import { allocateReceiptNumber } from './receipt-number.ts';

export interface Confirmation {
  /** What arrived, which can differ from what was quoted. */
  amountPaise: number;
  bankReference: string | null;
  /** Null when a bank credit matched the payment without an operator. */
  confirmedBy: string | null;
}

/** Money that no ticket can take goes to the payer's own account, and is refundable. */
async function selectCreditedAccount(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  amountPaise: number,
): Promise<LedgerAccount> {
  const isForTicket = await canCreditTicket(transaction, group, payment, amountPaise);
  if (isForTicket) return { accountType: 'Membership', ownerId: payment.membershipId };
  if (payment.userId === null) throw new Error(`payment ${payment.id} has no ticket and no user`);
  return { accountType: 'User', ownerId: payment.userId };
}

async function markConfirmed(
  transaction: Transaction,
  payment: Payment,
  confirmation: Confirmation & Coverage & { isRefundable: boolean },
): Promise<Payment> {
  try {
    return await transaction.database
      .updateTable('payments')
      .set({
        ...confirmation,
        state: 'Confirmed',
        failureCause: null,
        reason: null,
        receiptNumber: await allocateReceiptNumber(transaction, payment),
        confirmedAt: transaction.clock.getTime(),
      })
      .where('id', '=', payment.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
    if (isUniqueViolation(error, 'payments_cheque')) {
      throw new ApiError('CHEQUE_USED', 'chequeNumber confirms another payment of this payer');
    }
    if (!isUniqueViolation(error, 'payments_bank_reference')) throw error;
    throw new ApiError('BANK_REFERENCE_USED', 'bankReference confirms another payment');
  }
}

/**
 * Confirms a payment: gives it a receipt number, posts it, and applies it to its ticket. Every way
 * of confirming ends here. The caller holds the group's lock, and sends any alert.
 */
export async function postPayment(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  confirmation: Confirmation,
): Promise<Payment> {
  if (payment.confirmedAt !== null) throw createAlreadyHandledError(payment);
  const { amountPaise } = confirmation;
  const account = await selectCreditedAccount(transaction, group, payment, amountPaise);
  await postLedgerTransaction(transaction, {
    groupId: group.id,
    sourceType: 'Payment',
    sourceId: payment.id,
    entries: [
      { ...account, type: 'Instalment', amountPaise },
      { accountType: 'Cash', ownerId: group.id, type: 'Instalment', amountPaise: -amountPaise },
    ],
  });

  const isRefundable = account.accountType === 'User';
  const { membershipId, userId } = payment;
  const instalments = isRefundable ? [] : (await getDues(transaction, membershipId)).instalments;
  const coverage = calculateCoverage(instalments, amountPaise);
  if (!isRefundable) {
    if (payment.isJoining && userId !== null) {
      await assignTicket(transaction, group, { membershipId, userId });
    }
    await allocateFunds(transaction, membershipId);
  }
  // Last, because the receipt counter stays locked for all groups until the commit.
  return markConfirmed(transaction, payment, { ...confirmation, ...coverage, isRefundable });
}
