import { toBusinessDate } from '@chit/domain';

import type { Context } from '../../context.ts';
import { readSnapshot } from '../../database/transaction.ts';
import { createNotFoundError } from '../../errors/api-error.ts';
import { listMembershipCertificates } from '../certificates/queries.ts';
import { addInstalmentStates } from '../instalments/instalment-states.ts';
import { listInstalments } from '../instalments/queries.ts';
import { listPayments, MAXIMUM_TICKET_PAYMENT_COUNT } from '../payments/list-payments.ts';
import { getGroup } from './get-group.ts';
import { selectRosterEntries } from './roster.ts';

function findPrize(context: Context, membershipId: string) {
  return context.database
    .selectFrom('settlements')
    .leftJoin('payouts', 'payouts.membershipId', 'settlements.winnerMembershipId')
    .select(['monthNumber', 'prizePaise', 'paidAt'])
    .where('winnerMembershipId', '=', membershipId)
    .executeTakeFirst();
}

/** One membership, as an operator sees it. */
export function getTicketDetail(context: Context, membershipId: string) {
  return readSnapshot(context, async (snapshot) => {
    const ticket = await selectRosterEntries(snapshot)
      .where('memberships.id', '=', membershipId)
      .executeTakeFirstOrThrow(() => createNotFoundError('membership', membershipId));
    const { items: payments } = await listPayments(snapshot, {
      membershipId,
      limit: MAXIMUM_TICKET_PAYMENT_COUNT,
    });
    const instalments = await listInstalments(snapshot, [membershipId]);
    const today = toBusinessDate(context.clock.getTime());
    return {
      ...ticket,
      payments,
      group: await getGroup(snapshot, ticket.groupId),
      prize: (await findPrize(snapshot, membershipId)) ?? null,
      instalments: addInstalmentStates(instalments, payments, today).toReversed(),
      certificates: await listMembershipCertificates(snapshot, ticket),
    };
  });
}
