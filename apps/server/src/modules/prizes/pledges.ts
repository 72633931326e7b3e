import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { prepareTicketChange } from '../memberships/prepare-ticket-change.ts';

function selectPledgeTickets(context: Context) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .select(({ selectFrom }) => [
      'memberships.id as membershipId',
      'memberships.ticketNumber',
      'memberships.groupId',
      'groups.code as groupCode',
      'groups.chitValuePaise',
      buildOverdueCondition(context.clock.getTime()).as('isOverdue'),
      selectFrom('instalments')
        .select(buildPaiseSum('paidPaise').as('paidPaise'))
        .whereRef('instalments.membershipId', '=', 'memberships.id')
        .$asScalar()
        .$notNull()
        .as('paidPaise'),
    ]);
}

/** Returns null once the ticket is transferred, because its figures are then another person's. */
export async function findPledgedTicket(
  context: Context,
  surety: { membershipId: string; pledgedMembershipId: string | null },
) {
  if (surety.pledgedMembershipId === null) return null;

  const ticket = await selectPledgeTickets(context)
    .innerJoin('memberships as secured', 'secured.userId', 'memberships.userId')
    .where('memberships.id', '=', surety.pledgedMembershipId)
    .where('secured.id', '=', surety.membershipId)
    .executeTakeFirst();
  return ticket ?? null;
}

/** A ticket of a group that has not started is left out, because a cancellation would refund it. */
export function listPledgeableTickets(context: Context, userId: string) {
  return selectPledgeTickets(context)
    .where('memberships.userId', '=', userId)
    .where('memberships.status', '=', 'NPS')
    .where('memberships.isPledged', '=', false)
    .where('memberships.removalNoticeAt', 'is', null)
    .where('memberships.removedAt', 'is', null)
    .where('groups.status', '=', 'Running')
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber')
    .execute();
}

/** The caller holds the lock of the pledged ticket's group. */
export async function pledgeTicket(
  transaction: Transaction,
  { userId, membershipId }: { userId: string; membershipId: string },
): Promise<void> {
  const tickets = await listPledgeableTickets(transaction, userId);
  const ticket = tickets.find((candidate) => candidate.membershipId === membershipId);
  if (ticket === undefined) {
    throw new ApiError('TICKET_NOT_PLEDGEABLE', `user ${userId} cannot pledge ${membershipId}`);
  }
  await prepareTicketChange(transaction, { id: membershipId, groupId: ticket.groupId, userId });
  await transaction.database
    .updateTable('memberships')
    .set({ isPledged: true })
    .where('id', '=', membershipId)
    .execute();
}

/** The sureties whose pledge is in force. A released ticket can be pledged again by a later one. */
export function selectActivePledges(context: Context) {
  return context.database
    .selectFrom('sureties')
    .innerJoin('memberships as pledged', 'pledged.id', 'sureties.pledgedMembershipId')
    .select('pledged.id as pledgedMembershipId')
    .where('pledged.isPledged', '=', true)
    .where('sureties.sequence', '=', ({ selectFrom }) =>
      selectFrom('sureties as others')
        .select(({ fn }) => fn.max('others.sequence').as('sequence'))
        .whereRef('others.pledgedMembershipId', '=', 'pledged.id'),
    );
}

export async function releasePledge(transaction: Transaction, membershipId: string): Promise<void> {
  await transaction.database
    .updateTable('memberships')
    .set({ isPledged: false })
    .where('id', '=', membershipId)
    .execute();
}

/** Releases every ticket, in any group, that secures a prize of `securedGroupId`. */
export async function releaseGroupPledges(
  transaction: Transaction,
  securedGroupId: string,
): Promise<void> {
  const pledges = await selectActivePledges(transaction)
    .innerJoin('memberships as secured', 'secured.id', 'sureties.membershipId')
    .where('secured.groupId', '=', securedGroupId)
    .orderBy('pledged.id')
    .execute();
  for (const { pledgedMembershipId } of pledges) {
    await releasePledge(transaction, pledgedMembershipId);
  }
}
