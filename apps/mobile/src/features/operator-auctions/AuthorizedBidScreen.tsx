import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryBoundary } from '../../ui';
import { useAuction } from '../auctions/queries';
import { AuthorizedBidForm } from './AuthorizedBidForm';
import { useAuctionTickets } from './queries';

const SKELETON = ['summary', 'fieldCard', 'row'] as const;

export function AuthorizedBidScreen() {
  const { t } = useTranslation();
  const { auctionId } = useLocalSearchParams<{ auctionId: string }>();
  const auctionQuery = useAuction(auctionId);
  const ticketsQuery = useAuctionTickets(auctionId);
  const title = t('operatorAuctions.advanceBid.title');

  return (
    <QueryBoundary query={auctionQuery} title={title} skeleton={SKELETON}>
      {(auction) => (
        <QueryBoundary query={ticketsQuery} title={title} skeleton={SKELETON}>
          {({ items }) => <AuthorizedBidForm auction={auction} tickets={items} />}
        </QueryBoundary>
      )}
    </QueryBoundary>
  );
}
