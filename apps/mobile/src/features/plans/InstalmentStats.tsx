import { calculateGrossInstalment, formatRupees, type PlanTerms } from '@chit/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Stat, StatRow } from '../../ui';

interface InstalmentStatsProps {
  terms: Pick<PlanTerms, 'chitValuePaise' | 'memberCount'>;
  children?: ReactNode;
}

/** The gross instalment and the month count, followed by any `Stat` in `children`. */
export function InstalmentStats({ terms, children }: InstalmentStatsProps) {
  const { t } = useTranslation();

  return (
    <StatRow>
      <Stat
        label={t('plans.terms.monthlyUpTo')}
        value={formatRupees(calculateGrossInstalment(terms))}
      />
      <Stat label={t('plans.terms.months')} value={terms.memberCount} />
      {children}
    </StatRow>
  );
}
