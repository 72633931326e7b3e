import { hashDrawSeed, selectDrawWinner } from '@chit/domain';

import { checkDraw } from './check-draw';

const seedHex = 'ab'.repeat(32);
const seedHash = hashDrawSeed(seedHex);
const TIED_ROOM = {
  auction: { id: 'auction-1', seedHash },
  events: [
    { type: 'bid', ticketNumber: 5, discountPaise: 90_000_00 },
    { type: 'bid', ticketNumber: 18, discountPaise: 2_00_000_00 },
    { type: 'bid', ticketNumber: 7, discountPaise: 2_00_000_00 },
  ],
};

function buildResult(method: string, ticketNumbers: number[]) {
  const winnerTicketNumber = selectDrawWinner({ seedHex, auctionId: 'auction-1', ticketNumbers });
  return { method, seedHex, candidateTicketNumbers: ticketNumbers, winnerTicketNumber };
}

test('verifies a draw among the tied tickets', () => {
  const check = checkDraw(TIED_ROOM, buildResult('TieDraw', [7, 18]), seedHash);

  expect(check.verdict).toBe('verified');
});

test.each([
  ['an added ticket', buildResult('TieDraw', [5, 7, 18])],
  ['a tie reported as one highest bid', buildResult('HighestBid', [18])],
  ['bids reported as no bids', buildResult('NoBidDraw', [7, 18])],
])('fails for %s', (_description, result) => {
  const check = checkDraw(TIED_ROOM, result, seedHash);

  expect(check).toMatchObject({ verdict: 'failed', areCandidatesValid: false });
});

test('fails for a winner that the seed does not select', () => {
  const result = buildResult('TieDraw', [7, 18]);
  const winnerTicketNumber = result.winnerTicketNumber === 7 ? 18 : 7;

  const check = checkDraw(TIED_ROOM, { ...result, winnerTicketNumber }, seedHash);

  expect(check).toMatchObject({ verdict: 'failed', isWinnerValid: false });
});
