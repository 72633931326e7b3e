import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { releasePledge } from './pledges.ts';

/**
 * A pledged ticket can neither win an auction nor be removed. Without this command, a group whose
 * last NPS tickets are all pledged would wait indefinitely for a holder to request a release.
 */
export function releasePledgeWithoutRequest(
  context: Context,
  operator: Caller,
  membershipId: string,
) {
  return runInTransaction(context, async (transaction) => {
    const { group, membership } = await lockMembership(transaction, operator, membershipId);
    await refuseSelfApproval(transaction, operator, membership.userId);
    if (!membership.isPledged) {
      throw new ApiError('TICKET_NOT_PLEDGED', `membership ${membershipId} is not pledged`);
    }

    await releasePledge(transaction, membershipId);
    await reportTicketAction(transaction, operator, {
      type: 'pledgeReleased',
      kind: 'Account',
      group,
      membership,
      parameters: { planName: group.planName },
    });
    return { id: membershipId };
  });
}
