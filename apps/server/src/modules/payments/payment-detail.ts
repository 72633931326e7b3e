import { isUnconfirmed } from '@chit/domain';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { isOwnerOrOperator, type Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getGroup } from '../groups/get-group.ts';
import { BLOCKED_AUCTION_STARTS_AT } from './blocked-auction.ts';
import { canCreditTicket } from './can-credit-ticket.ts';
import type { Payment } from './get-payment.ts';
import { selectPaymentSummaries } from './list-payments.ts';
import { getReversalRefusal } from './reversal-refusal.ts';

export type PaymentDetail = Awaited<ReturnType<typeof getPaymentDetail>>;

async function listCoveredInstalments(context: Context, payment: Payment) {
  if (payment.firstMonthNumber === null || payment.lastMonthNumber === null) return [];
  return context.database
    .selectFrom('instalments')
    .selectAll()
    .where('membershipId', '=', payment.membershipId)
    .where('monthNumber', '>=', payment.firstMonthNumber)
    .where('monthNumber', '<=', payment.lastMonthNumber)
    .orderBy('monthNumber')
    .execute();
}

/** Performs no access check. */
export async function getPaymentDetail(context: Context, paymentId: string) {
  const payment = await selectPaymentSummaries(context)
    .leftJoin('refunds', 'refunds.paymentId', 'payments.id')
    .leftJoin('users as operators', 'operators.id', 'payments.confirmedBy')
    .select(({ selectFrom }) => [
      'users.phone',
      'users.email',
      'users.language',
      'groups.registrationNumber',
      'memberships.userId as holderId',
      'refunds.paidAt as refundedAt',
      'operators.name as confirmedByName',
      selectFrom('unconfirmedPayments')
        .select(BLOCKED_AUCTION_STARTS_AT.as('startsAt'))
        .whereRef('paymentId', '=', 'payments.id')
        .as('blockedAuctionStartsAt'),
    ])
    .where('payments.id', '=', paymentId)
    .executeTakeFirstOrThrow(() => createNotFoundError('payment', paymentId));
  return {
    ...payment,
    isTicketHolder: payment.holderId === payment.userId,
    instalments: await listCoveredInstalments(context, payment),
    payee: isUnconfirmed(payment) ? await getCompanySettings(context) : null,
  };
}

/** A payment and its receipt belong to the payer, also after her ticket is transferred. */
export async function getVisiblePaymentDetail(context: Context, caller: Caller, paymentId: string) {
  const payment = await getPaymentDetail(context, paymentId);
  if (!isOwnerOrOperator(caller, payment.userId)) throw createNotFoundError('payment', paymentId);
  return payment;
}

/** Another payment that claims, or was confirmed by, the UTR that this one claims. */
async function findConflictingPayment(context: Context, { id, claimedBankReference }: Payment) {
  if (claimedBankReference === null) return undefined;
  return selectPaymentSummaries(context)
    .where('payments.id', '<>', id)
    .where((builder) =>
      builder.or([
        builder.and({
          'payments.state': 'Confirmed',
          'payments.bankReference': claimedBankReference,
        }),
        builder.and({
          'payments.confirmedAt': null,
          'payments.claimedBankReference': claimedBankReference,
        }),
      ]),
    )
    .limit(1)
    .executeTakeFirst();
}

/** Adds what an operator should know before she confirms or reverses the payment. */
export async function getOperatorPaymentDetail(context: Context, paymentId: string) {
  const payment = await getPaymentDetail(context, paymentId);
  const group = await getGroup(context, payment.groupId);
  const isConfirmable = payment.confirmedAt === null;
  return {
    ...payment,
    willBeRefundable:
      isConfirmable && !(await canCreditTicket(context, group, payment, payment.quotedPaise)),
    conflictingPayment:
      (isConfirmable ? await findConflictingPayment(context, payment) : null) ?? null,
    reversalRefusal:
      payment.state === 'Confirmed' ? await getReversalRefusal(context, group, payment) : null,
  };
}
