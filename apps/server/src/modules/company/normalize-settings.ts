import {
  parseAccountNumber,
  parseGstNumber,
  parseHelplineNumber,
  parseIfsc,
  parseMerchantCode,
  parsePhoneNumber,
  parseUpiAddress,
} from '@chit/domain';

import { ApiError } from '../../errors/api-error.ts';
import type { CompanySettings } from './schemas.ts';

const IDENTIFIER_RULES = [
  { field: 'gstNumber', parse: parseGstNumber, code: 'COMPANY_GST_NUMBER_INVALID' },
  { field: 'upiAddress', parse: parseUpiAddress, code: 'COMPANY_UPI_ADDRESS_INVALID' },
  { field: 'upiMerchantCode', parse: parseMerchantCode, code: 'COMPANY_MERCHANT_CODE_INVALID' },
  { field: 'accountNumber', parse: parseAccountNumber, code: 'BANK_ACCOUNT_NUMBER_INVALID' },
  { field: 'ifsc', parse: parseIfsc, code: 'BANK_ACCOUNT_IFSC_INVALID' },
  { field: 'tollFreeNumber', parse: parseHelplineNumber, code: 'COMPANY_HELPLINE_INVALID' },
  { field: 'whatsappPhone', parse: parsePhoneNumber, code: 'PHONE_INVALID' },
] as const;

/** Returns `input` in its stored form, or refuses the first invalid identifier. */
export function normalizeSettings(input: CompanySettings): CompanySettings {
  const settings = { ...input, name: input.name.trim(), payeeName: input.payeeName.trim() };
  for (const { field, parse, code } of IDENTIFIER_RULES) {
    const text = input[field];
    if (text === null) continue;
    const identifier = parse(text);
    if (identifier === null) throw new ApiError(code, `${field} has an invalid format`);
    settings[field] = identifier;
  }
  return settings;
}
