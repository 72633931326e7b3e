import { expect, test } from 'vitest';

import { applyAuctionEvent, listTopBids } from './events.ts';

const LIVE_AUCTION = {
  state: 'Live',
  resetCount: 10,
  bidCount: 1,
  topDiscountPaise: 40_000_00,
  topTicketNumbers: [7],
};

test('replaces the top bid with a higher one', () => {
  const bid = { ticketNumber: 3, discountPaise: 41_000_00 };

  expect(listTopBids(applyAuctionEvent(LIVE_AUCTION, { type: 'bid', ...bid }))).toEqual([bid]);
});

test('adds an equal bid to the top bids', () => {
  const event = { type: 'bid', ticketNumber: 3, discountPaise: 40_000_00 };

  expect(applyAuctionEvent(LIVE_AUCTION, event).topTicketNumbers).toEqual([7, 3]);
});

test('restores the timer resets when the auction is rescheduled', () => {
  expect(applyAuctionEvent(LIVE_AUCTION, { type: 'rescheduled' }).resetCount).toBe(0);
});
