import { ClosedAuctionCard } from './ClosedAuctionCard';
import { LiveAuctionCard } from './LiveAuctionCard';
import type { MonitoredAuction } from './queries';
import { SuspendedAuctionCard } from './SuspendedAuctionCard';
import { UpcomingAuctionCard } from './UpcomingAuctionCard';

export function AuctionCard({ auction }: { auction: MonitoredAuction }) {
  const { result, state, suspensionCause } = auction;
  if (result !== null) return <ClosedAuctionCard auction={auction} result={result} />;
  if (suspensionCause !== null) {
    return <SuspendedAuctionCard auction={auction} cause={suspensionCause} />;
  }
  if (state === 'Scheduled') return <UpcomingAuctionCard auction={auction} />;
  return <LiveAuctionCard auction={auction} />;
}
