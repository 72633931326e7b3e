import { hasBankReference, parseChequeNumber } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { linkReceivedCredit, reserveBankReference } from '../bank-credits/payment-hooks.ts';
import type { Group } from '../groups/get-group.ts';
import { lockMembership, type Membership } from '../memberships/get-membership.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { auditPayment } from './audit-payment.ts';
import { requireBankReference } from './bank-reference.ts';
import { enforceCashLimit } from './cash-limit.ts';
import { confirmPayment } from './confirm-payment.ts';
import { createAlreadyHandledError, lockPayment, type Payment } from './get-payment.ts';
import type { CounterPaymentInput, ReceivedPaymentInput } from './input-schemas.ts';
import { insertPayment } from './insert-payment.ts';
import { enforceMaximumAmount, requirePayableTicket } from './payment-refusals.ts';

function requireCheque({ chequeNumber: typedNumber = '', chequeBankName }: ReceivedPaymentInput) {
  const chequeNumber = parseChequeNumber(typedNumber);
  if (chequeNumber === null || chequeBankName === undefined) {
    throw new ApiError(
      'CHEQUE_INVALID',
      'a cheque needs chequeBankName and a 6-digit chequeNumber',
    );
  }
  return { chequeNumber, chequeBankName: chequeBankName.trim() };
}

function selectPayer(membership: Membership, input: CounterPaymentInput) {
  const payerType = membership.isForeman ? 'Foreman' : (input.payerType ?? 'Subscriber');
  if (payerType !== 'Guarantor') return { payerType };
  if (input.guarantorName === undefined) {
    throw new ApiError('INVALID_REQUEST', 'guarantorName is required when payerType is Guarantor');
  }
  return { payerType, guarantorName: input.guarantorName.trim().replaceAll(/\s+/g, ' ') };
}

async function confirmReceivedPayment(
  transaction: Transaction,
  operator: Caller,
  { group, payment }: { group: Group; payment: Payment },
  input: ReceivedPaymentInput,
): Promise<Payment> {
  const { method, amountPaise } = input;
  await refuseSelfApproval(transaction, operator, payment.userId);
  if (payment.confirmedAt !== null) throw createAlreadyHandledError(payment);
  // No ticket ever owes more than the chit value, so a larger amount is a typing error.
  enforceMaximumAmount(amountPaise, group.chitValuePaise);
  const bankReference = hasBankReference(method)
    ? requireBankReference(input.bankReference ?? '')
    : null;

  await reserveBankReference(transaction, bankReference);
  await transaction.database
    .updateTable('payments')
    .set({ method, ...(method === 'Cheque' && requireCheque(input)) })
    .where('id', '=', payment.id)
    .execute();
  const confirmation = { amountPaise, bankReference, confirmedBy: operator.userId };
  const confirmedPayment = await confirmPayment(transaction, group, payment, confirmation);
  if (method === 'Cash') await enforceCashLimit(transaction, confirmedPayment);
  else await linkReceivedCredit(transaction, confirmedPayment);
  return confirmedPayment;
}

/** Confirms an unconfirmed or Failed payment, with the amount and the method that arrived. */
export function confirmPaymentManually(
  context: Context,
  operator: Caller,
  paymentId: string,
  input: ReceivedPaymentInput,
) {
  return runInTransaction(context, async (transaction) => {
    const locked = await lockPayment(transaction, paymentId);
    const payment = await confirmReceivedPayment(transaction, operator, locked, input);
    await auditPayment(transaction, operator, 'paymentConfirmed', payment);
    return { id: paymentId };
  });
}

/** Records money that the branch received for a ticket without a payment started in the app. */
export function recordPayment(
  context: Context,
  operator: Caller,
  membershipId: string,
  input: CounterPaymentInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, operator, membershipId);
    requirePayableTicket(group, membership);
    const payment = await insertPayment(transaction, {
      ...selectPayer(membership, input),
      groupId: group.id,
      membershipId,
      userId: membership.userId,
      method: input.method,
      amountPaise: input.amountPaise,
    });
    await confirmReceivedPayment(transaction, operator, { group, payment }, input);
    await auditPayment(transaction, operator, 'paymentRecorded', payment);
    return { id: payment.id };
  });
}
