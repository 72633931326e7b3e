import {
  formatCountdown,
  MAXIMUM_TIMER_RESET_COUNT,
  TIMER_RESET_MS,
  type AuctionEvent,
} from '@chit/domain';
import type { Translator } from '@chit/locales';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Dices from 'lucide-react-native/icons/dices';
import Gavel from 'lucide-react-native/icons/gavel';
import TimerReset from 'lucide-react-native/icons/timer-reset';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '../../../ui';

type RoomEvent = Exclude<AuctionEvent, { type: 'bid' }>;

const ICONS_BY_TYPE = {
  opened: Gavel,
  timerReset: TimerReset,
  rescheduled: CalendarClock,
  suspended: CirclePause,
  tied: Dices,
  closed: Trophy,
};

function describeEvent(t: Translator, event: RoomEvent): string {
  switch (event.type) {
    case 'opened':
      return t('auctionRoom.stream.opened', { createdAt: event.createdAt });
    case 'timerReset': {
      const count = MAXIMUM_TIMER_RESET_COUNT - event.resetCount;
      const countdown = formatCountdown(TIMER_RESET_MS);
      return count === 0
        ? t('auctionRoom.stream.lastTimerReset', { countdown })
        : t('auctionRoom.stream.timerReset', { countdown, count });
    }
    case 'rescheduled':
      return t('auctionRoom.movedTo', { startsAt: event.startsAt });
    case 'suspended':
      return t('auctions.timing.suspended');
    case 'tied':
      return t('auctionRoom.tiedCount', { ticketCount: event.ticketNumbers.length });
    case 'closed':
      return t('auctionRoom.result.winner', { ticketNumber: event.result.winnerTicketNumber });
  }
}

export function EventLine({ event }: { event: RoomEvent }) {
  const { t } = useTranslation();
  const color = event.type === 'closed' ? 'accent' : 'textMuted';

  return (
    <Row justify="center" paddingY="sm">
      <Icon icon={ICONS_BY_TYPE[event.type]} size="sm" color={color} />
      <Text variant="caption" color={color}>
        {describeEvent(t, event)}
      </Text>
    </Row>
  );
}
