import { canReceiveTicket, getTicketRequestRefusal, type RequestRefusal } from '@chit/domain';

import type { Context } from '../../context.ts';
import { findUserByPhone, getUser } from '../users/queries.ts';
import type { ServiceRequest } from './get-request.ts';
import type { Ticket } from './tickets.ts';

async function findRecipientRefusal(context: Context, { recipientId, acceptedAt }: ServiceRequest) {
  if (recipientId === null || acceptedAt === null) return 'TRANSFER_NOT_ACCEPTED';
  const recipient = await getUser(context, recipientId);
  return canReceiveTicket(recipient) ? null : 'TRANSFER_RECIPIENT_INELIGIBLE';
}

/** What prevents carrying out a waiting request now, if anything. `ticket` is the request's. */
export async function findCompletionRefusal(
  context: Context,
  request: ServiceRequest,
  ticket: Ticket | null,
): Promise<RequestRefusal | null> {
  const { type, targetPhone } = request;
  if (type === 'NumberChange') {
    const phoneHolder = targetPhone && (await findUserByPhone(context, targetPhone));
    return phoneHolder ? 'PHONE_TAKEN' : null;
  }
  if (ticket?.userId !== request.userId) return 'REQUEST_TICKET_ENDED';
  const ticketRefusal = getTicketRequestRefusal(type, ticket);
  if (ticketRefusal !== null) return ticketRefusal;
  return type === 'Transfer' ? findRecipientRefusal(context, request) : null;
}
