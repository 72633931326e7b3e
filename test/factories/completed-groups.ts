import { calculatePayout } from '@chit/domain';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { postLedgerTransaction } from '@chit/server/modules/ledger/post-ledger-transaction.ts';

import type { TestServer } from '../server/test-server.ts';
import { COMPANY_SETTINGS } from './company.ts';
import { createRunningGroup } from './running-groups.ts';
import { getDefaultOperator } from './users.ts';

async function postPayout(server: TestServer, settlement) {
  const { groupId, winnerMembershipId: membershipId } = settlement;
  const { userId: paidBy } = await getDefaultOperator(server);
  const { gstBasisPoints } = COMPANY_SETTINGS;
  const { gstPaise, payoutPaise } = calculatePayout({
    ...settlement,
    gstBasisPoints,
    overduePaise: 0,
  });
  const paidAt = server.clock.getTime();

  await runInTransaction(server.context, async (transaction) => {
    const payout = await transaction.database
      .insertInto('payouts')
      .values({ membershipId, gstPaise, payoutPaise, setOffPaise: 0, paidBy, paidAt })
      .returning('id')
      .executeTakeFirstOrThrow();
    const ticketAccount = { accountType: 'Membership', ownerId: membershipId };
    await postLedgerTransaction(transaction, {
      groupId,
      sourceType: 'Payout',
      sourceId: payout.id,
      entries: [
        { ...ticketAccount, type: 'Prize', amountPaise: -payoutPaise },
        { ...ticketAccount, type: 'Fee', amountPaise: -gstPaise },
        { accountType: 'Cash', ownerId: groupId, type: 'Prize', amountPaise: payoutPaise },
        { accountType: 'Tax', ownerId: groupId, type: 'Fee', amountPaise: gstPaise },
      ],
    });
  });
}

/** A Running group of two tickets that can be closed: every instalment and prize is paid. */
export async function createCompletedGroup(server: TestServer) {
  const pastMonths = [{ discountPaise: 75_000_00 }, {}];
  const group = await createRunningGroup(server, { memberCount: 2, pastMonths });
  const settlements = await server.database
    .selectFrom('settlements')
    .selectAll()
    .where('groupId', '=', group.id)
    .execute();
  for (const settlement of settlements) await postPayout(server, settlement);
  return group;
}
