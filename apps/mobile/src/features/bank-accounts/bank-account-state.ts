import type { BankAccount } from './queries';

type BankAccountState = 'Waiting' | 'Verified' | 'Rejected';

export function getBankAccountState({
  verifiedAt,
  rejectionReason,
}: BankAccount): BankAccountState {
  if (verifiedAt !== null) return 'Verified';
  return rejectionReason === null ? 'Waiting' : 'Rejected';
}
