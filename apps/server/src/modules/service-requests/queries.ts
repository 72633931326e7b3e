import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { readPage, type PageRequest } from '../../http/pagination.ts';
import type { Caller } from '../../security/caller.ts';
import { findCompletionRefusal } from './completion-refusal.ts';
import {
  buildOwnerCondition,
  buildRecipientCondition,
  getRequest,
  isOwnRequest,
  selectRequests,
  type ServiceRequest,
} from './get-request.ts';
import { findSecuredTicket, getTicket } from './tickets.ts';

function buildPartyCondition(userId: string) {
  return sql<boolean>`(${buildOwnerCondition(userId)} or ${buildRecipientCondition(userId)})`;
}

/** Returns null once the request is closed, or its owner no longer holds the ticket. */
async function findWaitingTicket(context: Context, request: ServiceRequest) {
  if (request.membershipId === null || request.closedAt !== null) return null;
  const ticket = await getTicket(context, request.membershipId);
  return ticket.userId === request.userId ? ticket : null;
}

/** Her requests and the transfers offered to her: waiting ones first, then the latest closed. */
export function listOwnRequests(context: Context, { userId }: Caller, page: PageRequest) {
  const requests = selectRequests(context)
    .where(buildPartyCondition(userId))
    .orderBy('requests.closedAt', (order) => order.desc().nullsFirst())
    .orderBy('requests.createdAt', 'desc')
    .orderBy('requests.id');
  return readPage(requests, page);
}

export async function getRequestDetail(context: Context, { userId }: Caller, requestId: string) {
  const request = await getRequest(context, requestId, buildPartyCondition(userId));
  return {
    ...request,
    // The owner's note is addressed to the branch, not to the recipient.
    details: request.userId === userId ? request.details : null,
    ticket: await findWaitingTicket(context, request),
  };
}

export async function getOperatorRequestDetail(
  context: Context,
  operator: Caller,
  requestId: string,
) {
  const request = await getRequest(context, requestId);
  const ticket = await findWaitingTicket(context, request);
  const isWaiting = request.closedAt === null;
  return {
    ...request,
    ticket,
    securedTicket: ticket && (await findSecuredTicket(context, ticket.membershipId)),
    isOwn: isOwnRequest(operator, request),
    refusal: isWaiting ? await findCompletionRefusal(context, request, ticket) : null,
  };
}
