import type { PaymentState } from '../vocabulary.ts';

export const UNCONFIRMED_PAYMENT_STATES: readonly PaymentState[] = ['Initiated', 'Pending'];

/** The methods by which a subscriber pays from the app. */
export const ONLINE_PAYMENT_METHODS = ['Upi', 'BankTransfer'] as const;
export type OnlinePaymentMethod = (typeof ONLINE_PAYMENT_METHODS)[number];

/** The methods that an operator can confirm or record. */
export const COUNTER_PAYMENT_METHODS = ['Cash', 'Cheque', 'Upi', 'BankTransfer'] as const;
export type CounterPaymentMethod = (typeof COUNTER_PAYMENT_METHODS)[number];

export function isUnconfirmed(payment: { state: PaymentState }): boolean {
  return UNCONFIRMED_PAYMENT_STATES.includes(payment.state);
}

/** Whether a Failed payment has a UTR from its payer that no operator has rejected. */
export function hasOpenClaim(payment: {
  state: PaymentState;
  claimedBankReference: string | null;
  failureCause: string | null;
}): boolean {
  const { state, claimedBankReference, failureCause } = payment;
  return state === 'Failed' && claimedBankReference !== null && failureCause !== 'Rejected';
}

/** Whether money sent by `method` reaches the company's statement with a UTR. */
export function hasBankReference(method: CounterPaymentMethod): boolean {
  return method === 'Upi' || method === 'BankTransfer';
}
