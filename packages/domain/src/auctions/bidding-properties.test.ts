import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { resolveAdvanceBids } from './advance-bid.ts';
import { getTopTicketNumbers, validateBid } from './bid.ts';

// A narrow range whose ends are not multiples of the step makes ties and boundary cases frequent.
const LIMITS = { commissionPaise: 1_047_50, capPaise: 8_400_00 };

const ticketNumbers = fc.integer({ min: 1, max: 8 });
const liveDiscounts = fc.oneof(
  { weight: 15, arbitrary: fc.integer({ min: 900, max: 8_600 }).map((rupees) => rupees * 100) },
  { weight: 1, arbitrary: fc.constant(LIMITS.capPaise) },
);
const maximums = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 3, max: 16 }).map((stepCount) => stepCount * 500_00) },
  { weight: 1, arbitrary: fc.constant(LIMITS.capPaise) },
);
const auctions = fc.record({
  advanceBids: fc.uniqueArray(
    fc.record({ ticketNumber: ticketNumbers, maximumDiscountPaise: maximums }),
    {
      selector: (bid) => bid.ticketNumber,
      maxLength: 4,
    },
  ),
  liveBids: fc.array(fc.record({ ticketNumber: ticketNumbers, discountPaise: liveDiscounts })),
});

/** Returns the accepted bids in order. Automatic bids are appended without validation. */
function simulateAuction({ advanceBids, liveBids }) {
  const acceptedBids = resolveAdvanceBids(LIMITS, [], advanceBids);
  for (const liveBid of liveBids) {
    if (validateBid(LIMITS, acceptedBids, liveBid) !== null) continue;
    acceptedBids.push({ ...liveBid, isLive: true });
    acceptedBids.push(...resolveAdvanceBids(LIMITS, acceptedBids, advanceBids));
  }
  return acceptedBids;
}

async function assertForAllAuctions(assertAuction) {
  await fc.assert(
    fc.property(auctions, (auction) =>
      assertAuction(simulateAuction(auction), auction.advanceBids),
    ),
    { seed: 1982, numRuns: 1000 },
  );
}

test('accepted bids are whole rupees from the commission to the cap', async () => {
  await assertForAllAuctions((acceptedBids) => {
    for (const { discountPaise } of acceptedBids) {
      expect(discountPaise % 100).toBe(0);
      expect(discountPaise).toBeGreaterThanOrEqual(LIMITS.commissionPaise);
      expect(discountPaise).toBeLessThanOrEqual(LIMITS.capPaise);
    }
  });
});

test('each accepted bid is ₹500 above the previous one, or at the cap', async () => {
  await assertForAllAuctions((acceptedBids) => {
    for (let index = 1; index < acceptedBids.length; index += 1) {
      const minimumPaise = Math.min(
        acceptedBids[index - 1].discountPaise + 500_00,
        LIMITS.capPaise,
      );
      expect(acceptedBids[index].discountPaise).toBeGreaterThanOrEqual(minimumPaise);
    }
  });
});

test('a ticket bids the cap at most once', async () => {
  await assertForAllAuctions((acceptedBids) => {
    const capBids = acceptedBids.filter((bid) => bid.discountPaise === LIMITS.capPaise);
    expect(new Set(capBids.map((bid) => bid.ticketNumber)).size).toBe(capBids.length);
  });
});

test('an advance bid never exceeds its maximum', async () => {
  await assertForAllAuctions((acceptedBids, advanceBids) => {
    for (const automaticBid of acceptedBids.filter((bid) => !bid.isLive)) {
      const advanceBid = advanceBids.find((bid) => bid.ticketNumber === automaticBid.ticketNumber);
      expect(automaticBid.discountPaise).toBeLessThanOrEqual(advanceBid.maximumDiscountPaise);
    }
  });
});

test('an advance bid never loses while its maximum would be a valid bid', async () => {
  await assertForAllAuctions((acceptedBids, advanceBids) => {
    const topTicketNumbers = getTopTicketNumbers(acceptedBids);
    const losingBids = advanceBids.filter((bid) => !topTicketNumbers.includes(bid.ticketNumber));
    for (const { ticketNumber, maximumDiscountPaise } of losingBids) {
      const maximumBid = { ticketNumber, discountPaise: maximumDiscountPaise };
      expect(validateBid(LIMITS, acceptedBids, maximumBid)).toBe('BID_STEP_TOO_SMALL');
    }
  });
});
