import { calculatePayoutDeadline } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { reportTicketAction } from '../memberships/report-ticket-action.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { releasePledge, selectActivePledges } from './pledges.ts';

type ReviewResult = { state: 'Accepted' } | { state: 'Rejected'; rejectionReason: string };

async function storeReviewResult(
  transaction: Transaction,
  operator: Caller,
  suretyId: string,
  result: ReviewResult,
) {
  const { membershipId, type } = await transaction.database
    .selectFrom('sureties')
    .select(['membershipId', 'type'])
    .where('id', '=', suretyId)
    .executeTakeFirstOrThrow(() => createNotFoundError('surety', suretyId));
  const ticket = await lockMembership(transaction, operator, membershipId);
  await refuseSelfApproval(transaction, operator, ticket.membership.userId);

  const reviewedSurety = await transaction.database
    .updateTable('sureties')
    .set({ ...result, reviewedBy: operator.userId, reviewedAt: transaction.clock.getTime() })
    .where('id', '=', suretyId)
    .where('state', '=', 'Submitted')
    .returning('id')
    .executeTakeFirst();
  // Settling the last month makes a ticket PS without a review.
  if (reviewedSurety === undefined || ticket.membership.status !== 'SB') {
    throw new ApiError('ALREADY_HANDLED', `surety ${suretyId} no longer needs a review`);
  }
  const activePledge = await selectActivePledges(transaction)
    .where('sureties.id', '=', suretyId)
    .executeTakeFirst();
  return { ticket, type, activePledge };
}

export function acceptSurety(context: Context, operator: Caller, suretyId: string) {
  return runInTransaction(context, async (transaction) => {
    const review = await storeReviewResult(transaction, operator, suretyId, { state: 'Accepted' });
    if (review.type === 'Pledge' && review.activePledge === undefined) {
      throw new ApiError('SURETY_PLEDGE_ENDED', `the pledge of surety ${suretyId} was released`);
    }
    await transaction.database
      .updateTable('memberships')
      .set({ status: 'PS' })
      .where('id', '=', review.ticket.membership.id)
      .execute();

    const { payoutPeriodDays } = await getCompanySettings(transaction);
    const deadlineDate = calculatePayoutDeadline(transaction.clock.getTime(), payoutPeriodDays);
    await reportTicketAction(transaction, operator, {
      ...review.ticket,
      type: 'suretyAccepted',
      kind: 'Prize',
      parameters: { deadlineDate },
    });
    return { id: suretyId };
  });
}

export function rejectSurety(context: Context, operator: Caller, suretyId: string, reason: string) {
  return runInTransaction(context, async (transaction) => {
    const { ticket, activePledge } = await storeReviewResult(transaction, operator, suretyId, {
      state: 'Rejected',
      rejectionReason: reason,
    });
    if (activePledge !== undefined) {
      await releasePledge(transaction, activePledge.pledgedMembershipId);
    }
    await reportTicketAction(transaction, operator, {
      ...ticket,
      type: 'suretyRejected',
      kind: 'Prize',
      parameters: { reason },
    });
    return { id: suretyId };
  });
}
