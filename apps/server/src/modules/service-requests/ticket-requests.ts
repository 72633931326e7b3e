import { getTicketRequestRefusal, type TicketRequestType } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { getMembership } from '../memberships/get-membership.ts';
import { requirePhoneNumber } from '../users/phone-number.ts';
import { findUserByPhone, lockUser } from '../users/queries.ts';
import { createRequestAlerts } from './request-alerts.ts';
import { createRefusalError, insertRequest } from './save-request.ts';
import type { PledgeReleaseInput, TransferInput } from './schemas.ts';
import { getTicket } from './tickets.ts';

interface TicketRequest {
  type: TicketRequestType;
  userId: string;
  membershipId: string;
}

/** Takes no group lock: `completeRequest` checks the ticket again under that lock. */
async function requireEligibleTicket(
  context: Context,
  { type, userId, membershipId }: TicketRequest,
) {
  const membership = await getMembership(context, membershipId);
  if (membership.userId !== userId) throw createNotFoundError('membership', membershipId);
  const refusal = getTicketRequestRefusal(type, await getTicket(context, membershipId));
  if (refusal !== null) throw createRefusalError(refusal, userId);
}

/** Offers her ticket to a number. The result is the same whether or not it is registered. */
export function requestTransfer(context: Context, { userId }: Caller, input: TransferInput) {
  return runInTransaction(context, async (transaction) => {
    const { membershipId, details } = input;
    const values = { type: 'Transfer', userId, membershipId, details } as const;
    const user = await lockUser(transaction, userId);
    await requireEligibleTicket(transaction, values);
    const targetPhone = requirePhoneNumber(input.phone);
    if (targetPhone === user.phone) {
      throw new ApiError('PHONE_UNCHANGED', `phone is the number of user ${userId} herself`);
    }

    const recipientId = (await findUserByPhone(transaction, targetPhone))?.id;
    const request = await insertRequest(transaction, { ...values, targetPhone, recipientId });
    await createRequestAlerts(transaction, request, ['transferOffered']);
    return { id: request.id };
  });
}

export function requestPledgeRelease(
  context: Context,
  { userId }: Caller,
  { membershipId, details }: PledgeReleaseInput,
) {
  return runInTransaction(context, async (transaction) => {
    const values = { type: 'PledgeRelease', userId, membershipId, details } as const;
    await lockUser(transaction, userId);
    await requireEligibleTicket(transaction, values);
    const { id } = await insertRequest(transaction, values);
    return { id };
  });
}
