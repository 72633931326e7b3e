import { getTicketRequestRefusal, type TicketRequestType } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { selectActivePledges } from '../prizes/pledges.ts';

export type Ticket = Awaited<ReturnType<typeof getTicket>>;

const PAID_PAISE = sql<number>`(${buildPaiseSum('paidPaise')} + memberships.excess_paise)`;
const REMAINING_PAISE = sql<number>`
  greatest(groups.chit_value_paise - ${PAID_PAISE} - ${buildPaiseSum('dividendPaise')}, 0)`;

function selectTickets(context: Context) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .leftJoin('instalments', 'instalments.membershipId', 'memberships.id')
    .select(({ fn }) => [
      'memberships.id as membershipId',
      'memberships.userId',
      'memberships.ticketNumber',
      'memberships.status',
      'memberships.isPledged',
      'plans.name as planName',
      'groups.code as groupCode',
      'groups.chitValuePaise',
      'groups.memberCount',
      fn.coalesce('memberships.removedAt', 'groups.endedAt').as('endedAt'),
      buildPaiseSum('outstandingPaise').as('outstandingPaise'),
      PAID_PAISE.as('paidPaise'),
      REMAINING_PAISE.as('remainingPaise'),
    ])
    .groupBy(['memberships.id', 'groups.id', 'plans.id']);
}

export function getTicket(context: Context, membershipId: string) {
  return selectTickets(context)
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow();
}

/** The prized ticket that `pledgedMembershipId` secures, if it is pledged. */
export async function findSecuredTicket(context: Context, pledgedMembershipId: string) {
  const pledge = await selectActivePledges(context)
    .select('sureties.membershipId')
    .where('pledged.id', '=', pledgedMembershipId)
    .executeTakeFirst();
  return pledge === undefined ? null : getTicket(context, pledge.membershipId);
}

/** Her open tickets, eligible ones first, each with what prevents a request of `type` on it. */
export async function listTicketOptions(context: Context, userId: string, type: TicketRequestType) {
  const tickets = await selectTickets(context)
    .select(({ exists, selectFrom }) =>
      exists(
        selectFrom('serviceRequests as requests')
          .select('requests.id')
          .whereRef('requests.membershipId', '=', 'memberships.id')
          .where('requests.userId', '=', userId)
          .where('requests.type', '=', type)
          .where('requests.closedAt', 'is', null),
      ).as('hasWaitingRequest'),
    )
    .where('memberships.userId', '=', userId)
    .where('memberships.removedAt', 'is', null)
    .where('groups.endedAt', 'is', null)
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber')
    .execute();
  const options = tickets.map((ticket) => ({
    ...ticket,
    refusal: ticket.hasWaitingRequest
      ? ('REQUEST_ALREADY_OPEN' as const)
      : getTicketRequestRefusal(type, ticket),
  }));
  return [
    ...options.filter(({ refusal }) => refusal === null),
    ...options.filter(({ refusal }) => refusal !== null),
  ];
}
