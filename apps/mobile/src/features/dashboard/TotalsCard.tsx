import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Stat, StatRow, SummaryCard } from '../../ui';
import type { Dashboard } from './queries';

export function TotalsCard({ totals }: Pick<Dashboard, 'totals'>) {
  const { t } = useTranslation();

  return (
    <SummaryCard>
      <AmountHeading label={t('dashboard.totalSavings')} amountPaise={totals.savingsPaise} />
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
