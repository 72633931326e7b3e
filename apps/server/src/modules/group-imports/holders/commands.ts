import { formatPhoneNumber } from '@chit/domain';

import type { Context } from '../../../context.ts';
import { runInTransaction, type Transaction } from '../../../database/transaction.ts';
import { ApiError, createNotFoundError } from '../../../errors/api-error.ts';
import type { Caller } from '../../../security/caller.ts';
import { createAlerts } from '../../alerts/create-alerts.ts';
import { recordAuditEntry } from '../../audit/record-audit-entry.ts';
import { refuseSelfApproval } from '../../operators/self-approval.ts';
import { updateUser } from '../../users/commands.ts';
import { requirePhoneNumber } from '../../users/phone-number.ts';
import { findUserByPhone, lockUser } from '../../users/queries.ts';
import { moveHolderRecords } from './move-records.ts';
import { findMatchCandidate } from './queries.ts';

async function lockUnmatchedHolder(transaction: Transaction, holderId: string) {
  const holder = await lockUser(transaction, holderId);
  if (!holder.isImported) throw createNotFoundError('imported holder', holderId);
  if (holder.matchedUserId !== null) {
    throw new ApiError('ALREADY_HANDLED', `imported holder ${holderId} is already matched`);
  }
  return holder;
}

/** Locks a pair on which `operator` may decide, and returns its names for the audit log. */
async function lockPair(
  transaction: Transaction,
  operator: Caller,
  holderId: string,
  candidateId: string,
) {
  await refuseSelfApproval(transaction, operator, candidateId);
  const holder = await lockUnmatchedHolder(transaction, holderId);
  await lockUser(transaction, candidateId);
  const candidate = await findMatchCandidate(transaction, holderId);
  if (candidate?.id !== candidateId || candidate.kycState !== 'Verified') {
    throw new ApiError(
      'HOLDER_CANDIDATE_INELIGIBLE',
      `user ${candidateId} must have the phone of holder ${holderId} and kycState Verified`,
    );
  }
  return { holderName: holder.name ?? '', candidateName: candidate.name ?? '' };
}

/** Takes the lock of `lockGroup` on each of her groups, in one order, and returns her tickets. */
function lockHolderGroups(transaction: Transaction, holderId: string) {
  return transaction.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .select([
      'memberships.id',
      'ticketNumber',
      'groups.code as groupCode',
      'plans.name as planName',
    ])
    .where('userId', '=', holderId)
    .orderBy('groups.id')
    .forNoKeyUpdate('groups')
    .execute();
}

/** Gives an imported holder's records to the verified user who signs in with her number. */
export function matchHolder(
  context: Context,
  operator: Caller,
  holderId: string,
  candidateId: string,
) {
  return runInTransaction(context, async (transaction) => {
    const names = await lockPair(transaction, operator, holderId, candidateId);
    const tickets = await lockHolderGroups(transaction, holderId);
    await moveHolderRecords(transaction, { holderId, userId: candidateId });
    await updateUser(transaction, holderId, { matchedUserId: candidateId, dismissedUserId: null });

    await recordAuditEntry(transaction, operator, {
      action: 'holderMatched',
      userId: candidateId,
      parameters: names,
    });
    await createAlerts(
      transaction,
      tickets.map(({ id, ...parameters }) => ({
        userId: candidateId,
        kind: 'Enrolment',
        type: 'importedTicketMatched',
        parameters,
        path: `/chits/${id}`,
      })),
    );
    return { id: candidateId };
  });
}

/** Takes a pair of different people, such as relatives with one phone, out of the queue. */
export function dismissMatch(
  context: Context,
  operator: Caller,
  holderId: string,
  candidateId: string,
) {
  return runInTransaction(context, async (transaction) => {
    const names = await lockPair(transaction, operator, holderId, candidateId);
    await updateUser(transaction, holderId, { dismissedUserId: candidateId });
    await recordAuditEntry(transaction, operator, {
      action: 'holderMatchDismissed',
      userId: holderId,
      parameters: names,
    });
    return { id: holderId };
  });
}

export function correctHolderPhone(
  context: Context,
  operator: Caller,
  holderId: string,
  typedPhone: string,
) {
  return runInTransaction(context, async (transaction) => {
    const holder = await lockUnmatchedHolder(transaction, holderId);
    await refuseSelfApproval(transaction, operator, holderId);
    const phone = requirePhoneNumber(typedPhone);
    const phoneOwner = await findUserByPhone(transaction, phone);
    await refuseSelfApproval(transaction, operator, phoneOwner?.id ?? null);

    await updateUser(transaction, holderId, { phone });
    await recordAuditEntry(transaction, operator, {
      action: 'holderPhoneCorrected',
      userId: holderId,
      parameters: {
        previousPhone: formatPhoneNumber(holder.phone),
        phone: formatPhoneNumber(phone),
      },
    });
    return { id: holderId };
  });
}
