import { formatRupees } from '@chit/domain';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../ui';
import { hasEndedEarly } from './has-ended-early';
import type { ChitSummary } from './queries';

export function ChitTotals({ chit }: { chit: ChitSummary }) {
  const { t } = useTranslation();
  const isRefundable = hasEndedEarly(chit);

  return (
    <StatRow>
      <Stat label={t('chits.totalPaid')} value={formatRupees(chit.totalPaidPaise)} />
      {!isRefundable && (
        <Stat
          label={t('chits.dividendEarned')}
          value={formatRupees(chit.dividendEarnedPaise)}
          color="earnings"
        />
      )}
      {isRefundable && chit.balancePaise > 0 && (
        <Stat label={t('chits.refundToCome')} value={formatRupees(chit.balancePaise)} />
      )}
      {isRefundable && chit.refundedPaise > 0 && (
        <Stat label={t('refunds.state.Paid')} value={formatRupees(chit.refundedPaise)} />
      )}
    </StatRow>
  );
}
