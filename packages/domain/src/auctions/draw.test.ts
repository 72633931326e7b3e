import { createHash, createHmac } from 'node:crypto';

import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { hashDrawSeed, selectDrawWinner, verifyDraw } from './draw.ts';

const DRAW = { seedHex: 'a1'.repeat(32), auctionId: 'auction-1', ticketNumbers: [27, 3, 11] };

function createRevealedDraw() {
  return {
    ...DRAW,
    seedHash: hashDrawSeed(DRAW.seedHex),
    winnerTicketNumber: selectDrawWinner(DRAW),
  };
}

test("the commitment is the SHA-256 of the seed's bytes", () => {
  const expected = createHash('sha256').update(DRAW.seedHex, 'hex').digest('hex');

  expect(hashDrawSeed(DRAW.seedHex)).toBe(expected);
});

test('the winner matches node:crypto over numerically sorted tickets', async () => {
  await fc.assert(
    fc.property(fc.uint8Array({ minLength: 32, maxLength: 32 }), (seed) => {
      const digest = createHmac('sha256', seed).update('auction-1:3,11,27').digest('hex');
      const expected = [3, 11, 27][Number(BigInt(`0x${digest}`) % 3n)];

      expect(selectDrawWinner({ ...DRAW, seedHex: Buffer.from(seed).toString('hex') })).toBe(
        expected,
      );
    }),
    { seed: 1982 },
  );
});

test('rejects a draw without tickets', () => {
  expect(() => selectDrawWinner({ ...DRAW, ticketNumbers: [] })).toThrow('ticketNumbers');
});

test('verifies an unaltered draw', () => {
  expect(verifyDraw(createRevealedDraw())).toBe(true);
});

test('detects a seed that differs from its commitment', () => {
  expect(verifyDraw({ ...createRevealedDraw(), seedHash: hashDrawSeed('b2'.repeat(32)) })).toBe(
    false,
  );
});

test('detects a winner that the seed did not select', () => {
  const draw = createRevealedDraw();
  const winnerTicketNumber = draw.ticketNumbers.find(
    (ticket) => ticket !== draw.winnerTicketNumber,
  );

  expect(verifyDraw({ ...draw, winnerTicketNumber })).toBe(false);
});

test.each([{ seedHex: 'not hex' }, { ticketNumbers: [] }])(
  'verification returns false for %o',
  (overrides) => {
    expect(verifyDraw({ ...createRevealedDraw(), ...overrides })).toBe(false);
  },
);
