export { APPEARANCE_BY_STATE } from './payment-appearance';
export { PaymentBreakdown } from './PaymentBreakdown';
export { PaymentFields } from './PaymentFields';
export { PaymentHeading } from './PaymentHeading';
export { PaymentRestorer } from './PaymentRestorer';
export { PaymentRows } from './PaymentRows';
export { useInstalmentQuote, type InstalmentQuote, type PaymentSummary } from './queries';
export { ReceiptButtons } from './ReceiptButtons';
export { BANK_REFERENCE_RULE } from './status/use-reference-form';
