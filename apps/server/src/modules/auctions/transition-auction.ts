import { hasAuctionEnded } from '@chit/domain';

import type { Context } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { closeAuction } from './close-auction.ts';
import { lockAuctionWithGroup } from './get-auction.ts';
import { openAuction } from './open-auction.ts';
import { TRANSITION_QUEUE } from './queues.ts';

/** Opens or closes the auction if either is due. It is safe to call at any time, and twice. */
export function transitionAuction(
  context: Context,
  { auctionId }: { auctionId: string },
): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { group, auction } = await lockAuctionWithGroup(transaction, auctionId);
    const { state, suspensionCause, startsAt, endsAt } = auction;
    const now = transaction.clock.getTime();

    if (state === 'Scheduled' && suspensionCause === null && startsAt <= now) {
      await openAuction(transaction, group, auction);
    } else if (state === 'Live' && hasAuctionEnded(endsAt, now)) {
      await closeAuction(transaction, group, auction);
    } else if (state === 'Live') {
      // A bid has reset the timer. Following it from here keeps the queue out of the bid's path.
      await enqueueJob(transaction, TRANSITION_QUEUE, { auctionId }, { startAfter: endsAt });
    }
  });
}
