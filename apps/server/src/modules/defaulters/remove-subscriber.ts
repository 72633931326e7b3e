import { calculateRemovalRefund } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { sumMembershipEntries } from '../ledger/balances.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';
import type { Membership } from '../memberships/get-membership.ts';
import { prepareTicketChange } from '../memberships/prepare-ticket-change.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { lockDefaulter } from './lock-defaulter.ts';
import type { RemovalInput } from './schemas.ts';
import { vacateTicket } from './vacate-ticket.ts';

/** Moves her dividends to the replacement and charges the fee, so her balance is her refund. */
async function postRemoval(
  transaction: Transaction,
  { id: membershipId, groupId }: Membership,
  { replacementId, feePaise }: { replacementId: string; feePaise: number },
): Promise<void> {
  const dividendPaise = await sumMembershipEntries(transaction, membershipId, ['Dividend']);
  const removedAccount = { accountType: 'Membership', ownerId: membershipId } as const;
  const replacementAccount = { accountType: 'Membership', ownerId: replacementId } as const;
  await postLedgerTransaction(transaction, {
    groupId,
    sourceType: 'Removal',
    sourceId: membershipId,
    entries: [
      { ...removedAccount, type: 'Dividend', amountPaise: -dividendPaise },
      { ...replacementAccount, type: 'Dividend', amountPaise: dividendPaise },
      { ...removedAccount, type: 'Fee', amountPaise: -feePaise },
      { accountType: 'Commission', ownerId: groupId, type: 'Fee', amountPaise: feePaise },
    ],
  });
}

/** Vacates a ticket whose notice period has ended. Returns the id of the new vacant membership. */
export function removeSubscriber(
  context: Context,
  operator: Caller,
  membershipId: string,
  input: RemovalInput,
) {
  return runInTransaction(context, async (transaction) => {
    const { defaulter, ...ticket } = await lockDefaulter(transaction, operator, membershipId);
    if (defaulter.stage !== 'Removable') {
      throw new ApiError(
        'REMOVAL_BEFORE_NOTICE_END',
        `membership ${membershipId} is in stage ${defaulter.stage}`,
      );
    }
    const { feePaise, refundPaise } = calculateRemovalRefund({
      ...defaulter,
      requestedFeePaise: input.feePaise,
    });
    if (input.feePaise !== undefined && input.feePaise > feePaise) {
      throw new ApiError('REMOVAL_FEE_TOO_LARGE', `feePaise must be at most ${feePaise}`, {
        maximumPaise: feePaise,
      });
    }

    await prepareTicketChange(transaction, ticket.membership);
    const replacementId = await vacateTicket(transaction, ticket.membership);
    await postRemoval(transaction, ticket.membership, { replacementId, feePaise });
    await reportTicketAction(transaction, operator, {
      ...ticket,
      type: 'subscriberRemoved',
      kind: 'Account',
      parameters: { feePaise, refundPaise },
    });
    return { id: replacementId };
  });
}
