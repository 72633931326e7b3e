import type { SuspensionCause } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Chip, Text } from '../../ui';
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
      <ButtonRow>
        {cause === 'NoEligibleTicket' && (
          <Button
            compact
            variant="secondary"
            label={t('groups.roster.title')}
            onPress={() => router.push(`/operator/groups/${auction.groupId}/roster`)}
          />
        )}
        <Button
          compact
          label={t('operatorAuctions.actions.setNewDate')}
          onPress={() => router.push(`/operator/auctions/${auction.id}/reschedule`)}
        />
      </ButtonRow>
    </Card>
  );
}
