import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useBidSender } from './bidding/use-bid-sender';
import { LiveRoom } from './live/LiveRoom';
import { ResultRoom } from './result/ResultRoom';
import { useCommittedSeedHash } from './result/use-committed-seed-hash';
import { RoomBoundary, type RoomContentProps } from './room/RoomBoundary';
import { useRoom } from './room/use-room';
import { WaitingRoom } from './waiting/WaitingRoom';

function AuctionRoom({ snapshot, query }: RoomContentProps) {
  const room = useRoom(snapshot);
  // Outlives the live room, so that a bid lost at the close or at a rescheduling is still reported.
  const sender = useBidSender(room);
  const committedSeedHash = useCommittedSeedHash(snapshot);
  const [hasEnteredBeforeClose] = useState(snapshot.result === null);
  const { state, result } = room.auction;

  if (state === 'Scheduled') {
    return <WaitingRoom room={room} query={query} delivery={sender.delivery} />;
  }
  if (result === null) return <LiveRoom room={room} query={query} sender={sender} />;
  return (
    <ResultRoom
      room={room}
      query={query}
      result={result}
      delivery={sender.delivery}
      committedSeedHash={committedSeedHash}
      animated={hasEnteredBeforeClose}
    />
  );
}

export function AuctionRoomScreen() {
  const { t } = useTranslation();
  return (
    <RoomBoundary
      title={t('auctionRoom.title')}
      skeleton={['summary', 'rows']}
      Content={AuctionRoom}
    />
  );
}
