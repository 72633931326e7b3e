import { translateReason } from '@chit/locales';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { useAppLanguage } from '../../../session';
import { Notice } from '../../../ui';
import { getStanding } from '../live/standing';
import type { RoomState } from '../room/room-state';

/** Explains a suspension or a new start time, and the bids that were placed before it. */
export function ScheduleNotices({ room }: { room: RoomState }) {
  const { t } = useTranslation();
  const { language } = useAppLanguage();
  const { auction, events } = room;
  const { suspensionCause, startsAt, topDiscountPaise } = auction;
  const rescheduling = events.filter((event) => event.type === 'rescheduled').at(-1);
  const standing = getStanding(room);

  return (
    <>
      {suspensionCause !== null && (
        <Notice
          tone="warning"
          icon={CirclePause}
          title={t('auctions.timing.suspended')}
          message={t(`auctionRoom.waiting.suspension.${suspensionCause}`)}
        />
      )}
      {suspensionCause === null && rescheduling && (
        <Notice
          tone="warning"
          icon={CalendarClock}
          title={t('auctionRoom.movedTo', { startsAt })}
          message={
            rescheduling.reason === null
              ? t('auctionRoom.waiting.outage')
              : translateReason(rescheduling.reason, language)
          }
        />
      )}
      {topDiscountPaise !== null && (
        <Notice
          icon={Gavel}
          title={standing === null ? undefined : t(`auctionRoom.standing.${standing}`)}
          message={t('auctionRoom.waiting.bidsStand', { topDiscountPaise })}
          onPress={() => router.push(`/auctions/${auction.id}/history`)}
        />
      )}
    </>
  );
}
