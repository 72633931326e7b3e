import type { User } from './session-storage';

/** A subscriber whom the branch registered can have a name but no date of birth. */
export function hasProfile(user: User | null): boolean {
  return user !== null && user.name !== null && user.dateOfBirth !== null;
}
