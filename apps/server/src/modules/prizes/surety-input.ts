import { isAssetSurety, parsePhoneNumber, requiresSuretyDocument } from '@chit/domain';

import { ApiError } from '../../errors/api-error.ts';
import type { SuretyInput } from './schemas.ts';

/** Each type has its own field, and none of the others'. */
export function requireSuretyFields(input: SuretyInput): void {
  const { type } = input;
  const fields = [
    { name: 'guarantors', isRequired: type === 'Guarantors' },
    { name: 'description', isRequired: isAssetSurety(type) },
    { name: 'pledgedMembershipId', isRequired: type === 'Pledge' },
  ] as const;
  for (const { name, isRequired } of fields) {
    if (isRequired === (input[name] !== undefined)) continue;
    const rule = isRequired ? 'is required' : 'is not allowed';
    throw new ApiError('INVALID_REQUEST', `${name} ${rule} when type is ${type}`);
  }
  if (requiresSuretyDocument(type) && input.documentFileIds.length === 0) {
    throw new ApiError('SURETY_DOCUMENT_REQUIRED', `type ${type} needs documentFileIds`);
  }
}

/** Normalizes the guarantors, who must differ from each other and from the prized subscriber. */
export function parseGuarantors({ guarantors = [] }: SuretyInput, subscriberPhone: string) {
  const usedPhones = new Set([subscriberPhone]);
  return guarantors.map((guarantor, index) => {
    const phone = parsePhoneNumber(guarantor.phone);
    if (phone === null || usedPhones.has(phone)) {
      throw new ApiError(
        'GUARANTOR_PHONE_INVALID',
        `guarantors[${index}].phone is malformed, repeated or the subscriber's own`,
      );
    }
    usedPhones.add(phone);
    return { name: guarantor.name.trim(), phone };
  });
}
