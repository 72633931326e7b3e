import { UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../../context.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../errors/api-error.ts';
import type { Caller } from '../../../security/caller.ts';
import { lockMembership } from '../../memberships/get-membership.ts';
import { refuseSelfApproval } from '../../operators/self-approval.ts';
import { auditPayment } from '../../payments/audit-payment.ts';
import { createAlreadyHandledError, lockPayment } from '../../payments/get-payment.ts';
import { insertPayment } from '../../payments/insert-payment.ts';
import { enforceMaximumAmount, requirePayableTicket } from '../../payments/payment-refusals.ts';
import { getCredit, lockCredit, requireCreditState, type Transfer } from '../get-credit.ts';
import { confirmWithCredit } from '../matching/apply-match.ts';
import { decideMatch, type Match } from '../matching/decide-match.ts';
import { loadCreditEvidence } from '../matching/load-evidence.ts';
import type { AssignmentInput } from './schemas.ts';

async function lockStartedPayment(
  transaction: Transaction,
  membershipId: string,
  paymentId: string,
) {
  const { group, payment } = await lockPayment(transaction, paymentId);
  if (payment.membershipId !== membershipId) throw createNotFoundError('payment', paymentId);
  if (payment.confirmedAt !== null) throw createAlreadyHandledError(payment);
  return { group, payment };
}

/** Prefers the holder's unconfirmed payment of the same amount, which would otherwise expire. */
async function prepareTicketPayment(
  transaction: Transaction,
  operator: Caller,
  membershipId: string,
  { amountPaise, payerUpiAddress, narration }: Transfer,
) {
  const { group, membership } = await lockMembership(transaction, operator, membershipId);
  requirePayableTicket(group, membership);
  const startedPayment = await transaction.database
    .selectFrom('payments')
    .selectAll()
    .where('membershipId', '=', membershipId)
    .where('userId', '=', membership.userId)
    .where('state', 'in', UNCONFIRMED_PAYMENT_STATES)
    .where('amountPaise', '=', amountPaise)
    .orderBy('createdAt')
    .executeTakeFirst();
  if (startedPayment !== undefined) return { group, payment: startedPayment };

  const payment = await insertPayment(transaction, {
    groupId: group.id,
    membershipId,
    userId: membership.userId,
    payerType: membership.isForeman ? 'Foreman' : 'Subscriber',
    method: payerUpiAddress !== null || /\bUPI/i.test(narration) ? 'Upi' : 'BankTransfer',
    amountPaise,
  });
  return { group, payment };
}

function isAlreadyPosted(match: Match): boolean {
  return match.outcome === 'Review' ? match.reason === 'Duplicate' : match.outcome === 'Known';
}

/** Confirms a payment with a credit under review, for the amount that arrived. */
export function assignCredit(
  context: Context,
  operator: Caller,
  creditId: string,
  { membershipId, paymentId }: AssignmentInput,
) {
  return runInTransaction(context, async (transaction) => {
    const transfer = await getCredit(transaction, creditId);
    const { group, payment } =
      paymentId === undefined
        ? await prepareTicketPayment(transaction, operator, membershipId, transfer)
        : await lockStartedPayment(transaction, membershipId, paymentId);
    await refuseSelfApproval(transaction, operator, payment.userId);
    enforceMaximumAmount(transfer.amountPaise, group.chitValuePaise);

    const credit = await lockCredit(transaction, creditId);
    requireCreditState(credit, 'Review');
    const evidence = await loadCreditEvidence(transaction, credit);
    if (isAlreadyPosted(decideMatch(credit, evidence))) {
      throw new ApiError('BANK_REFERENCE_USED', `bank credit ${creditId} is already posted`);
    }

    const confirmation = { group, payment, credit, evidence, confirmedBy: operator.userId };
    const confirmedPayment = await confirmWithCredit(transaction, confirmation);
    await auditPayment(transaction, operator, 'bankCreditAssigned', confirmedPayment);
    return { id: payment.id };
  });
}
