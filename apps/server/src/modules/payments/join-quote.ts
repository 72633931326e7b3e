import { MAXIMUM_HOLD_COUNT, UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';
import type { NotNull } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import type { Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getGroup, type Group } from '../groups/get-group.ts';
import { getDues } from '../instalments/queries.ts';
import { getUser } from '../users/queries.ts';
import { selectPaymentSummaries } from './list-payments.ts';
import type { JoinRefusal } from './quote-schemas.ts';

/** The lowest vacant ticket that nobody holds. */
function findAvailableTicket(context: Context, group: Group) {
  return context.database
    .selectFrom('availableTickets')
    .select('id')
    .$narrowType<{ id: NotNull }>()
    .where('groupId', '=', group.id)
    .orderBy('ticketNumber')
    .limit(1)
    .executeTakeFirst();
}

function getUserRefusal(
  user: Awaited<ReturnType<typeof getUser>>,
  holdCount: number,
): JoinRefusal | null {
  if (user.kycState !== 'Verified') return 'JOIN_KYC_REQUIRED';
  if (!user.hasBankAccount) return 'JOIN_BANK_ACCOUNT_REQUIRED';
  return holdCount >= MAXIMUM_HOLD_COUNT ? 'JOIN_HOLD_LIMIT_REACHED' : null;
}

/** What the caller would pay to join the group now, and what prevents it, if anything. */
export async function getJoinQuote(context: Context, caller: Caller, groupId: string) {
  const group = await getGroup(context, groupId);
  if (group.status === 'Draft') throw createNotFoundError('group', groupId);
  const { upiLimitPaise } = await getCompanySettings(context);
  const holds = await selectPaymentSummaries(context)
    .where('payments.userId', '=', caller.userId)
    .where('payments.isJoining', '=', true)
    .where('payments.state', 'in', UNCONFIRMED_PAYMENT_STATES)
    .orderBy('payments.createdAt')
    .execute();
  const ticket = await findAvailableTicket(context, group);
  const dues = ticket && (await getDues(context, ticket.id));
  const refusal: JoinRefusal | null = ticket
    ? getUserRefusal(await getUser(context, caller.userId), holds.length)
    : 'JOIN_NO_TICKET_LEFT';

  return {
    planName: group.planName,
    groupCode: group.code,
    chitValuePaise: group.chitValuePaise,
    memberCount: group.memberCount,
    upiLimitPaise,
    membershipId: ticket?.id ?? null,
    instalments: dues?.instalments ?? [],
    payablePaise: dues?.outstandingPaise ?? 0,
    holds,
    refusal,
  };
}
