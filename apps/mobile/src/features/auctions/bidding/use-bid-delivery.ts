import { useEffect, useState } from 'react';

import { isRejection } from '../../../api';
import { useDevice } from '../../../device';
import { usePlaceBid } from '../queries';
import type { RoomState } from '../room/room-state';

/** Far shorter than the request's timeout, because the auction may have only seconds left. */
const RESPONSE_TIMEOUT_MS = 4000;

interface BidBody {
  membershipId: string;
  discountPaise: number;
}

type BidDelivery =
  | { status: 'idle' | 'accepted' }
  | { status: 'refused'; error: unknown }
  | { status: 'sending'; bid: BidBody }
  /** No response arrived. Sending the same `bid` again reuses its idempotency key. */
  | { status: 'unconfirmed'; bid: BidBody };

function isBidInStream({ auction, lastBidsByTicket }: RoomState, bid: BidBody): boolean {
  const ticket = auction.tickets.find(({ membershipId }) => membershipId === bid.membershipId);
  const lastBid = ticket && lastBidsByTicket[ticket.ticketNumber];
  return lastBid !== undefined && lastBid.discountPaise >= bid.discountPaise;
}

/** Sends bids, and never retries by itself. The stream confirms a bid whose response is lost. */
export function useBidDelivery(room: RoomState) {
  const { haptics } = useDevice();
  const command = usePlaceBid();
  const [timedOutInput, setTimedOutInput] = useState<unknown>(null);
  const { variables: input, isPending, error } = command;

  function getDelivery(): BidDelivery {
    if (input === undefined) return { status: 'idle' };
    if (isRejection(error)) return { status: 'refused', error };
    if (isBidInStream(room, input.body)) return { status: 'accepted' };
    const isUnconfirmed = error !== null || (isPending && timedOutInput === input);
    return { status: isUnconfirmed ? 'unconfirmed' : 'sending', bid: input.body };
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
    sendBid: (body: BidBody) => command.mutate({ path: { auctionId: room.auction.id }, body }),
    resetDelivery: command.reset,
  };
}
