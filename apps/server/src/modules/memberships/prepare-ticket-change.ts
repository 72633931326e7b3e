import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../errors/api-error.ts';
import { publishEvent } from '../realtime/publish-event.ts';
import type { Membership } from './get-membership.ts';

/**
 * Precedes vacating, transferring or pledging a ticket, under its group's lock. Refuses a ticket
 * with a Pending payment or a bid in an unsettled auction, and withdraws its advance bids.
 */
export async function prepareTicketChange(
  transaction: Transaction,
  { id: membershipId, groupId, userId }: Pick<Membership, 'id' | 'groupId' | 'userId'>,
): Promise<void> {
  const { database } = transaction;
  const unsettledAuctions = database
    .selectFrom('auctions')
    .select('id')
    .where('groupId', '=', groupId)
    .where('state', '<>', 'Closed');
  // A bid takes no group lock. This update locks the auctions and changes their versions, so that a
  // bid that has already read the ticket reads it again after the commit.
  await database
    .updateTable('auctions')
    .set((builder) => ({ lastSequence: builder.ref('lastSequence') }))
    .where('id', 'in', unsettledAuctions)
    .execute();

  const pendingPayment = await database
    .selectFrom('payments')
    .select('id')
    .where('membershipId', '=', membershipId)
    .where('state', '=', 'Pending')
    .executeTakeFirst();
  if (pendingPayment !== undefined) {
    throw new ApiError(
      'TICKET_HAS_PENDING_PAYMENT',
      `membership ${membershipId} has Pending payment ${pendingPayment.id}`,
    );
  }

  const bid = await database
    .selectFrom('bids')
    .select('auctionId')
    .where('auctionId', 'in', unsettledAuctions)
    .where('membershipId', '=', membershipId)
    .limit(1)
    .executeTakeFirst();
  if (bid !== undefined) {
    throw new ApiError(
      'TICKET_HAS_UNSETTLED_BID',
      `membership ${membershipId} has a bid in unsettled auction ${bid.auctionId}`,
    );
  }

  await database.deleteFrom('advanceBids').where('membershipId', '=', membershipId).execute();
  if (userId !== null) await publishEvent(transaction, { type: 'ticketChanged', userId });
}
