/** The enumerations that the database, the API and the app share. */

export const LANGUAGES = ['en', 'hi', 'ta', 'te', 'kn', 'ml'] as const;
export type Language = (typeof LANGUAGES)[number];

export const ROLES = ['subscriber', 'operator'] as const;
export type Role = (typeof ROLES)[number];

export const KYC_STATES = ['None', 'Submitted', 'Verified', 'Rejected'] as const;
export type KycState = (typeof KYC_STATES)[number];

export const ID_TYPES = ['Aadhaar', 'VoterId', 'Passport', 'DrivingLicence'] as const;
export type IdType = (typeof ID_TYPES)[number];

export const PLAN_TAGS = ['Popular', 'Trending', 'Growth', 'Dividend'] as const;
export type PlanTag = (typeof PLAN_TAGS)[number];

export const GROUP_STATUSES = ['Draft', 'Open', 'Full', 'Running', 'Closed', 'Cancelled'] as const;
export type GroupStatus = (typeof GROUP_STATUSES)[number];

/** Non-prized subscriber, successful bidder (surety pending) and prized subscriber. */
export const MEMBERSHIP_STATUSES = ['NPS', 'SB', 'PS'] as const;
export type MembershipStatus = (typeof MEMBERSHIP_STATUSES)[number];

export const INSTALMENT_STATES = ['Due', 'Pending', 'Paid', 'Overdue'] as const;
export type InstalmentState = (typeof INSTALMENT_STATES)[number];

export const PAYMENT_STATES = ['Initiated', 'Pending', 'Confirmed', 'Failed', 'Reversed'] as const;
export type PaymentState = (typeof PAYMENT_STATES)[number];

export const PAYMENT_METHODS = [
  'Upi',
  'BankTransfer',
  'Cash',
  'Cheque',
  'SetOff',
  'Imported',
] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYER_TYPES = ['Subscriber', 'Guarantor', 'Foreman'] as const;

export const AUCTION_STATES = ['Scheduled', 'Live', 'Tie', 'Closed'] as const;
export type AuctionState = (typeof AUCTION_STATES)[number];

/** How a month's winner was selected. */
export const SETTLEMENT_METHODS = [
  'HighestBid',
  'TieDraw',
  'NoBidDraw',
  'VacantTicket',
  'ForemanMonth',
  'LastMonth',
  'Imported',
] as const;
export type SettlementMethod = (typeof SETTLEMENT_METHODS)[number];

export const LEDGER_ENTRY_TYPES = [
  'Instalment',
  'Dividend',
  'Discount',
  'Prize',
  'Refund',
  'Fee',
] as const;
export type LedgerEntryType = (typeof LEDGER_ENTRY_TYPES)[number];

export const CERTIFICATE_TYPES = ['FDR', 'PSO', 'CC', 'Agreement'] as const;
export type CertificateType = (typeof CERTIFICATE_TYPES)[number];

/** The types that are uploaded once for a whole group. */
export const GROUP_CERTIFICATE_TYPES = ['PSO', 'FDR', 'CC'] as const;
export type GroupCertificateType = (typeof GROUP_CERTIFICATE_TYPES)[number];

export const SURETY_TYPES = ['Guarantors', 'Deposit', 'Gold', 'Property', 'Pledge'] as const;
export type SuretyType = (typeof SURETY_TYPES)[number];

export const REFUND_CAUSES = ['UnappliedPayment', 'CancelledGroup', 'Removal', 'Excess'] as const;
export type RefundCause = (typeof REFUND_CAUSES)[number];

/** A removed subscriber's refund is Deferred until her ticket is taken again. */
export const REFUND_STATES = ['Due', 'Deferred', 'Paid'] as const;
export type RefundState = (typeof REFUND_STATES)[number];

export const SERVICE_REQUEST_TYPES = ['Transfer', 'PledgeRelease', 'NumberChange'] as const;
export type ServiceRequestType = (typeof SERVICE_REQUEST_TYPES)[number];

export const SERVICE_REQUEST_STATES = ['Open', 'InReview', 'Done', 'Rejected'] as const;
export type ServiceRequestState = (typeof SERVICE_REQUEST_STATES)[number];

export const ALERT_KINDS = [
  'Due',
  'Payment',
  'Enrolment',
  'Agreement',
  'Auction',
  'Prize',
  'Account',
] as const;
export type AlertKind = (typeof ALERT_KINDS)[number];

/** Account alerts report security-relevant changes, so they are always pushed. */
export const OPTIONAL_ALERT_KINDS = ALERT_KINDS.filter((kind) => kind !== 'Account');
export type OptionalAlertKind = (typeof OPTIONAL_ALERT_KINDS)[number];

/** Android hides a push message whose channel the app has not created. */
export const NOTIFICATION_CHANNEL_IDS = ['payments', 'auctions', 'account'] as const;
export type NotificationChannelId = (typeof NOTIFICATION_CHANNEL_IDS)[number];

export const BANK_CREDIT_STATES = ['Review', 'Matched', 'Ignored'] as const;
export type BankCreditState = (typeof BANK_CREDIT_STATES)[number];

export const STATEMENT_ROW_OUTCOMES = ['Matched', 'Review', 'Known'] as const;
export type StatementRowOutcome = (typeof STATEMENT_ROW_OUTCOMES)[number];
