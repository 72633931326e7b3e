export type { AlertType, AuditAction, ErrorCode } from './catalog.ts';
export { type DateStyle, formatDate } from './format-date.ts';
export { formatLakhs, formatPercent } from './format-number.ts';
export { createI18n, getTranslator, type Translator } from './i18n.ts';
export { LANGUAGE_NAMES, resolveLanguage } from './language.ts';
export { describeAlert } from './describe-alert.ts';
export { describeLedgerEntry } from './describe-ledger-entry.ts';
export * from './describe-payment.ts';
export * from './describe-payout.ts';
