import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import { useActionBlocker } from '../../../session';
import {
  Illustration,
  LiveBadge,
  Screen,
  Stack,
  StaleDataNotice,
  Text,
  useIsRowWidthLimited,
  type QueryState,
} from '../../../ui';
import { BidPanel } from '../bidding/BidPanel';
import type { Auction } from '../queries';
import { ReconnectingChip } from '../room/ReconnectingChip';
import type { RoomState } from '../room/room-state';
import { useKeepAwake } from '../room/use-keep-awake';
import { EventStream } from '../stream/EventStream';
import { selectDefaultTicket } from './standing';
import { TopBidCard } from './TopBidCard';
import { useOutbidHaptic } from './use-outbid-haptic';
import { RootedNotice, WatchingNotice } from './WatchingNotice';

interface LiveRoomProps {
  room: RoomState;
  query: QueryState<Auction>;
}

function NoBidsHint() {
  const { t } = useTranslation();

  return (
    <Stack align="center" gap="sm" padding="lg">
      <Illustration name="auction" size="sm" />
      <Text align="center">{t('auctionRoom.rules.discount')}</Text>
      <Text variant="caption" color="textMuted" align="center">
        {t('auctionRoom.rules.noBids')}
      </Text>
    </Stack>
  );
}

function LiveFooter({ room, query }: LiveRoomProps) {
  const blocker = useActionBlocker('bid');
  const defaultTicket = selectDefaultTicket(room);

  if (defaultTicket === undefined) {
    return (
      <>
        <StaleDataNotice query={query} />
        <WatchingNotice tickets={room.auction.tickets} />
      </>
    );
  }
  if (blocker?.reason === 'rooted') return <RootedNotice message={blocker.message} />;
  return <BidPanel room={room} defaultTicket={defaultTicket} />;
}

export function LiveRoom({ room, query }: LiveRoomProps) {
  const { t } = useTranslation();
  const { auction, events, presentCount, connection } = room;
  const { planName, chitValuePaise, groupCode, monthNumber } = auction;
  const isReconnecting = !useIsOnline() || connection === 'reconnecting';
  // In a narrow header the badge would wrap, and take a line from the bids.
  const liveBadge = useIsRowWidthLimited() ? null : <LiveBadge />;
  useKeepAwake();
  useOutbidHaptic(room);

  return (
    <Screen
      scroll={false}
      title={t('auctions.planTitle', { planName, chitValuePaise })}
      subtitle={
        connection === 'current'
          ? t('auctionRoom.monthPresence', { monthNumber, presentCount })
          : t('auctions.groupMonth', { groupCode, monthNumber })
      }
      headerRight={isReconnecting ? <ReconnectingChip /> : liveBadge}
      footer={<LiveFooter room={room} query={query} />}
    >
      <Stack paddingX="lg" style={{ flexShrink: 0 }}>
        <TopBidCard auction={auction} />
      </Stack>
      <EventStream
        events={events}
        tickets={auction.tickets}
        footer={auction.bidCount === 0 ? <NoBidsHint /> : null}
      />
    </Screen>
  );
}
