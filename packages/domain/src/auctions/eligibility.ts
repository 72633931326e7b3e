import type { MembershipStatus } from '../vocabulary.ts';

export const BID_INELIGIBILITIES = ['TICKET_PRIZED', 'TICKET_OVERDUE', 'TICKET_PLEDGED'] as const;
type BidIneligibility = (typeof BID_INELIGIBILITIES)[number];

/** Applies to a subscriber's ticket. Vacant tickets and the foreman's never bid. */
export function getBidIneligibility(ticket: {
  status: MembershipStatus;
  isOverdue: boolean;
  isPledged: boolean;
}): BidIneligibility | null {
  if (ticket.status !== 'NPS') return 'TICKET_PRIZED';
  if (ticket.isOverdue) return 'TICKET_OVERDUE';
  if (ticket.isPledged) return 'TICKET_PLEDGED';
  return null;
}
