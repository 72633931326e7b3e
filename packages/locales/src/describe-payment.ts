import type { PAYER_TYPES, PaymentMethod } from '@chit/domain';

import type { Translator } from './i18n.ts';

type PaymentMonths = { firstMonthNumber: number | null; lastMonthNumber: number | null };

type DescribedPayment = {
  reference: string;
  method: PaymentMethod;
  planName: string;
  groupCode: string;
  ticketNumber: number;
  userName: string | null;
  payerType: (typeof PAYER_TYPES)[number];
  guarantorName: string | null;
  bankReference: string | null;
  chequeNumber: string | null;
  chequeBankName: string | null;
  receiptNumber: string | null;
  confirmedAt: Date | string | null;
};

export function describePaymentMonths(t: Translator, payment: PaymentMonths): string {
  const { firstMonthNumber, lastMonthNumber } = payment;
  if (firstMonthNumber === null) return t('payments.months.none');
  return firstMonthNumber === lastMonthNumber
    ? t('payments.months.single', { monthNumber: firstMonthNumber })
    : t('payments.months.range', { firstMonthNumber, lastMonthNumber });
}

/** Null when the subscriber paid for her own ticket. */
function describePayer(t: Translator, { payerType, guarantorName }: DescribedPayment) {
  if (payerType === 'Guarantor') return t('payments.guarantor', { guarantorName });
  return payerType === 'Foreman' ? t('payments.foreman') : null;
}

/** The fields of a receipt that have a value. The screens, the PDF and the email all show these. */
export function listPaymentFields(t: Translator, payment: DescribedPayment) {
  const { confirmedAt, chequeNumber } = payment;
  const fields = [
    ['receiptNumber', payment.receiptNumber],
    ['confirmedAt', confirmedAt && t('payments.instant', { instant: confirmedAt })],
    ['subscriber', payment.userName],
    ['payer', describePayer(t, payment)],
    ['chit', `${payment.planName} · ${payment.groupCode}`],
    ['ticket', String(payment.ticketNumber)],
    ['method', t(`ui.paymentMethod.${payment.method}`)],
    ['bankReference', payment.bankReference],
    ['cheque', chequeNumber && `${chequeNumber} · ${payment.chequeBankName}`],
    ['reference', payment.reference],
  ] as const;
  return fields.flatMap(([name, value]) =>
    value === null ? [] : [{ label: t(`payments.fields.${name}`), value }],
  );
}
