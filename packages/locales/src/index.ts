export {
  AUDIT_TOPICS,
  type AuditTopic,
  describeAuditEntry,
  findAuditTopic,
  listAuditActions,
} from './audit-messages.ts';
export type { AlertType, AuditAction, ErrorCode } from './catalog.ts';
export { describeAlert } from './describe-alert.ts';
export { describeLedgerEntry } from './describe-ledger-entry.ts';
export { describePaymentMonths, listPaymentFields } from './describe-payment.ts';
export {
  listPayoutLines,
  listRefundLines,
  listTransferFields,
  type Transfer,
} from './describe-payout.ts';
export { describeQueueAge, describeQueueUrgency } from './describe-work-queue.ts';
export { formatDate, formatDayPeriod } from './format-date.ts';
export { CRORE_PAISE, formatLakhs, formatPercent } from './format-number.ts';
export { createI18n, getTranslator, type Translator } from './i18n.ts';
export { LANGUAGE_NAMES, resolveLanguage } from './language.ts';
export { translateReason } from './translate-reason.ts';
