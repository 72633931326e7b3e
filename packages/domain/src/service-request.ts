import type { KycState, MembershipStatus } from './vocabulary.ts';

export const MAXIMUM_REQUEST_DETAILS_LENGTH = 300;

export const TICKET_REQUEST_TYPES = ['Transfer', 'PledgeRelease'] as const;
export type TicketRequestType = (typeof TICKET_REQUEST_TYPES)[number];

/** An operator refuses a request, its owner withdraws it, and a transfer's recipient declines it. */
export const REQUEST_REJECTION_CAUSES = ['Refused', 'Withdrawn', 'Declined'] as const;

export const REQUEST_QUEUE_FILTERS = ['Waiting', 'Done', 'Rejected'] as const;
export type RequestQueueFilter = (typeof REQUEST_QUEUE_FILTERS)[number];

export const REQUEST_REFUSALS = [
  'REQUEST_ALREADY_OPEN',
  'REQUEST_TICKET_ENDED',
  'TICKET_NOT_PLEDGED',
  'TRANSFER_OF_PRIZED_TICKET',
  'TRANSFER_OF_PLEDGED_TICKET',
  'TRANSFER_WITH_DUES',
  'TRANSFER_NOT_ACCEPTED',
  'TRANSFER_RECIPIENT_INELIGIBLE',
  'PHONE_TAKEN',
] as const;
export type RequestRefusal = (typeof REQUEST_REFUSALS)[number];

interface RequestedTicket {
  status: MembershipStatus;
  isPledged: boolean;
  outstandingPaise: number;
  /** When the holder was removed, or the group was closed or cancelled. */
  endedAt: Date | null;
}

export function getTicketRequestRefusal(
  type: TicketRequestType,
  ticket: RequestedTicket,
): RequestRefusal | null {
  if (ticket.endedAt !== null) return 'REQUEST_TICKET_ENDED';
  if (type === 'PledgeRelease') return ticket.isPledged ? null : 'TICKET_NOT_PLEDGED';
  if (ticket.status !== 'NPS') return 'TRANSFER_OF_PRIZED_TICKET';
  if (ticket.isPledged) return 'TRANSFER_OF_PLEDGED_TICKET';
  return ticket.outstandingPaise > 0 ? 'TRANSFER_WITH_DUES' : null;
}

export function canReceiveTicket(user: { kycState: KycState; hasBankAccount: boolean }): boolean {
  return user.kycState === 'Verified' && user.hasBankAccount;
}
