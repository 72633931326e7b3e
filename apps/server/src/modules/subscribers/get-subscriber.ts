import type { Context } from '../../context.ts';
import { buildPaiseSum } from '../../database/paise-sum.ts';
import { readSnapshot } from '../../database/transaction.ts';
import { findBankAccount } from '../bank-accounts/queries.ts';
import { findMatchCandidate } from '../group-imports/holders/queries.ts';
import { buildOverdueCondition } from '../instalments/queries.ts';
import { findKycRecord } from '../kyc/queries.ts';
import { listPayments } from '../payments/list-payments.ts';
import { getUser } from '../users/queries.ts';

const MAXIMUM_TICKET_COUNT = 200;
const RECENT_PAYMENT_COUNT = 5;
const RECENT_REQUEST_COUNT = 10;

/** Open tickets come first. */
function listTickets(context: Context, userId: string) {
  return context.database
    .selectFrom('memberships')
    .innerJoin('groups', 'groups.id', 'memberships.groupId')
    .innerJoin('plans', 'plans.id', 'groups.planId')
    .leftJoin('instalments as dues', (join) =>
      join.onRef('dues.membershipId', '=', 'memberships.id').on('dues.outstandingPaise', '>', 0),
    )
    .select([
      'memberships.id as membershipId',
      'memberships.ticketNumber',
      'memberships.status',
      'memberships.removedAt',
      'groups.code as groupCode',
      'groups.status as groupStatus',
      'groups.chitValuePaise',
      'plans.name as planName',
      buildPaiseSum('dues.outstandingPaise').as('outstandingPaise'),
      buildOverdueCondition(context.clock.getTime()).as('isOverdue'),
    ])
    .where('memberships.userId', '=', userId)
    .groupBy(['memberships.id', 'groups.id', 'plans.id'])
    .orderBy(
      ({ fn }) => fn.coalesce('memberships.removedAt', 'groups.endedAt'),
      (order) => order.desc().nullsFirst(),
    )
    .orderBy('groups.code')
    .orderBy('memberships.ticketNumber')
    .limit(MAXIMUM_TICKET_COUNT)
    .execute();
}

function listRecentRequests(context: Context, userId: string) {
  return context.database
    .selectFrom('serviceRequests')
    .select(['id', 'type', 'state', 'createdAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .limit(RECENT_REQUEST_COUNT)
    .execute();
}

/**
 * Everything that the operator's page of one subscriber shows. The id of an imported holder who has
 * been matched resolves to the user who took over her records.
 */
export function getSubscriber(context: Context, requestedUserId: string) {
  return readSnapshot(context, async (snapshot) => {
    const { matchedUserId } = await getUser(snapshot, requestedUserId);
    const userId = matchedUserId ?? requestedUserId;
    return {
      ...(await getUser(snapshot, userId)),
      matchCandidate: (await findMatchCandidate(snapshot, userId)) ?? null,
      kycSubmission: (await findKycRecord(snapshot, userId)) ?? null,
      bankAccount: await findBankAccount(snapshot, userId),
      tickets: await listTickets(snapshot, userId),
      recentPayments: await listPayments(snapshot, { userId, limit: RECENT_PAYMENT_COUNT }),
      serviceRequests: await listRecentRequests(snapshot, userId),
    };
  });
}
