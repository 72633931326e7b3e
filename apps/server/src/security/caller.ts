import type { Role } from '@chit/domain';

/** The authenticated user on whose behalf a command or query runs. */
export interface Caller {
  userId: string;
  role: Role;
}

export function isOwnerOrOperator(caller: Caller, ownerId: string | null): boolean {
  return caller.role === 'operator' || caller.userId === ownerId;
}
