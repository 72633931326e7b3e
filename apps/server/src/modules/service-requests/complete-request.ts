import { getCurrentMonthNumber } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction, type Transaction } from '../../database/transaction.ts';
import { isUniqueViolation } from '../../database/unique-violation.ts';
import type { Caller } from '../../security/caller.ts';
import { revokeSessions } from '../auth/sessions.ts';
import { getOwnChit } from '../chits/select-chits.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { prepareTicketChange } from '../memberships/prepare-ticket-change.ts';
import { releasePledge } from '../prizes/pledges.ts';
import { updateUser } from '../users/commands.ts';
import { lockUser } from '../users/queries.ts';
import { auditRequest } from './audit-request.ts';
import { findCompletionRefusal } from './completion-refusal.ts';
import type { ServiceRequest } from './get-request.ts';
import { createRequestAlerts } from './request-alerts.ts';
import { getReviewableRequest } from './review-request.ts';
import { createRefusalError, updateWaitingRequest } from './save-request.ts';
import { getTicket } from './tickets.ts';

/** Each is the key of both an audit message and an alert. */
const OUTCOMES_BY_TYPE = {
  Transfer: 'ticketTransferred',
  PledgeRelease: 'pledgeReleased',
  NumberChange: 'numberChanged',
} as const;

type LockedTicket = Awaited<ReturnType<typeof lockMembership>>;

/** The ledger account belongs to the membership and moves with it; payments keep their payer. */
async function transferTicket(
  transaction: Transaction,
  request: ServiceRequest,
  { group, membership }: LockedTicket,
  recipientId: string,
): Promise<void> {
  await prepareTicketChange(transaction, membership);
  await transaction.database
    .updateTable('memberships')
    .set({
      userId: recipientId,
      joinedMonthNumber: getCurrentMonthNumber(group),
      joinedAt: transaction.clock.getTime(),
    })
    .where('id', '=', membership.id)
    .execute();

  await createRequestAlerts(transaction, request, ['ticketReceived']);
  const { isAgreementDue } = await getOwnChit(transaction, recipientId, membership.id);
  if (isAgreementDue) await createRequestAlerts(transaction, request, ['joiningAgreementDue']);
}

async function changeNumber(transaction: Transaction, userId: string, phone: string) {
  try {
    await updateUser(transaction, userId, { phone });
  } catch (error) {
    // A first sign-in can register the number after findCompletionRefusal has checked it.
    if (!isUniqueViolation(error, 'users_sign_in_phone')) throw error;
    throw createRefusalError('PHONE_TAKEN', userId);
  }
  await revokeSessions(transaction, { userId });
}

/** Marks a request Done and carries it out, after checking its conditions again. */
export function completeRequest(context: Context, operator: Caller, requestId: string) {
  return runInTransaction(context, async (transaction) => {
    const request = await getReviewableRequest(transaction, operator, requestId);
    const { type, userId, recipientId, membershipId, targetPhone } = request;
    // The recipient's lock excludes the deletion of her account during the transfer.
    await lockUser(transaction, recipientId ?? userId);
    const lockedTicket =
      membershipId === null ? null : await lockMembership(transaction, operator, membershipId);
    // Precedes the checks, so that the second of two operators gets ALREADY_HANDLED.
    await updateWaitingRequest(transaction, requestId, {
      state: 'Done',
      closedAt: transaction.clock.getTime(),
    });

    const ticket = lockedTicket && (await getTicket(transaction, lockedTicket.membership.id));
    const refusal = await findCompletionRefusal(transaction, request, ticket);
    if (refusal !== null) throw createRefusalError(refusal, userId);

    if (type === 'Transfer' && lockedTicket !== null && recipientId !== null) {
      await transferTicket(transaction, request, lockedTicket, recipientId);
    } else if (type === 'PledgeRelease' && membershipId !== null) {
      await releasePledge(transaction, membershipId);
    } else if (type === 'NumberChange' && targetPhone !== null) {
      await changeNumber(transaction, userId, targetPhone);
    } else {
      throw new Error(`service request ${requestId} lacks a column that type ${type} requires`);
    }
    await auditRequest(transaction, operator, OUTCOMES_BY_TYPE[type], request);
    await createRequestAlerts(transaction, request, [OUTCOMES_BY_TYPE[type]]);
    return { id: requestId };
  });
}
