import { calculateMinimumBid, formatCountdown } from '@chit/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Chip, Notice, Sheet, Text } from '../../../ui';
import { getStanding } from '../live/standing';
import type { RoomState } from '../room/room-state';
import { useRemainingMs } from '../use-countdown';
import type { DraftBid } from './use-bidding';
import { WinBreakdown } from './WinBreakdown';

/** Confirm appears where the bid button was, so the second tap of a double tap must miss it. */
const CONFIRM_DELAY_MS = 400;

interface BidConfirmationSheetProps {
  room: RoomState;
  draft: DraftBid;
  blockedReason: string | null;
  onRaise: (draft: DraftBid) => void;
  onConfirm: (draft: DraftBid) => void;
  onClose: () => void;
}

function CountdownChip({ endsAt }: { endsAt: string }) {
  return <Chip tone="warning" label={formatCountdown(useRemainingMs(endsAt))} />;
}

/** Only the user changes the amount: when it is outbid meanwhile, the sheet offers a new one. */
export function BidConfirmationSheet({
  room,
  draft,
  blockedReason,
  onRaise,
  onConfirm,
  onClose,
}: BidConfirmationSheetProps) {
  const { t } = useTranslation();
  const { auction } = room;
  const { ticket, discountPaise } = draft;
  const minimumBidPaise = calculateMinimumBid(auction.limits, auction.topDiscountPaise);
  const isOutbid = discountPaise < minimumBidPaise;
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setHasDelayElapsed(true), CONFIRM_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  // Notices go above the buttons, so that the buttons never move while the user reaches for them.
  const footer = (
    <>
      {blockedReason !== null && <Notice tone="warning" message={blockedReason} />}
      {blockedReason === null && isOutbid && (
        <Notice
          tone="warning"
          message={t('auctionRoom.confirm.outbid')}
          action={{
            label: t('auctionRoom.confirm.raise', { minimumBidPaise }),
            onPress: () => onRaise({ ticket, discountPaise: minimumBidPaise }),
          }}
        />
      )}
      <ButtonRow>
        <Button variant="secondary" label={t('ui.actions.cancel')} onPress={onClose} />
        <Button
          variant="accent"
          label={t('auctionRoom.confirm.submit')}
          disabled={!hasDelayElapsed || isOutbid || blockedReason !== null}
          onPress={() => onConfirm(draft)}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet
      visible
      title={t('auctionRoom.confirm.title', { discountPaise })}
      headerRight={<CountdownChip endsAt={auction.endsAt} />}
      footer={footer}
      onClose={onClose}
    >
      {auction.tickets.length > 1 && (
        <Text color="textMuted">
          {t('auctionRoom.bid.withTicket', { ticketNumber: ticket.ticketNumber })}
        </Text>
      )}
      {getStanding(room) === 'leading' && (
        <Notice tone="warning" message={t('auctionRoom.confirm.alreadyLeading')} />
      )}
      <WinBreakdown
        auction={auction}
        discountPaise={discountPaise}
        payoutLabel={t('auctionRoom.confirm.payout')}
      />
      {discountPaise === auction.limits.capPaise && (
        <Text variant="caption" color="textMuted">
          {t('auctionRoom.rules.tie')}
        </Text>
      )}
    </Sheet>
  );
}
