import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Divider, LiveBadge, Stat, StatRow, SummaryCard } from '../../ui';
import type { Auction } from '../auctions/queries';
import { AuctionHeading } from './AuctionHeading';

/** Identifies the auction that a form is about. */
export function AuctionTermsCard({ auction }: { auction: Auction }) {
  const { t } = useTranslation();
  const { state, startsAt, topDiscountPaise } = auction;

  return (
    <SummaryCard gap="sm">
      <AuctionHeading auction={auction} badge={state === 'Live' && <LiveBadge />} />
      <Divider dashed />
      <StatRow>
        <Stat
          label={t('operatorAuctions.card.scheduledFor')}
          value={t('operatorAuctions.startTime', { startsAt })}
        />
        {topDiscountPaise !== null && (
          <Stat
            label={t('auctions.topDiscount')}
            value={formatRupees(topDiscountPaise)}
            color="accent"
          />
        )}
      </StatRow>
    </SummaryCard>
  );
}
