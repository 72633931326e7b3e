import { randomBytes } from 'node:crypto';

import {
  calculateBidLimits,
  calculateMinimumBid,
  DRAW_SEED_BYTE_COUNT,
  hashDrawSeed,
  MINIMUM_STEP_PAISE,
} from '@chit/domain';
import { runInTransaction } from '@chit/server/database/transaction.ts';
import { appendEvents } from '@chit/server/modules/auctions/event-log.ts';
import { lockAuction } from '@chit/server/modules/auctions/get-auction.ts';
import { encryptBytes } from '@chit/server/security/encryption.ts';

import type { TestServer } from '../server/test-server.ts';
import { createRunningGroup, type RunningGroupOptions, type TestMember } from './running-groups.ts';

/** The cap of a group from `createAuctionGroup`. */
export const CAP_PAISE = 2_00_000_00;

/** A Running group of ₹5 lakh and 50 tickets at 5% commission. Subscribers hold tickets 1 to 3. */
export function createAuctionGroup(server: TestServer, options: RunningGroupOptions = {}) {
  return createRunningGroup(server, { memberCount: 50, vacantCount: 47, ...options });
}

/** Stores `bidCount` bids of `member`, one step apart, in one transaction. */
export function insertBids(
  server: TestServer,
  { id }: { id: string },
  member: TestMember,
  bidCount: number,
) {
  const { ticketNumber, membershipId, userId } = member;
  return runInTransaction(server.context, async (transaction) => {
    const auction = await lockAuction(transaction, id);
    const firstPaise = calculateMinimumBid(calculateBidLimits(auction), auction.topDiscountPaise);
    const bids = Array.from({ length: bidCount }, (_, index) => ({
      type: 'bid' as const,
      ticketNumber,
      membershipId,
      userId,
      discountPaise: firstPaise + index * MINIMUM_STEP_PAISE,
      idempotencyKey: crypto.randomUUID(),
    }));
    await appendEvents(transaction, auction, bids);
  });
}

/** Does what a dishonest server would: replaces the seed, and its published hash to match. */
export async function replaceDrawSeed(server: TestServer, { id }: { id: string }) {
  const seed = randomBytes(DRAW_SEED_BYTE_COUNT);
  await server.database
    .updateTable('auctions')
    .set({
      encryptedSeed: encryptBytes(server.context.secrets.encryptionKey, seed),
      seedHash: hashDrawSeed(seed.toString('hex')),
    })
    .where('id', '=', id)
    .execute();
}
