import { sumPaise, UNCONFIRMED_PAYMENT_STATES } from '@chit/domain';

import type { Context } from '../../context.ts';
import type { Caller } from '../../security/caller.ts';
import { getCompanySettings } from '../company/get-company-settings.ts';
import { getGroup } from '../groups/get-group.ts';
import { getDues } from '../instalments/queries.ts';
import { getVisibleMembership } from '../memberships/get-membership.ts';
import { getUser } from '../users/queries.ts';
import { isTicketPayable } from './can-credit-ticket.ts';
import { selectPaymentSummaries } from './list-payments.ts';

/** What a ticket owes. `payablePaise` excludes unconfirmed payments, so nothing is paid twice. */
export async function getInstalmentQuote(context: Context, caller: Caller, membershipId: string) {
  const membership = await getVisibleMembership(context, caller, membershipId);
  const group = await getGroup(context, membership.groupId);
  const { upiLimitPaise } = await getCompanySettings(context);
  const dues = await getDues(context, membershipId);
  const unconfirmedPayments = await selectPaymentSummaries(context)
    .where('payments.membershipId', '=', membershipId)
    .whereRef('payments.userId', '=', 'memberships.userId')
    .where('payments.state', 'in', UNCONFIRMED_PAYMENT_STATES)
    .orderBy('payments.createdAt')
    .execute();
  const unconfirmedPaise = sumPaise(unconfirmedPayments.map(({ amountPaise }) => amountPaise));

  return {
    ...dues,
    planName: group.planName,
    groupCode: group.code,
    chitValuePaise: group.chitValuePaise,
    memberCount: group.memberCount,
    ticketNumber: membership.ticketNumber,
    holder: membership.userId === null ? null : await getUser(context, membership.userId),
    isPayable: isTicketPayable(group, membership),
    upiLimitPaise,
    unconfirmedPayments,
    unconfirmedPaise,
    payablePaise: Math.max(dues.outstandingPaise - unconfirmedPaise, 0),
  };
}
