import type { Role } from '@chit/domain';

import { ApiError } from '../errors/api-error.ts';

/** The authenticated user on whose behalf a command or query runs. */
export interface Caller {
  userId: string;
  role: Role;
}

export function isOwnerOrOperator(caller: Caller, ownerId: string | null): boolean {
  return caller.role === 'operator' || caller.userId === ownerId;
}

/** No operator approves their own KYC, payment, bank account, surety, payout or request. */
export function refuseSelfApproval(operator: Caller, ownerId: string | null): void {
  if (operator.userId === ownerId) {
    throw new ApiError('SELF_APPROVAL', `operator ${ownerId} cannot approve their own item`);
  }
}
