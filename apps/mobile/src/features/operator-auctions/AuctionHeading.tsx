import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, Stack, Text } from '../../ui';
import type { Auction } from '../auctions/queries';
import type { MonitoredAuction } from './queries';

interface AuctionHeadingProps {
  auction: MonitoredAuction | Auction;
  badge?: ReactNode;
}

export function AuctionHeading({ auction, badge }: AuctionHeadingProps) {
  const { t } = useTranslation();
  const { groupCode, planName, chitValuePaise, monthNumber, memberCount } = auction;

  return (
    <Row justify="between" align="start" wrap>
      <Stack>
        <Text weight="semibold">{`${groupCode} · ${planName}`}</Text>
        <Text variant="caption" color="textMuted">
          {t('operatorAuctions.card.terms', { chitValuePaise, monthNumber, memberCount })}
        </Text>
      </Stack>
      {badge}
    </Row>
  );
}
