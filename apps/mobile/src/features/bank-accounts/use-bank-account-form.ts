import { parseAccountNumber, parseIfsc } from '@chit/domain';

import { buildParserRule, NAME_RULE, useFormExit, useValidatedForm } from '../../ui';

function buildRules(input: { accountNumber: string }) {
  function parseRepetition(text: string): string | null {
    return parseAccountNumber(text) === parseAccountNumber(input.accountNumber) ? text : null;
  }

  return {
    holderName: NAME_RULE,
    accountNumber: buildParserRule(parseAccountNumber, 'errors.BANK_ACCOUNT_NUMBER_INVALID'),
    repeatedAccountNumber: buildParserRule(parseRepetition, 'bankAccounts.form.numbersDiffer'),
    ifsc: buildParserRule(parseIfsc, 'errors.BANK_ACCOUNT_IFSC_INVALID'),
  };
}

export type BankAccountForm = ReturnType<typeof useBankAccountForm>;

export function useBankAccountForm(holderName: string | null) {
  const { control, handleSubmit, setFocus, formState } = useValidatedForm(buildRules, {
    holderName: holderName ?? '',
    accountNumber: '',
    repeatedAccountNumber: '',
    ifsc: '',
  });
  const { discardSheet, closeForm } = useFormExit(formState.isDirty);
  return { control, handleSubmit, setFocus, discardSheet, closeForm };
}
