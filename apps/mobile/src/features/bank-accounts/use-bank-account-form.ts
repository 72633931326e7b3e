import { parseAccountNumber, parseIfsc } from '@chit/domain';

import { buildParserRule, buildTextRule, useDiscardGuard, useValidatedForm } from '../../ui';

const MAXIMUM_NAME_LENGTH = 100;

function buildRules(input: { accountNumber: string }) {
  function parseRepetition(text: string): string | null {
    return parseAccountNumber(text) === parseAccountNumber(input.accountNumber) ? text : null;
  }

  return {
    holderName: buildTextRule({ maxLength: MAXIMUM_NAME_LENGTH }),
    accountNumber: buildParserRule(parseAccountNumber, 'errors.BANK_ACCOUNT_NUMBER_INVALID'),
    repeatedAccountNumber: buildParserRule(parseRepetition, 'bankAccounts.form.numbersDiffer'),
    ifsc: buildParserRule(parseIfsc, 'errors.BANK_ACCOUNT_IFSC_INVALID'),
  };
}

export type BankAccountForm = ReturnType<typeof useBankAccountForm>;

export function useBankAccountForm(holderName: string | null) {
  const { control, handleSubmit, formState } = useValidatedForm(buildRules, {
    holderName: holderName ?? '',
    accountNumber: '',
    repeatedAccountNumber: '',
    ifsc: '',
  });
  const discardGuard = useDiscardGuard(formState.isDirty);
  return { control, handleSubmit, ...discardGuard };
}
