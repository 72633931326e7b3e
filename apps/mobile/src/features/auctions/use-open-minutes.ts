import { useTranslation } from 'react-i18next';

import { openDocument } from '../documents';
import type { AuctionSummary } from './queries';

export function useOpenMinutes() {
  const { t } = useTranslation();

  return ({
    id,
    groupCode,
    monthNumber,
  }: Pick<AuctionSummary, 'id' | 'groupCode' | 'monthNumber'>) =>
    openDocument({
      path: `/auctions/${id}/minutes`,
      title: t('settlements.minutes.title'),
      fileName: `minutes-${groupCode}-month-${monthNumber}`,
    });
}
