import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

import { sortTicketNumbers } from './ticket-number.ts';

export const DRAW_SEED_BYTE_COUNT = 32;

export type Draw = { seedHex: string; auctionId: string; ticketNumbers: readonly number[] };

function isDrawSeed(seedHex: string): boolean {
  return seedHex.length === DRAW_SEED_BYTE_COUNT * 2 && /^[0-9a-f]+$/i.test(seedHex);
}

/** Returns the commitment published before bidding: the hex SHA-256 of the seed's bytes. */
export function hashDrawSeed(seedHex: string): string {
  return bytesToHex(sha256(hexToBytes(seedHex)));
}

/** The winner's index is HMAC-SHA256(seed, '<auctionId>:<ascending tickets>') modulo their count. */
export function selectDrawWinner({ seedHex, auctionId, ticketNumbers }: Draw): number {
  if (ticketNumbers.length === 0) throw new RangeError('ticketNumbers must not be empty');

  const candidates = sortTicketNumbers(ticketNumbers);
  const digest = hmac(
    sha256,
    hexToBytes(seedHex),
    utf8ToBytes(`${auctionId}:${candidates.join(',')}`),
  );
  const winnerIndex = Number(BigInt(`0x${bytesToHex(digest)}`) % BigInt(candidates.length));
  const winnerTicketNumber = candidates[winnerIndex];
  if (winnerTicketNumber === undefined) {
    throw new RangeError(`winnerIndex (${winnerIndex}) must be less than ${candidates.length}`);
  }
  return winnerTicketNumber;
}

/** Checks the revealed seed against its commitment and the announced winner. Never throws. */
export function verifyDraw(draw: Draw & { seedHash: string; winnerTicketNumber: number }): boolean {
  return (
    isDrawSeed(draw.seedHex) &&
    draw.ticketNumbers.includes(draw.winnerTicketNumber) &&
    hashDrawSeed(draw.seedHex) === draw.seedHash &&
    selectDrawWinner(draw) === draw.winnerTicketNumber
  );
}
