import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { auditRequest } from './audit-request.ts';
import { getRequest, isOwnRequest } from './get-request.ts';
import { createRequestAlerts } from './request-alerts.ts';
import { updateWaitingRequest } from './save-request.ts';

export async function getReviewableRequest(context: Context, operator: Caller, requestId: string) {
  const request = await getRequest(context, requestId);
  if (isOwnRequest(operator, request)) {
    throw new ApiError('SELF_APPROVAL', `operator ${operator.userId} is a party to ${requestId}`);
  }
  return request;
}

export function startRequestReview(context: Context, operator: Caller, requestId: string) {
  return runInTransaction(context, async (transaction) => {
    const { reviewStartedAt } = await getReviewableRequest(transaction, operator, requestId);
    if (reviewStartedAt !== null) {
      throw new ApiError('ALREADY_HANDLED', `the review of request ${requestId} has started`);
    }
    const request = await updateWaitingRequest(transaction, requestId, {
      state: 'InReview',
      reviewStartedAt: transaction.clock.getTime(),
    });
    await auditRequest(transaction, operator, 'serviceRequestReviewStarted', request);
    return { id: requestId };
  });
}

export function rejectRequest(
  context: Context,
  operator: Caller,
  requestId: string,
  reason: string,
) {
  return runInTransaction(context, async (transaction) => {
    await getReviewableRequest(transaction, operator, requestId);
    const request = await updateWaitingRequest(transaction, requestId, {
      state: 'Rejected',
      rejectionCause: 'Refused',
      rejectionReason: reason,
      closedAt: transaction.clock.getTime(),
    });
    await auditRequest(transaction, operator, 'serviceRequestRejected', request);
    await createRequestAlerts(transaction, request, [
      'serviceRequestRejected',
      'transferCancelled',
    ]);
    return { id: requestId };
  });
}
