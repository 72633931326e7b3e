import {
  DEFAULT_GST_BASIS_POINTS,
  DEFAULT_PAYOUT_PERIOD_DAYS,
  DEFAULT_UPI_LIMIT_PAISE,
  formatHelplineNumber,
  formatPhoneNumber,
  MAXIMUM_GST_BASIS_POINTS,
  MAXIMUM_PAYEE_NAME_LENGTH,
  MAXIMUM_PAYOUT_PERIOD_DAYS,
  MAXIMUM_UPI_LIMIT_PAISE,
  MINIMUM_UPI_LIMIT_PAISE,
  parseAccountNumber,
  parseGstNumber,
  parseHelplineNumber,
  parseIfsc,
  parseMerchantCode,
  parseUpiAddress,
} from '@chit/domain';

import {
  buildAmountRule,
  buildIntegerRule,
  buildOptionalRule,
  buildParserRule,
  buildTextRule,
  formatAmountInput,
  formatPercentInput,
  NAME_RULE,
  PERCENT_RULE,
  PHONE_RULE,
  refineRule,
  useValidatedForm,
} from '../../ui';
import type { CompanySettings } from './queries';

const ACCOUNT_NUMBER_RULE = buildParserRule(
  parseAccountNumber,
  'errors.BANK_ACCOUNT_NUMBER_INVALID',
);

const SETTING_RULES = {
  name: NAME_RULE,
  gstNumber: buildParserRule(parseGstNumber, 'errors.COMPANY_GST_NUMBER_INVALID'),
  gstBasisPoints: refineRule(
    PERCENT_RULE,
    (basisPoints) => basisPoints <= MAXIMUM_GST_BASIS_POINTS,
    (t) => t('company.gstRateTooHigh', { maximumBasisPoints: MAXIMUM_GST_BASIS_POINTS }),
  ),
  payeeName: buildTextRule({ maxLength: MAXIMUM_PAYEE_NAME_LENGTH }),
  upiAddress: buildParserRule(parseUpiAddress, 'errors.COMPANY_UPI_ADDRESS_INVALID'),
  upiMerchantCode: buildOptionalRule(
    buildParserRule(parseMerchantCode, 'errors.COMPANY_MERCHANT_CODE_INVALID'),
  ),
  accountNumber: ACCOUNT_NUMBER_RULE,
  ifsc: buildParserRule(parseIfsc, 'errors.BANK_ACCOUNT_IFSC_INVALID'),
  upiLimitPaise: buildAmountRule({
    minPaise: MINIMUM_UPI_LIMIT_PAISE,
    maxPaise: MAXIMUM_UPI_LIMIT_PAISE,
  }),
  payoutPeriodDays: buildIntegerRule({ min: 1, max: MAXIMUM_PAYOUT_PERIOD_DAYS }),
  tollFreeNumber: buildParserRule(parseHelplineNumber, 'errors.COMPANY_HELPLINE_INVALID'),
  whatsappPhone: PHONE_RULE,
};

const INITIAL_SETTINGS: CompanySettings = {
  name: '',
  gstNumber: '',
  gstBasisPoints: DEFAULT_GST_BASIS_POINTS,
  payeeName: '',
  upiAddress: '',
  upiMerchantCode: null,
  accountNumber: '',
  ifsc: '',
  upiLimitPaise: DEFAULT_UPI_LIMIT_PAISE,
  payoutPeriodDays: DEFAULT_PAYOUT_PERIOD_DAYS,
  tollFreeNumber: '',
  whatsappPhone: '',
};

function buildRules(input: { accountNumber: string }) {
  return {
    ...SETTING_RULES,
    repeatedAccountNumber: refineRule(
      ACCOUNT_NUMBER_RULE,
      (accountNumber) => accountNumber === parseAccountNumber(input.accountNumber),
      'bankAccounts.form.numbersDiffer',
    ).strip(),
  };
}

export type CompanyForm = ReturnType<typeof useCompanyForm>;

export function useCompanyForm(storedSettings: CompanySettings | null) {
  const settings = storedSettings ?? INITIAL_SETTINGS;
  return useValidatedForm(buildRules, {
    ...settings,
    gstBasisPoints: formatPercentInput(settings.gstBasisPoints),
    upiMerchantCode: settings.upiMerchantCode ?? '',
    repeatedAccountNumber: settings.accountNumber,
    upiLimitPaise: formatAmountInput(settings.upiLimitPaise),
    payoutPeriodDays: String(settings.payoutPeriodDays),
    tollFreeNumber: formatHelplineNumber(settings.tollFreeNumber),
    whatsappPhone: formatPhoneNumber(settings.whatsappPhone).replace('+91 ', ''),
  });
}
