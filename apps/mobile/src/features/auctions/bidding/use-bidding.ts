import { listTopBids, validateBid, type BidRefusal } from '@chit/domain';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useDevice } from '../../../device';
import { getStanding } from '../live/standing';
import type { Ticket } from '../queries';
import type { RoomState } from '../room/room-state';
import { isLargeJump } from './quick-steps';
import type { BidSender } from './use-bid-sender';

export interface BidRequest {
  discountPaise: number;
  /** False when the user may not have seen this amount, which then needs confirmation. */
  isAmountRead: boolean;
}

export interface DraftBid {
  ticket: Ticket;
  discountPaise: number;
}

/** Takes a bid of `ticket` through validation, confirmation where it is needed, and delivery. */
export function useBidding(room: RoomState, ticket: Ticket, sender: BidSender) {
  const { haptics } = useDevice();
  const { delivery, isBusy, sendBid, resetDelivery } = sender;
  const [localRefusal, setLocalRefusal] = useState<BidRefusal | null>(null);
  const [draft, setDraft] = useState<DraftBid | null>(null);
  const [confirmedTicketNumber, setConfirmedTicketNumber] = useState<number | null>(null);
  const { auction, lastBidsByTicket } = room;
  const { ticketNumber, membershipId } = ticket;

  function needsConfirmation({ discountPaise, isAmountRead }: BidRequest): boolean {
    // A confirmed bid counts even if it was refused, so that losing a race costs no second sheet.
    const hasSeenTerms =
      confirmedTicketNumber === ticketNumber || lastBidsByTicket[ticketNumber]?.isAdvance === false;
    const isRaisingOwnBid = getStanding(room) === 'leading';
    return !hasSeenTerms || !isAmountRead || isRaisingOwnBid || isLargeJump(auction, discountPaise);
  }

  function validateAmount(discountPaise: number): BidRefusal | null {
    return validateBid(auction.limits, listTopBids(auction), { ticketNumber, discountPaise });
  }

  function clearRefusal(): void {
    setLocalRefusal(null);
    if (delivery.status === 'refused') resetDelivery();
  }

  function requestBid(request: BidRequest): void {
    const { discountPaise } = request;
    const refusal = validateAmount(discountPaise);
    clearRefusal();
    if (refusal !== null) {
      setLocalRefusal(refusal);
      haptics.playFeedback('error');
      return;
    }
    Keyboard.dismiss();
    if (needsConfirmation(request)) setDraft({ ticket, discountPaise });
    else sendBid({ membershipId, discountPaise });
  }

  function confirmDraft(bid: DraftBid): void {
    setDraft(null);
    setConfirmedTicketNumber(bid.ticket.ticketNumber);
    sendBid({ membershipId: bid.ticket.membershipId, discountPaise: bid.discountPaise });
  }

  return {
    delivery,
    isBusy,
    localRefusal,
    draft,
    validateAmount,
    requestBid,
    setDraft,
    confirmDraft,
    sendBid,
    clearRefusal,
  };
}

export type Bidding = ReturnType<typeof useBidding>;
