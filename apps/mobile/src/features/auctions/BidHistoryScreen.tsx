import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../device';
import { EmptyState, Screen } from '../../ui';
import { RoomBoundary, type RoomContentProps } from './room/RoomBoundary';
import { useRoom } from './room/use-room';
import { EventStream } from './stream/EventStream';

function BidHistory({ snapshot }: RoomContentProps) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const { auction, events } = useRoom(snapshot);
  const { groupCode, monthNumber, tickets } = auction;
  const isUnavailable = !isOnline && events.length === 0;

  return (
    <Screen
      scroll={isUnavailable}
      title={t('auctionRoom.history')}
      subtitle={t('auctions.groupMonth', { groupCode, monthNumber })}
    >
      {isUnavailable ? (
        <EmptyState
          illustration="offline"
          title={t('ui.offline.title')}
          message={t('ui.offline.noData')}
        />
      ) : (
        <EventStream events={events} tickets={tickets} bottomInsetDp={insets.bottom} />
      )}
    </Screen>
  );
}

export function BidHistoryScreen() {
  const { t } = useTranslation();
  return <RoomBoundary title={t('auctionRoom.history')} skeleton={['rows']} Content={BidHistory} />;
}
