import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import type { Group } from '../groups/get-group.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { requirePayeeAccount } from '../payees/get-payee.ts';
import { requireBankReference } from '../payments/bank-reference.ts';
import { insertPayment } from '../payments/insert-payment.ts';
import { postPayment } from '../payments/post-payment.ts';
import { getPrize, type Prize } from './get-prize.ts';
import { postPayout } from './post-payout.ts';
import type { PayoutInput } from './schemas.ts';

function requirePayablePrize(prize: Prize, input: PayoutInput): void {
  const { membershipId, stage, transferPaise, setOffPaise } = prize;
  if (stage !== 'Payable') {
    const code = stage === 'Paid' ? 'ALREADY_HANDLED' : 'PAYOUT_SURETY_REQUIRED';
    throw new ApiError(code, `the prize of membership ${membershipId} is in stage ${stage}`);
  }
  if (input.transferPaise !== transferPaise || input.setOffPaise !== setOffPaise) {
    throw new ApiError(
      'PAYOUT_AMOUNT_CHANGED',
      `transferPaise is now ${transferPaise} and setOffPaise ${setOffPaise}`,
      { amountPaise: transferPaise },
    );
  }
}

function requireTransfer(prize: Prize, { bankAccountId, bankReference }: PayoutInput) {
  if (prize.transferPaise > 0) {
    const account = requirePayeeAccount(prize.payee, bankAccountId);
    return { ...account, bankReference: requireBankReference(bankReference ?? '') };
  }
  if (bankReference !== undefined) {
    throw new ApiError('INVALID_REQUEST', 'bankReference is not allowed when transferPaise is 0');
  }
  return undefined;
}

async function postSetOff(transaction: Transaction, operator: Caller, group: Group, prize: Prize) {
  const { membershipId, userId, setOffPaise: amountPaise } = prize;
  const payment = await insertPayment(transaction, {
    groupId: group.id,
    membershipId,
    userId,
    payerType: userId === null ? 'Foreman' : 'Subscriber',
    method: 'SetOff',
    amountPaise,
  });
  const confirmation = { amountPaise, bankReference: null, confirmedBy: operator.userId };
  await postPayment(transaction, group, payment, confirmation);
}

/** Records the bank transfer of a prize, less GST and the ticket's Overdue instalments. */
export function payPrize(
  context: Context,
  operator: Caller,
  membershipId: string,
  input: PayoutInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, operator, membershipId);
    await refuseSelfApproval(transaction, operator, membership.userId);
    const prize = await getPrize(transaction, operator, membershipId);
    requirePayablePrize(prize, input);
    const transfer = requireTransfer(prize, input);

    const payout = await postPayout(transaction, { ...prize, transfer, paidBy: operator.userId });
    const { transferPaise, setOffPaise } = prize;
    if (setOffPaise > 0) await postSetOff(transaction, operator, group, prize);
    await reportTicketAction(transaction, operator, {
      type: transferPaise > 0 ? 'prizePaid' : 'prizeSetOff',
      kind: 'Prize',
      group,
      membership,
      parameters: { transferPaise, setOffPaise },
    });
    return payout;
  });
}
