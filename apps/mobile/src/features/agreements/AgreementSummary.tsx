import { useTranslation } from 'react-i18next';

import { AmountHeading, SummaryCard } from '../../ui';
import { InstalmentStats } from '../plans/InstalmentStats';
import type { Agreement } from './queries';

export function AgreementSummary({ agreement }: { agreement: Agreement }) {
  const { t } = useTranslation();

  return (
    <SummaryCard>
      <AmountHeading
        label={`${agreement.planName} · ${t('plans.terms.chitValue')}`}
        amountPaise={agreement.chitValuePaise}
      />
      <InstalmentStats terms={agreement} />
    </SummaryCard>
  );
}
