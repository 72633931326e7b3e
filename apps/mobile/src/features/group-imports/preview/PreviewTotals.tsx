import { formatRupees, sumPaise } from '@chit/domain';
import { formatPercent } from '@chit/locales';
import { useTranslation } from 'react-i18next';

import { Card, DetailRow, Divider } from '../../../ui';
import type { ImportTerms, PreviewGroup } from '../queries';

interface PreviewTotalsProps {
  terms: ImportTerms;
  group: PreviewGroup;
  totalPaidPaise: number;
}

export function PreviewTotals({ terms, group, totalPaidPaise }: PreviewTotalsProps) {
  const { t } = useTranslation();
  const heldTickets = group.tickets.filter(({ isVacant }) => !isVacant);
  const arrearsPaise = sumPaise(heldTickets.map((ticket) => ticket.arrearsPaise));
  const advancePaise = sumPaise(heldTickets.map((ticket) => ticket.advancePaise));
  const unpaidPrizePaise = sumPaise(
    group.months.filter(({ isPrizePaid }) => !isPrizePaid).map(({ prizePaise }) => prizePaise),
  );

  return (
    <Card gap="sm">
      <DetailRow label={t('groupImports.preview.totalPaid')} value={formatRupees(totalPaidPaise)} />
      <DetailRow
        label={t('groupImports.preview.arrears')}
        value={formatRupees(arrearsPaise)}
        color={arrearsPaise > 0 ? 'danger' : undefined}
      />
      <DetailRow label={t('groupImports.preview.advances')} value={formatRupees(advancePaise)} />
      <DetailRow
        label={t('groupImports.preview.unpaidPrizes')}
        value={formatRupees(unpaidPrizePaise)}
      />
      <Divider dashed />
      <DetailRow
        label={t(group.isNewPlan ? 'plans.newPlan' : 'groupImports.preview.existingPlan')}
        value={group.planName}
      />
      <DetailRow
        label={t('plans.terms.commission')}
        value={formatPercent(terms.commissionBasisPoints)}
      />
    </Card>
  );
}
