import { expect, test } from 'vitest';

import { selectDrawWinner } from './draw.ts';
import { selectAuctionOutcome } from './outcome.ts';

const AUCTION = {
  auctionId: 'auction-1',
  seedHex: 'a1'.repeat(32),
  commissionPaise: 25_000_00,
  bids: [],
  eligibleTicketNumbers: [12, 4, 7],
  vacantTicketNumbers: [20],
};

test('the highest bid wins even if its ticket is no longer eligible', () => {
  const bids = [
    { ticketNumber: 4, discountPaise: 40_000_00 },
    { ticketNumber: 9, discountPaise: 75_000_00 },
  ];

  expect(selectAuctionOutcome({ ...AUCTION, bids })).toMatchObject({
    method: 'HighestBid',
    winnerTicketNumber: 9,
    discountPaise: 75_000_00,
  });
});

test('a tie is drawn among the top tickets only', () => {
  const bids = [
    { ticketNumber: 4, discountPaise: 40_000_00 },
    { ticketNumber: 12, discountPaise: 2_00_000_00 },
    { ticketNumber: 7, discountPaise: 2_00_000_00 },
  ];

  expect(selectAuctionOutcome({ ...AUCTION, bids })).toEqual({
    method: 'TieDraw',
    winnerTicketNumber: selectDrawWinner({ ...AUCTION, ticketNumbers: [7, 12] }),
    discountPaise: 2_00_000_00,
    candidateTicketNumbers: [7, 12],
  });
});

test('without bids, an eligible ticket is drawn at the commission', () => {
  expect(selectAuctionOutcome(AUCTION)).toEqual({
    method: 'NoBidDraw',
    winnerTicketNumber: selectDrawWinner({ ...AUCTION, ticketNumbers: [4, 7, 12] }),
    discountPaise: 25_000_00,
    candidateTicketNumbers: [4, 7, 12],
  });
});

test('the seed can select any candidate', () => {
  const seeds = Array.from({ length: 16 }, (_, index) => index.toString(16).repeat(64));

  const outcomes = seeds.map((seedHex) => selectAuctionOutcome({ ...AUCTION, seedHex }));

  expect(new Set(outcomes.map((outcome) => outcome.winnerTicketNumber))).toEqual(
    new Set([4, 7, 12]),
  );
});

test('without an eligible ticket, a vacant ticket wins', () => {
  expect(selectAuctionOutcome({ ...AUCTION, eligibleTicketNumbers: [] })).toMatchObject({
    method: 'VacantTicket',
    winnerTicketNumber: 20,
    discountPaise: 25_000_00,
  });
});

test('without an eligible or vacant ticket, there is no outcome', () => {
  expect(
    selectAuctionOutcome({ ...AUCTION, eligibleTicketNumbers: [], vacantTicketNumbers: [] }),
  ).toBeNull();
});
