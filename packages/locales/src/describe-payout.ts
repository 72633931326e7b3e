import { formatMaskedAccount } from '@chit/domain';

import type { Translator } from './i18n.ts';

/** The record of a prize or a refund that the company has paid. */
export interface Transfer {
  paidAt: Date | string;
  bankReference: string | null;
  accountNumberLastFour: string | null;
  ifsc: string | null;
}

/** The rows that a voucher and its screen share. */
export function listTransferFields(t: Translator, transfer: Transfer) {
  const { paidAt, bankReference, accountNumberLastFour, ifsc } = transfer;
  const fields = [
    { label: t('prizes.transfer.paidOn'), value: t('prizes.transfer.date', { paidAt }) },
  ];
  if (accountNumberLastFour !== null && ifsc !== null) {
    const value = formatMaskedAccount({ accountNumberLastFour, ifsc });
    fields.push({ label: t('prizes.transfer.account'), value });
  }
  if (bankReference !== null) {
    fields.push({ label: t('payments.fields.bankReference'), value: bankReference });
  }
  return fields;
}

/** The chit value and each deduction from it. The amounts sum to the bank transfer. */
export function listPayoutLines(
  t: Translator,
  prize: { chitValuePaise: number; discountPaise: number; gstPaise: number; setOffPaise: number },
) {
  return [
    { label: t('prizes.amounts.chitValue'), amountPaise: prize.chitValuePaise },
    { label: t('prizes.amounts.discount'), amountPaise: -prize.discountPaise },
    { label: t('prizes.amounts.gst'), amountPaise: -prize.gstPaise },
    { label: t('prizes.amounts.setOff'), amountPaise: -prize.setOffPaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);
}

/** The amount that the subscriber paid, and any removal fee. The amounts sum to the refund. */
export function listRefundLines(t: Translator, refund: { amountPaise: number; feePaise: number }) {
  return [
    { label: t('refunds.amountPaid'), amountPaise: refund.amountPaise + refund.feePaise },
    { label: t('refunds.removalFee'), amountPaise: -refund.feePaise },
  ].filter(({ amountPaise }) => amountPaise !== 0);
}
