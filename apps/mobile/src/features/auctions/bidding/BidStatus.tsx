import { calculateMinimumBid } from '@chit/domain';
import type { LucideIcon } from 'lucide-react-native';
import Dices from 'lucide-react-native/icons/dices';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import { ErrorNotice, Icon, Notice, Row, Text, type ColorName } from '../../../ui';
import { getStanding, type Standing } from '../live/standing';
import type { RoomState } from '../room/room-state';
import type { Bidding } from './use-bidding';

interface StatusLineProps {
  icon: LucideIcon;
  color: ColorName;
  text: string;
}

const STYLES_BY_STANDING: Record<Standing, Omit<StatusLineProps, 'text'>> = {
  leading: { icon: Trophy, color: 'success' },
  tied: { icon: Dices, color: 'warning' },
  outbid: { icon: TrendingUp, color: 'danger' },
};

function StatusLine({ icon, color, text }: StatusLineProps) {
  return (
    <Row justify="center" aria-live="polite">
      <Icon icon={icon} size="sm" color={color} />
      <Text variant="caption" weight="semibold" color={color}>
        {text}
      </Text>
    </Row>
  );
}

function StandingLine({ room, minimumBidPaise }: { room: RoomState; minimumBidPaise: number }) {
  const { t } = useTranslation();
  const standing = getStanding(room);
  if (standing === null) return null;

  const maximumDiscountPaise = room.auction.advanceBid?.maximumDiscountPaise ?? 0;
  return (
    <>
      <StatusLine {...STYLES_BY_STANDING[standing]} text={t(`auctionRoom.standing.${standing}`)} />
      {maximumDiscountPaise >= minimumBidPaise && (
        <Text variant="caption" color="textMuted" align="center">
          {t('auctions.advanceBidUpTo', { maximumDiscountPaise })}
        </Text>
      )}
    </>
  );
}

interface BidStatusProps {
  room: RoomState;
  bidding: Bidding;
  blockedReason: string | null;
}

/** Shows the most urgent of: a blocked input, a refusal, an undelivered bid, the user's standing. */
export function BidStatus({ room, bidding, blockedReason }: BidStatusProps) {
  const { t } = useTranslation();
  const { delivery, localRefusal } = bidding;
  const { limits, topDiscountPaise } = room.auction;
  const minimumBidPaise = calculateMinimumBid(limits, topDiscountPaise);
  const amounts = { minimumBidPaise, capPaise: limits.capPaise };
  const serverError = delivery.status === 'refused' ? delivery.error : null;

  if (blockedReason !== null)
    return <StatusLine icon={Hourglass} color="warning" text={blockedReason} />;
  if (localRefusal === 'BID_STEP_TOO_SMALL' || hasErrorCode(serverError, 'BID_STEP_TOO_SMALL')) {
    return (
      <Notice
        tone="danger"
        title={t('errors.BID_STEP_TOO_SMALL')}
        message={t('auctionRoom.bid.belowMinimum', amounts)}
      />
    );
  }
  if (localRefusal !== null)
    return <Notice tone="danger" message={t(`errors.${localRefusal}`, amounts)} />;
  if (serverError !== null) return <ErrorNotice error={serverError} />;
  if (delivery.status === 'sending') {
    const text = t('auctionRoom.bid.sending', { discountPaise: delivery.bid.discountPaise });
    return <StatusLine icon={Hourglass} color="textMuted" text={text} />;
  }
  if (delivery.status === 'unconfirmed') {
    return (
      <Notice
        tone="warning"
        message={t('auctionRoom.bid.unconfirmed', { discountPaise: delivery.bid.discountPaise })}
        action={{
          label: t('auctionRoom.bid.resend'),
          onPress: () => bidding.sendBid(delivery.bid),
        }}
      />
    );
  }
  return <StandingLine room={room} minimumBidPaise={minimumBidPaise} />;
}
