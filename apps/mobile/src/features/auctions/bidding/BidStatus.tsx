import { calculateMinimumBid } from '@chit/domain';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import { ErrorNotice, Notice } from '../../../ui';
import type { RoomState } from '../room/room-state';
import { ExpiredBidNotice } from './ExpiredBidNotice';
import { AdvanceBidLine, StandingLine } from './StandingLines';
import { StatusLine } from './StatusLine';
import type { Bidding } from './use-bidding';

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
      return <ExpiredBidNotice delivery={delivery} />;
    case 'idle':
    case 'accepted':
      return (
        <>
          {isBlocked ? (
            <StatusLine icon={Hourglass} color="warning" text={blockedReason} />
          ) : (
            <StandingLine room={room} />
          )}
          <AdvanceBidLine room={room} />
        </>
      );
  }
}
