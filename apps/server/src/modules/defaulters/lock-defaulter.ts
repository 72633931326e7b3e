import type { RemovalStage } from '@chit/domain';
import type { ErrorCode } from '@chit/locales';

import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { lockMembership } from '../memberships/get-membership.ts';
import { refuseSelfApproval } from '../operators/self-approval.ts';
import { getDefaulter } from './get-defaulter.ts';

const REFUSALS_BY_STAGE: Partial<Record<RemovalStage, ErrorCode>> = {
  NotOverdue: 'REMOVAL_WITHOUT_ARREARS',
  Prized: 'REMOVAL_OF_PRIZED_TICKET',
  Pledged: 'REMOVAL_OF_PLEDGED_TICKET',
  Removed: 'ALREADY_HANDLED',
};

/** Locks the ticket's group, and refuses a ticket that is subject to neither notice nor removal. */
export async function lockDefaulter(
  transaction: Transaction,
  operator: Caller,
  membershipId: string,
) {
  const { group, membership } = await lockMembership(transaction, operator, membershipId);
  await refuseSelfApproval(transaction, operator, membership.userId);
  const defaulter = await getDefaulter(transaction, membershipId);
  const refusal = REFUSALS_BY_STAGE[defaulter.stage];
  if (refusal !== undefined) {
    throw new ApiError(refusal, `membership ${membershipId} is in stage ${defaulter.stage}`);
  }
  return { group, membership, defaulter };
}
