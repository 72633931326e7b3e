import { ApiError } from '../../errors/api-error.ts';
import type { Group } from '../groups/get-group.ts';
import type { Membership } from '../memberships/get-membership.ts';
import { isTicketPayable } from './can-credit-ticket.ts';

export function requirePayableTicket(group: Group, membership: Membership): void {
  if (!isTicketPayable(group, membership)) {
    throw new ApiError(
      'TICKET_NOT_PAYABLE',
      `membership ${membership.id} is vacant or removed, or its group has ended`,
    );
  }
}

export function enforceMaximumAmount(amountPaise: number, maximumPaise: number): void {
  if (amountPaise > maximumPaise) {
    throw new ApiError(
      'PAYMENT_TOO_LARGE',
      `amountPaise (${amountPaise}) exceeds maximumPaise (${maximumPaise})`,
      { maximumPaise },
    );
  }
}
