export { AgreementReminder } from './AgreementReminder';
export { buildCertificateSource } from './certificate-source';
export { describeRemovalNotice, describeUnconfirmedPayment } from './describe-chit';
export { hasEndedEarly } from './has-ended-early';
export { HeldTicketCard } from './HeldTicketCard';
export { NextAuction } from './NextAuction';
export { useCachedChits, useChits, type ChitSummary } from './queries';
export { useNoChitsState } from './use-no-chits-state';
