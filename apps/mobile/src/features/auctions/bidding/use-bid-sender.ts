import { calculateMinimumBid } from '@chit/domain';
import { useEffect, useState } from 'react';

import { hasErrorCode, isRejection } from '../../../api';
import { useDevice } from '../../../device';
import { usePlaceBid } from '../queries';
import type { RoomState } from '../room/room-state';

/** Far shorter than the request's timeout, because the auction may have only seconds left. */
const RESPONSE_TIMEOUT_MS = 4000;

interface BidBody {
  membershipId: string;
  discountPaise: number;
}

export type BidDelivery =
  | { status: 'idle' }
  | { status: 'sending'; bid: BidBody }
  /** The server accepted `bid`, and its event has not arrived yet. */
  | { status: 'acknowledged'; bid: BidBody }
  | { status: 'accepted'; bid: BidBody }
  | { status: 'refused'; error: unknown }
  /** No response arrived. Sending the same `bid` again reuses its idempotency key. */
  | { status: 'unconfirmed'; bid: BidBody }
  /** `bid` did not reach the server before a higher bid or the auction's end. */
  | { status: 'expired'; bid: BidBody };

export type BidSender = ReturnType<typeof useBidSender>;

function isBidInStream({ auction, lastBidsByTicket }: RoomState, bid: BidBody): boolean {
  const ticket = auction.tickets.find(({ membershipId }) => membershipId === bid.membershipId);
  const lastBid = ticket && lastBidsByTicket[ticket.ticketNumber];
  return lastBid !== undefined && lastBid.discountPaise >= bid.discountPaise;
}

/** True when the stream is complete, and the server can no longer accept `bid`. */
function hasBidExpired({ auction, events }: RoomState, bid: BidBody): boolean {
  const { lastSequence, result, limits, topDiscountPaise } = auction;
  if (events.length < lastSequence) return false;
  return result !== null || bid.discountPaise < calculateMinimumBid(limits, topDiscountPaise);
}

/** Sends bids, and never retries by itself. The stream confirms a bid whose response is lost. */
export function useBidSender(room: RoomState) {
  const { haptics } = useDevice();
  const command = usePlaceBid();
  const [timedOutInput, setTimedOutInput] = useState<unknown>(null);
  const { variables: input, isPending, error } = command;

  function getDelivery(): BidDelivery {
    if (input === undefined) return { status: 'idle' };
    const bid = input.body;
    if (hasErrorCode(error, 'AUCTION_ENDED')) return { status: 'expired', bid };
    if (isRejection(error)) return { status: 'refused', error };
    if (isBidInStream(room, bid)) return { status: 'accepted', bid };
    if (command.isSuccess) return { status: 'acknowledged', bid };
    if (isPending && timedOutInput !== input) return { status: 'sending', bid };
    return { status: hasBidExpired(room, bid) ? 'expired' : 'unconfirmed', bid };
  }
  const delivery = getDelivery();

  useEffect(() => {
    if (!isPending) return;
    const timer = setTimeout(() => setTimedOutInput(input), RESPONSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isPending, input]);

  useEffect(() => {
    if (delivery.status === 'accepted') haptics.playFeedback('success');
    if (delivery.status === 'refused' || delivery.status === 'unconfirmed') {
      haptics.playFeedback('error');
    }
  }, [haptics, delivery.status]);

  return {
    delivery,
    isBusy: delivery.status === 'sending' || delivery.status === 'acknowledged',
    sendBid: (body: BidBody) => command.mutate({ path: { auctionId: room.auction.id }, body }),
    resetDelivery: command.reset,
  };
}
