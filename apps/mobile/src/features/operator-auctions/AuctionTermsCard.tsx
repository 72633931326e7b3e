import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider, LiveBadge } from '../../ui';
import type { Auction } from '../auctions/queries';
import { AuctionHeading } from './AuctionHeading';

/** Identifies the auction that a form is about. */
export function AuctionTermsCard({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const { state, startsAt, topDiscountPaise } = auction;

  return (
    <Card gap="sm">
      <AuctionHeading auction={auction} badge={state === 'Live' && <LiveBadge />} />
      <Divider dashed />
      <DetailRow
        label={t('operatorAuctions.card.scheduledFor')}
        value={t('operatorAuctions.startTime', { startsAt })}
      />
      {topDiscountPaise !== null && (
        <DetailRow
          label={t('operatorAuctions.card.topDiscount')}
          value={formatRupees(topDiscountPaise)}
        />
      )}
    </Card>
  );
}
