export { BANK_REFERENCE_RULE } from './bank-reference-rule';
export { getCurrentDues, type CurrentDues } from './current-dues';
export { APPEARANCE_BY_STATE } from './payment-appearance';
export { PaymentBreakdown } from './PaymentBreakdown';
export { PaymentFields } from './PaymentFields';
export { PaymentHeading } from './PaymentHeading';
export { PaymentHistoryRow } from './PaymentHistoryRow';
export { PaymentRestorer } from './PaymentRestorer';
export { PaymentRows } from './PaymentRows';
export {
  useInstalmentQuote,
  useOwnPayments,
  type InstalmentQuote,
  type PaymentSummary,
} from './queries';
export { ReceiptButtons } from './ReceiptButtons';
