import { parseBankReference } from '@chit/domain';

import { ApiError } from '../../errors/api-error.ts';

/** Returns the normalized UTR, in the form that a statement row has it. */
export function requireBankReference(text: string): string {
  const bankReference = parseBankReference(text);
  if (bankReference === null) {
    throw new ApiError(
      'BANK_REFERENCE_INVALID',
      'bankReference must be 12 digits, or 16 or 22 letters and digits',
    );
  }
  return bankReference;
}
