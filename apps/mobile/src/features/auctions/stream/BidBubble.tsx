import { useTranslation } from 'react-i18next';

import { Amount, Row, SPACING, Stack, Text, TicketBadge } from '../../../ui';
import type { BidEvent } from '../room/room-state';
import { useIsCompact } from '../room/use-is-compact';

const TAIL_RADIUS_DP = 4;
const OWN_STYLE = { columnGap: SPACING.md, borderBottomRightRadius: TAIL_RADIUS_DP };
const OTHER_STYLE = { columnGap: SPACING.md, borderBottomLeftRadius: TAIL_RADIUS_DP };

export function BidBubble({ bid, isOwn }: { bid: BidEvent; isOwn: boolean }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const { ticketNumber, discountPaise, createdAt, isAdvance } = bid;
  const badge = <TicketBadge ticketNumber={ticketNumber} highlighted={isOwn} />;
  // A row that wraps would stretch the bubble to the full width.
  const isStacked = isAdvance || (isOwn && isCompact);
  const details = [
    isOwn && t('auctionRoom.you'),
    isAdvance && t('auctionRoom.stream.advance'),
    t('auctionRoom.stream.time', { createdAt }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <Row
      accessible
      aria-label={t('auctionRoom.stream.bid', { ticketNumber, discountPaise })}
      accessibilityHint={details}
      justify={isOwn ? 'end' : 'start'}
      paddingY="xs"
    >
      {!isOwn && badge}
      <Stack
        direction={isStacked ? 'column' : 'row'}
        align={isStacked ? 'start' : 'center'}
        wrap={!isStacked}
        paddingX="lg"
        paddingY="sm"
        radius="md"
        background={isOwn ? 'warningSubtle' : 'surface'}
        style={isOwn ? OWN_STYLE : OTHER_STYLE}
      >
        <Amount variant="heading" amountPaise={discountPaise} />
        <Text variant="caption" color="textMuted">
          {details}
        </Text>
      </Stack>
      {isOwn && badge}
    </Row>
  );
}
