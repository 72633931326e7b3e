import type { SuspensionCause } from '@chit/domain';
import { router } from 'expo-router';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Button, Card, Chip, Text } from '../../ui';
import { AuctionHeading } from './AuctionHeading';
import type { MonitoredAuction } from './queries';

export function SuspendedAuctionCard({
  auction,
  cause,
}: {
  auction: MonitoredAuction;
  cause: SuspensionCause;
}) {
  const { t } = useTranslation();

  return (
    <Card>
      <AuctionHeading
        auction={auction}
        badge={<Chip tone="danger" label={t('operatorAuctions.card.suspended')} />}
      />
      <Text>{t(`operatorAuctions.suspensionCauses.${cause}`)}</Text>
      <Button
        compact
        icon={CalendarClock}
        label={t('operatorAuctions.actions.setNewDate')}
        onPress={() => router.push(`/operator/auctions/${auction.id}/reschedule`)}
      />
    </Card>
  );
}
