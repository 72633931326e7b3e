import {
  getTopTicketNumbers,
  sortTicketNumbers,
  verifyDraw,
  type AuctionEvent,
  type AuctionResult,
} from '@chit/domain';

export interface DrawCheck {
  /** `recomputed`: everything matches, but the phone first saw the seed hash after the close. */
  verdict: 'verified' | 'recomputed' | 'failed';
  /** The hash that the revealed seed was compared with. */
  seedHash: string;
  areCandidatesValid: boolean;
  isWinnerValid: boolean;
}

interface ClosedRoom {
  auction: { id: string; seedHash: string };
  events: readonly AuctionEvent[];
}

export function isNoBidMethod(method: AuctionResult['method']) {
  return method === 'NoBidDraw' || method === 'VacantTicket';
}

/** The phone cannot know other tickets' eligibility, so a draw without bids needs only no bids. */
function verifyCandidates(events: readonly AuctionEvent[], result: AuctionResult): boolean {
  const topTicketNumbers = getTopTicketNumbers(events.filter((event) => event.type === 'bid'));
  if (isNoBidMethod(result.method)) return topTicketNumbers.length === 0;
  return sortTicketNumbers(topTicketNumbers).join() === result.candidateTicketNumbers.join();
}

/** Checks the server's `result` against the bids and the seed hash that this phone received. */
export function checkDraw(
  { auction, events }: ClosedRoom,
  result: AuctionResult,
  committedSeedHash: string | null,
): DrawCheck {
  const seedHash = committedSeedHash ?? auction.seedHash;
  const areCandidatesValid = verifyCandidates(events, result);
  const isWinnerValid = verifyDraw({
    auctionId: auction.id,
    seedHash,
    seedHex: result.seedHex,
    ticketNumbers: result.candidateTicketNumbers,
    winnerTicketNumber: result.winnerTicketNumber,
  });
  const passingVerdict = committedSeedHash === null ? 'recomputed' : 'verified';
  const verdict = areCandidatesValid && isWinnerValid ? passingVerdict : 'failed';
  return { verdict, seedHash, areCandidatesValid, isWinnerValid };
}
