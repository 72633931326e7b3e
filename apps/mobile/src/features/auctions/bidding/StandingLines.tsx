import { calculateMinimumBid } from '@chit/domain';
import Dices from 'lucide-react-native/icons/dices';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../ui';
import { findUnplacedAdvanceBid, getStanding } from '../live/standing';
import type { RoomState } from '../room/room-state';
import { StatusLine } from './StatusLine';

const STYLES_BY_STANDING = {
  leading: { icon: Trophy, color: 'success' },
  tied: { icon: Dices, color: 'warning' },
  outbid: { icon: TrendingUp, color: 'danger' },
} as const;

export function StandingLine({ room }: { room: RoomState }) {
  const { t } = useTranslation();
  const standing = getStanding(room);
  if (standing !== null) {
    const text = t(`auctionRoom.standing.${standing}`);
    return <StatusLine {...STYLES_BY_STANDING[standing]} text={text} />;
  }

  const advanceBid = findUnplacedAdvanceBid(room);
  if (!advanceBid?.isOutbid) return null;
  const text = t('auctionRoom.advance.unplaced.outbid', advanceBid);
  return <StatusLine {...STYLES_BY_STANDING.outbid} text={text} />;
}

/** Shown while the server will still outbid other tickets for the user. */
export function AdvanceBidLine({ room }: { room: RoomState }) {
  const { t } = useTranslation();
  const { advanceBid, limits, topDiscountPaise } = room.auction;
  if (advanceBid === null || getStanding(room) === null) return null;

  const { maximumDiscountPaise } = advanceBid;
  if (maximumDiscountPaise < calculateMinimumBid(limits, topDiscountPaise)) return null;
  return (
    <Text variant="caption" color="textMuted" align="center">
      {t('auctions.advanceBidUpTo', { maximumDiscountPaise })}
    </Text>
  );
}
