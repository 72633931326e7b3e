import { calculateCommission, listTopBids, selectAuctionOutcome } from '@chit/domain';

import type { Transaction } from '../../database/transaction.ts';
import { decryptBytes } from '../../security/encryption.ts';
import type { Group } from '../groups/get-group.ts';
import { concludeMonth } from '../settlements/conclude-month.ts';
import { appendEvents, type NewEvent } from './event-log.ts';
import type { Auction } from './get-auction.ts';
import { hasHeartbeatBefore } from './heartbeats.ts';
import { rescheduleAfterOutage, suspendAuction } from './reschedule-auction.ts';
import { isEligibleTicket, selectSubscriberTickets } from './tickets.ts';

/** Returns the tickets that can win by lot. They matter only when nobody has bid. */
async function listDrawTickets(transaction: Transaction, { groupId, bidCount }: Auction) {
  if (bidCount > 0) return { eligibleTicketNumbers: [], vacantTicketNumbers: [] };

  const subscriberTickets = await selectSubscriberTickets(transaction)
    .where('groupId', '=', groupId)
    .execute();
  const vacantTickets = await transaction.database
    .selectFrom('memberships')
    .select('ticketNumber')
    .where('groupId', '=', groupId)
    .where('isVacant', '=', true)
    .execute();
  return {
    eligibleTicketNumbers: subscriberTickets
      .filter(isEligibleTicket)
      .map(({ ticketNumber }) => ticketNumber),
    vacantTicketNumbers: vacantTickets.map(({ ticketNumber }) => ticketNumber),
  };
}

/** Settles a Live auction whose end time has passed. The caller holds both locks. */
export async function closeAuction(
  transaction: Transaction,
  group: Group,
  auction: Auction,
): Promise<void> {
  if (!(await hasHeartbeatBefore(transaction, auction.endsAt))) {
    return rescheduleAfterOutage(transaction, auction);
  }

  const seed = decryptBytes(transaction.secrets.encryptionKey, auction.encryptedSeed);
  const seedHex = seed.toString('hex');
  const outcome = selectAuctionOutcome({
    auctionId: auction.id,
    seedHex,
    commissionPaise: calculateCommission(group),
    bids: listTopBids(auction),
    ...(await listDrawTickets(transaction, auction)),
  });
  if (outcome === null) return suspendAuction(transaction, auction, 'NoEligibleTicket');

  const { commissionPaise, prizePaise, dividendPaise, nextInstalmentPaise } = await concludeMonth(
    transaction,
    group,
    { ...outcome, auctionId: auction.id },
  );
  const amounts = { commissionPaise, prizePaise, dividendPaise, nextInstalmentPaise };
  const tied: NewEvent = { type: 'tied', ticketNumbers: outcome.candidateTicketNumbers };
  const closed: NewEvent = { type: 'closed', result: { ...outcome, ...amounts, seedHex } };
  await appendEvents(
    transaction,
    auction,
    outcome.method === 'TieDraw' ? [tied, closed] : [closed],
  );
}
