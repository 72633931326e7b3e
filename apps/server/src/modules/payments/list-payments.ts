import type { Context } from '../../context.ts';
import { readPage, type PageRequest } from '../../http/pagination.ts';

/** Three payments for each month of the longest term. */
export const MAXIMUM_TICKET_PAYMENT_COUNT = 360;

/** Selects whole payments, with the names that `PaymentSummary` adds. */
export function selectPaymentSummaries(context: Context) {
  return context.database
    .selectFrom('payments')
    .innerJoin('memberships', 'memberships.id', 'payments.membershipId')
    .innerJoin('groups', 'groups.id', 'payments.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .leftJoin('users', 'users.id', 'payments.userId')
    .selectAll('payments')
    .select([
      'memberships.ticketNumber',
      'groups.code as groupCode',
      'plans.name as planName',
      'users.name as userName',
    ]);
}

type PaymentFilter =
  { userId: string; membershipId?: string } | { userId?: string; membershipId: string };

/** One page of a user's or a ticket's payments, newest first. Performs no access check. */
export function listPayments(context: Context, filter: PaymentFilter & PageRequest) {
  let query = selectPaymentSummaries(context);
  if (filter.userId !== undefined) query = query.where('payments.userId', '=', filter.userId);
  if (filter.membershipId !== undefined) {
    query = query.where('payments.membershipId', '=', filter.membershipId);
  }
  return readPage(query.orderBy('payments.createdAt', 'desc').orderBy('payments.id'), filter);
}
