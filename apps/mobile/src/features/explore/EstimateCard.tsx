import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useTranslation } from 'react-i18next';

import { Amount, Card, Divider, IconTile, Row, Stack, Text } from '../../ui';
import type { Offer } from './queries';

interface EstimateCardProps {
  estimate: Offer['estimate'];
  monthCount: number;
}

export function EstimateCard({ estimate, monthCount }: EstimateCardProps) {
  const { t } = useTranslation();

  return (
    <Card gap="sm">
      <Row gap="md">
        <Stack flex>
          <Text variant="caption" color="textMuted">
            {t('explore.estimate.title', { monthCount })}
          </Text>
          {estimate ? (
            <Amount variant="title" color="earnings" amountPaise={estimate.totalDividendPaise} />
          ) : (
            <Text variant="heading">{t('explore.estimate.none')}</Text>
          )}
        </Stack>
        <IconTile icon={TrendingUp} tone={estimate ? 'success' : 'neutral'} />
      </Row>
      {estimate && (
        <Text weight="medium">
          {t('explore.estimate.monthly', { amountPaise: estimate.monthlyDividendPaise })}
        </Text>
      )}
      <Divider dashed />
      <Text variant="caption" color="textMuted">
        {estimate
          ? t('explore.estimate.basis', { count: estimate.auctionCount })
          : t('explore.estimate.noHistory')}
      </Text>
    </Card>
  );
}
