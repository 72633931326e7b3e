import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';

import { Button, Notice, Text } from '../../../ui';
import type { Auction, Ticket } from '../queries';
import type { Bidding } from './use-bidding';

interface CapBidProps {
  auction: Auction;
  ticket: Ticket;
  bidding: Bidding;
  disabled: boolean;
}

/** Replaces the bid form once the top bid is the cap, which is then the only valid bid. */
export function CapBid({ auction, ticket, bidding, disabled }: CapBidProps) {
  const { t } = useTranslation();
  const { capPaise } = auction.limits;

  if (auction.topTicketNumbers.includes(ticket.ticketNumber)) {
    return <Notice title={t('auctionRoom.bid.capPlaced')} message={t('auctionRoom.rules.tie')} />;
  }
  return (
    <>
      <Button
        variant="accent"
        icon={Dices}
        label={t('auctionRoom.bid.joinDraw', { capPaise })}
        busy={bidding.isBusy}
        disabled={disabled}
        onPress={() => bidding.requestBid({ discountPaise: capPaise, isAmountRead: true })}
      />
      <Text variant="caption" color="textMuted" align="center">
        {t('auctionRoom.rules.tie')}
      </Text>
    </>
  );
}
