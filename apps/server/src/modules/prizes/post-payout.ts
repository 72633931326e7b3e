import type { Payout } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { postLedgerTransaction } from '../ledger/post-ledger-transaction.ts';

interface NewPayout extends Omit<Payout, 'transferPaise'> {
  membershipId: string;
  paidBy: string;
  /** Absent when nothing is transferred, and for a prize that was paid before an import. */
  transfer?: { accountNumberLastFour: string; ifsc: string; bankReference: string };
}

/**
 * Records a prize as paid, posts it in full and makes its ticket PS. The caller holds the group's
 * lock, posts any set-off as a payment, and sends any alert.
 */
export async function postPayout(transaction: Transaction, input: NewPayout) {
  const { membershipId, gstPaise, payoutPaise, setOffPaise, paidBy, transfer } = input;
  const { database } = transaction;
  const paidAt = transaction.clock.getTime();
  const payout = await database
    .insertInto('payouts')
    .values({ ...transfer, membershipId, gstPaise, payoutPaise, setOffPaise, paidBy, paidAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  const { groupId } = await database
    .updateTable('settlements')
    .set({ isPaidOut: true })
    .where('winnerMembershipId', '=', membershipId)
    .returning('groupId')
    .executeTakeFirstOrThrow();
  await database
    .updateTable('memberships')
    .set({ status: 'PS' })
    .where('id', '=', membershipId)
    .execute();

  const ticketAccount = { accountType: 'Membership', ownerId: membershipId } as const;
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
  return payout;
}
