import { formatRupees, sumPaise } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { AmountHeading, Skeleton, Stat, SummaryCard } from '../../ui';
import { useChits } from '../chits';
import type { LedgerFilter } from './queries';

/** The totals of the chit `membershipId`, or of all her chits when it is undefined. */
export function LedgerTotals({ membershipId }: Pick<LedgerFilter, 'membershipId'>) {
  const { t } = useTranslation();
  const { data, isLoading } = useChits();
  if (isLoading) return <Skeleton shapes={['summary']} />;

  const chits = (data?.chits ?? []).filter(
    (chit) => membershipId === undefined || chit.membershipId === membershipId,
  );
  if (chits.length === 0) return null;

  const totalPaidPaise = sumPaise(chits.map((chit) => chit.totalPaidPaise));
  const dividendEarnedPaise = sumPaise(chits.map((chit) => chit.dividendEarnedPaise));
  return (
    <SummaryCard>
      <AmountHeading label={t('chits.totalPaid')} amountPaise={totalPaidPaise} />
      <Stat
        label={t('chits.dividendEarned')}
        value={formatRupees(dividendEarnedPaise)}
        color="earnings"
      />
    </SummaryCard>
  );
}
