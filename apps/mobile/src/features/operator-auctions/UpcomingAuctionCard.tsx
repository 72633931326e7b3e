import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Chip, Icon, Row, Stack, Text, Touchable } from '../../ui';
import { RescheduleButton } from './AuctionButtons';
import { AuctionHeading } from './AuctionHeading';
import type { MonitoredAuction } from './queries';

export function UpcomingAuctionCard({ auction }: { auction: MonitoredAuction }) {
  const { t } = useTranslation();
  const { id, startsAt, eligibleCount } = auction;

  return (
    <Card>
      <AuctionHeading
        auction={auction}
        badge={<Chip tone="info" label={t('ui.auctionState.Scheduled')} />}
      />
      <Touchable onPress={() => router.push(`/auctions/${id}`)}>
        <Row gap="md">
          <Stack flex>
            <Text variant="heading">{t('auctions.timing.date', { startsAt })}</Text>
            <Text variant="caption" color={eligibleCount === 0 ? 'danger' : 'textMuted'}>
              {t('operatorAuctions.card.eligibleTickets', { count: eligibleCount })}
            </Text>
          </Stack>
          <Icon icon={ChevronRight} />
        </Row>
      </Touchable>
      <ButtonRow>
        <RescheduleButton auctionId={id} />
        <Button
          compact
          variant="secondary"
          label={t('operatorAuctions.advanceBid.title')}
          onPress={() => router.push(`/operator/auctions/${id}/advance-bid`)}
        />
      </ButtonRow>
    </Card>
  );
}
