import { calculateMinimumBid } from '@chit/domain';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import { ErrorNotice, Icon, Notice, Row, Text, type ColorName } from '../../../ui';
import { getStanding, type Standing } from '../live/standing';
import type { RoomState } from '../room/room-state';
import { ExpiredBidNotice } from './ExpiredBidNotice';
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

/** An advance bid stays listed while input is blocked, because the server keeps placing it. */
function StandingLines({ room, blockedReason }: Omit<BidStatusProps, 'bidding'>) {
  const { t } = useTranslation();
  const { advanceBid, limits, topDiscountPaise } = room.auction;
  const standing = getStanding(room);
  const maximumDiscountPaise = advanceBid?.maximumDiscountPaise ?? 0;
  const isAdvanceBidActive =
    standing !== null && maximumDiscountPaise >= calculateMinimumBid(limits, topDiscountPaise);

  return (
    <>
      {blockedReason !== null && (
        <StatusLine icon={Hourglass} color="warning" text={blockedReason} />
      )}
      {blockedReason === null && standing !== null && (
        <StatusLine
          {...STYLES_BY_STANDING[standing]}
          text={t(`auctionRoom.standing.${standing}`)}
        />
      )}
      {isAdvanceBidActive && (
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

function StepRefusalNotice({ minimumBidPaise }: { minimumBidPaise: number }) {
  const { t } = useTranslation();

  return (
    <Notice
      tone="danger"
      title={t('errors.BID_STEP_TOO_SMALL')}
      message={t('auctionRoom.bid.belowMinimum', { minimumBidPaise })}
    />
  );
}

/** Shows the first that applies: a bid not yet in the stream, a blocked input, the standing. */
export function BidStatus({ room, bidding, blockedReason }: BidStatusProps) {
  const { t } = useTranslation();
  const { delivery, localRefusal } = bidding;
  const { limits, topDiscountPaise } = room.auction;
  const minimumBidPaise = calculateMinimumBid(limits, topDiscountPaise);
  const isBlocked = blockedReason !== null;

  if (localRefusal !== null && !isBlocked) {
    const amounts = { minimumBidPaise, capPaise: limits.capPaise };
    return localRefusal === 'BID_STEP_TOO_SMALL' ? (
      <StepRefusalNotice minimumBidPaise={minimumBidPaise} />
    ) : (
      <Notice tone="danger" message={t(`errors.${localRefusal}`, amounts)} />
    );
  }

  switch (delivery.status) {
    case 'sending': {
      const text = t('auctionRoom.bid.sending', { discountPaise: delivery.bid.discountPaise });
      return <StatusLine icon={Hourglass} color="textMuted" text={text} />;
    }
    case 'acknowledged': {
      const text = t('auctionRoom.bid.placed', { discountPaise: delivery.bid.discountPaise });
      return <StatusLine icon={Check} color="success" text={text} />;
    }
    case 'refused':
      return hasErrorCode(delivery.error, 'BID_STEP_TOO_SMALL') ? (
        <StepRefusalNotice minimumBidPaise={minimumBidPaise} />
      ) : (
        <ErrorNotice error={delivery.error} />
      );
    case 'unconfirmed': {
      const { discountPaise } = delivery.bid;
      return isBlocked ? (
        <Notice tone="warning" message={t('auctionRoom.bid.checking', { discountPaise })} />
      ) : (
        <Notice
          tone="warning"
          message={t('auctionRoom.bid.unconfirmed', { discountPaise })}
          action={{
            label: t('auctionRoom.bid.resend'),
            onPress: () => bidding.sendBid(delivery.bid),
          }}
        />
      );
    }
    case 'expired':
      return <ExpiredBidNotice discountPaise={delivery.bid.discountPaise} />;
    case 'idle':
    case 'accepted':
      return <StandingLines room={room} blockedReason={blockedReason} />;
  }
}
