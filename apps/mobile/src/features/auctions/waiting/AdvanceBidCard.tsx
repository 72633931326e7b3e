import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Card, Notice, Row, Stat, StatRow, Text, TicketBadge } from '../../../ui';
import { previewWin } from '../bidding/preview-win';
import type { Auction } from '../queries';
import { findTicket, getEligibility } from '../tickets';

interface AdvanceBidCardProps {
  auction: Auction;
  advanceBid: NonNullable<Auction['advanceBid']>;
}

export function AdvanceBidCard({ auction, advanceBid }: AdvanceBidCardProps) {
  const { t } = useTranslation();
  const { ticketNumber, maximumDiscountPaise, isEnteredByOperator } = advanceBid;
  const { payoutPaise } = previewWin(auction, maximumDiscountPaise);
  const ticket = findTicket(auction.tickets, ticketNumber);

  return (
    <Card gap="sm">
      <Row justify="between">
        <Text variant="heading">{t('auctionRoom.advance.title')}</Text>
        <TicketBadge ticketNumber={ticketNumber} highlighted />
      </Row>
      <StatRow>
        <Stat
          label={t('auctionRoom.advance.maximum')}
          value={formatRupees(maximumDiscountPaise)}
          color="accent"
        />
        <Stat label={t('auctionRoom.advance.payout')} value={formatRupees(payoutPaise)} />
      </StatRow>
      <Text variant="caption" color="textMuted">
        {t(
          isEnteredByOperator
            ? 'auctionRoom.advance.enteredByBranch'
            : 'auctionRoom.advance.explanation',
        )}
      </Text>
      {ticket && getEligibility(ticket) !== 'eligible' && (
        <Notice tone="warning" message={t('auctionRoom.advance.needsPayment')} />
      )}
    </Card>
  );
}
