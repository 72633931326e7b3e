import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import {
  Amount,
  Button,
  ButtonRow,
  Card,
  Chip,
  DetailRow,
  Divider,
  Row,
  Stack,
  Stat,
  StatRow,
  Text,
  TicketBadge,
} from '../../ui';
import { MinutesButton } from './AuctionButtons';
import { AuctionHeading } from './AuctionHeading';
import type { MonitoredAuction } from './queries';

interface ClosedAuctionCardProps {
  auction: MonitoredAuction;
  result: NonNullable<MonitoredAuction['result']>;
}

export function ClosedAuctionCard({ auction, result }: ClosedAuctionCardProps) {
  const { t } = useTranslation();
  const { id, groupCode, monthNumber, endsAt } = auction;

  return (
    <Card>
      <AuctionHeading
        auction={auction}
        badge={<Chip label={t('operatorAuctions.card.closedOn', { endsAt })} />}
      />
      <Row gap="md">
        <TicketBadge highlighted ticketNumber={result.winnerTicketNumber} />
        <Stack flex>
          <Text variant="caption" color="textMuted">
            {t('ui.ledgerEntryType.Prize')}
          </Text>
          <Amount variant="title" amountPaise={result.prizePaise} />
        </Stack>
      </Row>
      <Divider dashed />
      <StatRow>
        <Stat label={t('ui.ledgerEntryType.Discount')} value={formatRupees(result.discountPaise)} />
        <Stat
          label={t('ui.ledgerEntryType.Dividend')}
          value={formatRupees(result.dividendPaise)}
          color="earnings"
        />
        <Stat label={t('operatorAuctions.card.bids')} value={auction.bidCount} />
      </StatRow>
      <DetailRow
        label={t('settlements.minutes.method')}
        value={t(`ui.settlementMethod.${result.method}`)}
      />
      <ButtonRow>
        <Button
          compact
          variant="secondary"
          label={t('ui.actions.view')}
          onPress={() => router.push(`/auctions/${id}`)}
        />
        <MinutesButton auctionId={id} groupCode={groupCode} monthNumber={monthNumber} />
      </ButtonRow>
    </Card>
  );
}
