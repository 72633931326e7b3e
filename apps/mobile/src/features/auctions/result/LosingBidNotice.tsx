import Gavel from 'lucide-react-native/icons/gavel';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../ui';
import { findLastOwnBid, findUnplacedAdvanceBid } from '../live/standing';
import type { RoomState } from '../room/room-state';
import { findTicket } from '../tickets';

/** Tells a user who did not win why her advance bid was not placed, or confirms her last bid. */
export function LosingBidNotice({ room }: { room: RoomState }) {
  const { t } = useTranslation();
  const advanceBid = findUnplacedAdvanceBid(room);
  if (advanceBid) {
    const cause = advanceBid.isOutbid ? 'outbid' : 'overdue';
    return (
      <Notice
        icon={Gavel}
        title={t('auctionRoom.advance.unplaced.title')}
        message={t(`auctionRoom.advance.unplaced.${cause}`, advanceBid)}
      />
    );
  }

  const bid = findLastOwnBid(room);
  // A ticket that has won since cannot win later.
  if (!bid || findTicket(room.auction.tickets, bid.ticketNumber)?.status !== 'NPS') return null;
  return (
    <Notice
      icon={Gavel}
      title={t('auctionRoom.result.ownBid', { discountPaise: bid.discountPaise })}
      message={t('auctionRoom.result.laterWin')}
    />
  );
}
