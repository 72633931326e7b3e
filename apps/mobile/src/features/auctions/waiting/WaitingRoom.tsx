import { MINUTE_MS } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '../../../device';
import {
  Button,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Stack,
  StaleDataNotice,
  TicketBadge,
  type QueryState,
} from '../../../ui';
import { ExpiredBidNotice } from '../bidding/ExpiredBidNotice';
import type { BidDelivery } from '../bidding/use-bid-sender';
import type { Auction, Ticket } from '../queries';
import { ReconnectingChip } from '../room/ReconnectingChip';
import type { RoomState } from '../room/room-state';
import { useKeepAwake } from '../room/use-keep-awake';
import { canBid, canBidInAdvance } from '../tickets';
import { useHasReached } from '../use-countdown';
import { useTicketAdvice } from '../use-ticket-advice';
import { AdvanceBidActions } from './AdvanceBidActions';
import { AdvanceBidCard } from './AdvanceBidCard';
import { PastResults } from './PastResults';
import { RulesRow } from './RulesRow';
import { ScheduleNotices } from './ScheduleNotices';
import { StartCard } from './StartCard';

/** The screen stays on from this long before the start, so that it is on when the room opens. */
const KEEP_AWAKE_LEAD_MS = 10 * MINUTE_MS;

interface WaitingRoomProps {
  room: RoomState;
  query: QueryState<Auction>;
  delivery: BidDelivery;
}

function TicketRow({ ticket }: { ticket: Ticket }) {
  const { title, message, action } = useTicketAdvice(ticket);

  return (
    <ListRow
      leading={<TicketBadge ticketNumber={ticket.ticketNumber} highlighted={canBid(ticket)} />}
      title={title}
      subtitle={message}
      subtitleColor={action ? 'warning' : 'textMuted'}
    >
      {action && (
        <Stack paddingY="xs">
          <Button compact {...action} />
        </Stack>
      )}
    </ListRow>
  );
}

export function WaitingRoom({ room, query, delivery }: WaitingRoomProps) {
  const { t } = useTranslation();
  const { auction } = room;
  const { planName, chitValuePaise, groupCode, monthNumber, tickets, advanceBid } = auction;
  const isOnline = useIsOnline();
  const hasStartTime = auction.suspensionCause === null;
  const isStartNear = useHasReached(auction.startsAt, KEEP_AWAKE_LEAD_MS);
  useKeepAwake(hasStartTime && isStartNear);

  return (
    <Screen
      title={t('auctions.planTitle', { planName, chitValuePaise })}
      subtitle={t('auctions.groupMonth', { groupCode, monthNumber })}
      headerRight={isOnline && room.connection === 'reconnecting' && <ReconnectingChip />}
      footer={tickets.some(canBidInAdvance) && <AdvanceBidActions auction={auction} />}
      onRefresh={query.refetch}
    >
      <StaleDataNotice query={query} />
      <ScheduleNotices room={room} />
      <ExpiredBidNotice delivery={delivery} />
      {hasStartTime && <StartCard auction={auction} />}
      {advanceBid && <AdvanceBidCard auction={auction} advanceBid={advanceBid} />}
      {tickets.length > 0 && (
        <Section title={t('auctionRoom.waiting.tickets')}>
          <RowGroup>
            {tickets.map((ticket) => (
              <TicketRow key={ticket.membershipId} ticket={ticket} />
            ))}
          </RowGroup>
        </Section>
      )}
      <RulesRow auction={auction} />
      <PastResults auction={auction} />
    </Screen>
  );
}
