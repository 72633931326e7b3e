import { formatRupees } from '@chit/domain';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../api';
import { Card, CardFooter, Stat, Text } from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import { OfferHeading } from './OfferHeading';
import type { Offer } from './queries';

export function OfferCard({ offer }: { offer: Offer }) {
  const { t } = useTranslation();
  const { estimate, startDate, branchName } = offer;
  const hasStartDatePassed = startDate < useToday();

  return (
    <Card gap="sm" onPress={() => router.push(`/plans/${offer.id}`)}>
      <OfferHeading caption={offer.planName} offer={offer} />
      <InstalmentStats terms={offer}>
        <Stat
          label={t('explore.estimate.shortTitle')}
          color="earnings"
          value={
            estimate ? (
              formatRupees(estimate.totalDividendPaise)
            ) : (
              <Text variant="caption" weight="medium">
                {t('explore.estimate.none')}
              </Text>
            )
          }
        />
      </InstalmentStats>
      <CardFooter
        text={
          hasStartDatePassed
            ? t('explore.startsWhenFull', { branchName })
            : t('explore.startsOn', { startDate, branchName })
        }
      />
    </Card>
  );
}
