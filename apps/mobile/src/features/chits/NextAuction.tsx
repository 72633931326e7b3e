import { useIsOnline } from '../../device';
import { AuctionBanner } from '../auctions';
import type { AuctionSummary } from '../auctions/queries';
import { useHasReached } from '../auctions/use-countdown';

/** Hidden offline once its end has passed, so that an old cache announces no live auction. */
export function NextAuction({ auction }: { auction: AuctionSummary }) {
  const isOnline = useIsOnline();
  const hasEnded = useHasReached(auction.endsAt);
  return hasEnded && !isOnline ? null : <AuctionBanner auction={auction} />;
}
