import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../../ui';
import { useOpenMinutes } from '../auctions/use-open-minutes';

interface AuctionButtonProps {
  auctionId: string;
  variant?: 'secondary' | 'text';
}

export function RescheduleButton({ auctionId, variant = 'secondary' }: AuctionButtonProps) {
  const { t } = useTranslation();

  return (
    <Button
      compact
      variant={variant}
      label={t('operatorAuctions.actions.reschedule')}
      onPress={() => router.push(`/operator/auctions/${auctionId}/reschedule`)}
    />
  );
}

export function MinutesButton({
  auctionId,
  variant = 'secondary',
  groupCode,
  monthNumber,
}: AuctionButtonProps & { groupCode: string; monthNumber: number }) {
  const { t } = useTranslation();
  const openMinutes = useOpenMinutes();

  return (
    <Button
      compact
      variant={variant}
      label={t('operatorAuctions.actions.minutes')}
      onPress={() => openMinutes({ id: auctionId, groupCode, monthNumber })}
    />
  );
}
