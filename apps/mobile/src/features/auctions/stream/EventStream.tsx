import type { AuctionEvent } from '@chit/domain';
import { LegendList } from '@legendapp/list/react-native';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Skeleton, SPACING, Stack } from '../../../ui';
import type { Ticket } from '../queries';
import { findTicket } from '../tickets';
import { BidBubble } from './BidBubble';
import { EventLine } from './EventLine';

/** The list gets only the latest events, so that a new bid costs the same in a long auction. */
const PAGE_SIZE = 50;
const ESTIMATED_ROW_HEIGHT_DP = 50;

interface EventStreamProps {
  events: readonly AuctionEvent[];
  tickets: readonly Ticket[];
  /** Follows the last event. */
  footer?: ReactElement | null;
  bottomInsetDp?: number;
}

function getEventKey(event: AuctionEvent): string {
  return String(event.sequence);
}

/** The auction's events as a chat, which follows the newest until the user scrolls up. */
export function EventStream({ events, tickets, footer, bottomInsetDp = 0 }: EventStreamProps) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const visibleEvents = useMemo(() => events.slice(-visibleCount), [events, visibleCount]);
  const renderEvent = useCallback(
    ({ item: event }: { item: AuctionEvent }) =>
      event.type === 'bid' ? (
        <BidBubble bid={event} isOwn={findTicket(tickets, event.ticketNumber) !== undefined} />
      ) : (
        <EventLine event={event} />
      ),
    [tickets],
  );

  if (events.length === 0) {
    return (
      <Stack flex padding="lg" style={{ overflow: 'hidden' }}>
        <Skeleton shapes={['rows']} />
      </Stack>
    );
  }
  return (
    <LegendList
      data={visibleEvents}
      keyExtractor={getEventKey}
      renderItem={renderEvent}
      extraData={renderEvent}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_DP}
      recycleItems={false}
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      ListHeaderComponent={
        events.length > visibleCount ? (
          <Button
            variant="text"
            label={t('auctionRoom.stream.showEarlier')}
            onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
          />
        ) : null
      }
      ListFooterComponent={footer}
      style={{ flex: 1 }}
      contentContainerStyle={{
        paddingLeft: SPACING.lg,
        paddingRight: SPACING.lg,
        paddingBottom: SPACING.sm + bottomInsetDp,
      }}
    />
  );
}
