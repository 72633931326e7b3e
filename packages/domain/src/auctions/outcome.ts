import type { SettlementMethod } from '../vocabulary.ts';
import { type Bid, getTopDiscount, getTopTicketNumbers } from './bid.ts';
import { selectDrawWinner } from './draw.ts';
import { sortTicketNumbers } from './ticket-number.ts';

type EndedAuction = {
  auctionId: string;
  seedHex: string;
  commissionPaise: number;
  /** A bid that was eligible when made stands, so these are not checked again. */
  bids: readonly Bid[];
  eligibleTicketNumbers: readonly number[];
  /** Vacant tickets that have not won. */
  vacantTicketNumbers: readonly number[];
};

export type AuctionOutcome = {
  method: Extract<SettlementMethod, 'HighestBid' | 'TieDraw' | 'NoBidDraw' | 'VacantTicket'>;
  winnerTicketNumber: number;
  discountPaise: number;
  /** The tickets that the winner was selected from, ascending. */
  candidateTicketNumbers: number[];
};

function selectCandidates(auction: EndedAuction): {
  method: AuctionOutcome['method'];
  ticketNumbers: readonly number[];
} {
  const topTicketNumbers = getTopTicketNumbers(auction.bids);
  if (topTicketNumbers.length === 1) {
    return { method: 'HighestBid', ticketNumbers: topTicketNumbers };
  }
  if (topTicketNumbers.length > 1) return { method: 'TieDraw', ticketNumbers: topTicketNumbers };
  if (auction.eligibleTicketNumbers.length > 0) {
    return { method: 'NoBidDraw', ticketNumbers: auction.eligibleTicketNumbers };
  }
  return { method: 'VacantTicket', ticketNumbers: auction.vacantTicketNumbers };
}

/** Returns null when no ticket can win; an operator then reschedules the auction. */
export function selectAuctionOutcome(auction: EndedAuction): AuctionOutcome | null {
  const { method, ticketNumbers } = selectCandidates(auction);
  if (ticketNumbers.length === 0) return null;

  const { auctionId, seedHex } = auction;
  return {
    method,
    winnerTicketNumber: selectDrawWinner({ seedHex, auctionId, ticketNumbers }),
    discountPaise: getTopDiscount(auction.bids) ?? auction.commissionPaise,
    candidateTicketNumbers: sortTicketNumbers(ticketNumbers),
  };
}
