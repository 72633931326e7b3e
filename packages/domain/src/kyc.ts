import type { KycState } from './vocabulary.ts';

/** While her KYC is under review or verified, her name, date of birth and documents are fixed. */
export function isIdentityLocked(kycState: KycState): boolean {
  return kycState === 'Submitted' || kycState === 'Verified';
}
