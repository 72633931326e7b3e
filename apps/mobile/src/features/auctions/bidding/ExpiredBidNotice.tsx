import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';

export function ExpiredBidNotice({ discountPaise }: { discountPaise: number }) {
  const { t } = useTranslation();
  return <Notice tone="danger" message={t('auctionRoom.bid.expired', { discountPaise })} />;
}
