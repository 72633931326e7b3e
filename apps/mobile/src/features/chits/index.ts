export { AgreementReminder } from './AgreementReminder';
export { buildCertificateSource } from './certificate-source';
export { describeRemovalNotice, describeUnconfirmedPayment } from './describe-chit';
export { HeldTicketCard } from './HeldTicketCard';
export { NextAuction } from './NextAuction';
export { useChits } from './queries';
export { useNoChitsState } from './use-no-chits-state';
