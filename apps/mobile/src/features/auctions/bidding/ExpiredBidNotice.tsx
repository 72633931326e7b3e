import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import type { BidDelivery } from './use-bid-sender';

export function ExpiredBidNotice({ delivery }: { delivery: BidDelivery }) {
  const { t } = useTranslation();
  if (delivery.status !== 'expired') return null;

  const { discountPaise } = delivery.bid;
  return <Notice tone="danger" message={t('auctionRoom.bid.expired', { discountPaise })} />;
}
