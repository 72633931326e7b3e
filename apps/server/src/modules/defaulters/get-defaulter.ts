import { calculateCommission, getRemovalStage, isOverdue, toBusinessDate } from '@chit/domain';
import { sql } from 'kysely';

import type { Context } from '../../context.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { getDues } from '../instalments/queries.ts';
import { sumMembershipEntries } from '../ledger/balances.ts';
import { TICKET_IDENTITY_COLUMNS } from '../memberships/ticket-identity.ts';
import { findLatestSurety } from '../prizes/sureties.ts';

/** Subscribers' tickets only: neither a vacant ticket nor the foreman can be a defaulter. */
export function selectRemovalFacts(context: Context) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(({ selectFrom }) => [
      ...TICKET_IDENTITY_COLUMNS,
      'memberships.status',
      'memberships.isPledged',
      'memberships.removalNoticeAt',
      'memberships.removedAt',
      selectFrom('payments')
        .select('payments.id')
        .whereRef('payments.membershipId', '=', 'memberships.id')
        // A literal, so that a prepared plan can use the index of unconfirmed payments.
        .where('payments.state', '=', sql.lit('Pending'))
        .orderBy('payments.createdAt')
        .limit(1)
        .as('pendingPaymentId'),
    ]);
}

/** A ticket's arrears and its stage of removal, also after she has paid or been removed. */
export async function getDefaulter(context: Context, membershipId: string) {
  const ticket = await selectRemovalFacts(context)
    .select(['groups.chitValuePaise', 'groups.memberCount', 'groups.commissionBasisPoints'])
    .where('memberships.id', '=', membershipId)
    .executeTakeFirstOrThrow(() => createNotFoundError("subscriber's membership", membershipId));
  const { instalments, overduePaise } = await getDues(context, membershipId);
  const surety = await findLatestSurety(context, membershipId);
  const today = toBusinessDate(context.clock.getTime());
  return {
    ...ticket,
    overduePaise,
    stage: getRemovalStage({ ...ticket, overduePaise }, today),
    overdueInstalments: instalments.filter(({ dueDate }) => isOverdue(dueDate, today)),
    cashPaidPaise: await sumMembershipEntries(context, membershipId, ['Instalment', 'Refund']),
    commissionPaise: calculateCommission(ticket),
    guarantors: surety?.state === 'Accepted' ? surety.guarantors : [],
  };
}
