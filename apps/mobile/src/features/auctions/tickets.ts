import type { Tone } from '../../ui';
import type { Ticket } from './queries';

type Eligibility =
  NonNullable<Ticket['ineligibility']> | 'willBeOverdue' | 'paymentPending' | 'eligible';

export const ELIGIBILITY_TONES = {
  eligible: 'success',
  willBeOverdue: 'warning',
  paymentPending: 'warning',
  TICKET_OVERDUE: 'danger',
  TICKET_PLEDGED: 'warning',
  TICKET_PRIZED: 'neutral',
} as const satisfies Record<Eligibility, Tone>;

export function getEligibility(ticket: Ticket): Eligibility {
  const eligibility = ticket.ineligibility ?? (ticket.willBeOverdue ? 'willBeOverdue' : 'eligible');
  const needsPayment = eligibility === 'TICKET_OVERDUE' || eligibility === 'willBeOverdue';
  return needsPayment && ticket.hasPendingPayment ? 'paymentPending' : eligibility;
}

export function canBid(ticket: Ticket): boolean {
  return ticket.ineligibility === null;
}

/** Dues are checked when the room opens, so an Overdue ticket can hold an advance bid. */
export function canBidInAdvance(ticket: Ticket): boolean {
  return canBid(ticket) || ticket.ineligibility === 'TICKET_OVERDUE';
}

export function findTicket(tickets: readonly Ticket[], ticketNumber: number): Ticket | undefined {
  return tickets.find((ticket) => ticket.ticketNumber === ticketNumber);
}
