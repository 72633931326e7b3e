import { parsePhoneNumber } from '@chit/domain';

import { ApiError } from '../../errors/api-error.ts';

/** Returns `text` in E.164 form, or refuses the request. */
export function requirePhoneNumber(text: string): string {
  const phone = parsePhoneNumber(text);
  if (phone === null) throw new ApiError('PHONE_INVALID', 'phone is not an Indian mobile number');
  return phone;
}
