import type { KycDetails } from './kyc-draft';

export const AADHAAR_MASK = 'XXXX XXXX';
const UNMASKED_DIGIT_COUNT = 4;

/** She types only the last four digits of an Aadhaar number; this prepends the mask. */
export function completeIdNumber({ idType, idNumber }: Omit<KycDetails, 'pan'>): string {
  const text = idNumber.trim().toUpperCase();
  const needsMask = idType === 'Aadhaar' && text.length === UNMASKED_DIGIT_COUNT;
  return needsMask ? `${AADHAAR_MASK} ${text}` : text;
}
