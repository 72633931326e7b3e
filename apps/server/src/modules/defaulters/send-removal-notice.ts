import { calculateNoticeDeadline } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { lockDefaulter } from './lock-defaulter.ts';

/** Starts the notice period of an Overdue NPS ticket. `allocateFunds` withdraws it when she pays. */
export function sendRemovalNotice(context: Context, operator: Caller, membershipId: string) {
  return runInTransaction(context, async (transaction) => {
    const { defaulter, ...ticket } = await lockDefaulter(transaction, operator, membershipId);
    if (defaulter.stage !== 'NoticeNeeded') {
      throw new ApiError('ALREADY_HANDLED', `membership ${membershipId} has a removal notice`);
    }

    const removalNoticeAt = transaction.clock.getTime();
    await transaction.database
      .updateTable('memberships')
      .set({ removalNoticeAt })
      .where('id', '=', membershipId)
      .execute();
    await reportTicketAction(transaction, operator, {
      ...ticket,
      type: 'removalNoticeSent',
      // She cannot mute this kind.
      kind: 'Account',
      parameters: {
        overduePaise: defaulter.overduePaise,
        deadlineDate: calculateNoticeDeadline(removalNoticeAt),
      },
    });
    return { id: membershipId };
  });
}
