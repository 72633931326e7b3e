import { calculateMinimumBid } from '@chit/domain';
import { useEffect, useState } from 'react';

import { hasErrorCode, isRejection, useCacheItem } from '../../../api';
import { useDevice } from '../../../device';
import { usePlaceBid } from '../queries';
import { hasAllEvents, type RoomState } from '../room/room-state';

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
  /** No response arrived. `bid` can be sent again, as the server accepts it at most once. */
  | { status: 'unconfirmed'; bid: BidBody }
  /** `bid` did not reach the server before a higher bid, or before bidding stopped. */
  | { status: 'expired'; bid: BidBody };

export type BidSender = ReturnType<typeof useBidSender>;

function isBidInStream({ auction, lastBidsByTicket }: RoomState, bid: BidBody): boolean {
  const ticket = auction.tickets.find(({ membershipId }) => membershipId === bid.membershipId);
  const lastBid = ticket && lastBidsByTicket[ticket.ticketNumber];
  return lastBid !== undefined && lastBid.discountPaise >= bid.discountPaise;
}

/** True when the stream is complete, and the server can no longer accept `bid`. */
function hasBidExpired(room: RoomState, bid: BidBody): boolean {
  const { state, result, limits, topDiscountPaise } = room.auction;
  if (!hasAllEvents(room)) return false;
  // A cached snapshot can be Scheduled because it predates the opening.
  if (state === 'Scheduled') return room.connection === 'current';
  return result !== null || bid.discountPaise < calculateMinimumBid(limits, topDiscountPaise);
}

/** Sends bids, and never retries by itself. The stream confirms a bid whose response is lost. */
export function useBidSender(room: RoomState) {
  const { haptics } = useDevice();
  const command = usePlaceBid();
  const [timedOutInput, setTimedOutInput] = useState<unknown>(null);
  const { variables: input, isPending, error } = command;
  // Stored until it is accepted or refused, so that a later visit still reports its outcome.
  const { item: storedBidJson, setItem: storeBidJson } = useCacheItem(
    `auctions.sentBid.${room.auction.id}`,
  );
  const storedBid = storedBidJson === null ? undefined : (JSON.parse(storedBidJson) as BidBody);

  function getDelivery(): BidDelivery {
    const bid = input?.body ?? storedBid;
    if (bid === undefined) return { status: 'idle' };
    if (isBidInStream(room, bid)) return { status: 'accepted', bid };
    if (hasErrorCode(error, 'AUCTION_ENDED') || hasErrorCode(error, 'AUCTION_NOT_OPEN')) {
      return { status: 'expired', bid };
    }
    if (isRejection(error)) return { status: 'refused', error };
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

  useEffect(() => {
    if (delivery.status === 'accepted' || delivery.status === 'refused') void storeBidJson(null);
  }, [storeBidJson, delivery.status]);

  function sendBid(body: BidBody): void {
    void storeBidJson(JSON.stringify(body));
    command.mutate({ path: { auctionId: room.auction.id }, body });
  }

  return {
    delivery,
    isBusy: delivery.status === 'sending' || delivery.status === 'acknowledged',
    sendBid,
    resetDelivery: command.reset,
  };
}
