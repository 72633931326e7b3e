import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { useActionBlocker } from '../../../session';
import { formatAmountInput, Select } from '../../../ui';
import type { Ticket } from '../queries';
import type { RoomState } from '../room/room-state';
import { canBid } from '../tickets';
import { useHasReached } from '../use-countdown';
import { BidConfirmationSheet } from './BidConfirmationSheet';
import { BidForm } from './BidForm';
import { BidStatus } from './BidStatus';
import { CapBid } from './CapBid';
import { QuickSteps } from './QuickSteps';
import { useBidForm } from './use-bid-form';
import type { BidSender } from './use-bid-sender';
import { useBidding, type DraftBid } from './use-bidding';

interface BidPanelProps {
  room: RoomState;
  defaultTicket: Ticket;
  sender: BidSender;
}

/** Returns why no bid can be sent now, or null. */
function useBlockedReason({ auction, connection }: RoomState): string | null {
  const { t } = useTranslation();
  const blocker = useActionBlocker('bid');
  const hasEnded = useHasReached(auction.endsAt);

  if (blocker) return blocker.message;
  if (connection !== 'current') return t('auctionRoom.bid.awaitingState');
  return hasEnded || auction.state !== 'Live' ? t('auctionRoom.bid.awaitingResult') : null;
}

export function BidPanel({ room, defaultTicket, sender }: BidPanelProps) {
  const { t } = useTranslation();
  const { auction } = room;
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [selectedTicketNumber, setSelectedTicketNumber] = useState<number | null>(null);
  const eligibleTickets = auction.tickets.filter(canBid);
  const ticket =
    eligibleTickets.find(({ ticketNumber }) => ticketNumber === selectedTicketNumber) ??
    defaultTicket;
  const bidding = useBidding(room, ticket, sender);
  const form = useBidForm(bidding.delivery);
  const amountText = useWatch({ control: form.control, name: 'discountPaise' });
  const blockedReason = useBlockedReason(room);
  const isBlocked = blockedReason !== null;
  const isCapReached = auction.topDiscountPaise === auction.limits.capPaise;
  // The keyboard and the notice of an unconfirmed bid each need the height of the quick steps.
  const hasQuickSteps = !isKeyboardVisible && bidding.delivery.status !== 'unconfirmed';

  function raiseDraft(draft: DraftBid) {
    form.setValue('discountPaise', formatAmountInput(draft.discountPaise));
    bidding.setDraft(draft);
  }

  return (
    <>
      <BidStatus room={room} bidding={bidding} blockedReason={blockedReason} />
      {eligibleTickets.length > 1 && !isKeyboardVisible && (
        <Select
          compact
          label={t('auctionRoom.bid.chooseTicket')}
          options={eligibleTickets.map(({ ticketNumber }) => ({
            value: ticketNumber,
            label: t('auctionRoom.bid.withTicket', { ticketNumber }),
          }))}
          value={ticket.ticketNumber}
          onChange={setSelectedTicketNumber}
        />
      )}
      {isCapReached ? (
        <CapBid auction={auction} ticket={ticket} bidding={bidding} disabled={isBlocked} />
      ) : (
        <>
          {hasQuickSteps && (
            <QuickSteps
              auction={auction}
              hasTypedAmount={amountText !== ''}
              disabled={isBlocked || bidding.isBusy}
              onBid={bidding.requestBid}
            />
          )}
          <BidForm auction={auction} bidding={bidding} form={form} disabled={isBlocked} />
        </>
      )}
      {bidding.draft && (
        <BidConfirmationSheet
          room={room}
          draft={bidding.draft}
          blockedReason={blockedReason}
          onRaise={raiseDraft}
          onConfirm={bidding.confirmDraft}
          onClose={() => bidding.setDraft(null)}
        />
      )}
    </>
  );
}
