import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockGroup } from '../groups/get-group.ts';
import { allocateFunds } from '../instalments/allocate-funds.ts';
import { postLedgerTransaction, type LedgerAccount } from '../ledger/post-ledger-transaction.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { requirePayeeAccount } from '../payees/get-payee.ts';
import { requireBankReference } from '../payments/bank-reference.ts';
import { getRefundSource } from './get-refund-source.ts';
import type { RefundInput } from './schemas.ts';
import type { UnpaidRefund } from './unpaid-refunds.ts';

interface RefundTransfer {
  groupId: string;
  bankReference: string;
  paidBy: string;
  accountNumberLastFour?: string;
  ifsc?: string;
}

function requireDueRefund(refund: UnpaidRefund | null, expectedPaise: number): UnpaidRefund {
  if (refund === null) throw new ApiError('ALREADY_HANDLED', 'sourceId has no unpaid refund');
  const { sourceId, amountPaise, dueAt } = refund;
  if (dueAt === null) {
    throw new ApiError('REFUND_NOT_DUE', `the ticket of membership ${sourceId} is still vacant`);
  }
  if (amountPaise !== expectedPaise) {
    throw new ApiError('PAYOUT_AMOUNT_CHANGED', `amountPaise is now ${amountPaise}`, {
      amountPaise,
    });
  }
  return refund;
}

function selectDebitedAccount({ cause, userId, membershipId }: UnpaidRefund): LedgerAccount {
  return cause === 'UnappliedPayment' && userId !== null
    ? { accountType: 'User', ownerId: userId }
    : { accountType: 'Membership', ownerId: membershipId };
}

async function postRefund(
  transaction: Transaction,
  unpaid: UnpaidRefund,
  transfer: RefundTransfer,
) {
  const { sourceId, membershipId, userId, cause, amountPaise } = unpaid;
  const paidAt = transaction.clock.getTime();
  const source = cause === 'UnappliedPayment' ? { paymentId: sourceId } : { membershipId };
  const refund = await transaction.database
    .insertInto('refunds')
    .values({ ...source, ...transfer, userId, cause, amountPaise, paidAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await postLedgerTransaction(transaction, {
    groupId: transfer.groupId,
    sourceType: 'Refund',
    sourceId: refund.id,
    entries: [
      { ...selectDebitedAccount(unpaid), type: 'Refund', amountPaise: -amountPaise },
      { accountType: 'Cash', ownerId: transfer.groupId, type: 'Refund', amountPaise },
    ],
  });
  // A removed membership's instalments remain the record of what she had paid.
  if (cause === 'Excess' || cause === 'CancelledGroup') {
    await allocateFunds(transaction, membershipId);
  }
  return refund;
}

/** Records the bank transfer of all that is refundable on the payment or the membership `sourceId`. */
export function payRefund(
  context: Context,
  operator: Caller,
  sourceId: string,
  input: RefundInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { groupId } = await getRefundSource(transaction, operator, sourceId);
    const group = await lockGroup(transaction, groupId);
    const { payee, ...source } = await getRefundSource(transaction, operator, sourceId);
    await refuseSelfApproval(transaction, operator, source.userId);
    const unpaid = requireDueRefund(source.unpaidRefund, input.amountPaise);

    const refund = await postRefund(transaction, unpaid, {
      ...(!payee.isDeleted && requirePayeeAccount(payee, input.bankAccountId)),
      groupId,
      bankReference: requireBankReference(input.bankReference),
      paidBy: operator.userId,
    });
    await reportTicketAction(transaction, operator, {
      type: 'refundPaid',
      kind: 'Payment',
      group,
      membership: { ...source, id: source.membershipId },
      parameters: { amountPaise: unpaid.amountPaise },
      path: unpaid.cause === 'UnappliedPayment' ? `/payments/${sourceId}` : `/chits/${sourceId}`,
    });
    return refund;
  });
}
