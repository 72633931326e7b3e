import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Amount, Stack, Stat, StatRow, SummaryCard, Text } from '../../ui';
import type { Dashboard } from './queries';

export function TotalsCard({ totals }: Pick<Dashboard, 'totals'>) {
  const { t } = useTranslation();

  return (
    <SummaryCard>
      <Stack accessible>
        <Text variant="caption" color="textMuted">
          {t('dashboard.totalSavings')}
        </Text>
        <Amount variant="display" amountPaise={totals.savingsPaise} />
      </Stack>
      <StatRow>
        <Stat label={t('dashboard.invested')} value={formatRupees(totals.investedPaise)} />
        <Stat
          label={t('dashboard.dividendsEarned')}
          value={formatRupees(totals.dividendEarnedPaise)}
          color="earnings"
        />
      </StatRow>
    </SummaryCard>
  );
}
