import { PHONE_RULE, refineRule } from '../../ui';

export function buildOtherPhoneRule(currentPhone: string) {
  return refineRule(PHONE_RULE, (phone) => phone !== currentPhone, 'errors.PHONE_UNCHANGED');
}
