import {
  COUNTER_PAYMENT_METHODS,
  hasBankReference,
  parseChequeNumber,
  PAYER_TYPES,
  type CounterPaymentMethod,
} from '@chit/domain';

import {
  buildAmountRule,
  buildChoiceRule,
  buildParserRule,
  NAME_RULE,
  requireWhenShown,
  useValidatedForm,
} from '../../ui';
import { BANK_REFERENCE_RULE } from '../payments';

const CHEQUE_NUMBER_RULE = buildParserRule(
  parseChequeNumber,
  'operatorPayments.form.chequeNumberInvalid',
);

const BLANK_INPUT = {
  amountPaise: '',
  method: 'Cash' as CounterPaymentMethod,
  bankReference: '',
  chequeNumber: '',
  chequeBankName: '',
  payerType: 'Subscriber',
  guarantorName: '',
};

export type ReceivedPaymentControl = ReturnType<typeof useReceivedPaymentForm>['control'];

/** The form for money that arrived: its output is the body of a confirmation or a counter payment. */
export function useReceivedPaymentForm(defaultValues: Partial<typeof BLANK_INPUT>) {
  return useValidatedForm(
    ({ method, payerType }) => ({
      amountPaise: buildAmountRule(),
      method: buildChoiceRule(COUNTER_PAYMENT_METHODS),
      bankReference: requireWhenShown(hasBankReference(method), BANK_REFERENCE_RULE),
      chequeNumber: requireWhenShown(method === 'Cheque', CHEQUE_NUMBER_RULE),
      chequeBankName: requireWhenShown(method === 'Cheque', NAME_RULE),
      payerType: buildChoiceRule(PAYER_TYPES),
      guarantorName: requireWhenShown(payerType === 'Guarantor', NAME_RULE),
    }),
    { ...BLANK_INPUT, ...defaultValues },
  );
}
