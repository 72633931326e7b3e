import { canReceiveTicket } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { getUser } from '../users/queries.ts';
import { buildOwnerCondition, buildRecipientCondition, getRequest } from './get-request.ts';
import { createRequestAlerts } from './request-alerts.ts';
import { createRefusalError, updateWaitingRequest } from './save-request.ts';

export function acceptTransfer(context: Context, { userId }: Caller, requestId: string) {
  return runInTransaction(context, async (transaction) => {
    const offer = await getRequest(transaction, requestId, buildRecipientCondition(userId));
    if (!canReceiveTicket(await getUser(transaction, userId))) {
      throw createRefusalError('TRANSFER_RECIPIENT_INELIGIBLE', offer.userId);
    }
    const request = await updateWaitingRequest(transaction, requestId, {
      recipientId: userId,
      acceptedAt: offer.acceptedAt ?? transaction.clock.getTime(),
    });
    await createRequestAlerts(transaction, request, ['transferAccepted']);
    return { id: requestId };
  });
}

/** The recipient may also decline after accepting, until the transfer is carried out. */
export function declineTransfer(context: Context, { userId }: Caller, requestId: string) {
  return runInTransaction(context, async (transaction) => {
    await getRequest(transaction, requestId, buildRecipientCondition(userId));
    const request = await updateWaitingRequest(transaction, requestId, {
      recipientId: userId,
      state: 'Rejected',
      rejectionCause: 'Declined',
      closedAt: transaction.clock.getTime(),
    });
    await createRequestAlerts(transaction, request, ['transferDeclined']);
    return { id: requestId };
  });
}

export function withdrawRequest(context: Context, { userId }: Caller, requestId: string) {
  return runInTransaction(context, async (transaction) => {
    const { startedBy } = await getRequest(transaction, requestId, buildOwnerCondition(userId));
    // Whoever holds the lost phone must not be able to stop the change of number.
    if (startedBy !== null) {
      throw new ApiError('FORBIDDEN', `an operator started service request ${requestId}`);
    }
    const request = await updateWaitingRequest(transaction, requestId, {
      state: 'Rejected',
      rejectionCause: 'Withdrawn',
      closedAt: transaction.clock.getTime(),
    });
    await createRequestAlerts(transaction, request, ['transferCancelled']);
    return { id: requestId };
  });
}
