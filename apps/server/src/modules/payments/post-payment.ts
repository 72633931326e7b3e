import type { Transaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Group } from '../groups/get-group.ts';
import { allocateFunds } from '../instalments/allocate-funds.ts';
import { postLedgerTransaction, type LedgerAccount } from '../ledger/post-ledger-transaction.ts';
import { assignTicket } from '../memberships/assign-ticket.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { canTakeTicket } from './can-take-ticket.ts';
import type { Payment } from './get-payment.ts';
import { allocateReceiptNumber } from './receipt-number.ts';

export interface Confirmation {
  /** What arrived, which can differ from what was quoted. */
  amountPaise: number;
  bankReference: string | null;
  /** Null when a bank credit matched the payment without an operator. */
  confirmedBy: string | null;
}

/** False once the group has ended, or the payer's ticket was removed or transferred. */
async function isTicketPayable(transaction: Transaction, group: Group, payment: Payment) {
  const { userId, removedAt } = await getMembership(transaction, payment.membershipId);
  return group.endedAt === null && removedAt === null && userId === payment.userId;
}

/** Money that no ticket can take goes to the payer's own account, and is refundable. */
async function selectCreditedAccount(
  transaction: Transaction,
  group: Group,
  payment: Payment,
  amountPaise: number,
): Promise<LedgerAccount> {
  const isForTicket = payment.isJoining
    ? await canTakeTicket(transaction, group, payment, amountPaise)
    : await isTicketPayable(transaction, group, payment);
  if (isForTicket) return { accountType: 'Membership', ownerId: payment.membershipId };
  if (payment.userId === null) throw new Error(`payment ${payment.id} has no ticket and no user`);
  return { accountType: 'User', ownerId: payment.userId };
}

async function markConfirmed(
  transaction: Transaction,
  paymentId: string,
  confirmation: Confirmation & { isRefundable: boolean },
): Promise<Payment> {
  try {
    return await transaction.database
      .updateTable('payments')
      .set({
        ...confirmation,
        state: 'Confirmed',
        failureCause: null,
        reason: null,
        receiptNumber: await allocateReceiptNumber(transaction),
        confirmedAt: transaction.clock.getTime(),
      })
      .where('id', '=', paymentId)
      .returningAll()
      .executeTakeFirstOrThrow();
  } catch (error) {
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
  if (payment.confirmedAt !== null) {
    throw new ApiError('ALREADY_HANDLED', `payment ${payment.id} is ${payment.state}`);
  }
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
  if (!isRefundable) {
    const { membershipId, userId } = payment;
    if (payment.isJoining && userId !== null) {
      await assignTicket(transaction, group, { membershipId, userId });
    }
    await allocateFunds(transaction, membershipId);
  }
  // Last, because the receipt counter stays locked for all groups until the commit.
  return markConfirmed(transaction, payment.id, { ...confirmation, isRefundable });
}
